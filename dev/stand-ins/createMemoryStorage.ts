import type { KeyValueStorage } from '@/platform/AppServices';

export interface MemoryStorage extends KeyValueStorage {
  rows: Map<string, string>;
  /** Each set or removed row decrements this count; at 0, each further write throws. */
  remainingWriteCount: number;
}

/** As on iOS, `multiSet` and `multiRemove` write one row at a time and can fail part-way. */
export function createMemoryStorage(initialRows: Iterable<[string, string]> = []): MemoryStorage {
  const rows = new Map(initialRows);

  function writeRow(key: string, value: string | null): void {
    if (storage.remainingWriteCount <= 0)
      throw new Error(`Simulated write failure for key "${key}"`);
    storage.remainingWriteCount -= 1;
    if (value === null) rows.delete(key);
    else rows.set(key, value);
  }

  const storage: MemoryStorage = {
    rows,
    remainingWriteCount: Infinity,
    getAllKeys: async () => [...rows.keys()],
    getItem: async (key) => rows.get(key) ?? null,
    setItem: async (key, value) => writeRow(key, value),
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => writeRow(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => writeRow(key, null)),
  };
  return storage;
}
