import { describe, expect, it } from 'vitest';
import { buildErrorReply, buildGoogleEvent } from './FakeGoogle.js';
import { getErrorCode, startCalendarServer } from './startCalendarServer.js';

const { google, signUp, signUpWithCalendar } = await startCalendarServer();

async function listEvents(...pages) {
  const { client } = await signUpWithCalendar();
  google.pages = pages;
  return (await client.get('/calendar/events').expect(200)).body.events;
}

async function lookUpEvents(eventIds: string[], events) {
  const { client } = await signUpWithCalendar();
  google.pages = [events];
  return (await client.post('/calendar/events/lookup').send({ eventIds }).expect(200)).body.events;
}

const getIds = (events) => events.map(({ id }) => id);

describe('the event list', () => {
  it('needs a link of the same account', async () => {
    await signUpWithCalendar();
    const { client } = await signUp();

    expect(getErrorCode(await client.get('/calendar/events').expect(409))).toBe('calendar_not_linked');
  });

  it('asks Google for 30 days of single occurrences', async () => {
    await listEvents([]);

    const [{ timeMin, timeMax, singleEvents, orderBy }] = google.eventQueries;
    expect({ singleEvents, orderBy }).toEqual({ singleEvents: 'true', orderBy: 'startTime' });
    expect((Date.parse(timeMax) - Date.parse(timeMin)) / 86_400_000).toBeCloseTo(30);
  });

  it('returns only the id, status, summary, location, description, start and end', async () => {
    const event = buildGoogleEvent({
      location: '12 Oak St',
      description: 'Side door<br>Dog in garage',
      start: { dateTime: '2027-06-01T10:00:00-07:00', timeZone: 'America/Los_Angeles' },
      end: { dateTime: '2027-06-01T12:00:00-07:00', timeZone: 'America/Los_Angeles' },
      attendees: [{ email: 'client@example.com', responseStatus: 'accepted' }],
      hangoutLink: 'https://meet.example.com/abc',
    });

    expect(await listEvents([event])).toEqual([
      {
        id: 'abc123',
        status: 'confirmed',
        summary: 'Smith listing',
        location: '12 Oak St',
        description: 'Side door\nDog in garage',
        start: { dateTime: '2027-06-01T17:00:00.000Z' },
        end: { dateTime: '2027-06-01T19:00:00.000Z' },
      },
    ]);
  });

  it('follows the page token past an empty page', async () => {
    const events = await listEvents(
      [buildGoogleEvent({ id: 'first' })],
      [],
      [buildGoogleEvent({ id: 'last' })],
    );

    expect(getIds(events)).toEqual(['first', 'last']);
  });

  it('returns each occurrence of a recurring event', async () => {
    const ids = ['weekly_20270601', 'weekly_20270608'];

    const events = await listEvents(ids.map((id) => buildGoogleEvent({ id, recurringEventId: 'weekly' })));

    expect(getIds(events)).toEqual(ids);
  });

  it.each([
    ['a cancelled event', { status: 'cancelled' }],
    ['an event that the user declined', { attendees: [{ self: true, responseStatus: 'declined' }] }],
    ['a birthday', { eventType: 'birthday' }],
    ['a working location', { eventType: 'workingLocation' }],
    ['an event without a start', { start: undefined }],
  ])('skips %s', async (_name, fields) => {
    const events = await listEvents([buildGoogleEvent(fields), buildGoogleEvent({ id: 'other' })]);

    expect(getIds(events)).toEqual(['other']);
  });

  it.each([
    ['a tentative event', { status: 'tentative' }],
    ['an event that another attendee declined', { attendees: [{ responseStatus: 'declined' }] }],
    ['an event without a title or a status', { summary: undefined, status: undefined }],
  ])('keeps %s', async (_name, fields) => {
    expect(await listEvents([buildGoogleEvent(fields)])).toHaveLength(1);
  });
});

describe('the event lookup', () => {
  it('returns an event at any date', async () => {
    const times = { start: { date: '2031-01-01' }, end: { date: '2031-01-02' } };

    expect(await lookUpEvents(['abc123'], [buildGoogleEvent(times)])).toMatchObject([times]);
  });

  it('leaves out cancelled and unknown events', async () => {
    const events = [{ id: 'cancelled', status: 'cancelled' }, buildGoogleEvent()];

    expect(getIds(await lookUpEvents(['cancelled', 'unknown', 'abc123'], events))).toEqual(['abc123']);
  });

  it('sends an id with reserved characters as one path segment', async () => {
    const id = 'a/b?c#d';

    expect(getIds(await lookUpEvents([id], [buildGoogleEvent({ id })]))).toEqual([id]);
  });

  it('returns 50 events in the order of their ids', async () => {
    const ids = Array.from({ length: 50 }, (_, index) => `event${index}`);

    const events = await lookUpEvents(
      ids,
      ids.map((id) => buildGoogleEvent({ id })),
    );

    expect(getIds(events)).toEqual(ids);
  });

  it('refuses more than 50 ids', async () => {
    const { client } = await signUpWithCalendar();

    await client
      .post('/calendar/events/lookup')
      .send({ eventIds: Array(51).fill('abc123') })
      .expect(400);
  });

  it.each(['events', 'token'])(
    'fails instead of leaving an event out when the %s endpoint fails',
    async (endpoint) => {
      const { client } = await signUpWithCalendar();
      google.nextReplies[endpoint] = [buildErrorReply(endpoint === 'token' ? 404 : 403, 'failed')];

      await client
        .post('/calendar/events/lookup')
        .send({ eventIds: ['abc123'] })
        .expect(502);
    },
  );
});
