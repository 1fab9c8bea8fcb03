import { sanitizeHtml } from '@/src/lib/encyclopedia/sanitizer';

test.each([
  ['<p>A<script>alert(1)</script><style>p{}</style></p>', '<p>A</p>'],
  ['<p onclick="alert(1)" style="color:red">A</p>', '<p>A</p>'],
  ['<a href="javascript:alert(1)">A</a>', '<a>A</a>'],
  ['<p class="constructor">A</p>', '<p>A</p>'],
  ['<a href="tel:1">A</a>', '<a>A</a>'],
  ['<iframe src="https://example.org"></iframe><font>A</font>', 'A'],
])('%s is reduced to %s', (html, expected) => {
  expect(sanitizeHtml(html)).toBe(expected);
});

test('the vocabulary of the server is unchanged', () => {
  const html =
    '<p class="note"><a href="/wiki/100%25">1 &lt; 2</a></p><ol start="41"><li>A</li></ol>' +
    '<table><tr><th colspan="2">B</th></tr></table>';

  expect(sanitizeHtml(html)).toBe(html);
});
