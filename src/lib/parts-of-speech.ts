import type { TFunction } from 'i18next';

import type { PartOfSpeech } from '@/src/lib/api/types';

/** An abbreviation that a later server version adds is returned as it is. */
export function formatPartOfSpeech(t: TFunction, abbreviation: PartOfSpeech): string {
  const names: Record<string, string> = t('partsOfSpeech', { returnObjects: true });
  return names[abbreviation.replace('.', '')] ?? abbreviation;
}
