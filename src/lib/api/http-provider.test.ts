import { ARTICLES, ENTRIES_BY_DIRECTION } from '@/dev/fake-records';
import { createHttpProvider } from '@/src/lib/api/http-provider';

const { signal } = new AbortController();

function createProvider(body, status = 200, contentType = 'application/json') {
  const fetch = jest.fn(
    async () => new Response(body, { status, headers: { 'Content-Type': contentType } }),
  );
  return { fetch, provider: createHttpProvider('https://api.example.org/', fetch) };
}

test('a query with URL syntax stays one parameter', async () => {
  const { fetch, provider } = createProvider(JSON.stringify(ENTRIES_BY_DIRECTION['eu-es'][0]));

  await provider.getDictionaryEntry('a&dir=x #+%', 'eu-es', signal);

  expect(fetch.mock.calls[0][0].url).toBe(
    'https://api.example.org/dictionary?dir=eu-es&q=a%26dir%3Dx%20%23%2B%25',
  );
});

test('a title with URL syntax stays one path segment', async () => {
  const { fetch, provider } = createProvider(JSON.stringify(ARTICLES[0]));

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

test('status 204 confirms a suggestion', async () => {
  const { provider } = createProvider(null, 204);

  await expect(provider.sendSuggestion({}, signal)).resolves.toBeUndefined();
});

describe.each([
  ['a login page', '<h1>Log in</h1>', 'text/html'],
  ['an empty body', '', 'text/html'],
  ['unrelated JSON', '{"captive": true}', 'application/json'],
])('status 200 with %s', (_description, body, contentType) => {
  test.each([
    ['getDictionaryEntry', ['etxe', 'eu-es']],
    ['getSynonyms', ['polit']],
    ['getCompletions', [{ tool: 'synonyms', q: 'po' }]],
    ['translateText', [{}]],
    ['checkSpelling', [{}]],
    ['searchArticleTitles', ['Do']],
    ['getArticle', ['Donostia']],
    ['getImageDataUrl', ['https://upload.wikimedia.org/a.png']],
    ['sendSuggestion', [{}]],
    ['uploadScreenshot', ['id', Uint8Array.of(1)]],
  ])('rejects %s', async (method, parameters) => {
    const { provider } = createProvider(body, 200, contentType);

    await expect(provider[method](...parameters, signal)).rejects.toBeDefined();
  });
});
