import { buildRecords, buildShoot } from '../../../test/builders';
import { getShootCopyDraft } from './newShootDrafts';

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
