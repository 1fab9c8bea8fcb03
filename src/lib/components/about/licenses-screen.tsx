import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

// `npm run generate:licenses` writes this file, and `npm ci` runs that script.
import { libraries } from '@/src/lib/components/about/licenses.generated.json';
import { Card, Divider } from '@/src/lib/components/card';
import { Icon } from '@/src/lib/components/icon';
import { Screen } from '@/src/lib/components/layout/screen';
import { ScreenHeader } from '@/src/lib/components/layout/screen-header';
import { ListRow } from '@/src/lib/components/list-row';
import { SPACING } from '@/src/lib/theme/dimensions';

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('about.licenses.title')} onBack={router.back} />
      <Card style={styles.card}>
        <FlatList
          data={libraries}
          keyExtractor={({ name }) => name}
          initialNumToRender={20}
          ItemSeparatorComponent={Divider}
          renderItem={({ item: { name, license } }) => (
            <ListRow
              title={name}
              description={license}
              trailing={<Icon name="chevron-right" />}
              onPress={() => router.navigate({ pathname: '/more/license-text', params: { name } })}
            />
          )}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, margin: SPACING.md, marginTop: 0, padding: 0 },
});
