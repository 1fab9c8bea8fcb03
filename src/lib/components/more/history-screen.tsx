import dayjs from 'dayjs';
import { router } from 'expo-router';
import type { i18n } from 'i18next';
import groupBy from 'lodash/groupBy';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { useAppContext } from '@/src/lib/app-context';
import { Button } from '@/src/lib/components/button';
import { Divider } from '@/src/lib/components/card';
import { ConfirmDialog } from '@/src/lib/components/confirm-dialog';
import { EmptyState } from '@/src/lib/components/empty-state';
import { Screen } from '@/src/lib/components/layout/screen';
import { ScreenHeader } from '@/src/lib/components/layout/screen-header';
import { HistoryRow } from '@/src/lib/components/more/history-row';
import { SectionHeading } from '@/src/lib/components/section-heading';
import { useSaveReporter } from '@/src/lib/hooks/use-save-reporter';
import { useHistoryEntries } from '@/src/lib/hooks/use-stored-data';
import { RADIUS, SPACING } from '@/src/lib/theme/dimensions';

function formatDay({ t, language }: i18n, timestamp: number): string {
  const time = dayjs(timestamp);
  if (time.isSame(dayjs(), 'day')) {
    return t('history.today');
  }
  if (time.isSame(dayjs().subtract(1, 'day'), 'day')) {
    return t('history.yesterday');
  }
  return time.locale(language).format('LL');
}

function EmptyHistory(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      expression="asleep"
      icon="history"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
    >
      <Button label={t('history.emptyAction')} onPress={() => router.navigate('/dictionary')} />
    </EmptyState>
  );
}

export function HistoryScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const { history } = useAppContext();
  const entries = useHistoryEntries();
  const reportSave = useSaveReporter();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const entriesByDay = groupBy(entries, (entry) => formatDay(i18n, entry.searchedAt));

  return (
    <Screen>
      <ScreenHeader
        title={t('more.history')}
        onBack={router.back}
        action={
          entries.length > 0 && (
            <Button
              variant="text"
              label={t('history.clearAll')}
              onPress={() => setIsDialogOpen(true)}
            />
          )
        }
      />
      <SectionList
        sections={Object.entries(entriesByDay).map(([day, data]) => ({ key: day, data }))}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={EmptyHistory}
        renderSectionHeader={({ section }) => (
          <View style={styles.dayHeading}>
            <SectionHeading>{section.key}</SectionHeading>
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <View
            style={[
              index === 0 && styles.firstRow,
              index === section.data.length - 1 && styles.lastRow,
            ]}
          >
            <HistoryRow entry={item} onDelete={() => reportSave(history.deleteEntry(item.id))} />
          </View>
        )}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={t('history.clearTitle')}
        message={t('history.clearMessage')}
        confirmLabel={t('history.clearConfirm')}
        onConfirm={() => reportSave(history.clearEntries())}
        onClose={() => setIsDialogOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  dayHeading: { paddingBottom: SPACING.sm },
  firstRow: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS, overflow: 'hidden' },
  lastRow: {
    marginBottom: SPACING.sm,
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
    overflow: 'hidden',
  },
});
