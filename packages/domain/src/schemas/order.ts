import { z } from 'zod';
import { dateSchema, idSchema, timestampSchema, versionSchema } from './primitives';
import { driverSummarySchema } from './user';

export const ORDER_STATUSES = [
  'draft',
  'assigned',
  'accepted',
  'rejected',
  'in_progress',
  'completed',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const STOP_TYPES = ['pickup', 'delivery'] as const;
export type StopType = (typeof STOP_TYPES)[number];

export const STOP_PHOTO_CATEGORIES = ['cargo', 'seal', 'damage', 'document', 'other'] as const;
export const PHOTO_CATEGORIES = [...STOP_PHOTO_CATEGORIES, 'receipt'] as const;
export type PhotoCategory = (typeof PHOTO_CATEGORIES)[number];

export const EXPENSE_TYPES = [
  'fuel',
  'toll',
  'parking',
  'meal',
  'repair',
  'loading',
  'other',
] as const;
export type ExpenseType = (typeof EXPENSE_TYPES)[number];

export const EXPENSE_STATUSES = ['pending', 'approved', 'rejected'] as const;
export type ExpenseStatus = (typeof EXPENSE_STATUSES)[number];

const checkInSchema = z.object({
  id: idSchema,
  stopId: idSchema,
  driverId: idSchema,
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number(),
  distanceM: z.number(),
  inRange: z.boolean(),
  isMocked: z.boolean(),
  note: z.string().nullable(),
  deviceTime: timestampSchema,
  /** Null until the server has received the check-in. */
  serverTime: timestampSchema.nullable(),
});
export type CheckIn = z.infer<typeof checkInSchema>;

const photoSchema = z.object({
  id: idSchema,
  stopId: idSchema.nullable(),
  expenseId: idSchema.nullable(),
  category: z.enum(PHOTO_CATEGORIES),
  caption: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  takenAt: timestampSchema,
  /** Null until the server has received the file. */
  remoteUrl: z.string().nullable(),
});
export type Photo = z.infer<typeof photoSchema>;

const signatureSchema = z.object({
  id: idSchema,
  stopId: idSchema,
  recipientName: z.string(),
  quantity: z.number().nullable(),
  signedAt: timestampSchema,
  /** Null until the server has received the file. */
  remoteUrl: z.string().nullable(),
});
export type Signature = z.infer<typeof signatureSchema>;

export const stopSchema = z.object({
  id: idSchema,
  legId: idSchema,
  /** Position within the leg, from 1. */
  seq: z.int(),
  type: z.enum(STOP_TYPES),
  name: z.string(),
  address: z.string(),
  contactRole: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  radiusM: z.int(),
  minPhotos: z.int(),
  signatureRequired: z.boolean(),
  status: z.enum(['pending', 'arrived', 'completed']),
  completedAt: timestampSchema.nullable(),
  checkIn: checkInSchema.nullable(),
  /** In the order in which they were added. */
  photos: z.array(photoSchema),
  signature: signatureSchema.nullable(),
});
export type Stop = z.infer<typeof stopSchema>;

const legSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  /** Position within the order, from 1. */
  seq: z.int(),
  status: z.enum(['pending', 'in_progress', 'completed']),
  startedAt: timestampSchema.nullable(),
  completedAt: timestampSchema.nullable(),
  stops: z.array(stopSchema),
});
export type Leg = z.infer<typeof legSchema>;

export const expenseSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  driverId: idSchema,
  type: z.enum(EXPENSE_TYPES),
  amount: z.int(),
  note: z.string().nullable(),
  spentAt: timestampSchema,
  status: z.enum(EXPENSE_STATUSES),
  reviewNote: z.string().nullable(),
  reviewerName: z.string().nullable(),
  reviewedAt: timestampSchema.nullable(),
  version: versionSchema,
  receiptPhotoId: idSchema.nullable(),
  /** Null until the photo named by `receiptPhotoId` has been added. */
  receipt: photoSchema.nullable(),
});
export type Expense = z.infer<typeof expenseSchema>;

export const orderSchema = z.object({
  id: idSchema,
  code: z.string(),
  customerName: z.string(),
  cargoNote: z.string(),
  plannedDate: dateSchema,
  driverId: idSchema.nullable(),
  driver: driverSummarySchema.nullable(),
  status: z.enum(ORDER_STATUSES),
  rejectReason: z.string().nullable(),
  createdBy: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  version: versionSchema,
  legs: z.array(legSchema),
  /** In the order in which they were created. */
  expenses: z.array(expenseSchema),
});
export type Order = z.infer<typeof orderSchema>;
