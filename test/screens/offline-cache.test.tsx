import { screen } from '@testing-library/react-native';

import {
  openMoreScreen,
  pressControl,
  renderApp,
  restartApp,
  submitSearch,
} from '@/test/app-driver';

let services;

beforeEach(async () => {
  services = await renderApp();
  await submitSearch('etxe');
  await openMoreScreen('Offline cache');
});

async function clearCache() {
  await pressControl('Clear cache');
  await pressControl('Clear');
}

test('the screen shows the entry count and the size', () => {
  expect(screen.getByText('1 saved result')).toBeOnTheScreen();
  expect(screen.getByText('0.01 MB of 50 MB used')).toBeOnTheScreen();
});

test('the count is current on returning from another tab', async () => {
  await pressControl('Dictionary');
  await submitSearch('mendi');

  await pressControl('More');

  expect(screen.getByText('2 saved results')).toBeOnTheScreen();
});

test('a confirmed "Clear cache" empties the cache', async () => {
  await clearCache();

  expect(screen.getByText('0 saved results')).toBeOnTheScreen();
});

test('"Clear cache" leaves the history', async () => {
  await clearCache();

  await openMoreScreen('History');

  expect(screen.getByLabelText(/^etxe, /)).toBeOnTheScreen();
});

test('neither start-up nor the screen reads a payload', async () => {
  services.storage.resetStatistics();

  await restartApp(services, '/more/cache');

  expect(await screen.findByText('1 saved result')).toBeOnTheScreen();
  expect(services.storage.statistics.readKeys).not.toContainEqual(expect.stringMatching(/^cache:/));
});

test('Retry recovers from a failed read', async () => {
  services.storage.rejectsReads = true;
  await restartApp(services, '/more/cache');
  await screen.findByText("Couldn't read the saved results");
  services.storage.rejectsReads = false;

  await pressControl('Retry');

  expect(screen.getByText('1 saved result')).toBeOnTheScreen();
});
