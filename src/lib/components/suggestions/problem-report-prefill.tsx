import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppContext } from '@/src/lib/app-context';
import { ConfirmDialog } from '@/src/lib/components/confirm-dialog';
import { useLinkParams } from '@/src/lib/hooks/use-link-params';
import { formatDirection } from '@/src/lib/i18n';
import { isDirection } from '@/src/lib/languages';

/** Fills in the draft from a "Report a problem" link. It asks before it replaces typed text. */
export function ProblemReportPrefill(): ReactNode {
  const { t } = useTranslation();
  const { suggestions } = useAppContext();
  const [pendingBody, setPendingBody] = useState('');

  function prefillDraft(body: string): void {
    void suggestions.updateDraft({ category: 'content', body, isPrefilled: true });
  }

  useLinkParams(({ word, dir }) => {
    if (typeof word !== 'string' || !isDirection(dir)) {
      return;
    }
    const body = t('suggestions.reportPrefix', { word, direction: formatDirection(t, dir) });
    const { draft } = suggestions.getValue();
    if (draft.isPrefilled || draft.body.trim() === '') {
      prefillDraft(body);
    } else if (!draft.body.startsWith(body)) {
      setPendingBody(body);
    }
  });

  return (
    <ConfirmDialog
      isOpen={pendingBody !== ''}
      title={t('suggestions.replaceTitle')}
      message={t('suggestions.replaceMessage')}
      confirmLabel={t('suggestions.replace')}
      onConfirm={() => prefillDraft(pendingBody)}
      onClose={() => setPendingBody('')}
    />
  );
}
