import type { SyncStore } from '@/platform/BackupServices';
import { mergeUserData } from '@/user-data/merge/mergeUserData';
import { createEmptyUserData, type UserData } from '@/user-data/userData';
import type { UserDataStore } from '@/user-data/userDataStore';

import { mergeDownload } from './mergeDownload';
import { decodeShard, encodeChangedShards, isShardKey } from './syncFormat';

export const REQUEST_TIMEOUT_MS = 15_000;

function awaitWithTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`SyncStore request exceeded the ${REQUEST_TIMEOUT_MS} ms timeout`)),
      REQUEST_TIMEOUT_MS,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}

async function downloadUserData(syncStore: SyncStore): Promise<UserData> {
  const keys = (await awaitWithTimeout(syncStore.list())).filter(isShardKey);
  const shards = await Promise.all(
    keys.map(async (key): Promise<UserData> => {
      const text = await awaitWithTimeout(syncStore.get(key));
      return text === null ? createEmptyUserData() : decodeShard(key, text);
    }),
  );
  const now = Date.now();
  return shards.reduce((data, shard) => mergeUserData(data, shard, now), createEmptyUserData());
}

/**
 * Merges the content of `syncStore` into `store`, then uploads the shards that differ. When two
 * devices write one shard at once, the next sync of the overwritten device uploads its part again.
 */
export async function syncUserData(
  syncStore: SyncStore,
  store: UserDataStore,
  signal?: AbortSignal,
): Promise<void> {
  const startedAt = Date.now();
  const { data: initialData, updateData } = store.getState();
  const remoteData = await downloadUserData(syncStore);
  if (signal?.aborted) return;

  // The store reports a failed save itself, and an upload is then the only durable copy.
  await updateData((data, now) => mergeDownload(data, { remoteData, startedAt, initialData }, now));
  if (signal?.aborted) return;

  const nextRemoteData = mergeUserData(remoteData, store.getState().data, Date.now());
  await Promise.all(
    encodeChangedShards(remoteData, nextRemoteData).map(([key, value]) =>
      awaitWithTimeout(syncStore.set(key, value)),
    ),
  );
}
