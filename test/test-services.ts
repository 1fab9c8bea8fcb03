import { fromByteArray } from 'base64-js';

import { FakeProvider } from '@/dev/fake-provider';
import { FakeSpeech } from '@/dev/fake-speech';
import { KeyValueScreenshots } from '@/dev/key-value-screenshots';
import { FakeConnection } from '@/test/fake-connection';
import { FakeStorage } from '@/test/fake-storage';

export const PICKED_IMAGE = Uint8Array.of(1, 2, 3);

export type TestServices = ReturnType<typeof createTestServices>;

export function createTestServices() {
  return {
    provider: new FakeProvider(),
    speech: new FakeSpeech(),
    storage: new FakeStorage(),
    connection: new FakeConnection(),
    screenshots: new KeyValueScreenshots(new FakeStorage(), async () => ({
      base64: fromByteArray(PICKED_IMAGE),
    })),
    deviceDescription: { appVersion: '1.2.3', operatingSystem: 'Android 15', model: 'Pixel 8' },
  };
}

export function setAirplaneMode({ provider, connection }: TestServices, isEnabled: boolean) {
  provider.mode = isEnabled ? 'unreachable' : 'ok';
  connection.setOffline(isEnabled);
}
