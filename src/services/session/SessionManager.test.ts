import { randomUUID } from 'node:crypto';
import { buildGear } from '../../../test/builders';
import { FakeApi } from '../../../test/fakes/FakeApi';
import { FakeEventSource } from '../../../test/fakes/FakeEventSource';
import { createMemorySecureStorage, MemoryStorageProvider } from '../../../test/fakes/memoryStorage';
import { ApiError } from '../api/Api';
import { SessionManager } from './SessionManager';

/** A device that is signed in and has one queued write. */
function createDevice(signInMethod = undefined) {
  const services = {
    api: new FakeApi(),
    storage: new MemoryStorageProvider(),
    secureStorage: createMemorySecureStorage(),
    network: new FakeEventSource(),
    lifecycle: new FakeEventSource(),
    createId: randomUUID,
    getTime: Date.now,
  };
  const session = new SessionManager(services);
  session.signIn(services.api.createSession(), signInMethod);
  const getAccount = () => session.state.getState().account;
  getAccount().store.commit([buildGear({ name: 'Unsynced tripod' })]);
  return { ...services, session, getAccount, restart: () => new SessionManager(services).state.getState() };
}

async function createDeviceWithEndedSession() {
  const device = createDevice();
  device.api.isSessionExpired = true;
  await device.getAccount().engine.sync();
  return device;
}

const createOtherSession = (api) => ({
  token: 'other-token',
  user: { ...api.createSession().user, id: randomUUID() },
});

const listStoredValues = (storage) =>
  [...storage.valuesByName.values()].flatMap((values) => [...values.values()]);

describe('a restart', () => {
  it('opens the account with its token and queue', () => {
    const { account } = createDevice().restart();

    expect(account.token).toBe('test-token');
    expect(account.store.listQueuedWrites()).toHaveLength(1);
  });

  it('keeps the sign-in method', () => {
    expect(createDevice('apple').restart().signInMethod).toBe('apple');
  });

  it("does not pair an account with another account's token", () => {
    const { secureStorage, restart } = createDevice();
    secureStorage.set('session', `${randomUUID()} other-token`);

    expect(restart().account).toBeNull();
  });
});

describe('a sign-in', () => {
  it('stores the token in secure storage only', () => {
    expect(listStoredValues(createDevice().storage).join()).not.toContain('test-token');
  });

  it('clears the cursor', async () => {
    const { api, session, getAccount } = createDevice();
    await getAccount().engine.sync();

    session.signIn(api.createSession());

    expect(getAccount().store.cursor).toBeNull();
  });
});

describe('a 401', () => {
  it('closes the account and keeps its user, also after a restart', async () => {
    const { api, getAccount, restart } = await createDeviceWithEndedSession();

    expect(getAccount()).toBeNull();
    expect(restart()).toMatchObject({ account: null, storedUser: { id: api.user.id } });
  });

  it("keeps the queue for the account's next sign-in", async () => {
    const { api, session, getAccount } = await createDeviceWithEndedSession();

    session.signIn(api.createSession());
    await getAccount().engine.sync();

    expect(api.records.list('gearItem')).toHaveLength(1);
  });

  it('neither shows nor uploads the queue for another account', async () => {
    const { api, session, getAccount } = await createDeviceWithEndedSession();

    session.signIn(createOtherSession(api));
    await getAccount().engine.sync();

    expect(getAccount().store.records.list('gearItem')).toEqual([]);
    expect(api.records.list('gearItem')).toEqual([]);
  });

  it('keeps the queue while another account signs in and out', async () => {
    const { api, session, getAccount } = await createDeviceWithEndedSession();
    session.signIn(createOtherSession(api));
    session.signOut();

    session.signIn(api.createSession());

    expect(getAccount().store.listQueuedWrites()).toHaveLength(1);
  });

  it('does not close a newer session', async () => {
    const { api, session, getAccount } = createDevice();
    const previousAccount = getAccount();
    session.signIn(api.createSession());
    api.isSessionExpired = true;

    await expect(previousAccount.api.request('get', '/sync')).rejects.toThrow();

    expect(getAccount()).not.toBeNull();
  });
});

describe('continuing offline', () => {
  it('stays open with the queue, and sends no request', async () => {
    const { api, session, getAccount } = await createDeviceWithEndedSession();
    const requestCount = api.requests.length;

    session.continueOffline();
    await getAccount().engine.sync();

    expect(getAccount().store.listQueuedWrites()).toHaveLength(1);
    expect(api.requests).toHaveLength(requestCount);
  });
});

describe('a sign-out', () => {
  it('ends the session on the server', () => {
    const { api, session } = createDevice();

    session.signOut();

    expect(api.requests).toEqual([{ route: 'post /auth/logout', token: 'test-token' }]);
  });

  it('erases the data and the token, also offline', () => {
    const { api, session, storage, secureStorage } = createDevice();
    api.isOffline = true;

    session.signOut();

    expect(listStoredValues(storage)).toEqual([]);
    expect(secureStorage.get('session')).toBeNull();
  });

  it('tells the erase listeners the user id', () => {
    const { api, session } = createDevice();
    const listener = jest.fn();
    session.onAccountErased(listener);

    session.signOut();

    expect(listener.mock.calls).toEqual([[api.user.id]]);
  });
});

describe('account_deleted', () => {
  it('erases the data', async () => {
    const { api, session, storage, getAccount } = createDevice();
    api.handlers['post /sync'] = () => {
      throw new ApiError('account_deleted', 'Account deleted', 401);
    };

    await getAccount().engine.sync();

    expect(listStoredValues(storage)).toEqual([]);
    expect(session.state.getState()).toMatchObject({
      account: null,
      storedUser: null,
      isAccountDeleted: true,
    });
  });

  it('does not erase an account that signed in since', () => {
    const { api, session, getAccount } = createDevice();
    session.signIn(createOtherSession(api));

    session.eraseDeletedAccount(api.user.id);

    expect(getAccount()).not.toBeNull();
  });
});
