import { useStore } from 'zustand';
import { AccountPhotos } from '../services/photos/AccountPhotos';
import type { UploadState } from '../services/photos/PhotoUploadQueue';
import type { Account } from '../services/session/Account';
import { useAccount } from './useAccount';
import { type AppRuntime, useServices } from './useServices';

const photosByAccount = new WeakMap<Account, AccountPhotos>();

function getAccountPhotos(services: AppRuntime, account: Account): AccountPhotos {
  const photos = photosByAccount.get(account) ?? new AccountPhotos(services, account);
  photosByAccount.set(account, photos);
  return photos;
}

export const useAccountPhotos = (): AccountPhotos => getAccountPhotos(useServices(), useAccount());

export const useUploadState = <Value>(select: (state: UploadState) => Value): Value =>
  useStore(useAccountPhotos().uploads.state, select);
