import minBy from 'lodash/minBy';
import { AppState } from 'react-native';

import { type Provider, ResponseError } from '@/src/lib/api/provider';
import { runWithTimeout } from '@/src/lib/api/timeout';
import type { Connection } from '@/src/lib/connection';
import { SerialQueue } from '@/src/lib/storage/serial-queue';
import type { SuggestionStore } from '@/src/lib/storage/suggestion-store';
import {
  getFailureChanges,
  getRemainingDelayMs,
  type SuggestionMessage,
} from '@/src/lib/suggestions/message';
import type { Screenshots } from '@/src/lib/suggestions/screenshots';

const UPLOAD_TIMEOUT_MS = 60_000;
/** The suggestion was deleted, or the image is too large or invalid: a retry cannot succeed. */
const PERMANENT_UPLOAD_STATUS_CODES = [404, 413, 422];

interface Dependencies {
  provider: Pick<Provider, 'sendSuggestion' | 'uploadScreenshot'>;
  connection: Connection;
  screenshots: Screenshots;
}

/**
 * Sends queued messages one at a time. Both requests are idempotent, so an attempt whose result
 * was lost, or could not be saved, is simply repeated.
 */
export class SuggestionSender {
  private readonly queue = new SerialQueue();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isStarted = false;
  private wasOfflineDuringAttempt = false;

  constructor(
    private readonly store: SuggestionStore,
    private readonly dependencies: Dependencies,
  ) {}

  /** Sends now, on reconnection and on return to the foreground. Returns a function that stops. */
  startSending(): () => void {
    const unsubscribe = this.dependencies.connection.subscribe((isOffline) => {
      this.wasOfflineDuringAttempt ||= isOffline;
      this.sendDueMessages();
    });
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        this.sendDueMessages();
      }
    });
    this.isStarted = true;
    this.sendDueMessages();
    return () => {
      this.isStarted = false;
      clearTimeout(this.retryTimer);
      unsubscribe();
      subscription.remove();
    };
  }

  sendDueMessages(): void {
    void this.queue.runTask(() => this.processMessages());
  }

  private async processMessages(): Promise<void> {
    clearTimeout(this.retryTimer);
    // Repeats a read that failed at start-up.
    await this.store.load();
    while (!(await this.dependencies.connection.isOffline()) && this.isStarted) {
      const now = Date.now();
      const message = minBy(this.store.listQueuedMessages(), (item) =>
        getRemainingDelayMs(item, now),
      );
      if (!message) {
        return;
      }
      const delayMs = getRemainingDelayMs(message, now);
      if (delayMs > 0) {
        this.retryTimer = setTimeout(() => this.sendDueMessages(), delayMs);
        return;
      }
      await this.attemptDelivery(message);
    }
  }

  private async attemptDelivery(message: SuggestionMessage): Promise<void> {
    const { id, screenshotId } = message;
    this.wasOfflineDuringAttempt = false;
    await this.store.updateMessage(id, { status: 'sending' });
    try {
      await this.sendText(message);
      const isScreenshotRejected =
        screenshotId !== null && !(await this.uploadScreenshot(id, screenshotId));
      await this.store.updateMessage(id, {
        status: 'sent',
        screenshotId: null,
        isScreenshotRejected,
      });
    } catch {
      const wasOffline =
        this.wasOfflineDuringAttempt || (await this.dependencies.connection.isOffline());
      await this.store.updateMessage(
        id,
        wasOffline ? { status: 'queued' } : getFailureChanges(message),
      );
    }
  }

  private async sendText(message: SuggestionMessage): Promise<void> {
    if (message.isTextDelivered) {
      return;
    }
    const { id, category, body, includeDeviceInfo, deviceInfo } = message;
    const request = { id, category, body, includeDeviceInfo, deviceInfo: deviceInfo ?? undefined };
    await runWithTimeout((signal) => this.dependencies.provider.sendSuggestion(request, signal));
    await this.store.updateMessage(id, { isTextDelivered: true });
  }

  /** Resolves to false if the image can never be delivered, and rejects if a retry can succeed. */
  private async uploadScreenshot(messageId: string, screenshotId: string): Promise<boolean> {
    const { provider, screenshots } = this.dependencies;
    const image = await screenshots.readImage(screenshotId);
    if (!image) {
      return false;
    }
    try {
      await runWithTimeout((signal) => provider.uploadScreenshot(messageId, image, signal), {
        timeoutMs: UPLOAD_TIMEOUT_MS,
      });
      return true;
    } catch (error) {
      if (
        error instanceof ResponseError &&
        PERMANENT_UPLOAD_STATUS_CODES.includes(error.statusCode)
      ) {
        return false;
      }
      throw error;
    }
  }
}
