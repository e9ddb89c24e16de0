import type { ErrorCode } from '../schemas/errors';

/** The backend's refusals, and the three ways in which a call gets no answer from it. */
export type ApiErrorCode = ErrorCode | 'timeout' | 'unreachable' | 'bad_reply';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** Null when no reply arrived. */
  readonly status: number | null;

  constructor(code: ApiErrorCode, status: number | null, message: string) {
    super(message);
    this.code = code;
    this.status = status;
  }
}
