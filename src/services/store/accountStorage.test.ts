import { MemoryStorageProvider } from '../../../test/fakes/memoryStorage';
import { eraseAccountStorage, openAccountStorage } from './accountStorage';

it("keeps each account's values apart", () => {
  const provider = new MemoryStorageProvider();

  openAccountStorage(provider, 'first').main.set('key', 'value');

  expect(openAccountStorage(provider, 'second').main.get('key')).toBeUndefined();
});

it('refuses a storage that a newer version wrote', () => {
  const provider = new MemoryStorageProvider();
  openAccountStorage(provider, 'user').main.set('formatVersion', '2');

  expect(() => openAccountStorage(provider, 'user')).toThrow('version 2');
});

it('erases the archive with the account', () => {
  const provider = new MemoryStorageProvider();
  openAccountStorage(provider, 'user').openArchive().set('key', 'value');

  eraseAccountStorage(provider, 'user');

  expect(provider.valuesByName.size).toBe(0);
});
