import type { KeyValueStorage } from '@/platform/AppServices';
import type { SettingKey, Settings } from '@/user-data/settings';
import { putRecords } from '@/user-data/userData';
import { openUserDataStore, type UserDataUpdate } from '@/user-data/userDataStore';

export interface Seed {
  settings?: Partial<Settings>;
  addRecords?: UserDataUpdate;
}

/** Writes `seed` to `storage`. Onboarding counts as completed unless `settings` overrides it. */
export async function seedStorage(
  storage: KeyValueStorage,
  { settings, addRecords }: Seed,
  now = Date.now(),
): Promise<void> {
  const settingRecords = Object.entries({ hasCompletedOnboarding: true, ...settings }).map(
    ([key, value]) => ({
      key: key as SettingKey,
      value,
    }),
  );
  const store = await openUserDataStore(storage);
  await store
    .getState()
    .updateData((data) =>
      putRecords(addRecords?.(data, now) ?? data, 'settings', settingRecords, now),
    );
}
