import type {
  Recognition,
  RecognitionListener,
  Speech,
  SpeechLocale,
} from '@/src/lib/speech/speech';

export const FAKE_SPEECH_MODES = [
  'ok',
  'permissionDenied',
  'recognizerUnavailable',
  'languageUnsupported',
  'noSpeech',
  'network',
] as const;

const TRANSCRIPT_BY_LOCALE: Record<SpeechLocale, string> = {
  'eu-ES': 'eskerrik asko',
  'es-ES': 'gracias',
  'fr-FR': 'merci',
  'en-US': 'thank you',
};
export const TRANSCRIPT_DELAY_MS = 1000;
export const COMPLETION_DELAY_MS = 3000;

/** Recognizes a fixed phrase in each language, or reports the error that `mode` names. */
export class FakeSpeech implements Speech {
  isListening = false;

  constructor(public mode: (typeof FAKE_SPEECH_MODES)[number] = 'ok') {}

  isAvailable(): boolean {
    return this.mode !== 'recognizerUnavailable';
  }

  requestPermission(): Promise<boolean> {
    return Promise.resolve(this.mode !== 'permissionDenied');
  }

  /** Simulates a user who grants the permission in the system settings. */
  openPermissionSettings(): Promise<void> {
    this.mode = 'ok';
    return Promise.resolve();
  }

  startRecognition(locale: SpeechLocale, listener: RecognitionListener): Recognition {
    const { mode } = this;
    const transcript = TRANSCRIPT_BY_LOCALE[locale];
    const cancelListening = (): void => {
      this.isListening = false;
      timers.forEach(clearTimeout);
    };
    const stopListening = (): void => {
      cancelListening();
      if (mode === 'ok') {
        listener.onComplete(transcript);
      } else {
        listener.onError(mode);
      }
    };

    this.isListening = true;
    const timers = [setTimeout(stopListening, COMPLETION_DELAY_MS)];
    if (mode === 'ok') {
      timers.push(setTimeout(() => listener.onTranscript(transcript), TRANSCRIPT_DELAY_MS));
    }
    return { stopListening, cancelListening };
  }
}
