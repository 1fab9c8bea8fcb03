/** A suggestion's fields, its length rule and its retry schedule. */

import dayjs from 'dayjs';
import { z } from 'zod';

import { countCodePoints } from '@/src/lib/code-points';

export const CATEGORIES = ['bug', 'content', 'idea'] as const;
export const MIN_BODY_LENGTH = 10;
export const MAX_BODY_LENGTH = 1000;
const RETRY_DELAYS_MINUTES = [1, 5, 30];

// The server rejects NUL and unpaired surrogates, and trims U+0085, which String.trim keeps.
const UNSUPPORTED_CHARACTERS = /[\0\u0085\uD800-\uDFFF]/gu;

const deviceInfoSchema = z.object({
  appVersion: z.string(),
  operatingSystem: z.string(),
  model: z.string(),
  language: z.string(),
});
export type DeviceInfo = z.infer<typeof deviceInfoSchema>;
export const DEVICE_INFO_FIELDS = deviceInfoSchema.keyof().options;

const formSchema = z.object({
  category: z.enum(CATEGORIES),
  body: z.string(),
  includeDeviceInfo: z.boolean(),
  screenshotId: z.string().nullable(),
});

export const draftSchema = formSchema.extend({
  /** Whether `body` came from a "Report a problem" link and has not been edited. */
  isPrefilled: z.boolean(),
});
export type SuggestionDraft = z.infer<typeof draftSchema>;

export const messageSchema = formSchema.extend({
  /** The idempotency key. */
  id: z.string(),
  deviceInfo: deviceInfoSchema.nullable(),
  createdAt: z.number(),
  // A stored "sending" status means that the app was killed during an attempt.
  status: z
    .enum(['queued', 'sending', 'sent', 'failed'])
    .overwrite((status) => (status === 'sending' ? 'queued' : status)),
  /** The number of failed attempts since Send or Resend. */
  attempts: z.number(),
  lastFailureAt: z.number().nullable(),
  isTextDelivered: z.boolean(),
  isScreenshotRejected: z.boolean(),
});
export type SuggestionMessage = z.infer<typeof messageSchema>;

export type BodyError = 'tooShort' | 'tooLong';

export function normalizeBody(text: string): string {
  return text.replace(UNSUPPORTED_CHARACTERS, ' ').trim();
}

export function getBodyLength(text: string): number {
  return countCodePoints(normalizeBody(text));
}

export function findBodyError(text: string): BodyError | null {
  const length = getBodyLength(text);
  if (length < MIN_BODY_LENGTH) {
    return 'tooShort';
  }
  return length > MAX_BODY_LENGTH ? 'tooLong' : null;
}

/** Returns the changes that record one more failed attempt. */
export function getFailureChanges({ attempts }: SuggestionMessage): Partial<SuggestionMessage> {
  return {
    status: attempts < RETRY_DELAYS_MINUTES.length ? 'queued' : 'failed',
    attempts: attempts + 1,
    lastFailureAt: Date.now(),
  };
}

/**
 * Returns the time until a queued message is due, or 0 if it is due. A failure that is later than
 * `now` means that the clock was set back, which must not postpone the retry.
 */
export function getRemainingDelayMs(message: SuggestionMessage, now: number): number {
  const { attempts, lastFailureAt } = message;
  if (lastFailureAt === null || lastFailureAt > now) {
    return 0;
  }
  const delayMinutes = RETRY_DELAYS_MINUTES[attempts - 1] ?? 0;
  return Math.max(0, dayjs(lastFailureAt).add(delayMinutes, 'minute').diff(now));
}
