import { randomUUID } from 'node:crypto';
import type { ActionResponse, Expense, OrderContent, StopInput } from '@kilopost/domain';
import { sendWrite, type ApiCaller } from './requests';

export type StopFields = Pick<StopInput, 'type' | 'name' | 'address' | 'lat' | 'lng'> &
  Partial<StopInput>;

/** Order content in which ids and optional fields may be omitted. */
export interface OrderFields extends Partial<Omit<OrderContent, 'legs'>> {
  legs: { stops: StopFields[] }[];
}

export function createDraft(
  dispatcher: ApiCaller,
  { legs, ...fields }: OrderFields,
): Promise<ActionResponse> {
  return sendWrite(dispatcher, 'POST', '/orders', {
    id: randomUUID(),
    ...fields,
    legs: legs.map(({ stops }) => ({
      id: randomUUID(),
      stops: stops.map(stop => ({ id: randomUUID(), ...stop })),
    })),
  });
}

export function assignOrder(
  dispatcher: ApiCaller,
  orderId: string,
  driverId: string,
): Promise<ActionResponse> {
  return sendWrite(dispatcher, 'POST', `/orders/${orderId}/assign`, { driverId });
}

export function cancelOrder(dispatcher: ApiCaller, orderId: string): Promise<ActionResponse> {
  return sendWrite(dispatcher, 'POST', `/orders/${orderId}/cancel`);
}

export function approveExpense(
  dispatcher: ApiCaller,
  { id, version }: Pick<Expense, 'id' | 'version'>,
): Promise<ActionResponse> {
  return sendWrite(dispatcher, 'POST', `/expenses/${id}/approve`, { expectedVersion: version });
}

export function rejectExpense(
  dispatcher: ApiCaller,
  { id, version }: Pick<Expense, 'id' | 'version'>,
  reason: string,
): Promise<ActionResponse> {
  const fields = { expectedVersion: version, reason };
  return sendWrite(dispatcher, 'POST', `/expenses/${id}/reject`, fields);
}
