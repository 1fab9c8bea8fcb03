import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, type NativeEventSubscription } from 'react-native';

import { useAppContext } from '@/src/lib/app-context';
import type { Language } from '@/src/lib/languages';
import {
  type Recognition,
  SPEECH_LOCALE_BY_LANGUAGE,
  type SpeechError,
} from '@/src/lib/speech/speech';

interface RecognitionState {
  transcript: string;
  error: SpeechError | null;
  stopListening: () => void;
  restartListening: () => void;
}

/** Requests the permission and listens while the component is mounted and the app is visible. */
export function useRecognition(
  language: Language,
  onComplete: (transcript: string) => void,
): RecognitionState {
  const { speech } = useAppContext();
  const [attemptCount, setAttemptCount] = useState(1);
  const [transcript, setTranscript] = useState('');
  const [error, setError] = useState<SpeechError | null>(null);
  const recognitionRef = useRef<Recognition | null>(null);
  const handleComplete = useEffectEvent(onComplete);

  useEffect(() => {
    let isCancelled = false;
    let appStateSubscription: NativeEventSubscription | undefined;

    async function startListening(): Promise<void> {
      const isGranted = await speech.requestPermission();
      if (isCancelled) {
        return;
      }
      if (!isGranted) {
        setError('permissionDenied');
        return;
      }
      recognitionRef.current = speech.startRecognition(SPEECH_LOCALE_BY_LANGUAGE[language], {
        onTranscript: setTranscript,
        onComplete: (finalTranscript) => handleComplete(finalTranscript),
        onError: setError,
      });
      // Subscribed only now, because Android's permission prompt also backgrounds the app.
      appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') {
          recognitionRef.current?.cancelListening();
          setError((currentError) => currentError ?? 'interrupted');
        }
      });
    }

    startListening().catch(() => setError('recognizerUnavailable'));
    return () => {
      isCancelled = true;
      appStateSubscription?.remove();
      recognitionRef.current?.cancelListening();
    };
  }, [speech, language, attemptCount]);

  function restartListening(): void {
    setTranscript('');
    setError(null);
    setAttemptCount(attemptCount + 1);
  }

  return {
    transcript,
    error,
    stopListening: () => recognitionRef.current?.stopListening(),
    restartListening,
  };
}
