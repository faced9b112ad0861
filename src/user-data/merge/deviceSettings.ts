import type { ContentCollection } from '../records';
import type { SettingKey } from '../settings';

/** Each depends on a consent, a permission or a voice of one device. */
const DEVICE_SETTING_KEYS: ReadonlySet<string> = new Set<SettingKey>([
  'chineseVoiceId',
  'cloudSync',
  'englishVoiceId',
  'hasCompletedOnboarding',
  'indexSearch',
  'notifyTime',
]);

/** True for a record that is never exported, imported or synced. */
export function isDeviceSetting(collection: ContentCollection, key: string): boolean {
  return collection === 'settings' && DEVICE_SETTING_KEYS.has(key);
}
