import { createHttpProvider } from '@/src/lib/api/http-provider';

const { signal } = new AbortController();

function createProvider(body, status = 200, contentType = 'application/json') {
  const fetch = jest.fn(
    async () => new Response(body, { status, headers: { 'Content-Type': contentType } }),
  );
  return { fetch, provider: createHttpProvider('https://api.example.org/', fetch) };
}

test('a query with URL syntax stays one parameter', async () => {
  const { fetch, provider } = createProvider('{}');

  await provider.getDictionaryEntry('a&dir=x #+%', 'eu-es', signal);

  expect(fetch.mock.calls[0][0].url).toBe(
    'https://api.example.org/dictionary?dir=eu-es&q=a%26dir%3Dx%20%23%2B%25',
  );
});

test('a title with URL syntax stays one path segment', async () => {
  const { fetch, provider } = createProvider('{}');

  await provider.getArticle('AC/DC?', signal);

  expect(fetch.mock.calls[0][0].url).toBe('https://api.example.org/articles/AC%2FDC%3F');
});

test('an error response rejects with its status and body', async () => {
  const body = { code: 'not_found', message: 'No entry.', similarTerms: ['etxe'] };
  const { provider } = createProvider(JSON.stringify(body), 404);

  const request = provider.getDictionaryEntry('etche', 'eu-es', signal);

  await expect(request).rejects.toMatchObject({ statusCode: 404, body });
});

test("a proxy's HTML error page rejects without a body", async () => {
  const { provider } = createProvider('<h1>Bad Gateway</h1>', 502, 'text/html');

  const request = provider.getSynonyms('polit', signal);

  await expect(request).rejects.toMatchObject({ statusCode: 502, body: null });
});

test('an image is returned as a data URL', async () => {
  const { provider } = createProvider(new Uint8Array([1, 2, 255]), 200, 'image/png');

  const dataUrl = await provider.getImageDataUrl('https://upload.wikimedia.org/a.png', signal);

  expect(dataUrl).toBe('data:image/png;base64,AQL/');
});
