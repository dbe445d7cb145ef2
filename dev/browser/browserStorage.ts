import type {
  KeyValueStorage,
  SecureStorage,
  StorageProvider,
} from '../../src/services/storage/KeyValueStorage';

function openStorage(name: string): KeyValueStorage {
  const prefix = `${name}/`;
  return {
    get: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: (key) => localStorage.removeItem(prefix + key),
    listKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

/** Unencrypted `localStorage`, which holds about 5 MB. */
export const browserStorage: StorageProvider = {
  open: openStorage,
  erase(name) {
    const storage = openStorage(name);
    for (const key of storage.listKeys()) storage.remove(key);
  },
};

const secrets = openStorage('secure');

export const browserSecureStorage: SecureStorage = {
  get: (key) => secrets.get(key) ?? null,
  set: secrets.set,
  remove: async (key) => secrets.remove(key),
};
