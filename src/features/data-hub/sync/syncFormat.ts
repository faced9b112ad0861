import * as z from 'zod/mini';

import { getFormatVersion } from '@/user-data/migrations';
import { insertRecord, parseJson, parseRecord } from '@/user-data/parseRecord';
import { CONTENT_COLLECTIONS, type Collection } from '@/user-data/records';
import { findChangedShards, groupByShard } from '@/user-data/shards';
import { createEmptyUserData, type UserData } from '@/user-data/userData';

/* Each SyncStore value is one shard: a JSON object that maps collection names to records. */

const SHARD_KEY_PATTERN = /^xingyuan\/v(\d+)\/\d+$/;
const SYNCED_COLLECTIONS: readonly Collection[] = [...CONTENT_COLLECTIONS, 'tombstones'];

const shardSchema = z.record(z.string(), z.array(z.unknown()));

/** A shard is corrupt or has a newer format. Sync stops, so that it never overwrites the shard. */
export class UnreadableShardError extends Error {
  constructor(key: string, reason: string) {
    super(`SyncStore value for key "${key}" is unreadable: ${reason}`);
  }
}

export function isShardKey(key: string): boolean {
  return SHARD_KEY_PATTERN.test(key);
}

export function decodeShard(key: string, text: string): UserData {
  const version = Number(SHARD_KEY_PATTERN.exec(key)?.[1]);
  if (version > getFormatVersion())
    throw new UnreadableShardError(key, `format version ${version} is not supported`);
  const shard = shardSchema.safeParse(parseJson(text)).data;
  if (!shard) throw new UnreadableShardError(key, 'it is not a JSON object of arrays');

  const data = createEmptyUserData();
  for (const [collection, values] of Object.entries(shard)) {
    for (const value of values) {
      const result = parseRecord({ collection, value }, version);
      if (!result.isValid) throw new UnreadableShardError(key, `invalid record in "${collection}"`);
      insertRecord(data, result);
    }
  }
  return data;
}

/** Returns the key and the value of each shard in which `next` differs from `previous`. */
export function encodeChangedShards(previous: UserData, next: UserData): [string, string][] {
  const shardIndexes = [
    ...new Set(SYNCED_COLLECTIONS.flatMap((name) => findChangedShards(previous[name], next[name]))),
  ];
  const collections = SYNCED_COLLECTIONS.map((name) => ({
    name,
    recordsByShard: groupByShard(next[name], shardIndexes),
  }));
  return shardIndexes.map((shardIndex) => {
    const shard = Object.fromEntries(
      collections.map(({ name, recordsByShard }) => [name, recordsByShard.get(shardIndex)]),
    );
    return [`xingyuan/v${getFormatVersion()}/${shardIndex}`, JSON.stringify(shard)];
  });
}
