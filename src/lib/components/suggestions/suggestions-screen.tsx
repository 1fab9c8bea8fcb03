import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/src/lib/components/layout/screen';
import { ScreenHeader } from '@/src/lib/components/layout/screen-header';
import { ScrollPane } from '@/src/lib/components/layout/scroll-pane';
import { MessageList } from '@/src/lib/components/suggestions/message-list';
import { ProblemReportPrefill } from '@/src/lib/components/suggestions/problem-report-prefill';
import { SuggestionForm } from '@/src/lib/components/suggestions/suggestion-form';
import { useTwoPaneLayout } from '@/src/lib/hooks/use-two-pane-layout';

export function SuggestionsScreen(): ReactNode {
  const { t } = useTranslation();
  const hasTwoPanes = useTwoPaneLayout();

  const formPane = (
    <ScrollPane header={<ScreenHeader title={t('more.suggestions')} onBack={router.back} />}>
      <SuggestionForm />
      {!hasTwoPanes && <MessageList />}
    </ScrollPane>
  );
  const listPane = (
    <ScrollPane>
      <MessageList />
    </ScrollPane>
  );

  return (
    <Screen sidePane={hasTwoPanes && formPane}>
      {hasTwoPanes ? listPane : formPane}
      <ProblemReportPrefill />
    </Screen>
  );
}
