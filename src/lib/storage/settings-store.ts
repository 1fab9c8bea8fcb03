import { z } from 'zod';

import { DIRECTIONS, LANGUAGES } from '@/src/lib/languages';
import type { KeyValueStorage } from '@/src/lib/storage/key-value-storage';
import { PersistentStore } from '@/src/lib/storage/persistent-store';
import { TABS } from '@/src/lib/tools';

export const HISTORY_LIMITS = [50, 100, 200] as const;
export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;

// A missing or invalid field takes its default without affecting the other fields.
const settingsSchema = z.object({
  defaultDictDirection: z.enum(DIRECTIONS).catch('eu-es'),
  historyLimit: z.literal(HISTORY_LIMITS).catch(100),
  lastTab: z.enum(TABS).catch('dictionary'),
  theme: z.enum(THEME_SETTINGS).catch('system'),
  language: z.enum(LANGUAGE_SETTINGS).catch('system'),
});
export type Settings = z.infer<typeof settingsSchema>;

export class SettingsStore extends PersistentStore<Settings> {
  constructor(storage: KeyValueStorage) {
    const defaultValue = settingsSchema.parse({});
    super(storage, { key: 'settings', version: 1, schema: settingsSchema, defaultValue });
  }

  saveChanges(changes: Partial<Settings>): Promise<boolean> {
    return this.updateValue((settings) => ({ ...settings, ...changes }));
  }
}
