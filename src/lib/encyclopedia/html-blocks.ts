const BLOCK_TAG = /<(\/?)(?:blockquote|dl|figure|h3|h4|ol|p|pre|table|ul)(?:\s[^<>]*)?>/g;

/** Splits `html` after each top-level block element, without parsing the content of the blocks. */
export function splitIntoBlocks(html: string): string[] {
  const blocks: string[] = [];
  let depth = 0;
  let blockStart = 0;
  for (const match of html.matchAll(BLOCK_TAG)) {
    const [tag, closingSlash] = match;
    depth = closingSlash ? Math.max(depth - 1, 0) : depth + 1;
    if (depth === 0) {
      const blockEnd = match.index + tag.length;
      blocks.push(html.slice(blockStart, blockEnd));
      blockStart = blockEnd;
    }
  }
  return [...blocks, html.slice(blockStart)].filter((block) => block.trim() !== '');
}
