import { getRandomBytes, randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';
import type { SecureStorage, StorageProvider } from './KeyValueStorage';

const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const STORAGE_SECRET_KEY = 'storageSecret';
// MMKV takes a key string of at most 32 bytes, which is the base64 of 24 bytes.
const ENCRYPTION_KEY_BYTE_COUNT = 24;

/** The prefix changes with the key, so files restored from a backup without their key are never opened. */
type StorageSecret = { instancePrefix: string; encryptionKey: string };

export const deviceSecureStorage: SecureStorage = {
  get: (key) => SecureStore.getItem(key, KEYCHAIN_OPTIONS),
  set: (key, value) => SecureStore.setItem(key, value, KEYCHAIN_OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

function getOrCreateSecret(secureStorage: SecureStorage): StorageSecret {
  const storedSecret = secureStorage.get(STORAGE_SECRET_KEY);
  if (storedSecret) return JSON.parse(storedSecret) as StorageSecret;
  const secret = {
    instancePrefix: randomUUID(),
    encryptionKey: btoa(String.fromCharCode(...getRandomBytes(ENCRYPTION_KEY_BYTE_COUNT))),
  };
  secureStorage.set(STORAGE_SECRET_KEY, JSON.stringify(secret));
  return secret;
}

export function createEncryptedStorageProvider(secureStorage: SecureStorage): StorageProvider {
  const { instancePrefix, encryptionKey } = getOrCreateSecret(secureStorage);
  const openInstance = (name: string) =>
    createMMKV({
      id: `${instancePrefix}.${name}`,
      encryptionKey,
      encryptionType: 'AES-256',
      // MMKV's default discards the whole file on a checksum error, queued writes included.
      recoveryStrategy: 'recover-on-error',
    });
  return {
    open(name) {
      const instance = openInstance(name);
      return {
        get: (key) => instance.getString(key),
        set: (key, value) => instance.set(key, value),
        remove(key) {
          // A removal appends to the file. MMKV reports a failed one as it does an absent key.
          if (instance.contains(key) && !instance.remove(key))
            throw new Error(`Failed to remove key "${key}"`);
        },
        listKeys: () => instance.getAllKeys(),
      };
    },
    // deleteMMKV frees the native instance, which the library's AppState listener uses on the next foreground.
    erase: (name) => openInstance(name).clearAll(),
  };
}
