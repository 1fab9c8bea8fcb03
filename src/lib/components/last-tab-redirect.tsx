import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppContext } from '@/src/lib/app-context';

export function LastTabRedirect(): ReactNode {
  const { lastTab } = useAppContext().settings.getValue();
  return <Redirect href={`/${lastTab}`} />;
}
