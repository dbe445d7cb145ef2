import { accountRoutes } from './account/accountRoutes.js';
import { authRoutes } from './auth/authRoutes.js';
import { calendarRoutes } from './calendar/calendarRoutes.js';
import { healthRoutes } from './health/healthRoutes.js';
import type { Route } from './http/route.js';
import { photoRoutes } from './photos/photoRoutes.js';
import { syncRoutes } from './sync/syncRoutes.js';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...syncRoutes,
  ...photoRoutes,
  ...calendarRoutes,
];
