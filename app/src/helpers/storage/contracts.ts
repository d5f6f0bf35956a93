/** One stored value. `read` gives null when there is none, and rejects when reading fails. */
export type Slot<T> = {
  read(): Promise<T | null>;
  write(value: T): Promise<void>;
  remove(): Promise<void>;
};

export type Entry = [key: string, raw: string];

/** The part of AsyncStorage that Sonaluna uses. */
export type KeyValueStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, raw: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: Entry[]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
};

export type SecretStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, secret: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};
