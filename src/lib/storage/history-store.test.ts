import { loadAppContext } from '@/src/lib/app-context';
import { createTestServices } from '@/test/test-services';

let services;

beforeEach(() => {
  services = createTestServices();
});

function recordWord(history, word, direction = 'eu-es') {
  return history.recordSearch({ tool: 'dictionary', direction, queryNormalized: word }, word);
}

async function recordNumberedWords(history, wordCount) {
  for (let index = 0; index < wordCount; index++) {
    await recordWord(history, `word ${index}`);
  }
}

async function loadStoredTerms() {
  const { history } = await loadAppContext(services);
  return history.getValue().map((entry) => entry.queryNormalized);
}

test('a repeated search moves its entry to the top', async () => {
  const { history } = await loadAppContext(services);
  await recordWord(history, 'etxe');
  await recordWord(history, 'mendi');

  await recordWord(history, 'etxe');

  expect(await loadStoredTerms()).toEqual(['etxe', 'mendi']);
});

test('the same term in another direction is another entry', async () => {
  const { history } = await loadAppContext(services);
  await recordWord(history, 'etxe', 'eu-es');

  await recordWord(history, 'etxe', 'eu-fr');

  expect(await loadStoredTerms()).toEqual(['etxe', 'etxe']);
});

test('entries beyond the limit are pruned from the oldest', async () => {
  const { history } = await loadAppContext(services);

  await recordNumberedWords(history, 101);

  const terms = await loadStoredTerms();
  expect([terms.length, terms.at(-1)]).toEqual([100, 'word 1']);
});

test('200 translator texts of maximum size stay readable on Android', async () => {
  const { history, settings } = await loadAppContext(services);
  await settings.saveChanges({ historyLimit: 200 });
  const texts = Array.from({ length: 200 }, (_value, index) => `${index}${'🏠'.repeat(1997)}`);
  // Only the last save is of interest, and skipping the others keeps the test fast.
  const setItem = jest.spyOn(services.storage, 'setItem').mockResolvedValue();
  for (const text of texts) {
    await history.recordSearch(
      { tool: 'translator', direction: 'eu-es', queryNormalized: text },
      text,
    );
  }
  setItem.mockRestore();

  await history.pruneEntries();

  expect(await loadStoredTerms()).toEqual(texts.reverse());
});

describe('after a failed read', () => {
  let context;

  beforeEach(async () => {
    const { history, settings } = await loadAppContext(services);
    await settings.saveChanges({ historyLimit: 200 });
    await recordNumberedWords(history, 150);
    services.storage.rejectsReads = true;
    context = await loadAppContext(services);
  });

  test('nothing is overwritten while reads keep failing', async () => {
    const itemsBefore = new Map(services.storage.items);

    await recordWord(context.history, 'etxe');
    await context.settings.saveChanges({ lastTab: 'more' });

    expect(services.storage.items).toEqual(itemsBefore);
  });

  test('searches are merged into the stored history once it is readable', async () => {
    await recordWord(context.history, 'etxe');
    services.storage.rejectsReads = false;

    await recordWord(context.history, 'mendi');

    const terms = await loadStoredTerms();
    expect(terms.slice(0, 3)).toEqual(['mendi', 'etxe', 'word 149']);
    expect(terms).toHaveLength(152);
  });

  test('a changed setting is merged into the stored settings', async () => {
    services.storage.rejectsReads = false;

    await context.settings.saveChanges({ theme: 'dark' });

    const { settings } = await loadAppContext(services);
    expect(settings.getValue()).toMatchObject({ historyLimit: 200, theme: 'dark' });
  });
});

test('an entry whose save was rejected is included in the next save', async () => {
  const { history } = await loadAppContext(services);
  services.storage.remainingWriteCount = 0;
  await recordWord(history, 'etxe');
  services.storage.remainingWriteCount = Infinity;

  await recordWord(history, 'mendi');

  expect(await loadStoredTerms()).toEqual(['mendi', 'etxe']);
});

test('a corrupt history is kept under another key', async () => {
  await services.storage.setItem('history', '{"version":1,"value":[{"tool"');
  const { history } = await loadAppContext(services);

  await recordWord(history, 'etxe');

  expect(services.storage.items.get('history-corrupt')).toBe('{"version":1,"value":[{"tool"');
});

test('a history in a newer format version is not overwritten', async () => {
  await services.storage.setItem('history', '{"version":2,"value":{}}');
  const { history } = await loadAppContext(services);

  await recordWord(history, 'etxe');

  expect(services.storage.items.get('history')).toBe('{"version":2,"value":{}}');
});
