import type { User } from '../../features/records/types';
import { type Api, ApiError } from '../api/Api';
import type { CoreServices } from '../AppServices';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import { openAccountStorage } from '../store/accountStorage';
import { AccountStore } from '../store/AccountStore';
import { SyncEngine } from '../sync/SyncEngine';
import { SyncScheduler } from '../sync/SyncScheduler';

/** Everything that belongs to the account that is open on this device. */
export type Account = {
  userId: string;
  /** `null` while the user continues offline after the session ended. */
  token: string | null;
  /** Adds the session's token to each request, and reports a session that has ended. */
  api: Api;
  /** Encrypted, and erased with the account. */
  storage: KeyValueStorage;
  store: AccountStore;
  engine: SyncEngine;
  scheduler: SyncScheduler;
};

export type SessionEndCode = 'unauthorized' | 'account_deleted';

export type AccountServices = Pick<
  CoreServices,
  'api' | 'storage' | 'network' | 'lifecycle' | 'createId' | 'getTime'
>;

function createAuthorizedApi(
  api: Api,
  token: string | null,
  onSessionEnd: (code: SessionEndCode) => void,
): Api {
  return {
    baseUrl: api.baseUrl,
    async request(method, path, options) {
      if (token === null) throw new ApiError('unauthorized', 'The account has no session token', 401);
      try {
        return await api.request(method, path, { ...options, token });
      } catch (error) {
        if (
          error instanceof ApiError &&
          (error.code === 'unauthorized' || error.code === 'account_deleted')
        ) {
          onSessionEnd(error.code);
        }
        throw error;
      }
    },
  };
}

export function openAccount(
  services: AccountServices,
  user: User,
  token: string | null,
  onSessionEnd: (code: SessionEndCode) => void,
): Account {
  const { createId, getTime, network, lifecycle } = services;
  const storage = openAccountStorage(services.storage, user.id);
  const store = new AccountStore({ storage, user, createId, getTime });
  const api = createAuthorizedApi(services.api, token, onSessionEnd);
  const engine = new SyncEngine({ store, api, getTime });
  const scheduler = new SyncScheduler({ engine, store, network, lifecycle });
  return { userId: user.id, token, api, storage: storage.main, store, engine, scheduler };
}
