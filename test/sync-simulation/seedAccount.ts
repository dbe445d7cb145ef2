import { buildGear, buildKit, buildKitItem, buildShoot, buildShootItem } from '../builders';

/** A small account, so that devices often change the same records: one shoot to pack and one to wrap. */
export function buildSeedChanges() {
  const camera = buildGear({ name: 'Camera', category: 'other', highValue: true });
  const battery = buildGear({ name: 'Battery', category: 'other' });
  const tripod = buildGear({ name: 'Tripod', category: 'other' });
  const kit = buildKit();
  const times = { start: '2027-01-04T09:00:00.000Z', end: '2027-01-04T11:00:00.000Z' };
  const plannedShoot = buildShoot({ ...times, title: 'Planned' });
  const wrappingShoot = buildShoot({ ...times, title: 'Wrapping', state: 'wrapping' });
  return [
    camera,
    battery,
    tripod,
    kit,
    buildKitItem(kit, camera),
    buildKitItem(kit, battery, { quantity: 3 }),
    plannedShoot,
    buildShootItem(plannedShoot, camera),
    buildShootItem(plannedShoot, battery, { quantity: 3 }),
    wrappingShoot,
    buildShootItem(wrappingShoot, battery, { quantity: 3, packed: true }),
    buildShootItem(wrappingShoot, tripod, { packed: true }),
  ];
}
