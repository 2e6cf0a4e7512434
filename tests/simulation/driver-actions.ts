import {
  findCurrentStop,
  findMissingStopRequirements,
  findStartableLeg,
  type DriverAction,
  type Order,
} from '@kilopost/domain';
import type { ExpenseValues } from '../../src/store/refused-expenses';
import { buildAction } from '../builders/action.builders';
import { buildReceiptAction } from '../builders/trip.builders';
import { pickElement } from './pick-element';
import type { Step } from './scenario-generator';

const ORDERS_PER_REJECTION = 25;

type ExpenseStep = Extract<Step, { amount: number }>;

/** Returns what the trip needs next, or undefined when the order is finished. */
export function findNextTripAction(order: Order, choice: number): DriverAction | undefined {
  if (order.status === 'assigned') {
    const kind = choice % ORDERS_PER_REJECTION === 0 ? 'rejectOrder' : 'acceptOrder';
    return buildAction(kind, { orderId: order.id });
  }
  const leg = findStartableLeg(order);
  if (leg) return buildAction('startLeg', { legId: leg.id });
  const stop = findCurrentStop(order);
  if (!stop) return undefined;

  const { id: stopId, lat, lng } = stop;
  const missingRequirements = findMissingStopRequirements(stop);
  if (!missingRequirements) return buildAction('completeStop', { stopId });
  if (missingRequirements.missingPhotoCount > 0) return buildAction('addPhoto', { stopId });
  if (missingRequirements.isSignatureMissing) return buildAction('saveSignature', { stopId });
  return buildAction('createCheckIn', { stopId, lat, lng });
}

/** Returns an extra photo, the deletion of a photo, or the replacement of the signature. */
export function findEvidenceRevision(order: Order, choice: number): DriverAction | undefined {
  const stop = findCurrentStop(order);
  if (!stop) return undefined;
  const revisions = [
    buildAction('addPhoto', { stopId: stop.id }),
    ...stop.photos.map(photo => buildAction('deletePhoto', { photoId: photo.id })),
    ...(stop.signature ? [buildAction('saveSignature', { stopId: stop.id })] : []),
  ];
  return pickElement<DriverAction>(revisions, choice);
}

/** The time comes from the phone's clock, as the form's default does. */
export function fillExpenseForm(
  { amount, receiptChange }: ExpenseStep,
  expenseId: string,
  currentReceiptId: string | null,
) {
  const newReceipt = receiptChange === 'capture' ? buildReceiptAction(expenseId) : undefined;
  const keptReceiptId = receiptChange === 'keep' ? currentReceiptId : null;
  const values: ExpenseValues = {
    type: 'toll',
    amount,
    note: null,
    spentAt: new Date().toISOString(),
    receiptPhotoId: newReceipt?.id ?? keptReceiptId,
  };
  return { values, newReceipt };
}
