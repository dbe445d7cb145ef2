import { buildGear, buildRecords, buildShoot, buildShootItem } from '../../../test/builders';
import { packMatchedGear } from './verifyChanges';

const camera = buildGear({ name: 'Canon R6', highValue: true, serial: 'AB-1234' });

it('adds gear that is not on the list as a packed item, and starts packing', () => {
  const shoot = buildShoot();
  const { records, apply } = buildRecords(camera, shoot);

  apply(packMatchedGear(records, shoot.id, camera.id, 'photos/1'));

  expect(records.listBy('shootItem', 'shootId', shoot.id)).toMatchObject([
    { gearId: camera.id, packed: true, packedCount: 1, verifyResult: 'match', verifiedPhotoPath: 'photos/1' },
  ]);
  expect(records.get('shoot', shoot.id).state).toBe('packing');
});

it('keeps the settings of gear that is on the list', () => {
  const shoot = buildShoot();
  const item = buildShootItem(shoot, camera, { required: false });
  const { records, apply } = buildRecords(camera, shoot, item);

  apply(packMatchedGear(records, shoot.id, camera.id, 'photos/1'));

  expect(records.get('shootItem', item.id)).toMatchObject({ packed: true, required: false });
});

it('refuses to add gear to a done shoot', () => {
  const shoot = buildShoot({ state: 'done' });
  const { records } = buildRecords(camera, shoot);

  expect(() => packMatchedGear(records, shoot.id, camera.id, 'photos/1')).toThrow(/finished/);
});
