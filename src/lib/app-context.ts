import { createContext, use } from 'react';

import type { Services } from '@/src/lib/services';
import { HistoryStore } from '@/src/lib/storage/history-store';
import { ResultCache } from '@/src/lib/storage/result-cache';
import { SettingsStore } from '@/src/lib/storage/settings-store';
import { SuggestionStore } from '@/src/lib/storage/suggestion-store';
import { SuggestionSender } from '@/src/lib/suggestions/sender';

/** The services, and the stores that are built on them. */
export interface AppContextValue extends Services {
  settings: SettingsStore;
  history: HistoryStore;
  cache: ResultCache;
  suggestions: SuggestionStore;
  suggestionSender: SuggestionSender;
}

export const AppContext = createContext<AppContextValue | null>(null);

/** Creates the stores and loads the data that the first screen needs. */
export async function loadAppContext(services: Services): Promise<AppContextValue> {
  const settings = new SettingsStore(services.storage);
  const history = new HistoryStore(services.storage, settings);
  const cache = new ResultCache(services.storage);
  const suggestions = new SuggestionStore(services.storage, services.screenshots);
  const suggestionSender = new SuggestionSender(suggestions, services);
  await Promise.all([settings.load(), history.load(), suggestions.initialize()]);
  cache.preloadIndex();
  return { ...services, settings, history, cache, suggestions, suggestionSender };
}

export function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) {
    throw new Error('useAppContext was called outside AppProviders.');
  }
  return value;
}
