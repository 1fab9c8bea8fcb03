import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/src/lib/components/app-text';

/** Shows "17 / 2,000", in the error colour above the limit. */
export function CharacterCounter({ length, limit }: { length: number; limit: number }): ReactNode {
  const { t } = useTranslation();
  const isOverLimit = length > limit;
  return (
    <AppText
      aria-label={t('common.characterCountLabel', { length, limit })}
      variant={isOverLimit ? 'captionLabel' : 'caption'}
      color={isOverLimit ? 'error' : 'textMuted'}
    >
      {t('common.characterCount', { length, limit })}
    </AppText>
  );
}
