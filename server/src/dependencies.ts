import type { Logger } from 'pino';
import type { AuthDependencies } from './auth/authDependencies.js';
import type { CalendarDependencies } from './calendar/calendarDependencies.js';
import type { Config } from './config.js';
import { type Cipher, createCipher } from './crypto/cipher.js';
import { connectDatabase, type Database } from './database/database.js';
import { createLogger } from './logger.js';
import type { PhotoDependencies } from './photos/photoDependencies.js';

export type CoreDependencies = { config: Config; logger: Logger; database: Database; cipher: Cipher };

export type Dependencies = CoreDependencies & AuthDependencies & CalendarDependencies & PhotoDependencies;

export function createCoreDependencies(
  config: Config,
  logger = createLogger(config.LOG_LEVEL),
): CoreDependencies {
  return {
    config,
    logger,
    database: connectDatabase(config.DATABASE_URL, logger),
    cipher: createCipher(config.ENCRYPTION_KEY),
  };
}
