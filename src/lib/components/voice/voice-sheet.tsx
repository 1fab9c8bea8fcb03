import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppContext } from '@/src/lib/app-context';
import { AppText } from '@/src/lib/components/app-text';
import { Button } from '@/src/lib/components/button';
import { Icon } from '@/src/lib/components/icon';
import { IconButton } from '@/src/lib/components/icon-button';
import { Sheet } from '@/src/lib/components/sheet';
import { useAnnouncement } from '@/src/lib/hooks/use-announcement';
import { useRecognition } from '@/src/lib/hooks/use-recognition';
import type { Language } from '@/src/lib/languages';
import type { SpeechError } from '@/src/lib/speech/speech';
import { SPACING } from '@/src/lib/theme/dimensions';
import { useTheme } from '@/src/lib/theme/theme';

interface ListeningProps {
  language: Language;
  transcript: string;
  onStop: () => void;
}

// Nothing is announced here: the recognizer would transcribe the screen reader's voice.
function ListeningContent({ language, transcript, onStop }: ListeningProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <AppText color="textMuted" style={styles.text}>
        {t(`voice.listening.${language}`)}
      </AppText>
      <AppText variant="headword" color={transcript ? 'text' : 'textMuted'} style={styles.text}>
        {transcript || t('voice.speakNow')}
      </AppText>
      <View style={[styles.circle, { backgroundColor: colors.primaryContainer }]}>
        <IconButton
          isFilled
          icon="microphone"
          size={72}
          label={t('voice.finish')}
          onPress={onStop}
        />
      </View>
    </>
  );
}

interface ErrorProps {
  language: Language;
  error: SpeechError;
  onRetry: () => void;
  onOpenSettings: () => void;
}

function ErrorContent({ language, error, onRetry, onOpenSettings }: ErrorProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const message =
    error === 'languageUnsupported'
      ? t(`voice.unsupported.${language}`)
      : t(`voice.errors.${error}`);
  const canRetry = error !== 'permissionDenied' && error !== 'languageUnsupported';
  useAnnouncement(message);
  return (
    <>
      <View style={[styles.circle, { backgroundColor: colors.surfaceMuted }]}>
        <Icon name="microphone-off" size={40} />
      </View>
      <AppText style={styles.text}>{message}</AppText>
      {error === 'permissionDenied' && (
        <Button label={t('voice.openSettings')} onPress={onOpenSettings} />
      )}
      {canRetry && <Button label={t('voice.tryAgain')} onPress={onRetry} />}
    </>
  );
}

interface Props {
  language: Language;
  onComplete: (transcript: string) => void;
  onClose: () => void;
}

export function VoiceSheet({ language, onComplete, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { speech } = useAppContext();
  const { transcript, error, stopListening, restartListening } = useRecognition(
    language,
    onComplete,
  );

  function openSettings(): void {
    onClose();
    void speech.openPermissionSettings();
  }

  return (
    <Sheet onClose={onClose}>
      <View style={styles.content}>
        {error ? (
          <ErrorContent
            language={language}
            error={error}
            onRetry={restartListening}
            onOpenSettings={openSettings}
          />
        ) : (
          <ListeningContent language={language} transcript={transcript} onStop={stopListening} />
        )}
        <Button variant="text" label={t('common.cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
  text: { alignSelf: 'stretch', textAlign: 'center' },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 96,
    height: 96,
    borderRadius: 48,
  },
});
