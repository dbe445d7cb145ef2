import type { CalendarEvent } from '../src/calendar/CalendarSource.js';

function getDateTime(dayOffset: number, hour: number, minute = 0) {
  const time = new Date();
  time.setDate(time.getDate() + dayOffset);
  time.setHours(hour, minute, 0, 0);
  return { dateTime: time.toISOString() };
}

function getDate(dayOffset: number) {
  const now = new Date();
  const date = new Date(Date.UTC(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset));
  return { date: date.toISOString().slice(0, 10) };
}

/** The ids are fixed and the dates follow today, so an event that was imported yesterday shows as moved. */
export const listFakeEvents = (): CalendarEvent[] => [
  {
    id: 'smithlisting',
    status: 'confirmed',
    summary: 'Smith listing',
    location: '12 Oak St',
    description: 'Interiors and the back garden.\nLockbox: 4071\nParking <TBC>',
    start: getDateTime(1, 10),
    end: getDateTime(1, 12),
  },
  {
    id: 'twilight',
    status: 'confirmed',
    summary: 'Twilight exteriors',
    location: '88 Ridge Road',
    description: 'Use gate code 1234# at the north entrance.',
    start: getDateTime(1, 17, 30),
    end: getDateTime(1, 19),
  },
  ...[2, 9].map((dayOffset) => ({
    id: `menushoot_${dayOffset}`,
    status: 'confirmed' as const,
    summary: 'Weekly menu shoot',
    location: '5 Market Lane',
    start: getDateTime(dayOffset, 8),
    end: getDateTime(dayOffset, 9, 30),
  })),
  {
    id: 'vineyardwedding',
    status: 'confirmed',
    summary: 'Vineyard wedding',
    location: 'Stone Hill Vineyard',
    description: 'Shot list (https://example.com/shot-list)',
    start: getDate(5),
    end: getDate(6),
  },
  {
    id: 'designconference',
    status: 'tentative',
    summary: 'Regional architecture and interior design conference: keynotes, workshops and sponsor booths',
    location: 'Riverside Convention Center, Hall B, 1200 Waterfront Boulevard, loading dock 4',
    start: getDate(12),
    end: getDate(15),
  },
  { id: 'untitled', status: 'confirmed', start: getDateTime(20, 14), end: getDateTime(20, 14) },
  // Beyond the 30 days of the list, so only a lookup returns it.
  {
    id: 'orchardcampaign',
    status: 'confirmed',
    summary: 'Orchard campaign',
    start: getDateTime(45, 9),
    end: getDateTime(45, 15),
  },
];
