import { screen } from '@testing-library/react-native';

import { SettingsStore } from '@/src/lib/storage/settings-store';
import { advanceTime, pressControl, renderApp, submitSearch, typeText } from '@/test/app-driver';
import { createTestServices } from '@/test/test-services';

test('an empty list shows "No synonyms found"', async () => {
  const { provider } = await renderApp({ url: '/synonyms' });
  jest.spyOn(provider, 'getSynonyms').mockResolvedValue({ word: 'eta', groups: [] });

  await submitSearch('eta', 'Basque word');

  expect(screen.getByText('No synonyms found')).toBeOnTheScreen();
});

test('the dropdown offers words that have synonyms', async () => {
  await renderApp({ url: '/synonyms' });

  await typeText('Basque word', 'po');
  await advanceTime(300);

  expect(screen.getByLabelText('polita')).toBeOnTheScreen();
});

test('Back returns from a tapped synonym', async () => {
  await renderApp({ url: '/synonyms' });
  await submitSearch('polita', 'Basque word');
  await pressControl('Search for eder');

  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'polita' })).toBeOnTheScreen();
});

test('a result links to its dictionary entry in the interface language', async () => {
  await renderApp({ url: '/synonyms' });
  await submitSearch('etxe', 'Basque word');

  await pressControl('Open in Dictionary');

  expect(screen.getByText('house')).toBeOnTheScreen();
});

test.each([
  ['eu', 'adjektiboa · hermoso'],
  ['es', 'adjetivo · hermoso'],
  ['fr', 'adjectif · beau'],
])('in the interface language %s, a group is labelled %p', async (language, expected) => {
  const services = createTestServices();
  await new SettingsStore(services.storage).saveChanges({ language });

  await renderApp({ services, url: '/synonyms?q=eder' });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
