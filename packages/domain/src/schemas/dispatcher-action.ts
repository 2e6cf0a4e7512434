import { z } from 'zod';
import {
  DEFAULT_RADIUS_M,
  DEFAULT_REQUIRED_PHOTO_COUNT,
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_RADIUS_M,
  MAX_REQUIRED_PHOTO_COUNT,
  MIN_RADIUS_M,
} from '../limits';
import { STOP_TYPES } from './order';
import {
  actionInputSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  versionSchema,
  type ActionInput,
} from './primitives';

export const stopInputSchema = z
  .object({
    id: idSchema,
    type: z.enum(STOP_TYPES),
    name: createRequiredTextSchema(MAX_NAME_LENGTH),
    address: createRequiredTextSchema(MAX_ADDRESS_LENGTH),
    contactRole: createOptionalTextSchema(MAX_NAME_LENGTH),
    lat: latitudeSchema,
    lng: longitudeSchema,
    radiusM: z.int().min(MIN_RADIUS_M).max(MAX_RADIUS_M).nullish(),
    minPhotos: z.int().min(0).max(MAX_REQUIRED_PHOTO_COUNT).nullish(),
    signatureRequired: z.boolean().nullish(),
  })
  .transform(stop => ({
    ...stop,
    radiusM: stop.radiusM ?? DEFAULT_RADIUS_M,
    minPhotos: stop.minPhotos ?? DEFAULT_REQUIRED_PHOTO_COUNT,
    signatureRequired: stop.type === 'delivery' && (stop.signatureRequired ?? true),
  }));
export type StopInput = z.infer<typeof stopInputSchema>;

/** The editable content of a draft. Array order gives the `seq` of legs and stops. */
export const orderContentSchema = z.object({
  customerName: createRequiredTextSchema(MAX_NAME_LENGTH),
  cargoNote: createTextSchema(MAX_NOTE_LENGTH)
    .nullish()
    .transform(cargoNote => cargoNote ?? ''),
  plannedDate: dateSchema,
  driverId: idSchema.nullable().default(null),
  legs: z
    .array(z.object({ id: idSchema, stops: z.array(stopInputSchema) }))
    .nullish()
    .transform(legs => legs ?? []),
});
export type OrderContent = z.infer<typeof orderContentSchema>;

export const createOrderInputSchema = actionInputSchema.extend({
  ...orderContentSchema.shape,
  id: idSchema,
});
export type CreateOrderInput = z.infer<typeof createOrderInputSchema>;

export const updateOrderInputSchema = actionInputSchema.extend({
  ...orderContentSchema.shape,
  expectedVersion: versionSchema,
});

export const assignOrderInputSchema = actionInputSchema.extend({ driverId: idSchema });

export const approveExpenseInputSchema = actionInputSchema.extend({
  expectedVersion: versionSchema,
});

export const rejectExpenseInputSchema = approveExpenseInputSchema.extend({
  reason: createRequiredTextSchema(MAX_NOTE_LENGTH),
});

/** A request body, the id in the request path, and a `kind`. */
export type DispatcherAction =
  | ({ kind: 'updateOrder'; orderId: string } & z.infer<typeof updateOrderInputSchema>)
  | ({ kind: 'assignOrder'; orderId: string } & z.infer<typeof assignOrderInputSchema>)
  | ({ kind: 'cancelOrder'; orderId: string } & ActionInput)
  | ({ kind: 'approveExpense'; expenseId: string } & z.infer<typeof approveExpenseInputSchema>)
  | ({ kind: 'rejectExpense'; expenseId: string } & z.infer<typeof rejectExpenseInputSchema>);

export type DispatcherActionOf<Kind extends DispatcherAction['kind']> = Extract<
  DispatcherAction,
  { kind: Kind }
>;
