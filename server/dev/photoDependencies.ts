import type { PhotoDependencies } from '../src/photos/photoDependencies.js';
import type { DevContext } from './createDevDependencies.js';

export const createDevPhotoDependencies = (_context: DevContext): PhotoDependencies => ({});
