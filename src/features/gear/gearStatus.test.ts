import { buildFlag, buildGear, buildRecords, getTimeFromNow } from '../../../test/builders';
import { findActiveFlag, formatFlagLabel, getGearStatus, listFlagHistory, markGearOk } from './gearStatus';

const gear = buildGear();

it('is ok when every flag is cleared', () => {
  const { records } = buildRecords(gear, buildFlag(gear, { cleared: true }));

  expect(getGearStatus(records, gear.id)).toBe('ok');
});

it('ranks missing above a newer damaged flag', () => {
  const { records } = buildRecords(
    gear,
    buildFlag(gear, { kind: 'missing', at: getTimeFromNow(-48) }),
    buildFlag(gear, { kind: 'damaged' }),
  );

  expect(getGearStatus(records, gear.id)).toBe('missing');
});

it('takes the newest of two flags of one kind', () => {
  const newerFlag = buildFlag(gear, { at: getTimeFromNow(-1) });
  const { records } = buildRecords(gear, buildFlag(gear), newerFlag);

  expect(findActiveFlag(records, gear.id).id).toBe(newerFlag.id);
});

it('clears every open flag on Mark OK and keeps the history', () => {
  const { records, apply } = buildRecords(gear, buildFlag(gear), buildFlag(gear, { kind: 'missing' }));

  apply(markGearOk(records, gear.id));

  expect(listFlagHistory(records, gear.id).map((flag) => flag.cleared)).toEqual([true, true]);
});

it.each([
  [{ kind: 'damaged', count: 1, totalCount: 1 }, 'Damaged'],
  [{ kind: 'missing', count: 1, totalCount: 4 }, '1 of 4 missing'],
] as const)('labels %j', (flag, expectedLabel) => {
  expect(formatFlagLabel(flag)).toBe(expectedLabel);
});
