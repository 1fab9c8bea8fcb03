import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from '@/src/lib/components/app-providers';
import type { Services } from '@/src/lib/services';

const routeContext = require.context('./app');

export function Root({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
