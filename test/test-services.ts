import { FakeProvider } from '@/dev/fake-provider';
import { FakeSpeech } from '@/dev/fake-speech';
import { FakeConnection } from '@/test/fake-connection';
import { FakeStorage } from '@/test/fake-storage';

export type TestServices = ReturnType<typeof createTestServices>;

export function createTestServices() {
  return {
    provider: new FakeProvider(),
    speech: new FakeSpeech(),
    storage: new FakeStorage(),
    connection: new FakeConnection(),
  };
}

export function setAirplaneMode({ provider, connection }: TestServices, isEnabled: boolean) {
  provider.mode = isEnabled ? 'unreachable' : 'ok';
  connection.setOffline(isEnabled);
}
