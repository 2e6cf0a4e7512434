import { measureCheckIn } from '../distance';
import type { DriverAction, DriverActionOf } from '../schemas/driver-action';
import type { Expense, Order, Photo, Signature } from '../schemas/order';
import { getMediaUrl, listPhotos } from './order-queries';
import { updateExpense, updateLeg, updateStop } from './order-updates';

function getDriverId(order: Order): string {
  if (order.driverId === null)
    throw new Error(`order ${order.id} must have a driverId to accept driver actions`);
  return order.driverId;
}

function applyStartLeg(order: Order, { legId, deviceTime }: DriverActionOf<'startLeg'>): Order {
  return updateLeg({ ...order, status: 'in_progress' }, legId, {
    status: 'in_progress',
    startedAt: deviceTime,
  });
}

function applyCheckIn(
  order: Order,
  action: DriverActionOf<'createCheckIn'>,
  serverTime: string | null,
): Order {
  const { kind, actionId, ...fields } = action;
  return updateStop(order, action.stopId, stop => ({
    status: 'arrived',
    checkIn: {
      ...fields,
      ...measureCheckIn(stop, action),
      driverId: getDriverId(order),
      serverTime,
    },
  }));
}

function applyAddPhoto(
  order: Order,
  action: DriverActionOf<'addPhoto'>,
  isUploaded: boolean,
): Order {
  const { kind, actionId, deviceTime, ...fields } = action;
  const photo: Photo = { ...fields, remoteUrl: isUploaded ? getMediaUrl(action.id) : null };
  if (action.expenseId !== null)
    return updateExpense(order, action.expenseId, () => ({ receipt: photo }));
  return updateStop(order, action.stopId, stop => ({ photos: [...stop.photos, photo] }));
}

function applyDeletePhoto(order: Order, { photoId }: DriverActionOf<'deletePhoto'>): Order {
  const stopId = listPhotos(order).find(photo => photo.id === photoId)?.stopId ?? null;
  return updateStop(order, stopId, stop => ({
    photos: stop.photos.filter(photo => photo.id !== photoId),
  }));
}

function applySignature(
  order: Order,
  action: DriverActionOf<'saveSignature'>,
  isUploaded: boolean,
): Order {
  const { kind, actionId, deviceTime, ...fields } = action;
  const signature: Signature = { ...fields, remoteUrl: isUploaded ? getMediaUrl(action.id) : null };
  return updateStop(order, action.stopId, () => ({ signature }));
}

/** The last stop of a leg completes the leg, and the last leg completes the order. */
function applyCompleteStop(
  order: Order,
  { stopId, deviceTime }: DriverActionOf<'completeStop'>,
): Order {
  const completion = { status: 'completed', completedAt: deviceTime } as const;
  const legs = updateStop(order, stopId, () => completion).legs.map(leg =>
    leg.status === 'in_progress' && leg.stops.every(stop => stop.status === 'completed')
      ? { ...leg, ...completion }
      : leg,
  );
  return {
    ...order,
    legs,
    status: legs.every(leg => leg.status === 'completed') ? 'completed' : order.status,
  };
}

function applyCreateExpense(order: Order, action: DriverActionOf<'createExpense'>): Order {
  const { kind, actionId, deviceTime, ...fields } = action;
  const expense: Expense = {
    ...fields,
    driverId: getDriverId(order),
    status: 'pending',
    reviewNote: null,
    reviewerName: null,
    reviewedAt: null,
    version: 1,
    receipt: null,
  };
  return { ...order, expenses: [...order.expenses, expense] };
}

function applyUpdateExpense(order: Order, action: DriverActionOf<'updateExpense'>): Order {
  const { kind, actionId, deviceTime, expenseId, ...fields } = action;
  return updateExpense(order, expenseId, expense => ({
    ...fields,
    version: expense.version + 1,
    receipt: action.receiptPhotoId === expense.receiptPhotoId ? expense.receipt : null,
  }));
}

/**
 * Returns the order after `action`, which must have passed `findRuleViolation`.
 * The server passes its `serverTime`; the phone omits it for an action that is still queued.
 */
export function applyDriverAction(
  order: Order,
  action: DriverAction,
  serverTime: string | null = null,
): Order {
  switch (action.kind) {
    case 'acceptOrder':
      return { ...order, status: 'accepted' };
    case 'rejectOrder':
      return { ...order, status: 'rejected', rejectReason: action.reason };
    case 'startLeg':
      return applyStartLeg(order, action);
    case 'createCheckIn':
      return applyCheckIn(order, action, serverTime);
    case 'addPhoto':
      return applyAddPhoto(order, action, serverTime !== null);
    case 'deletePhoto':
      return applyDeletePhoto(order, action);
    case 'saveSignature':
      return applySignature(order, action, serverTime !== null);
    case 'completeStop':
      return applyCompleteStop(order, action);
    case 'createExpense':
      return applyCreateExpense(order, action);
    case 'updateExpense':
      return applyUpdateExpense(order, action);
    case 'deleteExpense':
      return {
        ...order,
        expenses: order.expenses.filter(expense => expense.id !== action.expenseId),
      };
  }
}
