import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/lib/components/app-text';
import { OptionDetails } from '@/src/lib/components/suggestions/option-details';
import { SwitchRow } from '@/src/lib/components/suggestions/switch-row';
import { DEVICE_INFO_FIELDS, type DeviceInfo } from '@/src/lib/suggestions/message';
import { SPACING } from '@/src/lib/theme/dimensions';

interface Props {
  deviceInfo: DeviceInfo;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function DeviceInfoOption({ deviceInfo, ...switchProps }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SwitchRow icon="cellphone" title={t('suggestions.includeDeviceInfo')} {...switchProps} />
      {switchProps.isOn && (
        <OptionDetails>
          {DEVICE_INFO_FIELDS.map((field) => (
            <View key={field} accessible style={styles.field}>
              <AppText variant="caption" color="textMuted">
                {t(`suggestions.deviceInfo.${field}`)}
              </AppText>
              <AppText variant="caption">{deviceInfo[field]}</AppText>
            </View>
          ))}
        </OptionDetails>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
});
