import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/src/lib/components/list-row';
import { Sheet, SheetTitle } from '@/src/lib/components/sheet';

interface Props {
  headings: string[];
  /** `sectionIndex` is null for the lead. */
  onSelect: (sectionIndex: number | null) => void;
  onClose: () => void;
}

export function ContentsSheet({ headings, onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet onClose={onClose}>
      <SheetTitle>{t('encyclopedia.contents')}</SheetTitle>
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
