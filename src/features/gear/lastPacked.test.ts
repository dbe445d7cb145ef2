import { buildGear, buildRecords, buildShoot, buildShootItem, getTimeFromNow } from '../../../test/builders';
import { completeTask } from '../../../test/completeTask';
import { findLastPackedShoot } from './lastPacked';

const gear = buildGear();
const olderShoot = buildShoot({ title: 'Older', start: getTimeFromNow(-48) });
const newerShoot = buildShoot({ title: 'Newer', start: getTimeFromNow(-24) });

function buildHistory(newerItemFields) {
  const items = [
    buildShootItem(olderShoot, gear, { packed: true }),
    buildShootItem(newerShoot, gear, newerItemFields),
  ];
  return buildRecords(gear, olderShoot, newerShoot, ...items).records;
}

const findTitle = (records, shootId: string | null = null) =>
  completeTask(findLastPackedShoot(records, { gearId: gear.id, shootId }))?.title;

it('finds the newest shoot with any unit packed', () => {
  expect(findTitle(buildHistory({ quantity: 4, packedCount: 1 }))).toBe('Newer');
});

it('skips a shoot that only lists the gear', () => {
  expect(findTitle(buildHistory({ packed: false }))).toBe('Older');
});

it('prefers the shoot whose wrap flagged the gear', () => {
  expect(findTitle(buildHistory({ packed: true }), olderShoot.id)).toBe('Older');
});

it('finds nothing for gear that was never packed', () => {
  expect(findTitle(buildRecords(gear, olderShoot).records)).toBeUndefined();
});

it('reads no shoot older than the match', () => {
  const records = buildHistory({ packed: true });
  const listBy = jest.spyOn(records, 'listBy');

  findTitle(records);

  expect(listBy).toHaveBeenCalledTimes(1);
});
