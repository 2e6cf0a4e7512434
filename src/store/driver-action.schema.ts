import {
  actionInputSchema,
  checkInInputSchema,
  createExpenseInputSchema,
  idSchema,
  photoInputSchema,
  rejectOrderInputSchema,
  signatureInputSchema,
  updateExpenseInputSchema,
  type DriverAction,
} from '@kilopost/domain';
import { z } from 'zod';

/** Built from the API's request schemas, so the phone never queues an invalid body. */
export const driverActionSchema: z.ZodType<DriverAction> = z.discriminatedUnion('kind', [
  actionInputSchema.extend({ kind: z.literal('acceptOrder'), orderId: idSchema }),
  rejectOrderInputSchema.extend({ kind: z.literal('rejectOrder'), orderId: idSchema }),
  actionInputSchema.extend({ kind: z.literal('startLeg'), legId: idSchema }),
  checkInInputSchema.extend({ kind: z.literal('createCheckIn') }),
  photoInputSchema.extend({ kind: z.literal('addPhoto') }),
  actionInputSchema.extend({ kind: z.literal('deletePhoto'), photoId: idSchema }),
  signatureInputSchema.extend({ kind: z.literal('saveSignature') }),
  actionInputSchema.extend({ kind: z.literal('completeStop'), stopId: idSchema }),
  createExpenseInputSchema.extend({ kind: z.literal('createExpense') }),
  updateExpenseInputSchema.extend({ kind: z.literal('updateExpense'), expenseId: idSchema }),
  actionInputSchema.extend({ kind: z.literal('deleteExpense'), expenseId: idSchema }),
]);
