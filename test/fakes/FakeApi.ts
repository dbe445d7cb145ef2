import type { EntityName, RecordChange, SyncWrite } from '../../src/features/records/types';
import { ApiError, type RequestOptions } from '../../src/services/api/Api';
import { RecordTables } from '../../src/services/store/RecordTables';
import { WriteReplay } from '../../src/services/store/WriteReplay';

const ENTITY_NAMES: EntityName[] = [
  'accountSettings',
  'gearItem',
  'kit',
  'kitItem',
  'shoot',
  'shootItem',
  'flagEvent',
];

export const TEST_PASSWORD = 'correct horse battery';

/** An in-memory server for one account. Writes win in arrival order, so merge rules need the real server. */
export class FakeApi {
  readonly baseUrl = 'https://api.kitcall.test';
  readonly user = {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'user@example.com',
    createdAt: '2027-01-01T00:00:00.000Z',
    calendarLinked: false,
  };
  readonly records = new RecordTables();
  readonly requests: ({ route: string } & RequestOptions)[] = [];

  delayMs = 0;
  isOffline = false;
  /** Answers 401 to every request with a token, until the next sign-in. */
  isSessionExpired = false;

  /** Keyed by method and path. A test adds or replaces handlers here. */
  readonly handlers = {
    'post /auth/signup': () => this.createSession(),
    'post /auth/login': ({ body }) => {
      if (body.password !== TEST_PASSWORD) throw new ApiError('wrong_password', 'wrong password', 401);
      return this.createSession();
    },
    'post /auth/logout': () => undefined,
    'post /sync': ({ body }) => ({ results: body.writes.map((write) => this.applyWrite(write)) }),
    'get /sync': ({ query }) => this.pull(query.since),
  };

  private readonly replay = new WriteReplay(this.records);
  private readonly appliedWriteIds = new Set<string>();
  /** The records after each write. A cursor is an index into it. */
  private readonly snapshots = [new Map()];

  request = async (method, path, options = {}) => {
    const route = `${method} ${path}`;
    this.requests.push({ route, ...options });
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.isOffline) throw new ApiError('no_network', 'Network Error');
    if (this.isSessionExpired && 'token' in options)
      throw new ApiError('unauthorized', 'Session expired', 401);
    if (!this.handlers[route]) throw new ApiError('not_found', `FakeApi has no handler for "${route}"`, 404);
    return this.handlers[route](options);
  };

  createSession() {
    this.isSessionExpired = false;
    return { token: 'test-token', user: this.getUser() };
  }

  /** Applies changes as another device of the account would. */
  applyChanges(changes: RecordChange[]) {
    this.applyWrite({ id: `seed-${this.snapshots.length}`, updatedAt: new Date().toISOString(), changes });
  }

  private getUser() {
    return { ...this.user, cleanRunCount: this.replay.cleanRunCount };
  }

  private applyWrite(write: SyncWrite) {
    if (!this.appliedWriteIds.has(write.id)) {
      this.appliedWriteIds.add(write.id);
      this.replay.apply(write);
      this.snapshots.push(
        new Map(
          ENTITY_NAMES.flatMap((entity) =>
            this.records.list(entity).map((record) => [record.id, { entity, record }]),
          ),
        ),
      );
    }
    return { id: write.id, status: 'applied' };
  }

  private pull(since = '0') {
    const before = this.snapshots[Number(since)];
    const after = this.snapshots.at(-1);
    const serverTime = new Date().toISOString();
    const records = [...new Map([...before, ...after])]
      .filter(([id]) => before.get(id)?.record !== after.get(id)?.record)
      .map(([id, { entity, record }]) => ({
        entity,
        id,
        updatedAt: serverTime,
        deleted: !after.has(id),
        fields: record,
      }));
    return {
      records,
      nextCursor: String(this.snapshots.length - 1),
      hasMore: false,
      serverTime,
      user: this.getUser(),
    };
  }
}
