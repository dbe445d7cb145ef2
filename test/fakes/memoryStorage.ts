import type {
  KeyValueStorage,
  SecureStorage,
  StorageProvider,
} from '../../src/services/storage/KeyValueStorage';

export class MemoryStorageProvider implements StorageProvider {
  readonly valuesByName = new Map<string, Map<string, string>>();
  /** Runs before each `set` and `remove`. Throw from it to simulate a full disk or a crash. */
  beforeWrite = (_operation: 'set' | 'remove', _key: string, _value?: string) => {};

  open(name: string): KeyValueStorage {
    const values = this.valuesByName.get(name) ?? new Map<string, string>();
    this.valuesByName.set(name, values);
    return {
      get: (key) => values.get(key),
      set: (key, value) => {
        this.beforeWrite('set', key, value);
        values.set(key, value);
      },
      remove: (key) => {
        this.beforeWrite('remove', key);
        values.delete(key);
      },
      listKeys: () => [...values.keys()],
    };
  }

  erase(name: string) {
    this.valuesByName.delete(name);
  }

  /** Lets `writeCount` more writes succeed and fails every later one, as a crash at that point does. */
  failAfter(writeCount: number) {
    let remainingCount = writeCount;
    this.beforeWrite = () => {
      if (remainingCount-- <= 0) throw new Error('Simulated crash');
    };
  }

  clearFault() {
    this.beforeWrite = () => {};
  }

  fillDisk() {
    this.beforeWrite = (operation, key) => {
      if (operation === 'set') throw new Error(`Failed to set value for key "${key}"!`);
    };
  }
}

export function createMemorySecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    get: (key) => values.get(key) ?? null,
    set: (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}
