// expo-router/testing-library installs Reanimated's mock, under which a bottom sheet cannot open.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// jest-expo's mock returns an empty digest, with which all cache keys would collide.
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
    randomUUID,
  };
});

jest.mock('react-native-safe-area-context', () => {
  return jest.requireActual('react-native-safe-area-context/jest/mock').default;
});

function ignoreConsoleMessage(method, prefix) {
  const printMessage = console[method];
  console[method] = (...values) => {
    if (!String(values[0]).startsWith(prefix)) {
      printMessage(...values);
    }
  };
}

// The test renderer has no native view for the bottom sheet's scroll view.
ignoreConsoleMessage('warn', "Couldn't find the scrollable node handle id!");
// Jest loads the compiled Swipeable, in which Babel does not detect the gesture callbacks.
ignoreConsoleMessage(
  'error',
  '[react-native-gesture-handler] Some of the callbacks in the gesture are worklets',
);
