import { buildRecords, buildShoot } from '../../../test/builders';
import { buildShootRecords } from '../../../test/buildShootWithItems';
import { getNextStopDraft, getShootCopyDraft } from './newShootDrafts';

const getLocalTime = (day, hour) => new Date(2027, 5, day, hour).toISOString();

it.each([
  ['a past shoot to tomorrow', 3, 11],
  ['a future shoot to the day after it', 20, 21],
])('copies %s, at the same time of day', (_description, originalDay, expectedDay) => {
  const shoot = buildShoot({ start: getLocalTime(originalDay, 22), end: getLocalTime(originalDay + 1, 1) });

  const draft = getShootCopyDraft(buildRecords(shoot).records, shoot.id, new Date(getLocalTime(10, 8)));

  expect(draft).toMatchObject({
    start: getLocalTime(expectedDay, 22),
    end: getLocalTime(expectedDay + 1, 1),
  });
});

it.each([
  ['30 minutes after the end', '08:00', '10:30', '11:30'],
  ['now if that is later', '12:00', '12:00', '13:00'],
])('starts the next stop %s, with the same length', (_description, now, expectedStart, expectedEnd) => {
  const getUtcTime = (time) => `2027-06-01T${time}:00.000Z`;
  const { records, shootId } = buildShootRecords({ start: getUtcTime('09:00'), end: getUtcTime('10:00') });

  const draft = getNextStopDraft(records, shootId, new Date(getUtcTime(now)));

  expect(draft).toMatchObject({ start: getUtcTime(expectedStart), end: getUtcTime(expectedEnd) });
});

it("gives the next stop the client and list, and none of the location's details", () => {
  const { records, shootId, gear } = buildShootRecords(
    { clientName: 'Northline', address: '12 Oak St', lockboxCode: '4071', notes: 'Dog in the yard' },
    { name: 'Battery', quantity: 4 },
  );

  expect(getNextStopDraft(records, shootId, new Date())).toMatchObject({
    clientName: 'Northline',
    lines: [{ gearId: gear[0].id, quantity: 4 }],
    title: '',
    address: null,
    lockboxCode: null,
    notes: '',
  });
});
