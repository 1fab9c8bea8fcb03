import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TChildrenRenderer, type TNode } from 'react-native-render-html';

import { useAppContext } from '@/src/lib/app-context';
import { LIGHT_COLORS } from '@/src/lib/theme/colors';
import { RADIUS, SPACING } from '@/src/lib/theme/dimensions';
import { useTheme } from '@/src/lib/theme/theme';

const DEFAULT_THUMBNAIL_SIZE = 250;
const MAX_SCALE = 2;
const MAX_HEIGHT = 360;
/** Diagrams with transparency are drawn for a white page. */
export const IMAGE_BACKGROUND_COLOR = LIGHT_COLORS.surface;

/** Renders a <figure> or an <img> through the image proxy, and nothing if the image fails. */
export function FigureRenderer({ tnode }: { tnode: TNode }): ReactNode {
  const { provider } = useAppContext();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const { colors } = useTheme();
  const image = [tnode, ...tnode.children].find((node) => node.tagName === 'img')?.attributes;
  if (!image?.src || status === 'failed') {
    return null;
  }

  const width = Number(image.width) || DEFAULT_THUMBNAIL_SIZE;
  const aspectRatio = width / (Number(image.height) || width);
  const maxWidth = Math.min(width * MAX_SCALE, MAX_HEIGHT * aspectRatio);
  const backgroundColor = status === 'loaded' ? IMAGE_BACKGROUND_COLOR : colors.surfaceMuted;
  return (
    <View style={styles.figure}>
      <View style={[styles.frame, { maxWidth, backgroundColor }]}>
        <Image
          testID="figure-image"
          source={provider.getImageProxyUrl(image.src)}
          alt={image.alt}
          accessible={Boolean(image.alt)}
          // A disk copy would be outside the cache limit and would survive "Clear cache".
          cachePolicy="memory"
          contentFit="contain"
          style={{ aspectRatio }}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
        />
      </View>
      <TChildrenRenderer
        tchildren={tnode.children.filter((node) => node.tagName === 'figcaption')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { marginBottom: SPACING.md },
  frame: { alignSelf: 'center', width: '100%', borderRadius: RADIUS, overflow: 'hidden' },
});
