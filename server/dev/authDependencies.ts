import { createAppleClient } from '../src/auth/appleClient.js';
import { createAuthDependencies } from '../src/auth/authDependencies.js';
import type { DevContext } from './createDevDependencies.js';
import { LocalAppleServer } from './LocalAppleServer.js';
import { PrintingMailer } from './PrintingMailer.js';

// Tests and benchmarks create all their accounts from one address. The limit on wrong passwords stays.
const DEV_RATE_LIMITS = {
  RATE_LIMIT_SIGN_INS: '1000000',
  RATE_LIMIT_SIGN_UPS: '1000000',
  RATE_LIMIT_RESET_REQUESTS: '1000000',
};

// Tests use these levels, and read the mail from the mailer.
const QUIET_LOG_LEVELS = ['silent', 'error'];

/** Stands in for Apple and the SMTP server, unless `environment` configures the real ones. */
export function createDevAuthDependencies({ core, environment }: DevContext) {
  const configured = createAuthDependencies(core, { ...DEV_RATE_LIMITS, ...environment });
  const localAppleServer = new LocalAppleServer();
  const printingMailer = new PrintingMailer((text) => {
    if (!QUIET_LOG_LEVELS.includes(core.config.LOG_LEVEL)) console.log(text);
  });
  return {
    ...configured,
    appleClient: configured.appleClient ?? createAppleClient(localAppleServer.config, localAppleServer.fetch),
    mailer: configured.mailer ?? printingMailer,
    localAppleServer,
    printingMailer,
  };
}
