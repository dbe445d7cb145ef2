import { buildFlag, buildGear, buildRecords } from '../../../test/builders';
import { getGearStatus } from './gearStatus';

it('ranks missing above damaged', () => {
  const gear = buildGear();
  const { records } = buildRecords(
    gear,
    buildFlag(gear, { kind: 'missing' }),
    buildFlag(gear, { kind: 'damaged' }),
  );

  expect(getGearStatus(records, gear.id)).toBe('missing');
});
