import type { DriverAction, DriverActionOf, Order, Stop } from '@kilopost/domain';
import { v4 as createUuid } from 'uuid';
import { buildAction } from './action.builders';

/** A check-in, one photo, the signature if the stop needs one, and the completion. */
export function buildStopActions({ id: stopId, signatureRequired }: Stop): DriverAction[] {
  return [
    buildAction('createCheckIn', { stopId }),
    buildAction('addPhoto', { stopId }),
    ...(signatureRequired ? [buildAction('saveSignature', { stopId })] : []),
    buildAction('completeStop', { stopId }),
  ];
}

/** The actions that take an accepted order to completed. */
export function buildTripActions(order: Order): DriverAction[] {
  return order.legs.flatMap(leg => [
    buildAction('startLeg', { legId: leg.id }),
    ...leg.stops.flatMap(buildStopActions),
  ]);
}

export function buildReceiptAction(expenseId: string) {
  return buildAction('addPhoto', { expenseId, category: 'receipt' });
}

export function buildExpenseWithReceipt(fields: Partial<DriverActionOf<'createExpense'>>) {
  const id = createUuid();
  const receipt = buildReceiptAction(id);
  return [
    buildAction('createExpense', { id, receiptPhotoId: receipt.id, ...fields }),
    receipt,
  ] as const;
}
