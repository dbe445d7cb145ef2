import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Logger } from 'pino';
import type { Environment } from '../src/config.js';
import { createDevDependencies } from './createDevDependencies.js';
import { createTemporaryDatabaseUrl, dropDatabase } from './databaseAdmin.js';

/** Development dependencies on a database and a directory of their own, which `dispose` removes. */
export async function createTemporaryDependencies(environment: Environment = {}, logger?: Logger) {
  const databaseUrl = createTemporaryDatabaseUrl();
  const dataDirectory = await mkdtemp(join(tmpdir(), 'kitcall-test-'));
  const dependencies = await createDevDependencies(
    { PORT: '0', ...environment, DATABASE_URL: databaseUrl },
    dataDirectory,
    logger,
  );

  async function dispose(): Promise<void> {
    await dependencies.database.$client.end();
    await dropDatabase(databaseUrl);
    await rm(dataDirectory, { recursive: true });
  }
  return { dependencies, dataDirectory, dispose };
}
