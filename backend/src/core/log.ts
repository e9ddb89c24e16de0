import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';
import * as z from 'zod';

/** These quote the values that they failed on, which may be a visitor's words, position or token. */
function quotesItsInput(error: Error): boolean {
  return [DrizzleQueryError, pg.DatabaseError, SyntaxError, z.core.$ZodError].some(
    (kind) => error instanceof kind,
  );
}

function summarizeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: quotesItsInput(error) ? undefined : error.message,
    stack: error.stack?.replace(error.message, ''),
    cause: error.cause === undefined ? undefined : summarizeError(error.cause),
  };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: {
        err: summarizeError,
        req: ({ method }: { method: string }) => ({ method }),
      },
    },
    destination,
  );
}
