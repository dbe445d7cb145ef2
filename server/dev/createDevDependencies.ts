import type { Logger } from 'pino';
import { type Environment, loadConfig } from '../src/config.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';
import { type CoreDependencies, createCoreDependencies } from '../src/dependencies.js';
import { createDevAuthDependencies } from './authDependencies.js';
import { createDevCalendarDependencies } from './calendarDependencies.js';
import { createDatabaseIfMissing } from './databaseAdmin.js';
import { createDevPhotoDependencies } from './photoDependencies.js';

export const DEV_ENCRYPTION_KEY = '0'.repeat(64);

export type DevContext = {
  core: CoreDependencies;
  environment: Environment;
  /** Where stand-ins and the disk photo store keep their files. */
  dataDirectory: string;
};

/** Creates and migrates the database, and returns dependencies with stand-ins for every outside service. */
export async function createDevDependencies(
  environment: Environment,
  dataDirectory: string,
  logger?: Logger,
) {
  const config = loadConfig({ ENCRYPTION_KEY: DEV_ENCRYPTION_KEY, LOG_LEVEL: 'warn', ...environment });
  await createDatabaseIfMissing(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL);
  const context = { core: createCoreDependencies(config, logger), environment, dataDirectory };
  return {
    ...context.core,
    ...createDevAuthDependencies(context),
    ...createDevCalendarDependencies(context),
    ...createDevPhotoDependencies(context),
  };
}

export type DevDependencies = Awaited<ReturnType<typeof createDevDependencies>>;
