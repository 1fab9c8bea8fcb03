import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/src/lib/components/app-text';
import { joinDetails } from '@/src/lib/i18n';

/** Names the sources of a result. A name without a localized form is shown as received. */
export function SourceCredit({ sources = [] }: { sources?: string[] }): ReactNode {
  const { t } = useTranslation();
  if (sources.length === 0) {
    return null;
  }
  const localizedNames: Record<string, string> = t('sources.names', { returnObjects: true });
  const names = joinDetails(sources.map((source) => localizedNames[source] ?? source));
  return (
    <AppText variant="caption" color="textMuted">
      {t('sources.credit', { count: sources.length, names })}
    </AppText>
  );
}
