import type { SyncWrite } from '../../src/features/records/types';

// This model restates the rules of docs/sync.md and shares no code with the server or the app's replay.
// The server merges as writes arrive. The model keeps each record's history and evaluates it when read.

const STATES = ['planned', 'packing', 'on_site', 'wrapping', 'done'];

const PARENTS = {
  kitItem: { kitId: 'kit', gearId: 'gearItem' },
  shootItem: { shootId: 'shoot' },
  flagEvent: { gearId: 'gearItem' },
};

type Assignment = { time: number; fields: object };

/** What has happened to one id. `creates` is empty while the record is deleted. */
type History = {
  entity: string;
  id: string;
  deletedAt: number;
  creates: Assignment[];
  updates: Assignment[];
};

const listTimes = (assignments: Assignment[]) => assignments.map(({ time }) => time);

const listParentKeys = (entity: string, fields: object) =>
  Object.entries(PARENTS[entity] ?? {}).map(([name, parentEntity]) => `${parentEntity}:${fields[name]}`);

function evaluateFields({ entity, creates: [create], updates }: History) {
  // The sort is stable, so on a tie the later arrival is assigned last.
  const updatesByTime = [...updates].sort((first, second) => first.time - second.time);
  const fields = Object.assign({}, create.fields, ...updatesByTime.map((update) => update.fields));
  if (entity === 'shootItem') fields.packed = fields.packedCount >= fields.quantity;
  if (entity === 'shoot') {
    const states = [create, ...updates].map((assignment) => assignment.fields['state']);
    fields.state = STATES.findLast((state) => states.includes(state));
    fields.createdAt = new Date(create.time).toISOString();
  }
  return fields;
}

/** Predicts an account's records from the writes that reached the server, in their order of arrival. */
export class Oracle {
  private readonly histories = new Map<string, History>();
  private readonly receivedWriteIds = new Set<string>();
  private deletedCleanRunCount = 0;

  receiveWrite(write: SyncWrite, arrivalTime: number) {
    if (this.hasReceived(write.id)) return;
    this.receivedWriteIds.add(write.id);
    const time = Math.min(Date.parse(write.updatedAt), arrivalTime);
    for (const change of write.changes) {
      const history = this.getHistory(`${change.entity}:${change.id}`);
      if (change.operation === 'create') this.recordCreate(history, { time, fields: change.fields });
      else if (change.operation === 'update') this.recordUpdate(history, { time, fields: change.fields });
      else this.recordDelete(history, time);
    }
  }

  hasReceived(writeId: string) {
    return this.receivedWriteIds.has(writeId);
  }

  /** Whether the record was deleted at any point, even if it is restored now. */
  wasDeleted(entity: string, id: string) {
    return this.getHistory(`${entity}:${id}`).deletedAt > -Infinity;
  }

  getAccount() {
    const records = {};
    let cleanRunCount = this.deletedCleanRunCount;
    for (const history of this.listLive()) {
      const { entity, id } = history;
      const isCleanRun = this.isCleanRun(history);
      records[`${entity}:${id}`] = {
        id,
        ...evaluateFields(history),
        ...(entity === 'shoot' && { isCleanRun }),
      };
      if (isCleanRun) cleanRunCount += 1;
    }
    return { records, cleanRunCount };
  }

  private recordCreate(history: History, create: Assignment) {
    if (create.time < history.deletedAt) return;
    const deletedParent = listParentKeys(history.entity, create.fields)
      .map((key) => this.getHistory(key))
      .find((parent) => parent.creates.length === 0 || create.time < parent.deletedAt);
    if (deletedParent) {
      const isUnknown = history.creates.length === 0 && history.deletedAt === -Infinity;
      if (isUnknown) history.deletedAt = deletedParent.deletedAt;
      return;
    }
    history.creates.push(create);
    if (history.entity === 'flagEvent') history.updates.push(create);
  }

  private recordUpdate(history: History, update: Assignment) {
    if (history.creates.length === 0) return;
    // A create sets every field, so an earlier update loses. This also covers updates from before a restore.
    if (update.time >= Math.min(...listTimes(history.creates))) history.updates.push(update);
  }

  private recordDelete(history: History, time: number) {
    if (history.creates.length === 0) {
      history.deletedAt = Math.max(history.deletedAt, time);
      return;
    }
    if (time < Math.max(...listTimes(history.creates))) return;
    if (history.entity === 'shootItem' && evaluateFields(history).packedCount > 0) return;
    if (this.isCleanRun(history)) this.deletedCleanRunCount += 1;
    for (const deleted of [history, ...this.listChildren(history)])
      Object.assign(deleted, { deletedAt: time, creates: [], updates: [] });
  }

  private isCleanRun(history: History) {
    if (history.entity !== 'shoot') return false;
    const { state, leftWithMissing } = evaluateFields(history);
    const results = this.listChildren(history)
      .map(evaluateFields)
      .filter((item) => item.packedCount > 0)
      .map((item) => item.wrapResult);
    const isAllReturned = results.length > 0 && results.every((result) => result === 'returned');
    return state === 'done' && leftWithMissing.length === 0 && isAllReturned;
  }

  private listLive() {
    return [...this.histories.values()].filter((history) => history.creates.length > 0);
  }

  private listChildren(parent: History) {
    return this.listLive().filter(({ entity, creates: [create] }) =>
      listParentKeys(entity, create.fields).includes(`${parent.entity}:${parent.id}`),
    );
  }

  private getHistory(key: string): History {
    const [entity, id] = key.split(':');
    if (!this.histories.has(key))
      this.histories.set(key, { entity, id, deletedAt: -Infinity, creates: [], updates: [] });
    return this.histories.get(key);
  }
}
