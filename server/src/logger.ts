import { type DestinationStream, type Logger, pino } from 'pino';

/**
 * Error messages can hold query parameters, row values and provider tokens, so only the error's
 * class, code and stack frames are logged.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.slice(error.stack.indexOf(error.message) + error.message.length).trim(),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export const logSerializers = {
  err: serializeError,
  req: ({ method, url }: { method: string; url: string }) => ({ method, path: url.split('?')[0] }),
  res: ({ statusCode }: { statusCode: number }) => ({ statusCode }),
};

export const createLogger = (level: string, destination?: DestinationStream): Logger =>
  pino({ level, serializers: logSerializers }, destination);
