import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import {
  pressControl,
  pressHardwareBack,
  renderApp,
  submitSearch,
  typeText,
} from '@/test/app-driver';

beforeEach(async () => {
  await renderApp();
  await submitSearch('etxe');
  await pressControl('Search for casa');
});

test('Back returns to the previous result', async () => {
  await pressHardwareBack();

  expect(screen.getByRole('heading', { name: 'etxe' })).toBeOnTheScreen();
});

test('Back closes the dropdown first', async () => {
  await typeText('Search in Spanish', 'ca');

  await pressHardwareBack();

  expect(screen.getByRole('heading', { name: 'casa' })).toBeOnTheScreen();
});

test.each([/^Direction: /, 'Voice input'])('Back closes the sheet of %s first', async (label) => {
  await pressControl(label);

  // While a modal is open, Android sends Back to it instead of to BackHandler.
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByLabelText('Close')).not.toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'casa' })).toBeOnTheScreen();
});

test('Back from a linked tab returns to the result that linked to it', async () => {
  await pressControl('Synonyms of etxe');

  await pressHardwareBack();

  expect(screen.getByRole('heading', { name: 'casa' })).toBeOnTheScreen();
});
