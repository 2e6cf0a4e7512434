import { z } from 'zod';
import { normalizeText } from '../text';

export const idSchema = z.uuid().toLowerCase();
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const versionSchema = z.int32().min(1);

/** A timestamp in a response: always UTC. */
export const timestampSchema = z.iso.datetime();

/** A timestamp in a request, converted to UTC. The year range admits any wrong phone clock. */
export const timestampInputSchema = z.iso
  .datetime({ offset: true })
  .regex(/^[12]/, 'year must be between 1000 and 2999')
  .transform(timestamp => new Date(timestamp).toISOString());

export const dateSchema = z.iso.date().regex(/^20/, 'year must be between 2000 and 2099');

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(normalizeText).max(maxLength);
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1);
}

/** Omitted, null and blank input all parse to null. */
export function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .nullish()
    .transform(text => text || null);
}

/** The fields that make a write idempotent and record when the user made it. */
export const actionInputSchema = z.object({ actionId: idSchema, deviceTime: timestampInputSchema });
export type ActionInput = z.infer<typeof actionInputSchema>;
