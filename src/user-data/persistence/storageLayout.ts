import * as z from 'zod/mini';

/*
 * Each collection is split into shards, and each shard is one storage row. A save writes the
 * changed shards under new keys and then replaces the manifest, which lists the current rows. That
 * last write is the commit: an interruption before it leaves the previous rows in effect.
 */

export const MANIFEST_KEY = 'xingyuan/manifest';
const ROW_KEY_PATTERN = /^xingyuan\/v(\d+)\/(\w+)\/(\d+)\/(\d+)$/;

export const manifestSchema = z.object({
  version: z.int().check(z.gte(1)),
  revision: z.int(),
  rowKeys: z.array(z.string()),
  /** Rows that failed validation. They are never overwritten or removed. */
  unreadableKeys: z.array(z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export interface RowAddress {
  version: number;
  /** A row of an earlier version may name a collection that no longer exists. */
  collection: string;
  shardIndex: number;
  revision: number;
}

export function formatRowKey({ version, collection, shardIndex, revision }: RowAddress): string {
  return `xingyuan/v${version}/${collection}/${shardIndex}/${revision}`;
}

export function parseRowKey(key: string): RowAddress | undefined {
  const [, version, collection, shardIndex, revision] = ROW_KEY_PATTERN.exec(key) ?? [];
  if (collection === undefined) return undefined;
  return {
    version: Number(version),
    collection,
    shardIndex: Number(shardIndex),
    revision: Number(revision),
  };
}

/** Returns the row keys among `keys` that `manifest` does not reference. */
export function listOrphanKeys(keys: readonly string[], manifest: Manifest): string[] {
  const referencedKeys = new Set([...manifest.rowKeys, ...manifest.unreadableKeys]);
  return keys.filter((key) => !referencedKeys.has(key) && ROW_KEY_PATTERN.test(key));
}
