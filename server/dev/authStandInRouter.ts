import { Router } from 'express';
import type { DevDependencies } from './createDevDependencies.js';

export const createAuthStandInRouter = (_dependencies: DevDependencies): Router => Router();
