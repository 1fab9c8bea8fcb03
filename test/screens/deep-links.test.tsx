import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  openMoreScreen,
  pressControl,
  renderApp,
  submitSearch,
} from '@/test/app-driver';

// expo-router/testing-library replaces this module when the app driver imports it.
const addEventListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');

async function openSystemLink(url) {
  const [, listener] = addEventListener.mock.lastCall;
  await act(() => listener({ url }));
  await advanceTime();
}

test.each(['etxe', 'eskerrik asko', 'caña', 'C++', '100%', '%41', 'AT&T', 'C#'])(
  'a link searches for %s unchanged',
  async (query) => {
    await renderApp();

    await openSystemLink(`hitzontzi://dictionary?q=${encodeURIComponent(query)}&dir=es-eu`);

    expect(screen.getByLabelText('Search in Spanish')).toHaveDisplayValue(query);
  },
);

test('the same link works a second time', async () => {
  await renderApp();
  await openSystemLink('hitzontzi://dictionary?q=etxe');
  await submitSearch('mendi');

  await openSystemLink('hitzontzi://dictionary?q=etxe');

  expect(screen.getByText('casa')).toBeOnTheScreen();
});

test('returning to a tab does not repeat its last link', async () => {
  await renderApp();
  await openSystemLink('hitzontzi://dictionary?q=etxe');
  await submitSearch('mendi');

  await pressControl('Synonyms');
  await pressControl('Dictionary');

  expect(screen.getByText('monte')).toBeOnTheScreen();
});

test('a new default direction does not repeat the last link', async () => {
  await renderApp({ url: '/dictionary?q=etxe&dir=eu-es' });
  await openMoreScreen('Settings');

  await pressControl(/^Default .*direction/);
  await pressControl('French → Basque');
  await pressControl('Dictionary');

  expect(screen.getByLabelText('Search in French')).toHaveDisplayValue('');
});

test('History reopens the word that launched the app', async () => {
  await renderApp({ url: '/dictionary?q=etxe&dir=eu-es' });
  await submitSearch('mendi');
  await openMoreScreen('History');

  await pressControl(/^etxe, /);

  expect(screen.getByText('casa')).toBeOnTheScreen();
});

test('a link opens a tab that has not been shown yet', async () => {
  await renderApp();

  await openSystemLink('hitzontzi://synonyms?q=polita');

  expect(screen.getByText('dotore')).toBeOnTheScreen();
});

test.each(['hitzontzi://', 'hitzontzi://unknown'])('%s keeps the open result', async (url) => {
  await renderApp();
  await submitSearch('etxe');

  await openSystemLink(url);

  expect(screen.getByText('casa')).toBeOnTheScreen();
});
