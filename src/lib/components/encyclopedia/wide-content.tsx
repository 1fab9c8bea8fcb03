import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/src/lib/components/app-text';
import { Icon } from '@/src/lib/components/icon';
import { SPACING } from '@/src/lib/theme/dimensions';

/** Fills the width of the article. Wider content scrolls horizontally, and a hint says so. */
export function WideContent({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  return (
    <View style={styles.container}>
      <ScrollView
        testID="wide-content"
        horizontal
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
      >
        {children}
      </ScrollView>
      {contentWidth > viewportWidth + SPACING.sm && (
        <View aria-hidden style={styles.hint}>
          <AppText variant="caption" color="textMuted">
            {t('encyclopedia.scrollHint')}
          </AppText>
          <Icon name="arrow-right" size={16} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, marginBottom: SPACING.md },
  content: { flexGrow: 1 },
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.xs },
});
