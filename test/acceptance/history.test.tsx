import { screen } from '@testing-library/react-native';

import { openMoreScreen, pressControl, renderApp, submitSearch } from '@/test/app-driver';

test('acceptance 11: clearing the history leaves the cache count unchanged', async () => {
  await renderApp();
  await submitSearch('etxe');
  await submitSearch('mendi');
  await submitSearch('txakur');
  await openMoreScreen('History');
  expect(screen.getAllByLabelText(/, Dictionary · /)).toHaveLength(3);

  await pressControl('Clear all');
  await pressControl('Clear history');

  expect(screen.getByText('No searches yet')).toBeOnTheScreen();
  await openMoreScreen('Offline cache');
  expect(screen.getByText('3 saved results')).toBeOnTheScreen();
});
