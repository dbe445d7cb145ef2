import {
  buildFlag,
  buildGear,
  buildKit,
  buildKitItem,
  buildRecords,
  buildShoot,
  buildShootItem,
} from '../../../test/builders';
import { buildShootRecords } from '../../../test/buildShootWithItems';
import { RuleError } from '../records/RuleError';
import { deleteGear, updateGear } from './gearChanges';

const gear = buildGear();

it('sends only the fields that the user changed', () => {
  const changes = updateGear(buildRecords(gear).records, gear.id, gear.fields, {
    ...gear.fields,
    value: 329,
  });

  expect(changes).toEqual([{ entity: 'gearItem', id: gear.id, operation: 'update', fields: { value: 329 } }]);
});

it('sends nothing for an unchanged item', () => {
  expect(updateGear(buildRecords(gear).records, gear.id, gear.fields, gear.fields)).toEqual([]);
});

it('refuses to update gear that was deleted', () => {
  expect(() => updateGear(buildRecords().records, gear.id, gear.fields, gear.fields)).toThrow(RuleError);
});

it('deletes kit items and flags with the gear, and keeps it on shoots', () => {
  const kit = buildKit();
  const shoot = buildShoot();
  const { records, apply } = buildRecords(
    gear,
    kit,
    shoot,
    buildKitItem(kit, gear),
    buildFlag(gear),
    buildShootItem(shoot, gear),
  );

  apply(deleteGear(gear.id));

  expect([...records.list('kitItem'), ...records.list('flagEvent')]).toEqual([]);
  expect(records.listBy('shootItem', 'shootId', shoot.id)).toHaveLength(1);
});

it('applies a new high-value setting to a shoot that is already planned', () => {
  const { records, apply, gear, getItem } = buildShootRecords({}, { name: 'Lens' });
  const { id, fields } = gear[0];

  apply(updateGear(records, id, fields, { ...fields, highValue: true }));

  expect(getItem().highValue).toBe(true);
});
