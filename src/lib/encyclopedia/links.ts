const ARTICLE_PATH_PREFIX = '/wiki/';
const WEB_URL = /^https?:\/\/\S/i;

export type LinkTarget = { type: 'article'; title: string } | { type: 'external'; url: string };

/** Returns null for an `href` that the app must not open, such as one with another scheme. */
export function parseLink(href: string): LinkTarget | null {
  if (WEB_URL.test(href)) {
    return { type: 'external', url: href };
  }
  if (!href.startsWith(ARTICLE_PATH_PREFIX)) {
    return null;
  }
  const encodedTitle = href.slice(ARTICLE_PATH_PREFIX.length).replace(/[?#].*/, '');
  try {
    const title = decodeURIComponent(encodedTitle).replaceAll('_', ' ').trim();
    return title === '' ? null : { type: 'article', title };
  } catch {
    // Malformed percent-encoding.
    return null;
  }
}
