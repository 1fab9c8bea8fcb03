import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type DimensionValue, StyleSheet, View } from 'react-native';

import { Card } from '@/src/lib/components/card';
import { RADIUS, SPACING } from '@/src/lib/theme/dimensions';
import { useTheme } from '@/src/lib/theme/theme';

function SkeletonBar({ width, height }: { width: DimensionValue; height: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: RADIUS, backgroundColor: colors.surfaceMuted }} />
  );
}

export function LoadingCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card accessible aria-busy aria-label={t('common.loading')} style={styles.card}>
      <View style={styles.firstRow}>
        <SkeletonBar width="45%" height={36} />
        <ActivityIndicator color={colors.primary} />
      </View>
      <SkeletonBar width="30%" height={16} />
      <SkeletonBar width="70%" height={36} />
      <SkeletonBar width="85%" height={16} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  firstRow: { flexDirection: 'row', justifyContent: 'space-between' },
});
