import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp, restartApp, typeText } from '@/test/app-driver';
import { setAirplaneMode } from '@/test/test-services';

test('acceptance 9: a selected title shows its lead text, and reopens offline', async () => {
  const services = await renderApp({ url: '/encyclopedia' });
  await typeText('Search Wikipedia', 'Donostia');
  await advanceTime(300);
  await pressControl('Donostia');
  expect(screen.getByText('Donostia Gipuzkoako hiriburua da.')).toBeOnTheScreen();

  setAirplaneMode(services, true);
  await restartApp(services, '/encyclopedia');
  await typeText('Search Wikipedia', 'Donostia');
  await advanceTime(300);
  await pressControl('Donostia, from history');

  expect(screen.getByText('Donostia Gipuzkoako hiriburua da.')).toBeOnTheScreen();
  expect(screen.getByText('cached')).toBeOnTheScreen();
});
