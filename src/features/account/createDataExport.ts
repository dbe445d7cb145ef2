import type { RecordReader, User } from '../records/types';

const FORMAT_VERSION = 1;

/** Every record of the account, unsynced changes included, with each child under its parent. */
export const createDataExport = (records: RecordReader, user: User, exportedAt: Date) => ({
  formatVersion: FORMAT_VERSION,
  exportedAt: exportedAt.toISOString(),
  user,
  settings: records.list('accountSettings')[0] ?? null,
  gear: records
    .list('gearItem')
    .map((gear) => ({ ...gear, flags: records.listBy('flagEvent', 'gearId', gear.id) })),
  kits: records.list('kit').map((kit) => ({ ...kit, items: records.listBy('kitItem', 'kitId', kit.id) })),
  shoots: records
    .list('shoot')
    .map((shoot) => ({ ...shoot, items: records.listBy('shootItem', 'shootId', shoot.id) })),
});
