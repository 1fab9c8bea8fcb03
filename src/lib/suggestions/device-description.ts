import Constants from 'expo-constants';
import { modelName, osName, osVersion } from 'expo-device';
import compact from 'lodash/compact';
import { Platform } from 'react-native';

import { truncateCodePoints } from '@/src/lib/code-points';
import type { DeviceInfo } from '@/src/lib/suggestions/message';

/** The server's limit for each value. */
const MAX_VALUE_LENGTH = 100;

/** The part of the device info that is constant while the app runs. */
export type DeviceDescription = Omit<DeviceInfo, 'language'>;

function formatValue(...parts: (string | null | undefined)[]): string {
  return truncateCodePoints(compact(parts).join(' '), MAX_VALUE_LENGTH) || '–';
}

export function getDeviceDescription(): DeviceDescription {
  // Some Android devices report their build fingerprint as osName.
  const systemName = Platform.OS === 'android' ? 'Android' : osName;
  return {
    appVersion: formatValue(Constants.expoConfig?.version),
    operatingSystem: formatValue(systemName, osVersion),
    model: formatValue(modelName),
  };
}
