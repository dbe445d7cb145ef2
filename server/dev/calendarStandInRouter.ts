import { Router } from 'express';
import type { DevDependencies } from './createDevDependencies.js';

export const createCalendarStandInRouter = (_dependencies: DevDependencies): Router => Router();
