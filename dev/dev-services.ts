import { createHttpProvider } from '@/src/lib/api/http-provider';
import type { Provider } from '@/src/lib/api/provider';
import { deviceConnection } from '@/src/lib/connection';
import type { Services } from '@/src/lib/services';
import { getDeviceDescription } from '@/src/lib/suggestions/device-description';
import { pickJpegImage } from '@/src/lib/suggestions/image-picker';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { z } from 'zod';

import { FAKE_PROVIDER_MODES, FakeProvider } from '@/dev/fake-provider';
import { FAKE_SPEECH_MODES, FakeSpeech } from '@/dev/fake-speech';
import { KeyValueScreenshots } from '@/dev/key-value-screenshots';

/** The dev server runs on the host that serves the bundle, which a phone on the LAN can reach. */
function getDevServerUrl(): string {
  const bundlerAddress = Constants.expoConfig?.hostUri ?? window.location.host;
  const { hostname } = new URL(`http://${bundlerAddress}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

function createProvider(): Provider {
  const mode = process.env.EXPO_PUBLIC_FAKE_PROVIDER;
  return mode
    ? new FakeProvider(z.enum(FAKE_PROVIDER_MODES).parse(mode))
    : createHttpProvider(getDevServerUrl());
}

export function createDevServices(): Services {
  const speechMode = z.enum(FAKE_SPEECH_MODES).parse(process.env.EXPO_PUBLIC_FAKE_SPEECH ?? 'ok');
  return {
    provider: createProvider(),
    speech: new FakeSpeech(speechMode),
    storage: AsyncStorage,
    connection: deviceConnection,
    screenshots: new KeyValueScreenshots(AsyncStorage, () => pickJpegImage({ base64: true })),
    deviceDescription: getDeviceDescription(),
  };
}
