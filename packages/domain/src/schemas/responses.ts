import { z } from 'zod';
import { expenseSchema, orderSchema, stopSchema } from './order';
import { idSchema, timestampSchema } from './primitives';
import { driverSummarySchema, userSchema } from './user';

const cursorSchema = z.string().nullable();

export const orderResponseSchema = z.object({ order: orderSchema });

export const actionResponseSchema = z.object({
  actionId: idSchema,
  serverTime: timestampSchema,
  order: orderSchema,
});
export type ActionResponse = z.infer<typeof actionResponseSchema>;

export const mediaResponseSchema = actionResponseSchema.extend({ remoteUrl: z.string() });

export const orderPageSchema = z.object({ orders: z.array(orderSchema), nextCursor: cursorSchema });
export type OrderPage = z.infer<typeof orderPageSchema>;

const reviewExpenseSchema = expenseSchema.extend({
  orderCode: z.string(),
  driver: driverSummarySchema,
  possibleDuplicate: z.object({ id: idSchema, spentAt: timestampSchema }).nullable(),
});
/** An expense with the context that a dispatcher needs to review it. */
export type ReviewExpense = z.infer<typeof reviewExpenseSchema>;

export const expenseResponseSchema = z.object({ expense: reviewExpenseSchema });

export const expensePageSchema = z.object({
  expenses: z.array(reviewExpenseSchema),
  totalCount: z.int(),
  totalAmount: z.int(),
  nextCursor: cursorSchema,
});
export type ExpensePage = z.infer<typeof expensePageSchema>;

export const driverListSchema = z.object({ drivers: z.array(userSchema) });

export const stopListSchema = z.object({
  stops: z.array(
    stopSchema.pick({
      id: true,
      type: true,
      name: true,
      address: true,
      contactRole: true,
      lat: true,
      lng: true,
      radiusM: true,
      minPhotos: true,
      signatureRequired: true,
    }),
  ),
});
