import {
  actionResponseSchema,
  createTextSchema,
  errorResponseSchema,
  idSchema,
  MAX_ADDRESS_LENGTH,
} from '@kilopost/domain';
import { z } from 'zod';

export const idParamsSchema = z.object({ id: idSchema });

export const searchTextSchema = createTextSchema(MAX_ADDRESS_LENGTH).default('');

export const ERROR_RESPONSES = { default: errorResponseSchema };
export const ACTION_RESPONSES = { 200: actionResponseSchema, ...ERROR_RESPONSES };
export const NO_CONTENT_RESPONSES = { 204: z.undefined(), ...ERROR_RESPONSES };

/** Returns the schema of a query parameter that may be omitted or empty, as in `?status=`. */
export function createOptionalParameterSchema<Value>(
  schema: z.ZodType<Value>,
): z.ZodOptional<z.ZodType<Value | undefined>> {
  return z.preprocess(value => (value === '' ? undefined : value), schema.optional()).optional();
}

/** A zod preprocessor that reports malformed JSON as an issue of the field. */
export function parseJsonField(text: unknown, context: z.RefinementCtx): unknown {
  if (typeof text !== 'string') return text;
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom', message: 'Invalid input: malformed value' });
    return z.NEVER;
  }
}
