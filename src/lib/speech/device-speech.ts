import { openSettings } from 'expo-linking';
// This import requires a native module that Expo Go lacks: only production services import it.
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type {
  Recognition,
  RecognitionListener,
  Speech,
  SpeechError,
  SpeechLocale,
} from '@/src/lib/speech/speech';

/** `code` is a string because Android emits codes that the library's union type omits. */
function convertErrorCode(code: string): SpeechError {
  switch (code) {
    case 'not-allowed':
      return 'permissionDenied';
    case 'service-not-allowed':
      return 'recognizerUnavailable';
    case 'language-not-supported':
      return 'languageUnsupported';
    case 'no-speech':
    case 'speech-timeout':
      return 'noSpeech';
    case 'network':
      return 'network';
    default:
      return 'interrupted';
  }
}

/** The library leaves its audio session active, which keeps the audio of other apps paused. */
function deactivateAudioSessionOnEnd(): void {
  const subscription = recognizer.addListener('end', () => {
    subscription.remove();
    try {
      recognizer.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
    } catch {
      // iOS refuses while the session is busy. The next recognition deactivates it.
    }
  });
}

function startRecognition(locale: SpeechLocale, listener: RecognitionListener): Recognition {
  let transcript = '';
  let isActive = true;

  function removeSubscriptions(): void {
    isActive = false;
    subscriptions.forEach((subscription) => subscription.remove());
  }

  // Recognizers often report a short word only as an interim result, and then report silence.
  function finishRecognition(error: SpeechError): void {
    removeSubscriptions();
    if (error === 'noSpeech' && transcript !== '') {
      listener.onComplete(transcript);
    } else {
      listener.onError(error);
    }
  }

  const subscriptions = [
    recognizer.addListener('result', ({ results }) => {
      transcript = results[0]?.transcript.trim() || transcript;
      listener.onTranscript(transcript);
    }),
    recognizer.addListener('error', ({ error }) => finishRecognition(convertErrorCode(error))),
    recognizer.addListener('end', () => finishRecognition('noSpeech')),
  ];
  if (Platform.OS === 'ios') {
    deactivateAudioSessionOnEnd();
  }
  recognizer.start({ lang: locale, interimResults: true, maxAlternatives: 1 });

  return {
    stopListening: () => recognizer.stop(),
    cancelListening() {
      if (isActive) {
        removeSubscriptions();
        recognizer.abort();
      }
    },
  };
}

export const deviceSpeech: Speech = {
  isAvailable: () => recognizer.isRecognitionAvailable(),
  requestPermission: async () => (await recognizer.requestPermissionsAsync()).granted,
  openPermissionSettings: openSettings,
  startRecognition,
};
