import { useRoute } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

// Each link creates a new params object. It cannot be cleared with setParams: a parent navigator
// that is still processing the link overwrites the change.
const handledParams = new WeakSet<object>();

/** Calls `onOpen` once for each link that opens the current screen. */
export function useLinkParams(onOpen: (params: Record<string, unknown>) => void): void {
  // useLocalSearchParams would percent-decode the values a second time.
  const { params } = useRoute();
  const handleOpen = useEffectEvent(onOpen);

  useEffect(() => {
    if (params && !handledParams.has(params)) {
      handledParams.add(params);
      handleOpen({ ...params });
    }
  }, [params]);
}
