/** Keeps each storage row far below Android's limit of about 2 MB. */
const SHARD_COUNT = 32;

/** Record keys differ most in their last characters: a UUID's digits or a surname id. */
function getShardIndex(recordKey: string): number {
  const lastIndex = recordKey.length - 1;
  const previousCode = lastIndex > 0 ? recordKey.charCodeAt(lastIndex - 1) : 0;
  return (previousCode * 10 + recordKey.charCodeAt(lastIndex)) % SHARD_COUNT;
}

/** Returns the index of each shard in which `next` adds, replaces or removes a record. */
export function findChangedShards(
  previous: ReadonlyMap<string, unknown>,
  next: ReadonlyMap<string, unknown>,
): number[] {
  if (previous === next) return [];
  const shardIndexes = new Set<number>();
  next.forEach((record, key) => {
    if (previous.get(key) !== record) shardIndexes.add(getShardIndex(key));
  });
  previous.forEach((_record, key) => {
    if (!next.has(key)) shardIndexes.add(getShardIndex(key));
  });
  return [...shardIndexes];
}

/** Maps each of `shardIndexes` to the records of that shard. */
export function groupByShard(
  records: ReadonlyMap<string, unknown>,
  shardIndexes: readonly number[],
): Map<number, unknown[]> {
  const recordsByShard = new Map<number, unknown[]>(shardIndexes.map((index) => [index, []]));
  if (shardIndexes.length > 0)
    records.forEach((record, key) => recordsByShard.get(getShardIndex(key))?.push(record));
  return recordsByShard;
}
