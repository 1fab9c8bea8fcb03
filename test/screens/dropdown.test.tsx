import { screen, within } from '@testing-library/react-native';

import { SLOW_RESPONSE_MS } from '@/dev/fake-provider';
import {
  advanceTime,
  openMoreScreen,
  pressControl,
  renderApp,
  submitSearch,
  typeText,
} from '@/test/app-driver';

const DEBOUNCE_MS = 300;

let provider;

beforeEach(async () => {
  ({ provider } = await renderApp());
});

function listRowLabels() {
  const dropdown = screen.queryByTestId('completion-list');
  const rows = dropdown ? within(dropdown).getAllByRole('button') : [];
  return rows.map((row) => row.props.accessibilityLabel);
}

async function typeAndPause(text) {
  await typeText(/^Search in /, text);
  await advanceTime(DEBOUNCE_MS);
}

test('history matches precede provider terms, without duplicates', async () => {
  await submitSearch('etxe');

  await typeAndPause('et');

  expect(listRowLabels()).toEqual(['etxe, from history', 'etorkizun']);
});

test('one character shows only history matches', async () => {
  await submitSearch('etxe');

  await typeAndPause('e');

  expect(listRowLabels()).toEqual(['etxe, from history']);
});

test('a failed request leaves only history matches', async () => {
  await submitSearch('etxe');
  provider.mode = 'refuse';

  await typeAndPause('et');

  expect(listRowLabels()).toEqual(['etxe, from history']);
});

test('the provider is called once, 300 ms after the last keystroke', async () => {
  const getCompletions = jest.spyOn(provider, 'getCompletions');
  await typeText('Search in Basque', 'et');
  await advanceTime(DEBOUNCE_MS - 1);

  await typeAndPause('etx');

  expect(getCompletions.mock.calls.map(([query]) => query.q)).toEqual(['etx']);
});

test('a slow response does not replace the terms of a later query', async () => {
  provider.mode = 'slow';
  await typeAndPause('et');
  provider.mode = 'ok';
  await typeAndPause('me');

  await advanceTime(SLOW_RESPONSE_MS);

  expect(listRowLabels()).toEqual(['mendi']);
});

test('a slow response for the previous direction is not shown', async () => {
  provider.mode = 'slow';
  await typeAndPause('et');
  provider.mode = 'timeout';
  await pressControl('Swap languages');

  await advanceTime(SLOW_RESPONSE_MS);

  expect(listRowLabels()).toEqual([]);
});

test('one tap on a row runs its search', async () => {
  await typeAndPause('et');

  await pressControl('etorkizun');

  expect(screen.getByText('futuro')).toBeOnTheScreen();
});

test('a tap reaches a row instead of only dismissing the keyboard', async () => {
  await typeAndPause('et');

  const scrollView = screen.UNSAFE_getByProps({ keyboardShouldPersistTaps: 'handled' });

  expect(within(scrollView).getByTestId('completion-list')).toBeOnTheScreen();
});

test('a typed word is not recorded until it is submitted', async () => {
  await typeAndPause('etxe');

  await openMoreScreen('History');

  expect(screen.getByText('No searches yet')).toBeOnTheScreen();
});
