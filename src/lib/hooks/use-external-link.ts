import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/src/lib/toast';

/** Returns a function that opens a URL in the system browser and reports a failure. */
export function useExternalLink(): (url: string) => void {
  const { t } = useTranslation();
  return (url) => {
    openURL(url).catch(() => showToast(t('common.linkFailed')));
  };
}
