import { ApiError, type ApiErrorCode } from '@periyol/shared/client/apiError';

export interface OnlineProblem {
  /** `device` is a failure on the phone, before or after the call. */
  code: 'offline' | 'device' | ApiErrorCode;
}

/** Not a refusal, which would only be repeated, nor a timeout, which has kept the user waiting long enough. */
const PASSING_FAULTS: ApiErrorCode[] = ['unreachable', 'bad_reply', 'internal', 'unavailable'];

export function isPassingFault(error: unknown): boolean {
  return error instanceof ApiError && PASSING_FAULTS.includes(error.code);
}

export function problemOf(isOnline: boolean, error: Error | null): OnlineProblem | null {
  if (!isOnline) return { code: 'offline' };
  return error && { code: error instanceof ApiError ? error.code : 'device' };
}
