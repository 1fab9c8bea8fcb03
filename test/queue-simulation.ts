/** The suggestion queue on a simulated phone, with an unreliable server. Needs fake timers. */

import { ResponseError } from '@/src/lib/api/provider';
import { SuggestionStore } from '@/src/lib/storage/suggestion-store';
import { SuggestionSender } from '@/src/lib/suggestions/sender';
import { FakeStorage } from '@/test/fake-storage';
import { createTestServices } from '@/test/test-services';

export const SERVER_MODES = ['accept', 'refuse', 'hang', 'loseResponse', 'commitAndHang'] as const;
export const WRITE_LATENCY_MS = 10;
export const NETWORK_LATENCY_MS = 100;

function waitForDuration(durationMs: number) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** A write takes effect halfway, so that a kill can precede it or its acknowledgement. */
class SlowStorage extends FakeStorage {
  override async setItem(key: string, value: string) {
    await waitForDuration(WRITE_LATENCY_MS / 2);
    await super.setItem(key, value);
    await waitForDuration(WRITE_LATENCY_MS / 2);
  }
}

export class QueueSimulation {
  readonly services = { ...createTestServices(), storage: new SlowStorage() };
  /** Like the real server, the simulated one stores one row per id. */
  readonly inbox = new Map<string, { body: string; hasScreenshot: boolean }>();
  readonly confirmedMessages: { body: string; hasScreenshot: boolean }[] = [];
  serverMode: (typeof SERVER_MODES)[number] = 'accept';
  store!: SuggestionStore;
  private sender!: SuggestionSender;
  private stopSending?: () => void;
  private draftCount = 0;

  /** Clearing the timers abandons every pending write and request, as killing the process does. */
  async restartApp() {
    this.stopSending?.();
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
    this.store = new SuggestionStore(this.services.storage, this.services.screenshots);
    this.sender = new SuggestionSender(this.store, {
      ...this.services,
      provider: {
        sendSuggestion: ({ id, body }) =>
          this.handleRequest(() =>
            this.inbox.set(id, this.inbox.get(id) ?? { body, hasScreenshot: false }),
          ),
        uploadScreenshot: (id) =>
          this.handleRequest(() => (this.inbox.get(id).hasScreenshot = true)),
      },
    });
    await this.store.initialize();
    this.stopSending = this.sender.startSending();
  }

  /** Writes a message with a unique body, unless the form still holds an earlier one. */
  async writeDraft(hasScreenshot: boolean) {
    if (this.store.getValue().draft.body === '') {
      const screenshotId = hasScreenshot ? await this.services.screenshots.pickImage() : null;
      this.draftCount += 1;
      void this.store.updateDraft({ body: `Suggestion ${this.draftCount}`, screenshotId });
    }
  }

  async pressSend() {
    const { body, screenshotId } = this.store.getValue().draft;
    const deviceInfo = { ...this.services.deviceDescription, language: 'eu' };
    if ((await this.store.submitDraft(deviceInfo)) === 'queued') {
      this.confirmedMessages.push({ body, hasScreenshot: screenshotId !== null });
      this.sender.sendDueMessages();
    }
  }

  resendFailedMessages() {
    for (const { id, status } of this.store.getValue().messages) {
      if (status === 'failed') {
        void this.store.requeueMessage(id);
        this.sender.sendDueMessages();
      }
    }
  }

  private async handleRequest(commitChange: () => void) {
    const mode = (await this.services.connection.isOffline()) ? 'hang' : this.serverMode;
    await waitForDuration(NETWORK_LATENCY_MS);
    if (mode !== 'refuse' && mode !== 'hang') {
      commitChange();
    }
    await waitForDuration(NETWORK_LATENCY_MS);
    if (mode === 'hang' || mode === 'commitAndHang') {
      await new Promise(() => undefined);
    }
    if (mode !== 'accept') {
      throw mode === 'refuse' ? new ResponseError(503) : new TypeError('fetch failed');
    }
  }
}
