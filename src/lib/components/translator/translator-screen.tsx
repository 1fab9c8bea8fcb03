import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/src/lib/components/layout/screen';
import { ScreenHeader } from '@/src/lib/components/layout/screen-header';
import { ScrollPane } from '@/src/lib/components/layout/scroll-pane';
import { TranslationOutput } from '@/src/lib/components/translator/translation-output';
import { TranslatorForm } from '@/src/lib/components/translator/translator-form';
import { useSearchLink } from '@/src/lib/hooks/use-search-link';
import { useSpellingCheck } from '@/src/lib/hooks/use-spelling-check';
import { useTranslator } from '@/src/lib/hooks/use-translator';
import { useTwoPaneLayout } from '@/src/lib/hooks/use-two-pane-layout';
import {
  isTranslatorDirection,
  LANGUAGES_BY_DIRECTION,
} from '@/src/lib/lookup/translation-definition';

export function TranslatorScreen(): ReactNode {
  const { t } = useTranslation();
  const hasTwoPanes = useTwoPaneLayout();
  const translator = useTranslator();
  const { input, lookup } = translator;
  const spellingCheck = useSpellingCheck(input.query, LANGUAGES_BY_DIRECTION[input.direction].from);

  useSearchLink(({ query, direction }) =>
    translator.submitInput({
      query,
      direction: isTranslatorDirection(direction) ? direction : input.direction,
    }),
  );

  const header = <ScreenHeader title={t('tabs.translator')} />;
  const form = <TranslatorForm translator={translator} spellingCheck={spellingCheck} />;
  const output = (
    <TranslationOutput translator={translator} misspellings={spellingCheck.misspellings} />
  );
  const refreshProps = { isRefreshing: lookup.isRefreshing, onRefresh: translator.refreshResult };

  if (!hasTwoPanes) {
    return (
      <Screen>
        <ScrollPane header={header} {...refreshProps}>
          {form}
          {output}
        </ScrollPane>
      </Screen>
    );
  }
  const sidePane = <ScrollPane header={header}>{form}</ScrollPane>;
  return (
    <Screen sidePane={sidePane}>
      <ScrollPane scrollResetKey={lookup.state?.request} {...refreshProps}>
        {output}
      </ScrollPane>
    </Screen>
  );
}
