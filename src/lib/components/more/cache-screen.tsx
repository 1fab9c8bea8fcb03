import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppContext } from '@/src/lib/app-context';
import { AppText } from '@/src/lib/components/app-text';
import { Button } from '@/src/lib/components/button';
import { ListCard } from '@/src/lib/components/card';
import { ConfirmDialog } from '@/src/lib/components/confirm-dialog';
import { EmptyState } from '@/src/lib/components/empty-state';
import { Screen } from '@/src/lib/components/layout/screen';
import { ScreenHeader } from '@/src/lib/components/layout/screen-header';
import { ScrollPane } from '@/src/lib/components/layout/scroll-pane';
import { LoadingCard } from '@/src/lib/components/lookup/loading-card';
import { CacheUsageCard } from '@/src/lib/components/more/cache-usage-card';
import type { CacheUsage } from '@/src/lib/storage/result-cache';
import { SPACING } from '@/src/lib/theme/dimensions';
import { showToast } from '@/src/lib/toast';

function CacheDetails(): ReactNode {
  const { t } = useTranslation();
  const { cache } = useAppContext();
  const [usage, setUsage] = useState<CacheUsage | 'loading' | 'failed'>('loading');
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const loadUsage = useCallback(() => {
    cache.getUsage().then(setUsage, () => setUsage('failed'));
  }, [cache]);
  useFocusEffect(loadUsage);

  async function clearCache(): Promise<void> {
    setUsage('loading');
    await cache.clearEntries().catch(() => showToast(t('common.saveFailed')));
    loadUsage();
  }

  if (usage === 'loading') {
    return <LoadingCard />;
  }
  if (usage === 'failed') {
    return (
      <EmptyState expression="worried" icon="alert-outline" title={t('cache.readFailed')}>
        <Button label={t('common.retry')} onPress={loadUsage} />
      </EmptyState>
    );
  }
  return (
    <>
      <CacheUsageCard usage={usage} />
      <AppText variant="caption" color="textMuted" style={styles.explanation}>
        {t('cache.explanation')}
      </AppText>
      <ListCard>
        <Button
          variant="destructive"
          icon="trash-can-outline"
          label={t('cache.clear')}
          isDisabled={usage.entryCount === 0}
          onPress={() => setIsDialogOpen(true)}
        />
      </ListCard>
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={t('cache.clearTitle')}
        message={t('cache.clearMessage')}
        confirmLabel={t('cache.clearConfirm')}
        onConfirm={() => void clearCache()}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}

export function CacheScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollPane header={<ScreenHeader title={t('more.cache')} onBack={router.back} />}>
        <CacheDetails />
      </ScrollPane>
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
});
