/** Renders the whole app with fake services, and operates it as a user does. */

import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { DeviceEventEmitter, Dimensions, RefreshControl } from 'react-native';

import { AppProviders } from '@/src/lib/components/app-providers';
import { createTestServices, type TestServices } from '@/test/test-services';

const PHONE_PORTRAIT = { width: 390, height: 844 };
export const TABLET_PORTRAIT = { width: 820, height: 1180 };
export const TABLET_LANDSCAPE = { width: 1180, height: 820 };

/** Advances the fake timers and lets pending promises settle. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function setWindowSize(size: { width: number; height: number; fontScale?: number }) {
  const metrics = { scale: 2, fontScale: 1, ...size };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

export async function renderApp({
  url = '/',
  services = createTestServices(),
  windowSize = PHONE_PORTRAIT,
} = {}) {
  setWindowSize(windowSize);
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();
  return services;
}

export async function restartApp(services: TestServices, url = '/') {
  screen.unmount();
  await renderApp({ services, url });
}

export async function pressControl(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime();
}

export async function typeText(fieldLabel: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
  await advanceTime();
}

export async function submitSearch(text: string, fieldLabel: string | RegExp = /^Search in /) {
  await typeText(fieldLabel, text);
  fireEvent(screen.getByLabelText(fieldLabel), 'submitEditing');
  await advanceTime();
}

/** Opens a screen of the More tab. The second press returns the tab to its menu. */
export async function openMoreScreen(title: string) {
  await pressControl('More');
  await pressControl('More');
  await advanceTime(100);
  await pressControl(new RegExp(`^${title}, `));
}

export async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
  await advanceTime();
}

/** Has an effect only under the Android preset. */
export async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}
