import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import Toast from 'react-native-toast-message';

import { advanceTime, renderApp } from '@/test/app-driver';

test('a toast is above the open keyboard', async () => {
  await renderApp();
  const endCoordinates = { screenX: 0, screenY: 544, width: 390, height: 300 };

  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
  await advanceTime();

  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(endCoordinates.height);
});
