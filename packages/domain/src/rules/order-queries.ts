import type { Expense, Leg, Order, OrderStatus, Photo, Stop } from '../schemas/order';
import type { User } from '../schemas/user';

export const ORDER_STATUSES_BY_TAB = {
  new: ['assigned'],
  active: ['accepted', 'in_progress'],
  done: ['completed', 'rejected', 'cancelled'],
} as const satisfies Record<string, OrderStatus[]>;

export type OrderTab = keyof typeof ORDER_STATUSES_BY_TAB;

export interface MissingStopRequirements {
  isCheckInMissing: boolean;
  missingPhotoCount: number;
  isSignatureMissing: boolean;
}

export function isOrderInTab(order: Pick<Order, 'status'>, tab: OrderTab): boolean {
  return ORDER_STATUSES_BY_TAB[tab].some(status => status === order.status);
}

/** A dispatcher reaches every order; a driver only those that were assigned to him. */
export function canAccessOrder(user: User, order: Pick<Order, 'driverId' | 'status'>): boolean {
  return user.role === 'dispatcher' || (order.driverId === user.id && order.status !== 'draft');
}

/** Returns the stops of all legs in driving order. */
export function listStops(order: Order): Stop[] {
  return order.legs.flatMap(leg => leg.stops);
}

export function countCompletedStops(order: Order): number {
  return listStops(order).filter(stop => stop.status === 'completed').length;
}

export function findStop(order: Order, stopId: string | null): Stop | undefined {
  return listStops(order).find(stop => stop.id === stopId);
}

export function findExpense(order: Order, expenseId: string | null): Expense | undefined {
  return order.expenses.find(expense => expense.id === expenseId);
}

/** Returns the stop photos and the receipts of an order. */
export function listPhotos(order: Order): Photo[] {
  return [
    ...listStops(order).flatMap(stop => stop.photos),
    ...order.expenses.flatMap(expense => expense.receipt ?? []),
  ];
}

/** Returns the ids of all photos and signatures of an order. */
export function listMediaIds(order: Order): string[] {
  const signatures = listStops(order).flatMap(stop => stop.signature ?? []);
  return [...listPhotos(order), ...signatures].map(media => media.id);
}

/** An expense reserves its `receiptPhotoId` before that photo is added. */
export function isMediaIdTaken(order: Order, mediaId: string): boolean {
  return (
    listMediaIds(order).includes(mediaId) ||
    order.expenses.some(expense => expense.receiptPhotoId === mediaId)
  );
}

/** Returns the only leg that the driver may start now. */
export function findStartableLeg(order: Order): Leg | undefined {
  const nextLeg = order.legs.find(leg => leg.status !== 'completed');
  return isOrderInTab(order, 'active') && nextLeg?.status === 'pending' ? nextLeg : undefined;
}

/** Returns the only stop that accepts evidence now. */
export function findCurrentStop(order: Order): Stop | undefined {
  if (order.status !== 'in_progress') return undefined;
  return order.legs
    .find(leg => leg.status === 'in_progress')
    ?.stops.find(stop => stop.status !== 'completed');
}

/** Returns what prevents the completion of `stop`, or undefined when nothing does. */
export function findMissingStopRequirements(stop: Stop): MissingStopRequirements | undefined {
  const isCheckInMissing = stop.checkIn === null;
  const missingPhotoCount = Math.max(stop.minPhotos - stop.photos.length, 0);
  const isSignatureMissing = stop.signatureRequired && stop.signature === null;
  if (!isCheckInMissing && missingPhotoCount === 0 && !isSignatureMissing) return undefined;
  return { isCheckInMissing, missingPhotoCount, isSignatureMissing };
}

export function getMediaUrl(mediaId: string): string {
  return `/media/${mediaId}`;
}
