import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

type DateInput = Date | string;

const RELATIVE_DAY_LABELS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Formats in the phone's locale. `formatRange` and `RelativeTimeFormat` are not used, because Hermes lacks them. */
export function createDateFormatter(languageTag: string, uses24HourClock: boolean) {
  const createFormat = (options: Intl.DateTimeFormatOptions) => {
    const dateTimeFormat = new Intl.DateTimeFormat(languageTag, options);
    return (date: DateInput) => dateTimeFormat.format(new Date(date));
  };
  const formatClock = createFormat({
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });
  // A no-break space keeps AM and PM on the time's line.
  const formatTime = (date: DateInput) => formatClock(date).replace(/\s/g, '\u00a0');
  const formatWeekday = createFormat({ weekday: 'short', month: 'short', day: 'numeric' });
  const formatDate = createFormat({ year: 'numeric', month: 'short', day: 'numeric' });

  function formatDay(date: DateInput, now: Date): string {
    const relativeLabel = RELATIVE_DAY_LABELS[differenceInCalendarDays(date, now)];
    return relativeLabel ?? (isSameYear(date, now) ? formatWeekday(date) : formatDate(date));
  }

  function formatTimeRange(start: DateInput, end: DateInput, now: Date): string {
    const endDay = isSameDay(start, end) ? '' : `${formatDay(end, now)} `;
    return `${formatTime(start)} – ${endDay}${formatTime(end)}`;
  }

  return {
    formatTime,
    formatDate,
    formatDay,
    formatTimeRange,
    formatMonth: createFormat({ month: 'short' }),
    formatMonthAndDay: createFormat({ month: 'short', day: 'numeric' }),
    formatDayAndTimeRange: (start: DateInput, end: DateInput, now: Date) =>
      `${formatDay(start, now)}, ${formatTimeRange(start, end, now)}`,
  };
}

export type DateFormatter = ReturnType<typeof createDateFormatter>;
