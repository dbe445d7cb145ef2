import { buildEvent } from '../../../test/fakes/calendarServices';
import { groupEventsByDay } from './eventSchedule';

function buildJuneEvent(id: string, day: number, hour: number) {
  const time = { dateTime: new Date(2027, 5, day, hour).toISOString() };
  return buildEvent({ id, start: time, end: time });
}

it('groups events by local day, with an all-day event at 09:00', () => {
  const allDay = buildEvent({ id: 'all-day', start: { date: '2027-06-01' }, end: { date: '2027-06-02' } });
  const [sunrise, night, nextDay] = [
    buildJuneEvent('sunrise', 1, 5),
    buildJuneEvent('night', 1, 23),
    buildJuneEvent('next-day', 2, 0),
  ];

  expect(groupEventsByDay([nextDay, allDay, night, sunrise])).toEqual([
    { day: new Date(2027, 5, 1).toISOString(), events: [sunrise, allDay, night] },
    { day: new Date(2027, 5, 2).toISOString(), events: [nextDay] },
  ]);
});
