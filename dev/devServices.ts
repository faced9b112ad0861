/* eslint-disable @typescript-eslint/no-require-imports -- Several device libraries throw when a browser imports them. */
import { Platform } from 'react-native';

import type { AppServices } from '@/platform/AppServices';

export const devServices: AppServices =
  Platform.OS === 'web'
    ? require('./browser/browserServices').browserServices
    : require('@/platform/device/deviceServices').deviceServices;
