import { useFocusEffect, useRoute } from 'expo-router';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppContext } from '@/src/lib/app-context';
import { ConfirmDialog } from '@/src/lib/components/confirm-dialog';
import { formatDirection } from '@/src/lib/i18n';
import { isDirection } from '@/src/lib/languages';

/** Fills in the draft from a "Report a problem" link. It asks before it replaces typed text. */
export function ProblemReportPrefill(): ReactNode {
  const { t } = useTranslation();
  const { suggestions } = useAppContext();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  // Each navigation creates a new params object. Clearing it with setParams is not possible while
  // the link is mounting the More stack.
  const { params } = useRoute();
  const handledParamsRef = useRef<object>(undefined);
  const { word, dir }: { word?: unknown; dir?: unknown } = params ?? {};
  const body =
    typeof word === 'string' && isDirection(dir)
      ? t('suggestions.reportPrefix', { word, direction: formatDirection(t, dir) })
      : '';

  const prefillDraft = useCallback(() => {
    void suggestions.updateDraft({ category: 'content', body, isPrefilled: true });
  }, [suggestions, body]);

  useFocusEffect(
    useCallback(() => {
      const isNewLink = body !== '' && params !== handledParamsRef.current;
      handledParamsRef.current = params;
      const { draft } = suggestions.getValue();
      if (!isNewLink || draft.body.startsWith(body)) {
        return;
      }
      if (draft.isPrefilled || draft.body.trim() === '') {
        prefillDraft();
      } else {
        setIsDialogOpen(true);
      }
    }, [params, body, suggestions, prefillDraft]),
  );

  return (
    <ConfirmDialog
      isOpen={isDialogOpen}
      title={t('suggestions.replaceTitle')}
      message={t('suggestions.replaceMessage')}
      confirmLabel={t('suggestions.replace')}
      onConfirm={prefillDraft}
      onClose={() => setIsDialogOpen(false)}
    />
  );
}
