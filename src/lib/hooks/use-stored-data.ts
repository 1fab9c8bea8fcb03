import { useStore } from 'zustand';

import { useAppContext } from '@/src/lib/app-context';
import type { HistoryEntry } from '@/src/lib/storage/history-store';
import type { Settings } from '@/src/lib/storage/settings-store';

export function useSetting<TName extends keyof Settings>(name: TName): Settings[TName] {
  return useStore(useAppContext().settings.state, (settings) => settings[name]);
}

export function useHistoryEntries(): HistoryEntry[] {
  return useStore(useAppContext().history.state);
}
