import { screen, within } from '@testing-library/react-native';

import {
  openMoreScreen,
  pressControl,
  renderApp,
  restartApp,
  setWindowSize,
  submitSearch,
  TABLET_LANDSCAPE,
  TABLET_PORTRAIT,
  typeText,
} from '@/test/app-driver';
import { setAirplaneMode } from '@/test/test-services';

test('acceptance 1: a first search shows its senses and adds one history entry', async () => {
  await renderApp();

  await submitSearch('etxe');

  expect(screen.getByText('casa')).toBeOnTheScreen();
  expect(screen.queryByText('cached')).not.toBeOnTheScreen();
  await openMoreScreen('History');
  expect(screen.getAllByLabelText(/, Dictionary · /)).toHaveLength(1);
});

test('acceptance 2: a repeated search works offline and shows the cached badge', async () => {
  const services = await renderApp();
  await submitSearch('etxe');
  setAirplaneMode(services, true);
  await restartApp(services);

  await submitSearch('etxe');

  expect(screen.getByText('casa')).toBeOnTheScreen();
  expect(screen.getByText('cached')).toBeOnTheScreen();
});

test('acceptance 3: an offline cache miss offers Retry and adds no history entry', async () => {
  setAirplaneMode(await renderApp(), true);

  await submitSearch('mendi');

  expect(screen.getByText("No connection; this term hasn't been saved yet")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  await pressControl('Open History');
  expect(screen.getByText('No searches yet')).toBeOnTheScreen();
});

test('acceptance 4: swap reverses the direction and keeps the text', async () => {
  await renderApp();
  await pressControl(/^Direction: /);
  await pressControl('Spanish → Basque');
  await typeText('Search in Spanish', 'etxe');

  await pressControl('Swap languages');

  expect(screen.getByLabelText('Direction: Basque → Spanish')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search in Basque')).toHaveDisplayValue('etxe');
});

test('acceptance 5: a history match appears offline with a clock icon', async () => {
  const services = await renderApp();
  await submitSearch('etxe');
  setAirplaneMode(services, true);

  await typeText('Search in Basque', 'et');

  const row = within(screen.getByTestId('completion-list')).getByLabelText('etxe, from history');
  expect(within(row).UNSAFE_queryAllByProps({ name: 'clock-outline' })).not.toHaveLength(0);
});

// Jest computes no layout: e2e/layout.spec.ts checks that no content is clipped.
test('acceptance 12: a result rotated to landscape on a tablet has two panes', async () => {
  await renderApp({ windowSize: TABLET_PORTRAIT });
  await submitSearch('etxe');
  expect(screen.queryByTestId('side-pane')).not.toBeOnTheScreen();

  setWindowSize(TABLET_LANDSCAPE);

  expect(within(screen.getByTestId('side-pane')).getByDisplayValue('etxe')).toBeOnTheScreen();
  expect(within(screen.getByTestId('main-pane')).getByText('casa')).toBeOnTheScreen();
});
