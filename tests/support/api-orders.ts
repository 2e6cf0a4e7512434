import { listStops, toVietnamDate, type Order, type Stop } from '@kilopost/domain';
import {
  acceptOrder,
  assignOrder,
  completeStop,
  createCheckIn,
  createDraft,
  startLeg,
  uploadPhoto,
  uploadSignature,
  type ApiCaller,
  type ApiSession,
  type OrderFields,
  type StopFields,
} from '../../dev/api-client';
import { createDispatcher, createDriver } from './api-accounts';
import { TEST_JPEG, TEST_PNG } from './api-images';

export const PICKUP: StopFields = {
  type: 'pickup',
  name: 'Cảng Cát Lái',
  address: '1295B Nguyễn Thị Định, Cát Lái',
  lat: 10.760833,
  lng: 106.795,
};

export const DELIVERY: StopFields = {
  type: 'delivery',
  name: 'Nhà máy Tân Uyên',
  address: 'Lô C4, Đường số 7, Tân Uyên',
  lat: 11.0571,
  lng: 106.7643,
};

export interface TestUsers {
  dispatcher: ApiSession;
  driver: ApiSession;
}

export interface TestOrder extends TestUsers {
  order: Order;
  /** The first stop. */
  pickup: Stop;
  /** The second stop. */
  delivery: Stop;
}

export async function createTestUsers(api: ApiCaller): Promise<TestUsers> {
  const [dispatcher, driver] = await Promise.all([createDispatcher(api), createDriver(api)]);
  return { dispatcher, driver };
}

/** The default is one leg from `PICKUP` to `DELIVERY`, planned for today. */
export function buildOrderFields(fields: Partial<OrderFields> = {}): OrderFields {
  return {
    customerName: 'Gỗ Sông Xanh',
    cargoNote: '22 pallets of furniture',
    plannedDate: toVietnamDate(new Date()),
    legs: [{ stops: [PICKUP, DELIVERY] }],
    ...fields,
  };
}

export async function createAssignedOrder(
  { dispatcher, driver }: TestUsers,
  fields?: Partial<OrderFields>,
): Promise<TestOrder> {
  const { order: draft } = await createDraft(dispatcher, buildOrderFields(fields));
  const { order } = await assignOrder(dispatcher, draft.id, driver.user.id);
  const [pickup, delivery] = listStops(order);
  return { dispatcher, driver, order, pickup, delivery };
}

export async function createAcceptedOrder(
  users: TestUsers,
  fields?: Partial<OrderFields>,
): Promise<TestOrder> {
  const assigned = await createAssignedOrder(users, fields);
  const { order } = await acceptOrder(users.driver, assigned.order.id);
  return { ...assigned, order };
}

/** Returns an order whose first leg is in progress. */
export async function createStartedOrder(
  users: TestUsers,
  fields?: Partial<OrderFields>,
): Promise<TestOrder> {
  const accepted = await createAcceptedOrder(users, fields);
  const { order } = await startLeg(users.driver, accepted.pickup.legId);
  return { ...accepted, order };
}

/** Checks in at the current stop, adds the photos and signature that it needs, and completes it. */
export async function completeStopWithEvidence(driver: ApiCaller, stop: Stop): Promise<Order> {
  const stopId = stop.id;
  await createCheckIn(driver, stop);
  for (let index = 0; index < stop.minPhotos; index++)
    await uploadPhoto(driver, TEST_JPEG, { stopId });
  if (stop.signatureRequired) await uploadSignature(driver, TEST_PNG, { stopId });
  const { order } = await completeStop(driver, stopId);
  return order;
}
