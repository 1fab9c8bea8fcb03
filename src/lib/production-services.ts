import AsyncStorage from '@react-native-async-storage/async-storage';

import { createHttpProvider } from '@/src/lib/api/http-provider';
import { deviceConnection } from '@/src/lib/connection';
import type { Services } from '@/src/lib/services';
import { deviceSpeech } from '@/src/lib/speech/device-speech';
import { getDeviceDescription } from '@/src/lib/suggestions/device-description';
import { deviceScreenshots } from '@/src/lib/suggestions/device-screenshots';

export function createProductionServices(): Services {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');
  }
  return {
    provider: createHttpProvider(apiUrl),
    speech: deviceSpeech,
    storage: AsyncStorage,
    connection: deviceConnection,
    screenshots: deviceScreenshots,
    deviceDescription: getDeviceDescription(),
  };
}
