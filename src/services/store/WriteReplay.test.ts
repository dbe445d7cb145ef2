import {
  buildFlag,
  buildGear,
  buildKit,
  buildKitItem,
  buildRecords,
  buildShoot,
  buildShootItem,
} from '../../../test/builders';
import { deleteRecord, updateRecord } from '../../features/records/changes';
import { WriteReplay } from './WriteReplay';

const gear = buildGear();
const kit = buildKit();
const kitItem = buildKitItem(kit, gear);
const shoot = buildShoot({ state: 'wrapping' });
const item = buildShootItem(shoot, gear, { packed: true });
const flag = buildFlag(gear);
const creates = [gear, kit, kitItem, shoot, item, flag];

it('never moves a shoot backward', () => {
  const { records } = buildRecords(
    shoot,
    updateRecord('shoot', shoot.id, { state: 'packing', notes: 'Dog' }),
  );

  expect(records.get('shoot', shoot.id)).toMatchObject({ state: 'wrapping', notes: 'Dog' });
});

it('changes no field of a live record on a create', () => {
  const { records } = buildRecords(shoot, item, buildShootItem(shoot, gear));

  expect(records.get('shootItem', item.id).packed).toBe(true);
});

it('replaces a flag on a create', () => {
  const { records } = buildRecords(gear, flag, { ...flag, fields: { ...flag.fields, kind: 'missing' } });

  expect(records.get('flagEvent', flag.id).kind).toBe('missing');
});

it('ignores an update of a deleted record', () => {
  const { records } = buildRecords(updateRecord('gearItem', gear.id, { name: 'Monopod' }));

  expect(records.list('gearItem')).toEqual([]);
});

it('drops a child of a deleted parent', () => {
  expect(buildRecords(kit, kitItem).records.list('kitItem')).toEqual([]);
});

it('keeps a packed item on a direct delete', () => {
  const { records } = buildRecords(shoot, item, deleteRecord('shootItem', item.id));

  expect(records.get('shootItem', item.id)).toBeDefined();
});

it('leaves a line partly packed when its quantity rises', () => {
  const { records } = buildRecords(shoot, item, updateRecord('shootItem', item.id, { quantity: 2 }));

  expect(records.get('shootItem', item.id)).toMatchObject({ packed: false, packedCount: 1 });
});

it.each([
  ['a kit', kit, [gear, shoot, item, flag]],
  ['gear', gear, [kit, shoot, item]],
  ['a shoot', shoot, [gear, kit, kitItem, flag]],
])('deletes %s with its children only', (_name, parent, expectedCreates) => {
  const { records } = buildRecords(...creates, deleteRecord(parent.entity, parent.id));

  expect(creates.filter(({ entity, id }) => records.get(entity, id))).toEqual(expectedCreates);
});

it('restores the confirmed records on undo', () => {
  const { records } = buildRecords(...creates);
  const confirmedKitItem = records.get('kitItem', kitItem.id);
  const replay = new WriteReplay(records);
  const changes = [
    updateRecord('kitItem', kitItem.id, { quantity: 2 }),
    deleteRecord('kit', kit.id),
    buildKit(),
  ];
  replay.apply({ id: 'write', updatedAt: shoot.fields.start, changes });

  replay.undoAll();

  expect(records.list('kit')).toMatchObject([{ id: kit.id }]);
  expect(records.listBy('kitItem', 'kitId', kit.id)).toEqual([confirmedKitItem]);
});
