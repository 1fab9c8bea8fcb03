import { randomUUID } from 'expo-crypto';
import compact from 'lodash/compact';
import difference from 'lodash/difference';
import { z } from 'zod';

import type { KeyValueStorage } from '@/src/lib/storage/key-value-storage';
import { PersistentStore } from '@/src/lib/storage/persistent-store';
import {
  type BodyError,
  type DeviceInfo,
  draftSchema,
  findBodyError,
  messageSchema,
  normalizeBody,
  type SuggestionDraft,
  type SuggestionMessage,
} from '@/src/lib/suggestions/message';
import type { Screenshots } from '@/src/lib/suggestions/screenshots';

// These limits keep the value well below Android's 2 MB limit for one key.
export const MAX_UNSENT_COUNT = 100;
export const MAX_SENT_COUNT = 20;

const EMPTY_DRAFT: SuggestionDraft = {
  category: 'idea',
  body: '',
  includeDeviceInfo: false,
  screenshotId: null,
  isPrefilled: false,
};

const stateSchema = z.object({ draft: draftSchema, messages: z.array(messageSchema) });
type State = z.infer<typeof stateSchema>;

export type SubmitError = BodyError | 'queueFull' | 'saveFailed';

function listScreenshotIds({ draft, messages }: State): string[] {
  return compact([draft, ...messages].map(({ screenshotId }) => screenshotId));
}

function pruneSentMessages(messages: SuggestionMessage[]): SuggestionMessage[] {
  const sentMessages = messages.filter(({ status }) => status === 'sent');
  return difference(messages, sentMessages.slice(MAX_SENT_COUNT));
}

function createMessage(draft: SuggestionDraft, deviceInfo: DeviceInfo): SuggestionMessage {
  return {
    id: randomUUID(),
    category: draft.category,
    body: normalizeBody(draft.body),
    includeDeviceInfo: draft.includeDeviceInfo,
    deviceInfo: draft.includeDeviceInfo ? deviceInfo : null,
    screenshotId: draft.screenshotId,
    createdAt: Date.now(),
    status: 'queued',
    attempts: 0,
    lastFailureAt: null,
    isTextDelivered: false,
    isScreenshotRejected: false,
  };
}

/**
 * The form's draft, and the messages with the newest first. They share one key, so that a single
 * write turns the draft into a message: a killed app has one of the two, never both or neither.
 */
export class SuggestionStore extends PersistentStore<State> {
  private readonly unsavedMessageIds = new Set<string>();

  constructor(
    storage: KeyValueStorage,
    private readonly screenshots: Screenshots,
  ) {
    const defaultValue = { draft: EMPTY_DRAFT, messages: [] };
    super(storage, { key: 'suggestions', version: 1, schema: stateSchema, defaultValue });
  }

  /** Returns the queued messages that have been saved, oldest first. */
  listQueuedMessages(): SuggestionMessage[] {
    return this.getValue()
      .messages.filter(({ id, status }) => status === 'queued' && !this.unsavedMessageIds.has(id))
      .reverse();
  }

  updateDraft(changes: Partial<SuggestionDraft>): Promise<boolean> {
    return this.updateValue((state) => ({ ...state, draft: { ...state.draft, ...changes } }));
  }

  /** Queues the draft as a message. With any result other than "queued", the draft is kept. */
  async submitDraft(deviceInfo: DeviceInfo): Promise<'queued' | SubmitError> {
    const { draft, messages } = this.getValue();
    const bodyError = findBodyError(draft.body);
    if (bodyError) {
      return bodyError;
    }
    if (messages.filter(({ status }) => status !== 'sent').length >= MAX_UNSENT_COUNT) {
      return 'queueFull';
    }

    const message = createMessage(draft, deviceInfo);
    this.unsavedMessageIds.add(message.id);
    const isSaved = await this.updateValue((state) => ({
      draft: EMPTY_DRAFT,
      messages: [message, ...state.messages],
    }));
    this.unsavedMessageIds.delete(message.id);
    if (isSaved) {
      return 'queued';
    }
    await this.updateValue((state) => ({
      draft,
      messages: state.messages.filter(({ id }) => id !== message.id),
    }));
    return 'saveFailed';
  }

  updateMessage(id: string, changes: Partial<SuggestionMessage>): Promise<boolean> {
    return this.updateValue(({ draft, messages }) => ({
      draft,
      messages: pruneSentMessages(
        messages.map((message) => (message.id === id ? { ...message, ...changes } : message)),
      ),
    }));
  }

  /** Restarts the retry schedule of a failed message. */
  requeueMessage(id: string): Promise<boolean> {
    return this.updateMessage(id, { status: 'queued', attempts: 0, lastFailureAt: null });
  }

  deleteMessage(id: string): Promise<boolean> {
    return this.updateValue(({ draft, messages }) => ({
      draft,
      messages: messages.filter((message) => message.id !== id),
    }));
  }

  /** Also deletes each screenshot whose last reference `update` removes, once that is saved. */
  override async updateValue(update: (state: State) => State): Promise<boolean> {
    const previousIds = listScreenshotIds(this.getValue());
    const saveOperation = super.updateValue(update);
    const unreferencedIds = difference(previousIds, listScreenshotIds(this.getValue()));
    const isSaved = await saveOperation;
    if (isSaved) {
      await this.deleteScreenshots(unreferencedIds);
    }
    return isSaved;
  }

  /** Loads the state, and deletes the screenshots that a killed app or a failed save orphaned. */
  async initialize(): Promise<void> {
    if (await this.load()) {
      const storedIds = await this.screenshots.listIds().catch(() => []);
      await this.deleteScreenshots(difference(storedIds, listScreenshotIds(this.getValue())));
    }
  }

  private async deleteScreenshots(ids: string[]): Promise<void> {
    await Promise.allSettled(ids.map((id) => this.screenshots.deleteImage(id)));
  }
}
