import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/src/lib/components/app-text';
import { ListRow } from '@/src/lib/components/list-row';
import { Sheet } from '@/src/lib/components/sheet';
import { useAnnouncement } from '@/src/lib/hooks/use-announcement';
import { SPACING } from '@/src/lib/theme/dimensions';

interface Props {
  headings: string[];
  /** `sectionIndex` is null for the lead. */
  onSelect: (sectionIndex: number | null) => void;
  onClose: () => void;
}

export function ContentsSheet({ headings, onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('encyclopedia.contents'));
  return (
    <Sheet onClose={onClose}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {t('encyclopedia.contents')}
      </AppText>
      <ListRow
        role="menuitem"
        title={t('encyclopedia.introduction')}
        onPress={() => onSelect(null)}
      />
      {headings.map((heading, index) => (
        <ListRow key={index} role="menuitem" title={heading} onPress={() => onSelect(index)} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
