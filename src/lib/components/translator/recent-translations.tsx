import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/src/lib/components/card';
import { EmptyState } from '@/src/lib/components/empty-state';
import { ListRow } from '@/src/lib/components/list-row';
import { SectionHeading } from '@/src/lib/components/section-heading';
import { useHistoryEntries } from '@/src/lib/hooks/use-stored-data';
import type { Direction } from '@/src/lib/languages';

const MAX_ENTRY_COUNT = 5;

interface Props {
  direction: Direction;
  onSelect: (text: string) => void;
}

/** The latest texts of one direction, or the initial state if there are none. */
export function RecentTranslations({ direction, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const entries = useHistoryEntries()
    .filter((entry) => entry.tool === 'translator' && entry.direction === direction)
    .slice(0, MAX_ENTRY_COUNT);

  if (entries.length === 0) {
    return (
      <EmptyState
        expression="happy"
        icon="translate"
        title={t('translator.initialTitle')}
        message={t('translator.initialMessage')}
      />
    );
  }
  return (
    <>
      <SectionHeading>{t('search.recent')}</SectionHeading>
      <ListCard>
        {entries.map(({ id, queryDisplay, queryNormalized }) => (
          <ListRow
            key={id}
            aria-label={t('search.historyCompletion', { term: queryDisplay })}
            icon="clock-outline"
            title={queryDisplay}
            maxTitleLines={2}
            onPress={() => onSelect(queryNormalized)}
          />
        ))}
      </ListCard>
    </>
  );
}
