import { FilterXSS } from 'xss';

import { parseLink } from '@/src/lib/encyclopedia/links';

const TAGS_WITHOUT_ATTRIBUTES = [
  ...['b', 'br', 'code', 'i', 's', 'sub', 'sup'],
  ...['blockquote', 'figcaption', 'figure', 'h3', 'h4', 'pre'],
  ...['caption', 'dd', 'dl', 'dt', 'li', 'table', 'tr', 'ul'],
];

const CLASS_NAMES = ['formula', 'note'];

function isForbiddenAttribute(name: string, value: string): boolean {
  return (
    (name === 'href' && !parseLink(value)) || (name === 'class' && !CLASS_NAMES.includes(value))
  );
}

const filter = new FilterXSS({
  allowList: {
    ...Object.fromEntries(TAGS_WITHOUT_ATTRIBUTES.map((tag) => [tag, []])),
    a: ['href'],
    img: ['alt', 'height', 'src', 'width'],
    ol: ['start'],
    p: ['class'],
    td: ['colspan'],
    th: ['colspan'],
  },
  stripIgnoreTag: true,
  stripIgnoreTagBody: ['script', 'style'],
  // An empty string removes the attribute, and undefined applies the allowlist.
  onTagAttr: (_tag, name, value) => (isForbiddenAttribute(name, value) ? '' : undefined),
});

/** Reduces `html` to the vocabulary in docs/encyclopedia.md, without trusting the server. */
export function sanitizeHtml(html: string): string {
  return filter.process(html);
}
