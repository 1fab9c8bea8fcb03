import { Image } from 'expo-image';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppContext } from '@/src/lib/app-context';
import { IMAGE_BACKGROUND_COLOR } from '@/src/lib/components/encyclopedia/figure-renderer';
import type { Article } from '@/src/lib/encyclopedia/article-search';
import { loadLeadImage } from '@/src/lib/encyclopedia/lead-image';
import { useTheme } from '@/src/lib/theme/theme';

const HEIGHT_PER_WINDOW_WIDTH = 0.56;
const MAX_HEIGHT_PER_WINDOW_HEIGHT = 0.38;
// A narrower image, such as a portrait or a coat of arms, is shown whole on a blurred copy.
const MIN_CROPPED_ASPECT_RATIO = 1.25;
const FADE_DURATION_MS = 200;

/** Reserves its space while it loads, so that the text does not wait for it or move. */
export function LeadImage({ query, article }: { query: string; article: Article }): ReactNode {
  const context = useAppContext();
  const { colors } = useTheme();
  const window = useWindowDimensions();
  // Undefined while loading, and null if the image is unavailable.
  const [dataUrl, setDataUrl] = useState<string | null | undefined>(article.leadImageDataUrl);
  const [aspectRatio, setAspectRatio] = useState<number>();

  useEffect(() => {
    void loadLeadImage(context, query, article).then(setDataUrl);
  }, [context, query, article]);

  if (dataUrl === null) {
    return null;
  }
  const height = Math.min(
    window.width * HEIGHT_PER_WINDOW_WIDTH,
    window.height * MAX_HEIGHT_PER_WINDOW_HEIGHT,
  );
  const isCropped = aspectRatio === undefined || aspectRatio >= MIN_CROPPED_ASPECT_RATIO;
  return (
    <View
      testID="lead-image-frame"
      style={[styles.frame, { height, backgroundColor: colors.border }]}
    >
      {!isCropped && (
        <Image source={dataUrl} cachePolicy="none" blurRadius={24} style={styles.backdrop} />
      )}
      {dataUrl && (
        <Image
          testID="lead-image"
          source={dataUrl}
          cachePolicy="none"
          transition={FADE_DURATION_MS}
          style={[styles.image, isCropped ? styles.cropped : { aspectRatio }]}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onError={() => setDataUrl(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', overflow: 'hidden' },
  backdrop: { ...StyleSheet.absoluteFill, opacity: 0.6 },
  image: { height: '100%', backgroundColor: IMAGE_BACKGROUND_COLOR },
  cropped: { width: '100%' },
});
