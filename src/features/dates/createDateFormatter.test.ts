import { createDateFormatter } from './createDateFormatter';

const now = new Date(2027, 5, 1, 12);

it("follows the phone's 24-hour setting over its locale's default", () => {
  expect(createDateFormatter('en-US', true).formatTime(new Date(2027, 5, 1, 0, 5))).toBe('00:05');
});

it('names the end day of a range that crosses midnight', () => {
  const { formatDayAndTimeRange } = createDateFormatter('en-GB', true);

  expect(formatDayAndTimeRange(new Date(2027, 5, 1, 22), new Date(2027, 5, 2, 10), now)).toBe(
    'Today, 22:00 – Tomorrow 10:00',
  );
});

it('shows the year of a day in another year', () => {
  expect(createDateFormatter('en-US', false).formatDay(new Date(2026, 5, 1), now)).toBe('Jun 1, 2026');
});
