import { Image } from 'expo-image';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppContext } from '@/src/lib/app-context';
import { AppText } from '@/src/lib/components/app-text';
import { IconButton } from '@/src/lib/components/icon-button';
import { OptionDetails } from '@/src/lib/components/suggestions/option-details';
import { SwitchRow } from '@/src/lib/components/suggestions/switch-row';
import { useCompactLayout } from '@/src/lib/hooks/use-compact-layout';
import { SPACING } from '@/src/lib/theme/dimensions';

function ScreenshotPreview({ screenshotId }: { screenshotId: string }): ReactNode {
  const { t } = useTranslation();
  const { screenshots } = useAppContext();
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    void screenshots.getImageUri(screenshotId).then(setUri);
  }, [screenshots, screenshotId]);

  return (
    <Image
      accessible
      accessibilityLabel={t('suggestions.screenshotPreview')}
      source={uri}
      contentFit="contain"
      // A cached copy would outlive the screenshot's deletion.
      cachePolicy="none"
      style={styles.image}
    />
  );
}

interface Props {
  screenshotId: string | null;
  isPicking: boolean;
  onPick: () => void;
  onRemove: () => void;
}

export function ScreenshotOption({ screenshotId, isPicking, onPick, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useCompactLayout();
  const note = (
    <AppText variant="caption" color="textMuted">
      {t('suggestions.screenshotNote')}
    </AppText>
  );
  return (
    <>
      <SwitchRow
        icon="image-outline"
        title={t('suggestions.attachScreenshot')}
        isOn={isPicking || screenshotId !== null}
        isDisabled={isPicking}
        onChange={(isOn) => (isOn ? onPick() : onRemove())}
      />
      {screenshotId !== null && (
        <OptionDetails>
          <View style={styles.preview}>
            <ScreenshotPreview screenshotId={screenshotId} />
            <View style={styles.note}>{!isNarrow && note}</View>
            <IconButton icon="close" label={t('suggestions.removeScreenshot')} onPress={onRemove} />
          </View>
          {isNarrow && note}
        </OptionDetails>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  image: { width: 72, height: 112 },
  note: { flex: 1 },
});
