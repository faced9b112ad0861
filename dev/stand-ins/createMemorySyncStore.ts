import type { SyncStore } from '@/platform/BackupServices';

export interface MemorySyncStore extends SyncStore {
  values: Map<string, string>;
  /** The time that each call waits before it takes effect. */
  delayMs: number;
  /** While this is set, each call rejects. */
  failure: 'refused' | 'offline' | null;
}

export function createMemorySyncStore(): MemorySyncStore {
  const values = new Map<string, string>();

  async function simulateRequest<Result>(operation: () => Result): Promise<Result> {
    if (store.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, store.delayMs));
    if (store.failure) throw new Error(`Simulated SyncStore failure: ${store.failure}`);
    return operation();
  }

  const store: MemorySyncStore = {
    values,
    delayMs: 0,
    failure: null,
    get: (key) => simulateRequest(() => values.get(key) ?? null),
    set: (key, value) => simulateRequest(() => void values.set(key, value)),
    list: () => simulateRequest(() => [...values.keys()]),
  };
  return store;
}
