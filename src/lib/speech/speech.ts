import type { Language } from '@/src/lib/languages';

export const SPEECH_LOCALE_BY_LANGUAGE = {
  eu: 'eu-ES',
  es: 'es-ES',
  fr: 'fr-FR',
  en: 'en-US',
} as const satisfies Record<Language, string>;
export type SpeechLocale = (typeof SPEECH_LOCALE_BY_LANGUAGE)[Language];

export type SpeechError =
  | 'permissionDenied'
  | 'recognizerUnavailable'
  | 'languageUnsupported'
  | 'noSpeech'
  | 'network'
  | 'interrupted';

/** Unless it is cancelled, a recognition ends with one call of onComplete or of onError. */
export interface RecognitionListener {
  onTranscript(transcript: string): void;
  onComplete(transcript: string): void;
  onError(error: SpeechError): void;
}

export interface Recognition {
  /** Stops the microphone and completes with the speech recognized so far. */
  stopListening(): void;
  /** Stops the microphone. The listener receives no further call. */
  cancelListening(): void;
}

export interface Speech {
  isAvailable(): boolean;
  /** Prompts on first use, and resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  openPermissionSettings(): Promise<void>;
  startRecognition(locale: SpeechLocale, listener: RecognitionListener): Recognition;
}
