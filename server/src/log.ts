import { pino, type DestinationStream, type Logger } from 'pino';

type ErrorOutline = { type: string; code?: unknown; at?: string[]; cause?: ErrorOutline };

/** Leaves the message out: those of pg, SMTP and JSON quote the values that caused them. */
const outlineError = (error: unknown): ErrorOutline => {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    at: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : outlineError(error.cause),
  };
};

/** Log an error as `{ err }` and with a message, or pino uses the error's own. */
export const createLog = (level: string, destination?: DestinationStream): Logger =>
  pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: outlineError } },
    destination,
  );
