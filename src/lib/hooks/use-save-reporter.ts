import { useTranslation } from 'react-i18next';

import { showToast } from '@/src/lib/toast';

/** Returns a function that shows a toast if the given save operation resolves to false. */
export function useSaveReporter(): (saveOperation: Promise<boolean>) => void {
  const { t } = useTranslation();
  return (saveOperation) => {
    void saveOperation.then((isSaved) => {
      if (!isSaved) {
        showToast(t('common.saveFailed'));
      }
    });
  };
}
