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
