import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAppContext } from '@/src/lib/app-context';

/** While the app is running, <Redirect> would stack a second tab navigator on the first. */
export function LastTabRedirect(): null {
  const { settings } = useAppContext();
  useFocusEffect(
    useCallback(() => router.dismissTo(`/${settings.getValue().lastTab}`), [settings]),
  );
  return null;
}
