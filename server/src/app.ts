import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import type { Dependencies } from './dependencies.js';
import { ApiError } from './http/ApiError.js';
import { handleError } from './http/handleError.js';
import { logSerializers } from './logger.js';
import { routes } from './routes.js';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(pinoHttp({ logger: dependencies.logger, serializers: logSerializers, wrapSerializers: false }));
  app.use(helmet());
  app.use(compression());
  app.use((_request, response, next) => {
    // Responses hold lockbox codes, which the phone's unencrypted HTTP cache must not store.
    response.set('Cache-Control', 'no-store');
    next();
  });

  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    app[route.method](expressPath, (request, response) => route.serve(request, response, dependencies));
  }

  app.use(() => {
    throw new ApiError(404, 'not_found', 'No route matches this method and path');
  });
  app.use(handleError);
  return app;
}
