import { execFileSync } from 'node:child_process';
import { buildEvent } from '../../../test/fakes/calendarServices';
import { getEventTimes, getEventTitle } from './calendarEvent';

/** Jest cannot change its own time zone, so `functionName` runs in a child process. */
function callInTimeZone(timeZone: string, functionName: string, event) {
  const modulePath = JSON.stringify(require.resolve('./calendarEvent'));
  const script = `JSON.stringify(require(${modulePath}).${functionName}(${JSON.stringify(event)}))`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    env: { ...process.env, TZ: timeZone },
  });
  return JSON.parse(output.toString());
}

const buildAllDayEvent = (startDate: string, endDate: string) =>
  buildEvent({ start: { date: startDate }, end: { date: endDate } });

const toUtc = (timestamp: string) => new Date(timestamp).toISOString();

describe('an all-day event', () => {
  it.each([
    ['Pacific/Auckland', '2027-06-01', '2027-06-02', '+12:00'],
    ['America/Los_Angeles', '2027-06-01', '2027-06-02', '-07:00'],
    // The days on which daylight saving starts and ends.
    ['America/Los_Angeles', '2027-03-14', '2027-03-15', '-07:00'],
    ['America/Los_Angeles', '2027-11-07', '2027-11-08', '-08:00'],
    ['Pacific/Auckland', '2027-09-26', '2027-09-27', '+13:00'],
  ])('is 09:00 to 17:00 in %s on %s', (timeZone, date, endDate, offset) => {
    expect(callInTimeZone(timeZone, 'getEventTimes', buildAllDayEvent(date, endDate))).toEqual({
      start: toUtc(`${date}T09:00${offset}`),
      end: toUtc(`${date}T17:00${offset}`),
    });
  });

  it('ends at 17:00 on the last of three days', () => {
    const event = buildAllDayEvent('2027-03-13', '2027-03-16');

    expect(callInTimeZone('America/Los_Angeles', 'getEventTimes', event)).toEqual({
      start: toUtc('2027-03-13T09:00-08:00'),
      end: toUtc('2027-03-15T17:00-07:00'),
    });
  });

  it('lasts one day if its end date equals its start date', () => {
    expect(getEventTimes(buildAllDayEvent('2027-06-01', '2027-06-01'))).toEqual(
      getEventTimes(buildAllDayEvent('2027-06-01', '2027-06-02')),
    );
  });

  it('has the same snapshot in every time zone', () => {
    const event = buildAllDayEvent('2027-06-01', '2027-06-02');

    expect(callInTimeZone('Pacific/Auckland', 'getEventSnapshot', event)).toEqual(
      callInTimeZone('America/Los_Angeles', 'getEventSnapshot', event),
    );
  });
});

it('gives an event without a duration one hour', () => {
  const time = { dateTime: '2027-06-01T10:00:00.000Z' };

  expect(getEventTimes(buildEvent({ start: time, end: time })).end).toBe('2027-06-01T11:00:00.000Z');
});

it.each([undefined, '', '  ', '\0'])('gives an event with the summary %j a title', (summary) => {
  expect(getEventTitle(buildEvent({ summary }))).toBe('Untitled event');
});
