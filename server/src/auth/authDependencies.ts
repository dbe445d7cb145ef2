import type { Environment } from '../config.js';
import type { CoreDependencies } from '../dependencies.js';

export type AuthDependencies = Record<never, never>;

export const createAuthDependencies = (
  _core: CoreDependencies,
  _environment: Environment,
): AuthDependencies => ({});
