import { buildGear, buildKit, buildKitItem, buildRecords } from '../../../test/builders';
import { buildEvent } from '../../../test/fakes/calendarServices';
import { listShootItems } from '../shoots/shootState';
import { importEvent } from './importEvent';

const USER_ID = 'user';
const tripod = buildGear();
const kit = buildKit();

function importEvents(events, options = {}) {
  const { records, apply } = buildRecords(tripod, kit, buildKitItem(kit, tripod, { quantity: 2 }));
  for (const event of events)
    apply(importEvent(records, USER_ID, event, { kitId: null, movesAccessCode: true, ...options }));
  return { records, shoots: records.list('shoot'), shoot: records.list('shoot')[0] };
}

it('maps the summary, times, location and description to a planned shoot', () => {
  const event = buildEvent({ description: 'Side door' });

  expect(importEvents([event]).shoot).toMatchObject({
    title: 'Smith listing',
    start: event.start.dateTime,
    end: event.end.dateTime,
    address: '12 Oak St',
    notes: 'Side door',
    calendarEventId: 'abc123',
    state: 'planned',
  });
});

it("copies the kit's items", () => {
  const { records, shoot } = importEvents([buildEvent()], { kitId: kit.id });

  expect(listShootItems(records, shoot.id)).toMatchObject([{ nameSnapshot: 'Tripod', quantity: 2 }]);
});

it('leaves out a kit that has been deleted', () => {
  expect(importEvents([buildEvent()], { kitId: buildKit().id }).shoot.kitIds).toEqual([]);
});

it('changes nothing for an event that is already imported', () => {
  const { records } = importEvents([buildEvent()]);

  expect(importEvent(records, USER_ID, buildEvent(), { kitId: kit.id, movesAccessCode: true })).toEqual([]);
});

it('makes a shoot of each occurrence of a recurring event', () => {
  const occurrences = ['weekly_20270601', 'weekly_20270608'].map((id) => buildEvent({ id }));

  expect(importEvents(occurrences).shoots).toHaveLength(2);
});

it('cuts text at the limit of its field without splitting a character', () => {
  const text = `a${'📷'.repeat(1_500)}`;

  expect(
    importEvents([buildEvent({ summary: text, location: text, description: text })]).shoot,
  ).toMatchObject({
    title: `a${'📷'.repeat(59)}`,
    address: `a${'📷'.repeat(149)}`,
    notes: `a${'📷'.repeat(999)}`,
  });
});

it('moves an access code from the notes to the lockbox field', () => {
  const { shoot } = importEvents([buildEvent({ description: 'Lockbox: 4071' })]);

  expect(shoot).toMatchObject({ lockboxCode: '4071', notes: 'Lockbox: ••••' });
});

it('finds an access code beyond the limit of the notes', () => {
  const description = `${'a'.repeat(3_000)}\nLockbox: 4071`;

  expect(importEvents([buildEvent({ description })]).shoot.lockboxCode).toBe('4071');
});

it('leaves an access code in the notes when movesAccessCode is false', () => {
  const { shoot } = importEvents([buildEvent({ description: 'Lockbox: 4071' })], { movesAccessCode: false });

  expect(shoot).toMatchObject({ lockboxCode: null, notes: 'Lockbox: 4071' });
});
