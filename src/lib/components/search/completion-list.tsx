import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/src/lib/components/app-text';
import { ListCard } from '@/src/lib/components/card';
import { ListRowContent } from '@/src/lib/components/list-row';
import { Touchable } from '@/src/lib/components/touchable';
import { type Completion, hasLoosePrefix } from '@/src/lib/lookup/completions';

function HighlightedTerm({ term, prefix }: { term: string; prefix: string }): ReactNode {
  const prefixLength = hasLoosePrefix(term, prefix) ? prefix.length : 0;
  return (
    <>
      <AppText variant="label">{term.slice(0, prefixLength)}</AppText>
      {term.slice(prefixLength)}
    </>
  );
}

interface Props {
  completions: Completion[];
  prefix: string;
  onSelect: (term: string) => void;
}

/** The dropdown. It is content of the scroll pane, so the keyboard never hides a row for good. */
export function CompletionList({ completions, prefix, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard testID="completion-list">
      {completions.map(({ term, origin }) => (
        <Touchable
          key={term}
          aria-label={origin === 'history' ? t('search.historyCompletion', { term }) : term}
          onPress={() => onSelect(term)}
        >
          <ListRowContent
            icon={origin === 'history' ? 'clock-outline' : 'magnify'}
            title={<HighlightedTerm term={term} prefix={prefix} />}
          />
        </Touchable>
      ))}
    </ListCard>
  );
}
