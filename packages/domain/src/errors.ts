import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  limit_exceeded: 400,
  invalid_reset_code: 400,
  invalid_media: 400,
  note_required: 400,
  spent_at_out_of_range: 400,
  invalid_credentials: 401,
  invalid_token: 401,
  account_disabled: 403,
  password_change_required: 403,
  role_forbidden: 403,
  not_found: 404,
  order_cancelled: 409,
  invalid_order_status: 409,
  leg_out_of_sequence: 409,
  stop_out_of_sequence: 409,
  stop_requirements_missing: 409,
  stop_completed: 409,
  check_in_exists: 409,
  expense_already_approved: 409,
  expense_already_rejected: 409,
  receipt_mismatch: 409,
  version_conflict: 409,
  id_conflict: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

const fieldErrorSchema = z.object({ path: z.string(), message: z.string() });
export type FieldError = z.infer<typeof fieldErrorSchema>;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
  message: z.string(),
  fieldErrors: z.array(fieldErrorSchema).optional(),
});

/** A refused action. The server sends it unchanged as the error response body. */
export type RuleViolation = z.infer<typeof errorResponseSchema>;

export function createFieldViolation(
  code: ErrorCode,
  path: string,
  message: string,
): RuleViolation {
  return { code, message, fieldErrors: [{ path, message }] };
}
