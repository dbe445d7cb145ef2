import { randomUUID } from 'node:crypto';
import type { RecordChange } from '../../src/features/records/types';
import { createHttpApi } from '../../src/services/api/createHttpApi';

export const getServerUrl = () => process.env.TEST_SERVER_URL;

export const createCredentials = () => ({
  email: `${randomUUID().slice(0, 13)}@example.com`,
  password: 'correct horse battery',
});

/** An account on the real server, seen through its API. */
export class TestAccount {
  private constructor(
    readonly credentials,
    private readonly token: string,
  ) {}

  static async create(changes: RecordChange[] = []) {
    const credentials = createCredentials();
    const { token } = await createHttpApi(getServerUrl()).request('post', '/auth/signup', {
      body: credentials,
    });
    const account = new TestAccount(credentials, token);
    if (changes.length > 0) await account.push(changes);
    return account;
  }

  /** A new copy of the development demo account. */
  static async createDemo() {
    const credentials = await (await fetch(`${getServerUrl()}/dev/demo-accounts`, { method: 'POST' })).json();
    const { token } = await createHttpApi(getServerUrl()).request('post', '/auth/login', {
      body: credentials,
    });
    return new TestAccount(credentials, token);
  }

  request(method, path, options = {}) {
    return createHttpApi(getServerUrl()).request(method, path, { ...options, token: this.token });
  }

  async push(changes: RecordChange[]) {
    const writes = [{ id: randomUUID(), updatedAt: new Date().toISOString(), changes }];
    const [result] = (await this.request('post', '/sync', { body: { writes } })).results;
    if (result.status === 'rejected') throw new Error(`The write was rejected: ${result.error.message}`);
  }

  /** The records that the server holds now. */
  async listRecords(entity: string) {
    const { records } = await this.request('get', '/sync');
    return records.filter((record) => record.entity === entity).map(({ id, fields }) => ({ id, ...fields }));
  }
}
