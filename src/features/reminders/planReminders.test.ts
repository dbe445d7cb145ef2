import { buildGear, buildRecords, buildShoot, buildShootItem } from '../../../test/builders';
import { createDateFormatter } from '../dates/createDateFormatter';
import { MAX_REMINDER_COUNT, planReminders } from './planReminders';

const { formatTime } = createDateFormatter('en-GB', true);
const getLocalTime = (day, hour, minute = 0) => new Date(2027, 5, day, hour, minute);
const buildShootOn = (day, hour, fields = {}) =>
  buildShoot({
    start: getLocalTime(day, hour).toISOString(),
    end: getLocalTime(day, hour + 2).toISOString(),
    ...fields,
  });
const planRemindersOf = (changes, now = getLocalTime(1, 12)) =>
  planReminders(buildRecords(...changes).records, now, formatTime);
const listTimes = (reminders) => reminders.map((reminder) => new Date(reminder.time));
const gear = buildGear();

it('plans the evening before, an hour before the start, and after the end', () => {
  const shoot = buildShootOn(5, 10);

  expect(listTimes(planRemindersOf([shoot, buildShootItem(shoot, gear)]))).toEqual([
    getLocalTime(4, 19),
    getLocalTime(5, 9),
    getLocalTime(5, 12, 30),
  ]);
});

it('plans one evening reminder for a day with several shoots', () => {
  const reminders = planRemindersOf([
    buildShootOn(5, 14, { title: 'Second' }),
    buildShootOn(5, 10, { title: 'First' }),
  ]);

  expect(reminders.filter(({ title }) => title === 'Charge and pack tonight')).toMatchObject([
    { body: 'Tomorrow: First at 10:00, and 1 more shoot.' },
  ]);
});

it.each([
  ['the required items are packed', {}, { packed: true }],
  ['only optional items are unpacked', {}, { required: false }],
  ['the user has left', { state: 'on_site' }, {}],
])('plans nothing an hour before when %s', (_description, shootFields, itemFields) => {
  const shoot = buildShootOn(5, 10, shootFields);

  expect(listTimes(planRemindersOf([shoot, buildShootItem(shoot, gear, itemFields)]))).not.toContainEqual(
    getLocalTime(5, 9),
  );
});

it('plans nothing for a done shoot', () => {
  expect(planRemindersOf([buildShootOn(5, 10, { state: 'done' })])).toEqual([]);
});

it('keeps only the wrap reminder just after the end', () => {
  expect(listTimes(planRemindersOf([buildShootOn(5, 10)], getLocalTime(5, 12, 10)))).toEqual([
    getLocalTime(5, 12, 30),
  ]);
});

it('keeps the soonest 64 reminders', () => {
  const reminders = planRemindersOf(Array.from({ length: 50 }, (_, index) => buildShootOn(52 - index, 10)));

  expect(reminders).toHaveLength(MAX_REMINDER_COUNT);
  expect(listTimes(reminders).at(-1)).toEqual(getLocalTime(34, 12, 30));
});

it('leaves the address, lockbox code and notes out', () => {
  const shoot = buildShootOn(5, 10, {
    address: 'private address',
    lockboxCode: 'private code',
    notes: 'private notes',
  });

  expect(JSON.stringify(planRemindersOf([shoot, buildShootItem(shoot, gear)]))).not.toContain('private');
});
