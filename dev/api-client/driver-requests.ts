import { randomUUID } from 'node:crypto';
import {
  actionResponseSchema,
  type ActionInput,
  type ActionResponse,
  type DriverAction,
  type DriverActionOf,
  type Expense,
  type Stop,
} from '@kilopost/domain';
import { sendDelete, sendMedia, sendWrite, type ApiCaller } from './requests';

/** The fields of a request that differ from its defaults. */
type Fields<Kind extends DriverAction['kind']> = Partial<DriverActionOf<Kind>>;

export function acceptOrder(
  driver: ApiCaller,
  orderId: string,
  fields?: Partial<ActionInput>,
): Promise<ActionResponse> {
  return sendWrite(driver, 'POST', `/orders/${orderId}/accept`, fields);
}

export function rejectOrder(
  driver: ApiCaller,
  orderId: string,
  fields: Fields<'rejectOrder'>,
): Promise<ActionResponse> {
  return sendWrite(driver, 'POST', `/orders/${orderId}/reject`, fields);
}

export function startLeg(
  driver: ApiCaller,
  legId: string,
  fields?: Partial<ActionInput>,
): Promise<ActionResponse> {
  return sendWrite(driver, 'POST', `/legs/${legId}/start`, fields);
}

/** The position defaults to that of the stop. */
export function createCheckIn(
  driver: ApiCaller,
  { id: stopId, lat, lng }: Stop,
  fields?: Fields<'createCheckIn'>,
): Promise<ActionResponse> {
  const defaults = { id: randomUUID(), stopId, lat, lng, accuracyM: 10 };
  return sendWrite(driver, 'POST', '/checkins', { ...defaults, ...fields });
}

/** `fields` names a `stopId`, or an `expenseId` and the `id` that the expense expects. */
export function uploadPhoto(
  driver: ApiCaller,
  jpeg: Uint8Array,
  fields: Fields<'addPhoto'>,
): Promise<ActionResponse & { remoteUrl: string }> {
  const category = fields.expenseId ? 'receipt' : 'cargo';
  const defaults = { kind: 'photo', category, takenAt: new Date().toISOString() };
  return sendMedia(driver, { ...defaults, ...fields }, jpeg);
}

export function uploadSignature(
  driver: ApiCaller,
  png: Uint8Array,
  fields: Fields<'saveSignature'>,
): Promise<ActionResponse & { remoteUrl: string }> {
  const signedAt = new Date().toISOString();
  const defaults = { kind: 'signature', recipientName: 'Trần Thị B', signedAt };
  return sendMedia(driver, { ...defaults, ...fields }, png);
}

export async function deletePhoto(
  driver: ApiCaller,
  photoId: string,
  fields?: Partial<ActionInput>,
): Promise<ActionResponse> {
  return actionResponseSchema.parse(await sendDelete(driver, `/photos/${photoId}`, fields));
}

export function completeStop(
  driver: ApiCaller,
  stopId: string,
  fields?: Partial<ActionInput>,
): Promise<ActionResponse> {
  return sendWrite(driver, 'POST', `/stops/${stopId}/complete`, fields);
}

/** The default is a toll of 150,000 VND paid now. */
export function createExpense(
  driver: ApiCaller,
  orderId: string,
  fields?: Fields<'createExpense'>,
): Promise<ActionResponse> {
  const spentAt = new Date().toISOString();
  const defaults = { id: randomUUID(), orderId, type: 'toll', amount: 150_000, spentAt };
  return sendWrite(driver, 'POST', '/expenses', { ...defaults, ...fields });
}

export function updateExpense(
  driver: ApiCaller,
  expense: Expense,
  fields: Fields<'updateExpense'>,
): Promise<ActionResponse> {
  return sendWrite(driver, 'PUT', `/expenses/${expense.id}`, { ...expense, ...fields });
}

export async function deleteExpense(
  driver: ApiCaller,
  expenseId: string,
  fields?: Partial<ActionInput>,
): Promise<ActionResponse> {
  return actionResponseSchema.parse(await sendDelete(driver, `/expenses/${expenseId}`, fields));
}
