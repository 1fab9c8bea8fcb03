import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/src/lib/components/app-text';
import { Icon } from '@/src/lib/components/icon';
import { Touchable } from '@/src/lib/components/touchable';
import { useExternalLink } from '@/src/lib/hooks/use-external-link';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/lib/theme/dimensions';

interface Props {
  text: string;
  /** Distinguishes links with the same text for screen readers. */
  workName: string;
  url: string;
}

export function ExternalLink({ text, workName, url }: Props): ReactNode {
  const openLink = useExternalLink();
  return (
    <Touchable
      role="link"
      aria-label={`${workName}, ${text}`}
      onPress={() => openLink(url)}
      style={styles.link}
    >
      <AppText variant="captionLabel" color="primary">
        {text}
      </AppText>
      <Icon name="open-in-new" color="primary" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
  },
});
