import assert from 'node:assert/strict';
import { getWrapFlagId } from '../../src/features/records/naturalIds';
import type { RecordReader, SyncWrite } from '../../src/features/records/types';
import { hasReachedState, listShootItems } from '../../src/features/shoots/shootState';
import type { Oracle } from './Oracle';

const FIELD_GROUPS = [
  ['start', 'end'],
  ['packed', 'packedCount', 'verifiedPhotoPath', 'verifyResult', 'overrideReason'],
  ['wrapResult', 'wrapNote', 'flaggedCount'],
];

/** A merge cannot mix two devices' values of a group, if every change holds all of it or none. */
export function assertFieldGroupsAreWhole({ changes }: SyncWrite) {
  for (const { fields = {} } of changes) {
    for (const group of FIELD_GROUPS) {
      const names = group.filter((name) => name in fields);
      assert([0, group.length].includes(names.length), `A change holds only ${names} of ${group}`);
    }
  }
}

/** Remembers the state in which one device showed each shoot. A restored shoot starts again. */
export class ShootStateWatcher {
  private readonly statesById = new Map();

  assertNoShootMovedBackward(records: RecordReader, deletedShootIds: Set<string>) {
    for (const shoot of records.list('shoot')) {
      const previousState = this.statesById.get(shoot.id) ?? 'planned';
      const isValid = hasReachedState(shoot, previousState) || deletedShootIds.has(shoot.id);
      assert(isValid, `A shoot moved from ${previousState} back to ${shoot.state}`);
      this.statesById.set(shoot.id, shoot.state);
    }
  }
}

/** A flag outlives its item, so a restored item or shoot can have an older flag. */
export function assertFlagsAgreeWithWrapResults(records: RecordReader, oracle: Oracle) {
  for (const item of records.list('shoot').flatMap((shoot) => listShootItems(records, shoot.id))) {
    const isRestored = oracle.wasDeleted('shootItem', item.id) || oracle.wasDeleted('shoot', item.shootId);
    if (isRestored || !records.get('gearItem', item.gearId)) continue;
    const flag = records.get('flagEvent', getWrapFlagId(item.id));
    const isFlagged = item.wrapResult === 'missing' || item.wrapResult === 'damaged';
    assert.deepEqual(
      flag && [flag.kind, flag.note, flag.count],
      isFlagged ? [item.wrapResult, item.wrapNote, item.flaggedCount] : undefined,
      `The flag of ${item.nameSnapshot} disagrees with its wrap result ${item.wrapResult}`,
    );
  }
}
