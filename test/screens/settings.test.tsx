import { screen } from '@testing-library/react-native';

import { loadAppContext } from '@/src/lib/app-context';
import { DARK_COLORS } from '@/src/lib/theme/colors';
import {
  openMoreScreen,
  pressControl,
  renderApp,
  restartApp,
  submitSearch,
} from '@/test/app-driver';
import { createTestServices } from '@/test/test-services';

async function changeSetting(title, optionLabel) {
  await openMoreScreen('Settings');
  await pressControl(new RegExp(`^${title}, `));
  await pressControl(optionLabel);
}

test('the default direction applies immediately', async () => {
  await renderApp();

  await changeSetting('Default direction', 'French → Basque');

  await pressControl('Dictionary');
  expect(screen.getByLabelText('Direction: French → Basque')).toBeOnTheScreen();
});

test('the default direction survives a restart', async () => {
  const services = await renderApp();
  await changeSetting('Default direction', 'French → Basque');

  await restartApp(services, '/dictionary');

  expect(screen.getByLabelText('Direction: French → Basque')).toBeOnTheScreen();
});

test('lowering the history limit prunes the oldest entries', async () => {
  const services = createTestServices();
  const { history } = await loadAppContext(services);
  for (let index = 0; index < 60; index++) {
    const word = `word ${index}`;
    await history.recordSearch({ tool: 'synonyms', direction: null, queryNormalized: word }, word);
  }
  await renderApp({ services });

  await changeSetting('History limit', '50 searches');

  const entries = (await loadAppContext(services)).history.getValue();
  expect([entries.length, entries.at(-1).queryDisplay]).toEqual([50, 'word 10']);
});

test('the dark theme applies immediately', async () => {
  await renderApp();

  await changeSetting('Theme', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: DARK_COLORS.text,
  });
});

test('the language applies to a result that is already open', async () => {
  await renderApp();
  await submitSearch('etxe');

  await changeSetting('Language', 'Euskara');

  await pressControl('Hiztegia');
  expect(screen.getByText('izena · iz.')).toBeOnTheScreen();
});

test('a failed save is reported', async () => {
  const { storage } = await renderApp();
  storage.remainingWriteCount = 0;

  await changeSetting('Theme', 'Dark');

  expect(screen.getByText(/^Couldn't save the change/)).toBeOnTheScreen();
});

test('the app reopens on the last tab', async () => {
  const services = await renderApp();
  await pressControl('Synonyms');

  await restartApp(services);

  expect(screen.getByRole('heading', { name: 'Synonyms' })).toBeOnTheScreen();
});

test('an unknown link opens the last tab', async () => {
  await renderApp({ url: '/unknown/path' });

  expect(screen.getByRole('heading', { name: 'Dictionary' })).toBeOnTheScreen();
});
