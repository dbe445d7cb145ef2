import { join } from 'node:path';
import { createPhotoDependencies, type PhotoDependencies } from '../src/photos/photoDependencies.js';
import type { DevContext } from './createDevDependencies.js';

export const createDevPhotoDependencies = ({
  core,
  environment,
  dataDirectory,
}: DevContext): PhotoDependencies =>
  createPhotoDependencies(core, { PHOTO_DIRECTORY: join(dataDirectory, 'photos'), ...environment });
