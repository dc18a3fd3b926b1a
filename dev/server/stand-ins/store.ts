/** Durable storage for the stand-ins' state. Values are JSON. */
export interface Store {
  /** Returns the value of every key that starts with `keyPrefix`. */
  list<Value>(keyPrefix: string): Promise<Value[]>;
  /** Resolves once the value is durable. The last call for a key wins. */
  set(key: string, value: unknown): Promise<void>;
}

/** Stores nothing, for stand-ins that need not outlive their process. */
export const nullStore: Store = {
  list: async () => [],
  set: async () => undefined,
};
