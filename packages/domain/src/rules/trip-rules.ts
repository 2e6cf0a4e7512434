import { measureCheckIn } from '../distance';
import { createFieldViolation, type RuleViolation } from '../errors';
import { MAX_PHOTOS_PER_STOP } from '../limits';
import type { DriverActionOf } from '../schemas/driver-action';
import type { Order, Stop } from '../schemas/order';
import {
  createIdConflictViolation,
  createNotFoundViolation,
  findOrderStatusViolation,
} from './common-violations';
import {
  findCurrentStop,
  findMissingStopRequirements,
  findStartableLeg,
  findStop,
  isMediaIdTaken,
  listPhotos,
  listStops,
  ORDER_STATUSES_BY_TAB,
} from './order-queries';

export function findStartLegViolation(
  order: Order,
  { legId }: DriverActionOf<'startLeg'>,
): RuleViolation | undefined {
  if (!order.legs.some(leg => leg.id === legId)) return createNotFoundViolation('leg', legId);
  if (findStartableLeg(order)?.id === legId) return undefined;
  return (
    findOrderStatusViolation(order, ORDER_STATUSES_BY_TAB.active) ?? {
      code: 'leg_out_of_sequence',
      message: `leg ${legId} must be pending, and every earlier leg completed`,
    }
  );
}

/** Explains why `stopId`, which is not the current stop, accepts no change. */
function createUnavailableStopViolation(order: Order, stopId: string | null): RuleViolation {
  const stop = findStop(order, stopId);
  if (!stop) return createNotFoundViolation('stop', stopId);
  if (stop.status === 'completed')
    return { code: 'stop_completed', message: `stop ${stop.id} is completed and read-only` };
  return (
    findOrderStatusViolation(order, ORDER_STATUSES_BY_TAB.active) ?? {
      code: 'stop_out_of_sequence',
      message: `stop ${stop.id} is not the first incomplete stop of the leg in progress`,
    }
  );
}

export function findCheckInViolation(
  order: Order,
  action: DriverActionOf<'createCheckIn'>,
): RuleViolation | undefined {
  const stop = findCurrentStop(order);
  if (stop?.id !== action.stopId) return createUnavailableStopViolation(order, action.stopId);
  if (stop.checkIn)
    return { code: 'check_in_exists', message: `stop ${stop.id} already has a check-in` };
  if (listStops(order).some(({ checkIn }) => checkIn?.id === action.id))
    return createIdConflictViolation(action.id);
  if (action.note === null && !measureCheckIn(stop, action).inRange) {
    return createFieldViolation(
      'note_required',
      'note',
      `note is required outside the check-in radius of ${stop.radiusM} m`,
    );
  }
  return undefined;
}

export function isPhotoLimitReached(stop: Stop): boolean {
  return stop.photos.length >= MAX_PHOTOS_PER_STOP;
}

export function findStopPhotoViolation(
  order: Order,
  action: DriverActionOf<'addPhoto'>,
): RuleViolation | undefined {
  const stop = findCurrentStop(order);
  if (stop?.id !== action.stopId) return createUnavailableStopViolation(order, action.stopId);
  if (isMediaIdTaken(order, action.id)) return createIdConflictViolation(action.id);
  if (isPhotoLimitReached(stop))
    return { code: 'limit_exceeded', message: `a stop has at most ${MAX_PHOTOS_PER_STOP} photos` };
  return undefined;
}

export function findDeletePhotoViolation(
  order: Order,
  { photoId }: DriverActionOf<'deletePhoto'>,
): RuleViolation | undefined {
  const photo = listPhotos(order).find(({ id }) => id === photoId);
  if (!photo) return createNotFoundViolation('photo', photoId);
  if (photo.expenseId !== null) {
    return {
      code: 'receipt_mismatch',
      message: `photo ${photoId} is a receipt; update receiptPhotoId of expense ${photo.expenseId} instead`,
    };
  }
  if (findCurrentStop(order)?.id !== photo.stopId)
    return createUnavailableStopViolation(order, photo.stopId);
  return undefined;
}

export function findSignatureViolation(
  order: Order,
  action: DriverActionOf<'saveSignature'>,
): RuleViolation | undefined {
  const stop = findCurrentStop(order);
  if (stop?.id !== action.stopId) return createUnavailableStopViolation(order, action.stopId);
  if (stop.type !== 'delivery') {
    return createFieldViolation(
      'validation_failed',
      'stopId',
      `stopId must name a delivery, received the ${stop.type} ${stop.id}`,
    );
  }
  if (isMediaIdTaken(order, action.id)) return createIdConflictViolation(action.id);
  return undefined;
}

export function findCompleteStopViolation(
  order: Order,
  { stopId }: DriverActionOf<'completeStop'>,
): RuleViolation | undefined {
  const stop = findCurrentStop(order);
  if (stop?.id !== stopId) return createUnavailableStopViolation(order, stopId);
  const missingRequirements = findMissingStopRequirements(stop);
  if (!missingRequirements) return undefined;
  return {
    code: 'stop_requirements_missing',
    message: `stop ${stopId} has unmet requirements: ${JSON.stringify(missingRequirements)}`,
  };
}
