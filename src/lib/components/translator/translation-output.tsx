import type { ReactNode } from 'react';

import { ScrollAnchor } from '@/src/lib/components/layout/scroll-anchor';
import { LookupResultView } from '@/src/lib/components/lookup/lookup-result-view';
import { GlossaryList } from '@/src/lib/components/translator/glossary-list';
import { RecentTranslations } from '@/src/lib/components/translator/recent-translations';
import { TranslationCard } from '@/src/lib/components/translator/translation-card';
import type { Translator } from '@/src/lib/hooks/use-translator';
import type { Misspelling } from '@/src/lib/spelling/misspellings';

interface Props {
  translator: Translator;
  misspellings: Misspelling[];
}

export function TranslationOutput({ translator, misspellings }: Props): ReactNode {
  const { input, lookup, isEditing, isInputSubmitted } = translator;
  const { state } = lookup;
  const translation = state?.result?.status === 'found' ? state.result.payload : null;

  // After an edit, a translation stays as a stale result, and an error no longer applies.
  if (!state || (!translation && !isInputSubmitted)) {
    return (
      <RecentTranslations
        direction={input.direction}
        onSelect={(query) => translator.submitInput({ ...input, query })}
      />
    );
  }
  return (
    <>
      <ScrollAnchor isActive={!isEditing && isInputSubmitted} scrollKey={state}>
        <LookupResultView
          tool="translator"
          result={state.result}
          renderPayload={(payload, isCached) => (
            <TranslationCard
              payload={payload}
              isCached={isCached}
              isStale={!isInputSubmitted}
              misspelledWords={misspellings.map(({ word }) => word)}
            />
          )}
          onRetry={translator.refreshResult}
        />
      </ScrollAnchor>
      <GlossaryList glossary={translation?.glossary} direction={state.request.direction} />
    </>
  );
}
