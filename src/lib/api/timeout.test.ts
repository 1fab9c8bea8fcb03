import { runWithTimeout } from '@/src/lib/api/timeout';

test('a request that is already cancelled is not sent', async () => {
  const request = jest.fn();
  const controller = new AbortController();
  controller.abort();

  const result = runWithTimeout(request, { cancellationSignal: controller.signal });

  await expect(result).rejects.toThrow('aborted');
  expect(request).not.toHaveBeenCalled();
});
