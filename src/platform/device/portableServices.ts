import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';

import type { AppServices, HapticKind } from '../AppServices';
import { createConnectivity } from './connectivity';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Warning),
};

/** The services whose libraries run on each platform, so the dev entry point reuses them. */
export const portableServices = {
  appInfo: {
    version: Constants.expoConfig?.version ?? '',
    links: Constants.expoConfig?.extra?.links ?? {},
  },
  connectivity: createConnectivity(),
  storage: AsyncStorage,
  copyText: setStringAsync,
  createId: randomUUID,
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  openUrl: openURL,
  playHaptic: (kind) => void HAPTIC_PLAYERS[kind](),
} satisfies Partial<AppServices>;
