import type { Provider } from '@/src/lib/api/provider';
import type { Connection } from '@/src/lib/connection';
import type { Speech } from '@/src/lib/speech/speech';
import type { KeyValueStorage } from '@/src/lib/storage/key-value-storage';
import type { DeviceDescription } from '@/src/lib/suggestions/device-description';
import type { Screenshots } from '@/src/lib/suggestions/screenshots';

/** The dependencies that an entry point or a test passes to the app. */
export interface Services {
  provider: Provider;
  speech: Speech;
  storage: KeyValueStorage;
  connection: Connection;
  screenshots: Screenshots;
  deviceDescription: DeviceDescription;
}
