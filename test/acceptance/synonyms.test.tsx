import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, submitSearch } from '@/test/app-driver';

test('acceptance 8: synonyms appear in groups, and tapping one searches for it', async () => {
  await renderApp({ url: '/synonyms' });
  await submitSearch('polita', 'Basque word');
  expect(screen.getByText('dotore')).toBeOnTheScreen();

  await pressControl('Search for eder');

  expect(screen.getByRole('heading', { name: 'eder' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'adjective · beautiful' })).toBeOnTheScreen();
  expect(screen.getByText('galant')).toBeOnTheScreen();
});
