import type { ErrorCode, ErrorDetail } from '@periyol/shared/schemas/errors';

/** A refusal that the caller is told about. Its message may be logged, so it never quotes a visitor. */
export class ServiceError extends Error {
  override readonly name = 'ServiceError';
  readonly code: ErrorCode;
  readonly details: ErrorDetail[] | undefined;

  constructor(code: ErrorCode, message: string, options: ErrorOptions & { details?: ErrorDetail[] } = {}) {
    super(message, options);
    this.code = code;
    this.details = options.details;
  }
}

/** Gives the provider, or answers 503 for this feature alone when its address is unset. */
export function requireProvider<T>(provider: T | null, feature: string): T {
  if (provider === null) throw new ServiceError('not_configured', `${feature} is not set up on this server.`);
  return provider;
}
