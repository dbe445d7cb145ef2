import { buildGear, buildRecords, buildShoot, buildShootItem, getTimeFromNow } from '../../../test/builders';
import { buildShootRecords } from '../../../test/buildShootWithItems';
import { updateRecord } from '../records/changes';
import {
  createShoot,
  setHighValueOnShoots,
  setLockboxCode,
  setShootNotes,
  updateShoot,
} from './shootChanges';
import { createEmptyShootDraft, getShootDraft } from './shootDraft';
import { listShootItems } from './shootState';

const camera = buildGear({ name: 'Canon R6', category: 'camera', highValue: true });
const shoot = buildShoot();
const doneShoot = buildShoot({ state: 'done' });

function editShoot(records, shootId, fields) {
  const before = getShootDraft(records, shootId);
  return updateShoot(records, shootId, before, { ...before, ...fields });
}

it("keeps a snapshot of the gear's name, category and high-value setting", () => {
  const { records, apply } = buildRecords(camera);
  const lines = [{ gearId: camera.id, quantity: 1, required: true }];

  apply(
    createShoot(records, shoot.id, { ...createEmptyShootDraft(new Date()), title: 'Roof survey', lines }),
  );
  apply([updateRecord('gearItem', camera.id, { name: 'Renamed' })]);

  expect(listShootItems(records, shoot.id)).toMatchObject([
    { nameSnapshot: 'Canon R6', categorySnapshot: 'camera', highValue: true, packed: false },
  ]);
});

it('sends only the changed field, so packing is untouched', () => {
  const { records } = buildRecords(camera, shoot, buildShootItem(shoot, camera, { packed: true }));

  expect(editShoot(records, shoot.id, { title: 'New title' })).toEqual([
    updateRecord('shoot', shoot.id, { title: 'New title' }),
  ]);
});

it('sends the start with a changed end', () => {
  const end = getTimeFromNow(5);

  expect(editShoot(buildRecords(shoot).records, shoot.id, { end })).toEqual([
    updateRecord('shoot', shoot.id, { start: shoot.fields.start, end }),
  ]);
});

it('refuses to remove a packed line', () => {
  const { records } = buildRecords(camera, shoot, buildShootItem(shoot, camera, { packed: true }));

  expect(() => editShoot(records, shoot.id, { lines: [] })).toThrow('Unpack Canon R6 before you remove it.');
});

it.each([
  ['the title', (records) => editShoot(records, doneShoot.id, { title: 'New title' })],
  ['the lockbox code', (records) => setLockboxCode(records, doneShoot.id, '4071')],
])('refuses to change %s of a done shoot', (_description, change) => {
  expect(() => change(buildRecords(doneShoot).records)).toThrow('This shoot is finished.');
});

it('changes the notes of a done shoot', () => {
  const { records, apply } = buildRecords(doneShoot);

  apply(setShootNotes(records, doneShoot.id, 'Invoice sent'));

  expect(records.get('shoot', doneShoot.id).notes).toBe('Invoice sent');
});

it.each([
  ['reaches an unpacked line of an open shoot', 'planned', false, true],
  ['leaves a packed line alone', 'packing', true, false],
  ['leaves a done shoot alone', 'done', false, false],
] as const)('making gear high-value %s', (_description, state, packed, expectedHighValue) => {
  const { records, apply, gear, getItem } = buildShootRecords({ state }, { name: 'Lens', packed });

  apply(setHighValueOnShoots(records, gear[0].id, true));

  expect(getItem().highValue).toBe(expectedHighValue);
});
