import * as z from 'zod/mini';

/** Every code that the backend answers with, and its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  unsupported_type: 415,
  invalid_range: 416,
  invalid_content: 422,
  /** Too many requests in a minute. */
  rate_limited: 429,
  /** The day's allowance of one install, of one client address, and of everyone together. */
  daily_limit: 429,
  address_limit: 429,
  service_limit: 429,
  internal: 500,
  /** A provider was slow, refused, or answered nonsense. */
  upstream_failed: 502,
  not_configured: 503,
  /** Nothing has been read or published yet. */
  no_data: 503,
  /** The database cannot be reached. */
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

const errorDetailSchema = z.object({ path: z.string(), message: z.string() });
export type ErrorDetail = z.infer<typeof errorDetailSchema>;

export const errorReplySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  /** What is wrong with each field, for a form. */
  details: z.optional(z.array(errorDetailSchema)),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
