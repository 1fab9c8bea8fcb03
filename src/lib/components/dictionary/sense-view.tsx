import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Sense } from '@/src/lib/api/types';
import { AppText } from '@/src/lib/components/app-text';
import { TermChips } from '@/src/lib/components/chip';
import { Icon } from '@/src/lib/components/icon';
import { NumberedSense } from '@/src/lib/components/lookup/word-card';
import { SPACING } from '@/src/lib/theme/dimensions';

function Example({ text, translation }: { text: string; translation?: string }): ReactNode {
  return (
    <View>
      <AppText variant="example" selectable>
        {text}
      </AppText>
      {translation !== undefined && (
        <AppText variant="caption" color="textMuted" selectable>
          {translation}
        </AppText>
      )}
    </View>
  );
}

interface Props {
  sense: Sense;
  senseNumber: number;
  onSelectTranslation: (translation: string) => void;
}

export function SenseView({ sense, senseNumber, onSelectTranslation }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <NumberedSense senseNumber={senseNumber}>
      <TermChips terms={sense.translations} onSelect={onSelectTranslation} />
      {sense.domain && (
        <View style={styles.domain}>
          <Icon name="tag-outline" size={16} />
          <AppText variant="caption" color="textMuted">
            {t(`domains.${sense.domain}`, { defaultValue: sense.domain })}
          </AppText>
        </View>
      )}
      {sense.examples.map((example, index) => (
        <Example key={index} text={example} translation={sense.exampleTranslations?.[index]} />
      ))}
    </NumberedSense>
  );
}

const styles = StyleSheet.create({
  domain: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
