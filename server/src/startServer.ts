import { once } from 'node:events';
import type { Server } from 'node:http';
import type { Express } from 'express';
import type { Dependencies } from './dependencies.js';
import { createHttpServer } from './http/createHttpServer.js';
import { startMaintenance } from './maintenance/startMaintenance.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Listens on the configured port. SIGTERM and SIGINT let running requests finish, then close the pool. */
export async function startServer(app: Express, dependencies: Dependencies): Promise<Server> {
  const { config, database, logger } = dependencies;
  const server = createHttpServer(app).listen(config.PORT);
  await once(server, 'listening');
  logger.info({ address: server.address() }, 'Listening');
  server.once('close', startMaintenance(dependencies));

  const shutDown = () => {
    if (!server.listening) return;
    logger.info('Shutting down');
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
    server.close(() => void database.$client.end());
  };
  process.once('SIGTERM', shutDown);
  process.once('SIGINT', shutDown);
  return server;
}
