import type { Article } from '@/src/lib/encyclopedia/article-search';
import { splitIntoBlocks } from '@/src/lib/encyclopedia/html-blocks';

export type ArticleRow =
  | { type: 'block'; key: string; html: string }
  | { type: 'heading'; key: string; heading: string; sectionIndex: number; isExpanded: boolean };

function createBlockRows(sectionKey: string, html: string): ArticleRow[] {
  return splitIntoBlocks(html).map((blockHtml, index) => ({
    type: 'block',
    key: `${sectionKey}:${index}`,
    html: blockHtml,
  }));
}

/** Flattens an article for a virtualized list. The HTML of a collapsed section is not read. */
export function createArticleRows(article: Article, expandedIndexes: number[]): ArticleRow[] {
  const sectionRows = article.sections.flatMap(({ heading, html }, sectionIndex): ArticleRow[] => {
    const key = String(sectionIndex);
    const isExpanded = expandedIndexes.includes(sectionIndex);
    return [
      { type: 'heading', key, heading, sectionIndex, isExpanded },
      ...(isExpanded ? createBlockRows(key, html) : []),
    ];
  });
  return [...createBlockRows('lead', article.extractHtml), ...sectionRows];
}
