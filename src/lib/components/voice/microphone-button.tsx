import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppContext } from '@/src/lib/app-context';
import { IconButton } from '@/src/lib/components/icon-button';
import { VoiceSheet } from '@/src/lib/components/voice/voice-sheet';
import type { Language } from '@/src/lib/languages';

interface Props {
  language: Language;
  onComplete: (transcript: string) => void;
}

/** Opens the voice sheet. Renders nothing on a device without a speech recognizer. */
export function MicrophoneButton({ language, onComplete }: Props): ReactNode {
  const { t } = useTranslation();
  const { speech } = useAppContext();
  const [isAvailable, setIsAvailable] = useState(() => speech.isAvailable());
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // On iOS, the recognizer can be unavailable only temporarily, and a tab is never unmounted.
  useFocusEffect(useCallback(() => setIsAvailable(speech.isAvailable()), [speech]));

  function handleComplete(transcript: string): void {
    setIsSheetOpen(false);
    onComplete(transcript);
  }

  if (!isAvailable) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="microphone"
        color="primary"
        label={t('voice.start')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <VoiceSheet
          language={language}
          onComplete={handleComplete}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
