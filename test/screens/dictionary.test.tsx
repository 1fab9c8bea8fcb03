import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { SLOW_RESPONSE_MS } from '@/dev/fake-provider';
import { ResponseError } from '@/src/lib/api/provider';
import {
  advanceTime,
  pressControl,
  pullToRefresh,
  renderApp,
  submitSearch,
} from '@/test/app-driver';
import { setAirplaneMode } from '@/test/test-services';

function respondOnceWithMiss(provider, details) {
  const error = new ResponseError(404, { code: 'not_found', message: '', ...details });
  jest.spyOn(provider, 'getDictionaryEntry').mockRejectedValueOnce(error);
}

describe('a result', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await submitSearch('etxe');
  });

  test.each(['noun · iz.', '2', 'Economics', 'Source: Fake provider'])('shows %p', (text) => {
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('shows examples in italics', () => {
    expect(screen.getByText('Etxe handia')).toHaveStyle({
      fontFamily: 'Literata_400Regular_Italic',
    });
  });

  test('is announced to screen readers', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Result for etxe');
  });

  test('searches a tapped translation in the reverse direction', async () => {
    await pressControl('Search for casa');

    expect(screen.getByRole('heading', { name: 'casa' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Direction: Spanish → Basque')).toBeOnTheScreen();
  });

  test('returns with its direction when Back is pressed after a reverse search', async () => {
    await pressControl('Search for casa');

    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'etxe' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Search in Basque')).toHaveDisplayValue('etxe');
  });

  test('is looked up again when the target language changes', async () => {
    await pressControl(/^Direction: /);

    await pressControl('Basque → French');

    expect(screen.getByText('maison')).toBeOnTheScreen();
  });

  test('links to the synonyms of its headword', async () => {
    await pressControl('Synonyms of etxe');

    expect(screen.getByText('etxebizitza')).toBeOnTheScreen();
  });

  test('is refetched by pulling down', async () => {
    const senses = [{ pos: 'iz.', translations: ['hogar'], examples: [] }];
    jest
      .spyOn(services.provider, 'getDictionaryEntry')
      .mockResolvedValue({ headword: 'etxe', senses });

    await pullToRefresh();

    expect(screen.getByText('hogar')).toBeOnTheScreen();
  });

  test('stays, with a toast, if refetching fails', async () => {
    setAirplaneMode(services, true);

    await pullToRefresh();

    expect(screen.getByText('casa')).toBeOnTheScreen();
    expect(screen.getByText("Couldn't refresh. Showing the saved result.")).toBeOnTheScreen();
  });
});

describe('a miss', () => {
  test('shows "No entries found"', async () => {
    await renderApp();

    await submitSearch('ezezagun');

    expect(screen.getByText('No entries found')).toBeOnTheScreen();
  });

  test('offers similar terms', async () => {
    const { provider } = await renderApp();
    respondOnceWithMiss(provider, { similarTerms: ['etxe'] });
    await submitSearch('etche');

    await pressControl('Search for etxe');

    expect(screen.getByText('casa')).toBeOnTheScreen();
  });

  test('offers the opposite direction if the word exists there', async () => {
    const { provider } = await renderApp();
    respondOnceWithMiss(provider, { oppositeDirection: 'es-eu' });
    await submitSearch('perro');

    await pressControl('See it in Spanish → Basque');

    expect(screen.getByText('txakur')).toBeOnTheScreen();
  });
});

test('a request times out after 10 s', async () => {
  const { provider } = await renderApp();
  provider.mode = 'timeout';
  await submitSearch('etxe');
  await advanceTime(9_999);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  await advanceTime(1);

  expect(screen.getByText('The server took too long to answer. Try again.')).toBeOnTheScreen();
});

test('Retry repeats a refused search', async () => {
  const { provider } = await renderApp();
  provider.mode = 'refuse';
  await submitSearch('etxe');
  provider.mode = 'ok';

  await pressControl('Retry');

  expect(screen.getByText('casa')).toBeOnTheScreen();
});

test('a blank query is not submitted', async () => {
  await renderApp();

  await submitSearch(' \u200b');

  expect(screen.getByText('Look up any word')).toBeOnTheScreen();
});

test('a query over the limit names the limit', async () => {
  await renderApp();

  await submitSearch('a'.repeat(201));

  expect(screen.getByText("That's too long. The limit is 200 characters.")).toBeOnTheScreen();
});

describe('a slow response', () => {
  beforeEach(async () => {
    const { provider } = await renderApp();
    provider.mode = 'slow';
    await submitSearch('etxe');
    provider.mode = 'ok';
  });

  test('does not replace the result of a later query', async () => {
    await submitSearch('mendi');

    await advanceTime(SLOW_RESPONSE_MS);

    expect(screen.getByText('monte')).toBeOnTheScreen();
  });

  test('does not replace the result of a later direction', async () => {
    await pressControl(/^Direction: /);
    await pressControl('Basque → English');

    await advanceTime(SLOW_RESPONSE_MS);

    expect(screen.getByText('house')).toBeOnTheScreen();
  });
});

test('a recent word of the initial state reopens its result', async () => {
  await renderApp();
  await submitSearch('etxe');
  await pressControl('Clear search');

  await pressControl('etxe, from history');

  expect(screen.getByText('cached')).toBeOnTheScreen();
});

test.each([
  ['/dictionary?q=chien&dir=fr-eu', 'txakur'],
  ['/dictionary?q=eskerrik%20asko', 'gracias'],
  ['/dictionary?q=etxe&dir=unknown', 'casa'],
])('the link %s shows %s', async (url, translation) => {
  await renderApp({ url });

  expect(await screen.findByText(translation)).toBeOnTheScreen();
});

test('a payload that cannot be rendered shows the error screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const { provider } = await renderApp();
  jest.spyOn(provider, 'getDictionaryEntry').mockResolvedValue({ headword: 'etxe', senses: [{}] });

  await submitSearch('etxe');

  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
