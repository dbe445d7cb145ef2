import { fileURLToPath } from 'node:url';
import { runCommand } from '../src/runCommand.js';
import { startServer } from '../src/startServer.js';
import { createDevApp } from './createDevApp.js';
import { createDevDependencies } from './createDevDependencies.js';
import { getDevDatabaseUrl } from './databaseAdmin.js';
import { DEMO_CREDENTIALS, seedDemoAccountIfMissing } from './demoAccount.js';

const DATA_DIRECTORY = fileURLToPath(new URL('../.data', import.meta.url));

runCommand(async () => {
  const dependencies = await createDevDependencies(
    { ...process.env, DATABASE_URL: getDevDatabaseUrl() },
    DATA_DIRECTORY,
  );
  await seedDemoAccountIfMissing(dependencies, DEMO_CREDENTIALS);
  await startServer(createDevApp(dependencies), dependencies);
  console.log(`API:        http://localhost:${dependencies.config.PORT}`);
  console.log(`Demo login: ${DEMO_CREDENTIALS.email} / ${DEMO_CREDENTIALS.password}`);
});
