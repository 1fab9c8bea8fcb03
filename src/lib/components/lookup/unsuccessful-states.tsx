import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/src/lib/components/button';
import { TermChips } from '@/src/lib/components/chip';
import { EmptyState } from '@/src/lib/components/empty-state';
import { SectionHeading } from '@/src/lib/components/section-heading';
import { useAnnouncement } from '@/src/lib/hooks/use-announcement';
import { formatDirection } from '@/src/lib/i18n';
import type { Direction } from '@/src/lib/languages';
import { type FailureReason, MAX_QUERY_LENGTH_BY_TOOL } from '@/src/lib/lookup/lookup';
import type { Tool } from '@/src/lib/tools';

export interface NotFoundActions {
  onSelectSimilarTerm?: (term: string) => void;
  onSelectDirection?: (direction: Direction) => void;
}

interface NotFoundProps extends NotFoundActions {
  tool: Tool;
  similarTerms: string[];
  oppositeDirection: Direction | null;
}

export function NotFoundState({
  tool,
  similarTerms,
  oppositeDirection,
  onSelectSimilarTerm,
  onSelectDirection,
}: NotFoundProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`lookup.notFound.${tool}`);
  const needsHint = tool !== 'translator' && similarTerms.length === 0 && !oppositeDirection;
  useAnnouncement(title);
  return (
    <EmptyState
      expression="puzzled"
      icon="help"
      title={title}
      message={needsHint ? t('lookup.notFoundHint') : undefined}
    >
      {oppositeDirection && onSelectDirection && (
        <Button
          label={t('lookup.searchOpposite', { direction: formatDirection(t, oppositeDirection) })}
          onPress={() => onSelectDirection(oppositeDirection)}
        />
      )}
      {similarTerms.length > 0 && onSelectSimilarTerm && (
        <>
          <SectionHeading>{t('lookup.similarTerms')}</SectionHeading>
          <TermChips terms={similarTerms} onSelect={onSelectSimilarTerm} style={styles.chips} />
        </>
      )}
    </EmptyState>
  );
}

export function OfflineState({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('lookup.offline'));
  return (
    <EmptyState expression="asleep" icon="cloud-off-outline" title={t('lookup.offline')}>
      <Button label={t('common.retry')} onPress={onRetry} />
      <Button
        variant="text"
        label={t('lookup.openHistory')}
        onPress={() => router.navigate('/more/history', { withAnchor: true })}
      />
    </EmptyState>
  );
}

interface FailedProps {
  tool: Tool;
  reason: FailureReason;
  onRetry: () => void;
}

export function FailedState({ tool, reason, onRetry }: FailedProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`lookup.failure.${reason}`, { limit: MAX_QUERY_LENGTH_BY_TOOL[tool] });
  useAnnouncement(title);
  return (
    <EmptyState expression="worried" icon="alert-outline" title={title}>
      {reason !== 'queryTooLong' && <Button label={t('common.retry')} onPress={onRetry} />}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  chips: { alignSelf: 'stretch', justifyContent: 'center' },
});
