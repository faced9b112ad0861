/* eslint-disable @typescript-eslint/no-require-imports -- Several device libraries throw when a browser imports them. */
import { Platform } from 'react-native';

import type { AppServices } from '@/platform/AppServices';

import { createMemorySyncStore } from './stand-ins/createMemorySyncStore';

const platformServices: AppServices =
  Platform.OS === 'web'
    ? require('./browser/browserServices').browserServices
    : require('@/platform/device/deviceServices').deviceServices;

export const devServices: AppServices = { ...platformServices, syncStore: createMemorySyncStore() };
