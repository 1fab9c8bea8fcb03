import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp, typeText } from '@/test/app-driver';

test('acceptance 10: a denied permission is explained, and typing still works', async () => {
  const { speech } = await renderApp();
  speech.mode = 'permissionDenied';

  await pressControl('Voice input');

  expect(screen.getByText(/allow Hitzontzi to use the microphone/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  await pressControl('Cancel');
  await advanceTime(1000);
  await typeText('Search in Basque', 'etxe');
  expect(screen.getByLabelText('Search in Basque')).toHaveDisplayValue('etxe');
});
