import { parseLink } from '@/src/lib/encyclopedia/links';

test.each([
  ['/wiki/Nor_da%3F', 'Nor da?'],
  ['/wiki/AC%2FDC', 'AC/DC'],
  ['/wiki/C%2B%2B', 'C++'],
  ['/wiki/100%25', '100%'],
  ['/wiki/Iru%C3%B1ea#Jaiak', 'Iruñea'],
])('%s links to the article %s', (href, title) => {
  expect(parseLink(href)).toEqual({ type: 'article', title });
});

test('a web URL is an external link', () => {
  const url = 'https://example.org/wiki/A';

  expect(parseLink(url)).toEqual({ type: 'external', url });
});

test.each(['javascript:alert(1)', 'tel:1', 'hitzontzi://more', '#note', '/wiki/', '/wiki/100%'])(
  '%s is not a link',
  (href) => {
    expect(parseLink(href)).toBeNull();
  },
);
