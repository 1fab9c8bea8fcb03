import debounce from 'lodash/debounce';

import { runWithTimeout } from '@/src/lib/api/timeout';

/**
 * Sends `request` after `delayMs`, and passes its result to `onResult`, or null if it fails.
 * Returns a function that cancels it, after which `onResult` is not called.
 */
export function scheduleRequest<T>(
  delayMs: number,
  request: (signal: AbortSignal) => Promise<T>,
  onResult: (result: T | null) => void,
): () => void {
  const controller = new AbortController();
  const cancellationSignal = controller.signal;
  const sendRequest = debounce(async () => {
    const result = await runWithTimeout(request, { cancellationSignal }).catch(() => null);
    if (!cancellationSignal.aborted) {
      onResult(result);
    }
  }, delayMs);
  void sendRequest();
  return () => {
    sendRequest.cancel();
    controller.abort();
  };
}
