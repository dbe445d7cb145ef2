import type { Environment } from '../config.js';
import type { CoreDependencies } from '../dependencies.js';

export type PhotoDependencies = Record<never, never>;

export const createPhotoDependencies = (
  _core: CoreDependencies,
  _environment: Environment,
): PhotoDependencies => ({});
