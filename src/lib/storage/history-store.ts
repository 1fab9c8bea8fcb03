import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { truncateCodePoints } from '@/src/lib/code-points';
import type { KeyValueStorage } from '@/src/lib/storage/key-value-storage';
import { isSameLookup, type LookupKey, lookupKeySchema } from '@/src/lib/storage/lookup-key';
import { PersistentStore } from '@/src/lib/storage/persistent-store';
import { HISTORY_LIMITS, type SettingsStore } from '@/src/lib/storage/settings-store';

// Two full copies of 200 translator texts could exceed Android's 2 MB limit for one value.
const MAX_DISPLAY_LENGTH = 255;

const historyEntrySchema = lookupKeySchema.extend({
  id: z.string(),
  queryDisplay: z.string(),
  searchedAt: z.number(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** The successful searches, most recent first. */
export class HistoryStore extends PersistentStore<HistoryEntry[]> {
  constructor(
    storage: KeyValueStorage,
    private readonly settings: SettingsStore,
  ) {
    const schema = z.array(historyEntrySchema);
    super(storage, { key: 'history', version: 1, schema, defaultValue: [] });
  }

  recordSearch(key: LookupKey, queryDisplay: string): Promise<boolean> {
    const newEntry: HistoryEntry = {
      ...key,
      id: this.getValue().find((entry) => isSameLookup(entry, key))?.id ?? randomUUID(),
      queryDisplay: truncateCodePoints(queryDisplay, MAX_DISPLAY_LENGTH),
      searchedAt: Date.now(),
    };
    return this.updateValue((entries) =>
      [newEntry, ...entries.filter((entry) => !isSameLookup(entry, key))].slice(0, this.getLimit()),
    );
  }

  deleteEntry(id: string): Promise<boolean> {
    return this.updateValue((entries) => entries.filter((entry) => entry.id !== id));
  }

  clearEntries(): Promise<boolean> {
    return this.updateValue(() => []);
  }

  pruneEntries(): Promise<boolean> {
    return this.updateValue((entries) => entries.slice(0, this.getLimit()));
  }

  /** While the settings are unreadable, the default limit could be lower than the user's. */
  private getLimit(): number {
    return this.settings.isLoaded
      ? this.settings.getValue().historyLimit
      : Math.max(...HISTORY_LIMITS);
  }
}
