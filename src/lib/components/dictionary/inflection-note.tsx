import type { ReactNode } from 'react';

import type { Schemas } from '@/src/lib/api/types';
import { AppText } from '@/src/lib/components/app-text';

interface Props {
  headword: string;
  inflection: Schemas['DictionaryEntry.Inflection'];
}

export function InflectionNote({ headword, inflection }: Props): ReactNode {
  return (
    <AppText>
      {inflection.form} → {headword}
    </AppText>
  );
}
