import type { CheckIn, Expense, Leg, Order, Photo, Signature, Stop, User } from '@kilopost/domain';
import { v4 as createUuid } from 'uuid';

/** 09:00 on 8 January 2027 in Vietnam. */
export const CURRENT_TIME = new Date('2027-01-08T02:00:00.000Z');
export const DRIVER_ID = '00000000-0000-4000-8000-0000000000d1';
export const DISPATCHER_ID = '00000000-0000-4000-8000-0000000000d2';
export const STOP_COORDINATES = { lat: 10.760833, lng: 106.795 };

const METRES_PER_LATITUDE_DEGREE = 111_194.93;

export function offsetNorth({ lat, lng }: { lat: number; lng: number }, distanceM: number) {
  return { lat: lat + distanceM / METRES_PER_LATITUDE_DEGREE, lng };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: DRIVER_ID,
    username: 'driver.a',
    fullName: 'Nguyễn Văn A',
    role: 'driver',
    vehiclePlate: '51C-123.45',
    active: true,
    ...overrides,
  };
}

export function buildCheckIn(overrides: Partial<CheckIn> = {}): CheckIn {
  return {
    id: createUuid(),
    stopId: createUuid(),
    driverId: DRIVER_ID,
    ...STOP_COORDINATES,
    accuracyM: 10,
    distanceM: 0,
    inRange: true,
    isMocked: false,
    note: null,
    deviceTime: CURRENT_TIME.toISOString(),
    serverTime: CURRENT_TIME.toISOString(),
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const id = overrides.id ?? createUuid();
  return {
    id,
    stopId: null,
    expenseId: null,
    category: 'cargo',
    caption: null,
    lat: null,
    lng: null,
    takenAt: CURRENT_TIME.toISOString(),
    remoteUrl: `/media/${id}`,
    ...overrides,
  };
}

export function buildSignature(overrides: Partial<Signature> = {}): Signature {
  const id = overrides.id ?? createUuid();
  return {
    id,
    stopId: createUuid(),
    recipientName: 'Trần Thị B',
    quantity: 22,
    signedAt: CURRENT_TIME.toISOString(),
    remoteUrl: `/media/${id}`,
    ...overrides,
  };
}

/** A pending pickup that needs one photo. The evidence receives this stop's id. */
export function buildStop(overrides: Partial<Stop> = {}): Stop {
  const { id = createUuid(), checkIn = null, photos = [], signature = null } = overrides;
  return {
    id,
    legId: createUuid(),
    seq: 1,
    type: 'pickup',
    name: 'Cảng Cát Lái',
    address: '1295B Nguyễn Thị Định, Cát Lái',
    contactRole: null,
    ...STOP_COORDINATES,
    radiusM: 200,
    minPhotos: 1,
    signatureRequired: false,
    status: 'pending',
    completedAt: null,
    ...overrides,
    checkIn: checkIn && { ...checkIn, stopId: id },
    photos: photos.map(photo => ({ ...photo, stopId: id })),
    signature: signature && { ...signature, stopId: id },
  };
}

export function buildDeliveryStop(overrides: Partial<Stop> = {}): Stop {
  return buildStop({
    type: 'delivery',
    name: 'Nhà máy Tân Uyên',
    address: 'Lô C4, Đường số 7, Tân Uyên',
    signatureRequired: true,
    ...overrides,
  });
}

/** A pending leg with a pickup and a delivery. The stops receive their `legId` and `seq`. */
export function buildLeg(overrides: Partial<Leg> = {}): Leg {
  const { id = createUuid(), stops = [buildStop(), buildDeliveryStop()] } = overrides;
  return {
    id,
    orderId: createUuid(),
    seq: 1,
    status: 'pending',
    startedAt: null,
    completedAt: null,
    ...overrides,
    stops: stops.map((stop, index) => ({ ...stop, legId: id, seq: index + 1 })),
  };
}

export function buildExpense(overrides: Partial<Expense> = {}): Expense {
  return {
    id: createUuid(),
    orderId: createUuid(),
    driverId: DRIVER_ID,
    type: 'toll',
    amount: 150_000,
    note: null,
    spentAt: CURRENT_TIME.toISOString(),
    status: 'pending',
    reviewNote: null,
    reviewerName: null,
    reviewedAt: null,
    version: 1,
    receiptPhotoId: null,
    receipt: null,
    ...overrides,
  };
}

/** An accepted order with one leg. The legs and expenses receive their `orderId`, and the legs their `seq`. */
export function buildOrder(overrides: Partial<Order> = {}): Order {
  const { id = createUuid(), legs = [buildLeg()], expenses = [] } = overrides;
  const { fullName, vehiclePlate } = buildUser();
  return {
    id,
    code: 'TO-2027-0012',
    customerName: 'Gỗ Sông Xanh',
    cargoNote: '22 pallets of furniture',
    plannedDate: '2027-01-08',
    driverId: DRIVER_ID,
    driver: { id: DRIVER_ID, fullName, vehiclePlate },
    status: 'accepted',
    rejectReason: null,
    createdBy: DISPATCHER_ID,
    createdAt: CURRENT_TIME.toISOString(),
    updatedAt: CURRENT_TIME.toISOString(),
    version: 1,
    ...overrides,
    legs: legs.map((leg, index) => ({ ...leg, orderId: id, seq: index + 1 })),
    expenses: expenses.map(expense => ({ ...expense, orderId: id })),
  };
}

/** An order whose only leg is in progress and consists of `stops`. */
export function buildOrderInProgress(stops: Stop[], overrides: Partial<Order> = {}): Order {
  const leg = buildLeg({ status: 'in_progress', startedAt: CURRENT_TIME.toISOString(), stops });
  return buildOrder({ status: 'in_progress', legs: [leg], ...overrides });
}
