import { buildRecords, buildShoot, getTimeFromNow } from '../../../test/builders';
import { buildEvent } from '../../../test/fakes/calendarServices';
import { getEventSnapshot, getEventTimes } from './calendarEvent';
import {
  dismissEventChange,
  listEventChanges,
  listUnlistedEventIds,
  updateShootFromEvent,
} from './eventChanges';

const event = buildEvent();
const movedEvent = {
  ...event,
  start: { dateTime: getTimeFromNow(48) },
  end: { dateTime: getTimeFromNow(50) },
};
const movedTimes = getEventTimes(movedEvent);

/** The shoot of `event`, with the user's own edits in `fields`. */
function buildImportedRecords(fields = {}) {
  const snapshot = getEventSnapshot(event);
  const shoot = buildShoot({
    ...snapshot,
    calendarEventId: event.id,
    calendarEventSnapshot: snapshot,
    ...fields,
  });
  const { records, apply } = buildRecords(shoot);
  const listChanges = (contents) =>
    listEventChanges(records.list('shoot'), {
      events: [],
      unlistedEvents: [],
      cancelledEventIds: [],
      ...contents,
    });
  return { records, apply, listChanges, shootId: shoot.id };
}

describe('listEventChanges', () => {
  it('reports new times', () => {
    expect(buildImportedRecords().listChanges({ events: [movedEvent] })).toMatchObject([
      { times: movedTimes },
    ]);
  });

  it('reports an event that moved beyond the list as changed', () => {
    expect(buildImportedRecords().listChanges({ unlistedEvents: [movedEvent] })).toMatchObject([
      { type: 'changed' },
    ]);
  });

  it.each([
    ['9 Elm St', '9 Elm St'],
    [undefined, null],
  ])('reports the location %j', (location, address) => {
    const changes = buildImportedRecords().listChanges({ events: [{ ...event, location }] });

    expect(changes).toMatchObject([{ location: { address } }]);
  });

  it('reports a cancelled event', () => {
    expect(buildImportedRecords().listChanges({ cancelledEventIds: [event.id] })).toMatchObject([
      { type: 'cancelled' },
    ]);
  });

  it('reports nothing for an event that was not looked up', () => {
    expect(buildImportedRecords().listChanges({})).toEqual([]);
  });

  it("does not report the user's own edits", () => {
    expect(
      buildImportedRecords({ ...movedTimes, address: 'Rear gate' }).listChanges({ events: [event] }),
    ).toEqual([]);
  });

  it('does not report a change that the user has already made', () => {
    expect(buildImportedRecords(movedTimes).listChanges({ events: [movedEvent] })).toEqual([]);
  });

  it('does not report a done shoot', () => {
    expect(buildImportedRecords({ state: 'done' }).listChanges({ events: [movedEvent] })).toEqual([]);
  });
});

describe('listUnlistedEventIds', () => {
  it.each([
    ['includes an open shoot whose event is not listed', {}, [], [event.id]],
    ['excludes a listed event', {}, [event], []],
    ['excludes a done shoot', { state: 'done' }, [], []],
  ])('%s', (_name, fields, events, expected) => {
    expect(listUnlistedEventIds(buildImportedRecords(fields).records.list('shoot'), events)).toEqual(
      expected,
    );
  });
});

describe('updateShootFromEvent', () => {
  it('copies the new times and keeps an address that the user edited', () => {
    const { records, apply, shootId } = buildImportedRecords({ address: 'Rear gate' });

    apply(updateShootFromEvent(records, shootId, movedEvent));

    expect(records.get('shoot', shootId)).toMatchObject({ ...movedTimes, address: 'Rear gate' });
  });

  it('refuses a done shoot', () => {
    const { records, shootId } = buildImportedRecords({ state: 'done' });

    expect(() => updateShootFromEvent(records, shootId, movedEvent)).toThrow('This shoot is finished');
  });
});

describe('dismissEventChange', () => {
  it.each([
    ['a move', { events: [movedEvent] }],
    ['a cancellation', { cancelledEventIds: [event.id] }],
  ])('keeps the times and stops reporting %s', (_name, contents) => {
    const { records, apply, listChanges, shootId } = buildImportedRecords();

    apply(dismissEventChange(records, listChanges(contents)[0]));

    expect(records.get('shoot', shootId)).toMatchObject(getEventTimes(event));
    expect(listChanges(contents)).toEqual([]);
  });

  it('still reports a later change', () => {
    const { records, apply, listChanges } = buildImportedRecords();

    apply(dismissEventChange(records, listChanges({ events: [movedEvent] })[0]));

    expect(listChanges({ events: [{ ...movedEvent, location: '9 Elm St' }] })).toHaveLength(1);
  });
});
