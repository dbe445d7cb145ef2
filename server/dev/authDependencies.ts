import type { AuthDependencies } from '../src/auth/authDependencies.js';
import type { DevContext } from './createDevDependencies.js';

export const createDevAuthDependencies = (_context: DevContext): AuthDependencies => ({});
