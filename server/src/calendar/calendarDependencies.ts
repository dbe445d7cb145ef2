import type { Environment } from '../config.js';
import type { CoreDependencies } from '../dependencies.js';

export type CalendarDependencies = Record<never, never>;

export const createCalendarDependencies = (
  _core: CoreDependencies,
  _environment: Environment,
): CalendarDependencies => ({});
