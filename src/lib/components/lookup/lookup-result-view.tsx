import type { ReactNode } from 'react';

import { LoadingCard } from '@/src/lib/components/lookup/loading-card';
import {
  FailedState,
  NotFoundState,
  type NotFoundActions,
  OfflineState,
} from '@/src/lib/components/lookup/unsuccessful-states';
import type { LookupResult } from '@/src/lib/lookup/lookup';
import type { Tool } from '@/src/lib/tools';

interface Props<TPayload> extends NotFoundActions {
  tool: Tool;
  /** Null while loading. */
  result: LookupResult<TPayload> | null;
  renderPayload: (payload: TPayload, isCached: boolean) => ReactNode;
  onRetry: () => void;
}

/** Renders every state of a lookup, for all four tools. */
export function LookupResultView<TPayload>({
  tool,
  result,
  renderPayload,
  onRetry,
  ...notFoundActions
}: Props<TPayload>): ReactNode {
  if (result === null) {
    return <LoadingCard />;
  }
  switch (result.status) {
    case 'found':
      return renderPayload(result.payload, result.isCached);
    case 'notFound':
      return <NotFoundState tool={tool} {...result} {...notFoundActions} />;
    case 'offline':
      return <OfflineState onRetry={onRetry} />;
    case 'failed':
      return <FailedState tool={tool} reason={result.reason} onRetry={onRetry} />;
  }
}
