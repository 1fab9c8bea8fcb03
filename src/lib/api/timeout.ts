export const REQUEST_TIMEOUT_MS = 10_000;

export class TimeoutError extends Error {}

interface Options {
  timeoutMs?: number;
  cancellationSignal?: AbortSignal;
}

/** Runs `request`, and aborts it on timeout or when `cancellationSignal` is aborted. */
export async function runWithTimeout<T>(
  request: (signal: AbortSignal) => Promise<T>,
  { timeoutMs = REQUEST_TIMEOUT_MS, cancellationSignal }: Options = {},
): Promise<T> {
  if (cancellationSignal?.aborted) {
    throw new Error('cancellationSignal was aborted before the request started.');
  }
  const controller = new AbortController();
  cancellationSignal?.addEventListener('abort', () => controller.abort());

  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new TimeoutError(`The request exceeded the timeout of ${timeoutMs} ms.`));
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([request(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
