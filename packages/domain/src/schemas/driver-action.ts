import { z } from 'zod';
import {
  MAX_CAPTION_LENGTH,
  MAX_EXPENSE_AMOUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_QUANTITY,
  MIN_EXPENSE_AMOUNT,
} from '../limits';
import { EXPENSE_TYPES, PHOTO_CATEGORIES } from './order';
import {
  actionInputSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampInputSchema,
  type ActionInput,
} from './primitives';

export const rejectOrderInputSchema = actionInputSchema.extend({
  reason: createRequiredTextSchema(MAX_NOTE_LENGTH),
});

export const checkInInputSchema = actionInputSchema.extend({
  id: idSchema,
  stopId: idSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: z.number().min(0),
  isMocked: z
    .boolean()
    .nullish()
    .transform(isMocked => isMocked ?? false),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

export const photoInputSchema = actionInputSchema.extend({
  id: idSchema,
  stopId: idSchema.nullable().default(null),
  expenseId: idSchema.nullable().default(null),
  category: z.enum(PHOTO_CATEGORIES),
  caption: createOptionalTextSchema(MAX_CAPTION_LENGTH),
  lat: latitudeSchema.nullable().default(null),
  lng: longitudeSchema.nullable().default(null),
  takenAt: timestampInputSchema,
});

export const signatureInputSchema = actionInputSchema.extend({
  id: idSchema,
  stopId: idSchema,
  recipientName: createRequiredTextSchema(MAX_NAME_LENGTH),
  quantity: z.number().min(0).max(MAX_QUANTITY).nullable().default(null),
  signedAt: timestampInputSchema,
});

/** The `metadata` part of POST /media. */
export const mediaMetadataSchema = z.discriminatedUnion('kind', [
  photoInputSchema
    .extend({ kind: z.literal('photo') })
    .refine(photo => (photo.stopId === null) !== (photo.expenseId === null), {
      path: ['stopId'],
      message: 'exactly one of stopId and expenseId is required',
    })
    .refine(photo => (photo.lat === null) === (photo.lng === null), {
      path: ['lat'],
      message: 'lat and lng must both be present or both be absent',
    }),
  signatureInputSchema.extend({ kind: z.literal('signature') }),
]);
export type MediaMetadata = z.infer<typeof mediaMetadataSchema>;

export const updateExpenseInputSchema = actionInputSchema.extend({
  type: z.enum(EXPENSE_TYPES),
  amount: z.int().min(MIN_EXPENSE_AMOUNT).max(MAX_EXPENSE_AMOUNT),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
  spentAt: timestampInputSchema,
  receiptPhotoId: idSchema.nullable().default(null),
});

export const createExpenseInputSchema = updateExpenseInputSchema.extend({
  id: idSchema,
  orderId: idSchema,
});

/** A request body, the id in the request path, and a `kind`. */
export type DriverAction =
  | ({ kind: 'acceptOrder'; orderId: string } & ActionInput)
  | ({ kind: 'rejectOrder'; orderId: string } & z.infer<typeof rejectOrderInputSchema>)
  | ({ kind: 'startLeg'; legId: string } & ActionInput)
  | ({ kind: 'createCheckIn' } & z.infer<typeof checkInInputSchema>)
  | ({ kind: 'addPhoto' } & z.infer<typeof photoInputSchema>)
  | ({ kind: 'deletePhoto'; photoId: string } & ActionInput)
  | ({ kind: 'saveSignature' } & z.infer<typeof signatureInputSchema>)
  | ({ kind: 'completeStop'; stopId: string } & ActionInput)
  | ({ kind: 'createExpense' } & z.infer<typeof createExpenseInputSchema>)
  | ({ kind: 'updateExpense'; expenseId: string } & z.infer<typeof updateExpenseInputSchema>)
  | ({ kind: 'deleteExpense'; expenseId: string } & ActionInput);

export type DriverActionOf<Kind extends DriverAction['kind']> = Extract<
  DriverAction,
  { kind: Kind }
>;

/** The driver actions that carry a file. */
export type MediaAction = DriverActionOf<'addPhoto' | 'saveSignature'>;

export function toMediaAction(metadata: MediaMetadata): MediaAction {
  return metadata.kind === 'photo'
    ? { ...metadata, kind: 'addPhoto' }
    : { ...metadata, kind: 'saveSignature' };
}

export function toMediaMetadata(action: MediaAction): MediaMetadata {
  return action.kind === 'addPhoto'
    ? { ...action, kind: 'photo' }
    : { ...action, kind: 'signature' };
}
