import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/lib/components/app-text';
import { Button } from '@/src/lib/components/button';
import { Icon, type IconName } from '@/src/lib/components/icon';
import { IconButton } from '@/src/lib/components/icon-button';
import { Touchable } from '@/src/lib/components/touchable';
import { WrappingRow } from '@/src/lib/components/wrapping-row';
import type { SuggestionMessage } from '@/src/lib/suggestions/message';
import type { ColorName } from '@/src/lib/theme/colors';
import { SPACING } from '@/src/lib/theme/dimensions';

const APPEARANCE_BY_STATUS = {
  queued: { icon: 'timer-sand', color: 'textMuted' },
  sending: { icon: 'send-outline', color: 'textMuted' },
  sent: { icon: 'check-circle-outline', color: 'primary' },
  failed: { icon: 'alert-circle-outline', color: 'error' },
} satisfies Record<SuggestionMessage['status'], { icon: IconName; color: ColorName }>;

interface Props {
  message: SuggestionMessage;
  statusText: string;
  onResend: () => void;
  onDelete: () => void;
}

export function MessageRow({ message, statusText, onResend, onDelete }: Props): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { icon, color } = APPEARANCE_BY_STATUS[message.status];

  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} />
      <WrappingRow
        style={styles.content}
        trailing={
          message.status === 'failed' && (
            <Button variant="text" label={t('suggestions.resend')} onPress={onResend} />
          )
        }
      >
        <Touchable
          aria-label={`${message.body}, ${statusText}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.text}
        >
          <AppText numberOfLines={isExpanded ? undefined : 2}>{message.body}</AppText>
          <AppText variant="caption" color={color}>
            {statusText}
          </AppText>
        </Touchable>
      </WrappingRow>
      <IconButton
        icon="trash-can-outline"
        label={t('suggestions.deleteMessage')}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  content: { flex: 1, marginLeft: SPACING.sm },
  text: { paddingHorizontal: SPACING.sm, paddingVertical: 10 },
});
