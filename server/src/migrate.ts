import { loadDatabaseUrl } from './config.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { runCommand } from './runCommand.js';

runCommand(() => migrateDatabase(loadDatabaseUrl(process.env)));
