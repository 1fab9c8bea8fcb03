import type { ArticlePayload } from '@/src/lib/api/types';
import type { SearchDefinition } from '@/src/lib/lookup/search-definitions';

/** An article as the cache stores it. */
export interface Article extends ArticlePayload {
  /** The content of `imageUrl`. It is absent until loadLeadImage has downloaded it. */
  leadImageDataUrl?: string;
}

export const ARTICLE_SEARCH: SearchDefinition<null, Article> = {
  tool: 'encyclopedia',
  fetchPayload: (provider, { query }, signal) => provider.getArticle(query, signal),
  fetchCompletions: (provider, { query }, signal) => provider.searchArticleTitles(query, signal),
  // Even an article without text has a link to its original.
  isEmpty: () => false,
};
