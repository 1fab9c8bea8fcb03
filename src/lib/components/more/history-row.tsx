import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/src/lib/components/app-text';
import { Icon, ICON_BY_TAB } from '@/src/lib/components/icon';
import { ListRow } from '@/src/lib/components/list-row';
import { openSearchLink } from '@/src/lib/hooks/use-search-link';
import { formatDirection, joinDetails } from '@/src/lib/i18n';
import type { HistoryEntry } from '@/src/lib/storage/history-store';
import { useTheme } from '@/src/lib/theme/theme';

/** Releasing a row that was swiped this far deletes it. */
const DELETE_DISTANCE = 88;

function DeleteIndicator(): ReactNode {
  return (
    <View style={styles.deleteIndicator}>
      <Icon name="trash-can-outline" color="onError" />
    </View>
  );
}

interface Props {
  entry: HistoryEntry;
  onDelete: () => void;
}

export function HistoryRow({ entry, onDelete }: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const [isSwiping, setIsSwiping] = useState(false);
  const { tool, direction, queryDisplay, queryNormalized } = entry;
  const directionName = direction && formatDirection(t, direction);
  const description = joinDetails([t(`tabs.${tool}`), directionName]);
  const time = dayjs(entry.searchedAt).locale(i18n.language).format('LT');

  return (
    <Swipeable
      // The row never claims a swipe to the right, which is the back gesture of iOS.
      dragOffsetFromLeftEdge={width}
      rightThreshold={DELETE_DISTANCE}
      renderRightActions={() => <DeleteIndicator />}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={onDelete}
      containerStyle={isSwiping && { backgroundColor: colors.error }}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      <ListRow
        aria-label={`${queryDisplay}, ${description}, ${time}`}
        icon={ICON_BY_TAB[tool]}
        title={queryDisplay}
        maxTitleLines={2}
        description={description}
        detail={
          <AppText variant="caption" color="textMuted">
            {time}
          </AppText>
        }
        disabled={isSwiping}
        onPress={() => openSearchLink(tool, queryNormalized, direction)}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={onDelete}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  deleteIndicator: { alignItems: 'center', justifyContent: 'center', width: DELETE_DISTANCE },
});
