import type { TFunction } from 'i18next';
import ceil from 'lodash/ceil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/lib/components/app-text';
import { Card } from '@/src/lib/components/card';
import {
  BYTES_PER_MEGABYTE,
  CACHE_CAPACITY_BYTES,
  type CacheUsage,
} from '@/src/lib/storage/result-cache';
import { CHART_COLOR_BY_TOOL } from '@/src/lib/theme/colors';
import { SPACING } from '@/src/lib/theme/dimensions';
import { useTheme } from '@/src/lib/theme/theme';
import { TOOLS } from '@/src/lib/tools';

/** Rounds up, so that a cache with entries never shows 0 MB. */
function convertToMegabytes(sizeBytes: number): number {
  return ceil(sizeBytes / BYTES_PER_MEGABYTE, 2);
}

function formatSize(t: TFunction, sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? t('cache.kilobytes', { size: Math.ceil(sizeBytes / 1000) })
    : t('cache.megabytes', { size: convertToMegabytes(sizeBytes) });
}

export function CacheUsageCard({ usage }: { usage: CacheUsage }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { entryCount, sizeBytes, sizeBytesByTool } = usage;
  return (
    <Card style={styles.card}>
      <View accessible>
        <AppText variant="heading">{t('cache.entryCount', { count: entryCount })}</AppText>
        <AppText color="textMuted">
          {t('cache.usage', {
            size: convertToMegabytes(sizeBytes),
            capacity: convertToMegabytes(CACHE_CAPACITY_BYTES),
          })}
        </AppText>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
        {TOOLS.filter((tool) => sizeBytesByTool[tool] > 0).map((tool) => (
          <View
            key={tool}
            style={{
              width: `${(100 * sizeBytesByTool[tool]) / CACHE_CAPACITY_BYTES}%`,
              minWidth: SPACING.xs,
              backgroundColor: CHART_COLOR_BY_TOOL[tool],
            }}
          />
        ))}
      </View>
      {TOOLS.map((tool) => (
        <View key={tool} accessible style={styles.legendRow}>
          <View style={[styles.swatch, { backgroundColor: CHART_COLOR_BY_TOOL[tool] }]} />
          <AppText style={styles.toolName}>{t(`tabs.${tool}`)}</AppText>
          <AppText color="textMuted">{formatSize(t, sizeBytesByTool[tool])}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  bar: { flexDirection: 'row', height: 16, borderRadius: SPACING.xs, overflow: 'hidden' },
  legendRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
  },
  swatch: { width: 12, height: 12, borderRadius: 6 },
  toolName: { flexGrow: 1 },
});
