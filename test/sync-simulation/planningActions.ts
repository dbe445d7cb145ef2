import { randomUUID } from 'node:crypto';
import { dismissEventChange, updateShootFromEvent } from '../../src/features/calendar-import/eventChanges';
import { importEvent } from '../../src/features/calendar-import/importEvent';
import { getImportedShootId } from '../../src/features/records/naturalIds';
import { requireRecord } from '../../src/features/records/requireRecord';
import { createShootDraftFromKit, getShootCopyDraft } from '../../src/features/shoots/newShootDrafts';
import {
  createShoot,
  deleteShoot,
  setLockboxCode,
  setShootNotes,
  updateShoot,
} from '../../src/features/shoots/shootChanges';
import { getShootDraft } from '../../src/features/shoots/shootDraft';
import { type Action, type ActionContext, chooseId, chooseTimes, editLines } from './actionSupport';

// One event, so that devices import, delete and restore the same shoot.
const EVENT_ID = 'event1';

function chooseEvent(context: ActionContext) {
  const { start, end } = chooseTimes(context);
  return {
    id: EVENT_ID,
    status: 'confirmed' as const,
    summary: 'Smith listing',
    location: context.chooser.chooseText('Oak Street'),
    description: 'Lockbox 4071',
    start: { dateTime: start },
    end: { dateTime: end },
  };
}

const requireImportedShoot = ({ records, userId }: ActionContext) =>
  requireRecord(records, 'shoot', getImportedShootId(userId, EVENT_ID));

function editShoot(context: ActionContext, getEdit) {
  const shootId = chooseId(context, 'shoot');
  const draft = getShootDraft(context.records, shootId);
  context.commit(updateShoot(context.records, shootId, draft, { ...draft, ...getEdit(draft) }));
}

export const PLANNING_ACTIONS: Record<string, Action> = {
  createShoot(context) {
    const { records, commit, chooser, now } = context;
    const draft = createShootDraftFromKit(records, chooseId(context, 'kit'), now);
    commit(createShoot(records, randomUUID(), { ...draft, title: chooser.chooseText('Shoot') }));
  },
  duplicateShoot(context) {
    const { records, commit, now } = context;
    commit(createShoot(records, randomUUID(), getShootCopyDraft(records, chooseId(context, 'shoot'), now)));
  },
  renameShoot: (context) => editShoot(context, () => ({ title: context.chooser.chooseText('Shoot') })),
  rescheduleShoot: (context) => editShoot(context, () => chooseTimes(context)),
  extendShoot: (context) =>
    editShoot(context, ({ end }) => ({ end: new Date(Date.parse(end) + 60_000).toISOString() })),
  editShootList: (context) => editShoot(context, ({ lines }) => ({ lines: editLines(context, lines) })),
  setShootNotes: (context) =>
    context.commit(
      setShootNotes(context.records, chooseId(context, 'shoot'), context.chooser.chooseText('Notes')),
    ),
  setLockboxCode: (context) =>
    context.commit(
      setLockboxCode(context.records, chooseId(context, 'shoot'), context.chooser.chooseText('Code')),
    ),
  deleteShoot: (context) => context.commit(deleteShoot(chooseId(context, 'shoot'))),
  importEvent(context) {
    const { records, commit, chooser, userId } = context;
    const options = { kitId: chooseId(context, 'kit'), movesAccessCode: chooser.chooseBoolean() };
    commit(importEvent(records, userId, chooseEvent(context), options));
  },
  updateShootFromEvent: (context) =>
    context.commit(
      updateShootFromEvent(context.records, requireImportedShoot(context).id, chooseEvent(context)),
    ),
  dismissCancelledEvent: (context) =>
    context.commit(
      dismissEventChange(context.records, { type: 'cancelled', shoot: requireImportedShoot(context) }),
    ),
  deleteImportedShoot: (context) => context.commit(deleteShoot(requireImportedShoot(context).id)),
};
