import type { KeyValueStorage, StorageProvider } from '../storage/KeyValueStorage';

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';

export type AccountStorage = { main: KeyValueStorage; openArchive(): KeyValueStorage };

const getMainName = (userId: string) => `account-${userId}`;
const getArchiveName = (userId: string) => `archive-${userId}`;

export function openAccountStorage(provider: StorageProvider, userId: string): AccountStorage {
  const main = provider.open(getMainName(userId));
  const storedVersion = main.get(FORMAT_VERSION_KEY);
  if (storedVersion === undefined) main.set(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
  else if (Number(storedVersion) > FORMAT_VERSION) {
    throw new Error(
      `Storage format version ${storedVersion} is newer than the supported version ${FORMAT_VERSION}`,
    );
  }

  let archive: KeyValueStorage | undefined;
  return { main, openArchive: () => (archive ??= provider.open(getArchiveName(userId))) };
}

export function eraseAccountStorage(provider: StorageProvider, userId: string): void {
  provider.erase(getMainName(userId));
  provider.erase(getArchiveName(userId));
}
