import type { ErrorCode, FieldError } from '@kilopost/domain';

/** Every code that the user interface translates: the API's own, and those raised on the phone. */
export type AppErrorCode =
  | ErrorCode
  | 'network_unreachable'
  | 'session_ended'
  | 'storage_read_failed'
  | 'storage_write_failed'
  | 'file_missing'
  | 'earlier_item_failed'
  | 'skipped_by_driver'
  | 'unexpected_error';

interface ApiErrorFields {
  code: AppErrorCode;
  message: string;
  fieldErrors?: FieldError[];
  status?: number;
}

/** The one error type of the data layer. */
export class ApiError extends Error {
  readonly code: AppErrorCode;
  /** The HTTP status of the API's response, or null when the error arose on the phone. */
  readonly status: number | null;
  readonly fieldErrors: FieldError[];

  constructor({ code, message, fieldErrors = [], status }: ApiErrorFields) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status ?? null;
    this.fieldErrors = fieldErrors;
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof ApiError ? error.code : 'unexpected_error';
}

export function toError(thrownValue: unknown): Error {
  return thrownValue instanceof Error ? thrownValue : new Error(String(thrownValue));
}
