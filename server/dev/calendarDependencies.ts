import type { CalendarDependencies } from '../src/calendar/calendarDependencies.js';
import type { DevContext } from './createDevDependencies.js';

export const createDevCalendarDependencies = (_context: DevContext): CalendarDependencies => ({});
