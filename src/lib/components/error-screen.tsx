import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/lib/components/button';
import { EmptyState } from '@/src/lib/components/empty-state';
import { Screen } from '@/src/lib/components/layout/screen';
import { ScrollPane } from '@/src/lib/components/layout/scroll-pane';
import { showToast } from '@/src/lib/toast';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();

  async function copyDetails(): Promise<void> {
    await setStringAsync(`Hitzontzi ${Constants.expoConfig?.version}\n${error.stack}`);
    showToast(t('errorBoundary.detailsCopied'));
  }

  return (
    <Screen>
      <ScrollPane>
        <EmptyState
          expression="worried"
          icon="alert-outline"
          title={t('errorBoundary.title')}
          message={t('errorBoundary.message')}
        >
          <Button label={t('common.retry')} onPress={() => void retry()} />
          <Button
            variant="text"
            label={t('errorBoundary.copyDetails')}
            onPress={() => void copyDetails()}
          />
        </EmptyState>
      </ScrollPane>
    </Screen>
  );
}
