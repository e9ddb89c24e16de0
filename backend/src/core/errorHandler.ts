import { ERROR_STATUS, type ErrorCode, type ErrorReply } from '@periyol/shared/schemas/errors';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import pg from 'pg';
import { ServiceError } from './errors';

const MAX_DETAILS = 50;
const CODE_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
  429: 'rate_limited',
};
// SQLSTATE classes: 22 is a value that cannot be stored, such as a NUL character; the others are outages.
const BAD_VALUE = /^22/;
const OUTAGE = /^(08|53|57|55000)/;
const DATABASE_DOWN: ErrorReply = {
  code: 'unavailable',
  message: 'The database cannot be reached just now.',
};

function describeDatabaseError(error: Error): ErrorReply | undefined {
  if (!(error instanceof DrizzleQueryError)) return undefined;
  const { cause } = error;
  if (!(cause instanceof pg.DatabaseError)) return DATABASE_DOWN;
  if (BAD_VALUE.test(cause.code ?? '')) {
    return { code: 'invalid_request', message: 'The request holds a value that cannot be stored.' };
  }
  return OUTAGE.test(cause.code ?? '') ? DATABASE_DOWN : undefined;
}

function describe(error: FastifyError): ErrorReply {
  const { statusCode = 500, message } = error;
  if (error instanceof ServiceError) return { code: error.code, message, details: error.details };
  if (hasZodFastifySchemaValidationErrors(error)) {
    const details = error.validation.slice(0, MAX_DETAILS).map((fault) => ({
      path: fault.instancePath.slice(1).replaceAll('/', '.'),
      message: fault.message ?? 'Invalid input',
    }));
    const summary = details
      .slice(0, 3)
      .map((fault) => [fault.path, fault.message].filter(Boolean).join(': '));
    return { code: 'invalid_request', message: summary.join('; '), details };
  }
  if (statusCode < 500) return { code: CODE_BY_STATUS[statusCode] ?? 'invalid_request', message };
  return describeDatabaseError(error) ?? { code: 'internal', message: 'Something went wrong on the server.' };
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const body = describe(error);
  // The route's pattern is logged and never its URL, which may hold what a visitor asked for.
  const entry = { err: error, route: request.routeOptions.url };
  if (body.code === 'internal' || body.code === 'unavailable') request.log.error(entry, 'A request failed');
  if (body.code === 'upstream_failed') request.log.warn(entry, 'A provider failed');
  void reply
    .code(ERROR_STATUS[body.code])
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(body);
}
