import { type DestinationStream, type Logger, pino } from 'pino';

/** A stack starts with the message, whose own lines can look like frames. */
const listStackFrames = ({ stack = '', message }: Error): string[] =>
  stack.replace(message, '').match(/(?<=^ {4})at .*/gm) ?? [];

/**
 * Error messages can hold query parameters, row values and provider tokens, so only the error's
 * class, code and stack frames are logged.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: listStackFrames(error),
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
