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

it('starts the next stop 30 minutes after the end, with the same length', () => {
  const { records, shootId } = buildShootRecords({
    start: '2027-06-01T09:00:00.000Z',
    end: '2027-06-01T10:00:00.000Z',
  });

  expect(getNextStopDraft(records, shootId)).toMatchObject({
    start: '2027-06-01T10:30:00.000Z',
    end: '2027-06-01T11:30:00.000Z',
  });
});

it("gives the next stop the client and list, and none of the location's details", () => {
  const { records, shootId, gear } = buildShootRecords(
    { clientName: 'Northline', address: '12 Oak St', lockboxCode: '4071', notes: 'Dog in the yard' },
    { name: 'Battery', quantity: 4 },
  );

  expect(getNextStopDraft(records, shootId)).toMatchObject({
    clientName: 'Northline',
    lines: [{ gearId: gear[0].id, quantity: 4 }],
    title: '',
    address: null,
    lockboxCode: null,
    notes: '',
  });
});
