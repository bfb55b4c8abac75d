/** Writes reject with a StorageFullError when there is no room. */
export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  /** One value for each key, in order. */
  get(keys: readonly string[]): Promise<(string | null)[]>;
  /** Each value is written whole or not at all; the set of them is not. */
  set(entries: readonly [key: string, value: string][]): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}
