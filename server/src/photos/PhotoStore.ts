/** Holds photo files by key. A key is a valid file name. */
export type PhotoStore = {
  /** Replaces the file atomically, and resolves once it is durable. */
  put(key: string, content: Buffer): Promise<void>;
  /** Returns `undefined` if `key` has no file. */
  get(key: string): Promise<Buffer | undefined>;
  /** Succeeds if `key` has no file. */
  delete(key: string): Promise<void>;
};
