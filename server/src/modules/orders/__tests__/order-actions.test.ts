import { randomUUID } from 'node:crypto';
import type { ActionResponse } from '@kilopost/domain';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import {
  acceptOrder,
  approveExpense,
  assignOrder,
  buildOrderFields,
  cancelOrder,
  completeStop,
  completeStopWithEvidence,
  createAcceptedOrder,
  createAssignedOrder,
  createCheckIn,
  createDraft,
  createExpense,
  createExpenseWithReceipt,
  createPendingExpense,
  createStartedOrder,
  createTestUsers,
  deleteExpense,
  deletePhoto,
  fetchOrder,
  rejectExpense,
  rejectOrder,
  sendDelete,
  sendWrite,
  startLeg,
  startTestServer,
  TEST_JPEG,
  TEST_PNG,
  updateExpense,
  uploadPhoto,
  uploadSignature,
} from '../../../__tests__/support';

const api = await startTestServer();
afterAll(api.stop);
afterEach(() => vi.restoreAllMocks());
const users = await createTestUsers(api);
const { dispatcher, driver } = users;
const driverId = driver.user.id;

/** Returns the last stop of an order, with everything that its completion needs. */
async function createDeliveryWithEvidence() {
  const { pickup, delivery } = await createStartedOrder(users);
  await completeStopWithEvidence(driver, pickup);
  await createCheckIn(driver, delivery);
  await uploadPhoto(driver, TEST_JPEG, { stopId: delivery.id });
  const { order } = await uploadSignature(driver, TEST_PNG, { stopId: delivery.id });
  return order.legs[0].stops[1];
}

function createActionInput() {
  return { actionId: randomUUID(), deviceTime: new Date().toISOString() };
}

/** Each function prepares an order, and sends the action as its last request. */
const ACTIONS: Record<string, () => Promise<ActionResponse>> = {
  createOrder: () => createDraft(dispatcher, buildOrderFields({ driverId })),
  async updateOrder() {
    const { order } = await createDraft(dispatcher, buildOrderFields());
    const changes = { customerName: 'New', cargoNote: '', plannedDate: '2027-02-01', driverId };
    return sendWrite(dispatcher, 'PUT', `/orders/${order.id}`, {
      ...order,
      ...changes,
      expectedVersion: 1,
    });
  },
  async assignOrder() {
    const { order } = await createDraft(dispatcher, buildOrderFields());
    return assignOrder(dispatcher, order.id, driverId);
  },
  cancelOrder: async () => cancelOrder(dispatcher, (await createStartedOrder(users)).order.id),
  acceptOrder: async () => acceptOrder(driver, (await createAssignedOrder(users)).order.id),
  rejectOrder: async () =>
    rejectOrder(driver, (await createAssignedOrder(users)).order.id, { reason: 'Flat tyre' }),
  startLeg: async () => startLeg(driver, (await createAcceptedOrder(users)).pickup.legId),
  async createCheckIn() {
    const { pickup } = await createStartedOrder(users);
    return createCheckIn(driver, pickup, { lat: 10.77, note: 'Queue', isMocked: true });
  },
  async addPhoto() {
    const { id: stopId, lat, lng } = await createDeliveryWithEvidence();
    return uploadPhoto(driver, TEST_JPEG, { stopId, lat, lng, caption: 'Dented' });
  },
  async addReceipt() {
    const id = randomUUID();
    const expense = await createPendingExpense(users, { receiptPhotoId: id });
    return uploadPhoto(driver, TEST_JPEG, { id, expenseId: expense.id });
  },
  deletePhoto: async () => deletePhoto(driver, (await createDeliveryWithEvidence()).photos[0].id),
  async saveSignature() {
    const stop = await createDeliveryWithEvidence();
    return uploadSignature(driver, TEST_PNG, { stopId: stop.id, quantity: 21.35 });
  },
  completeStop: async () => completeStop(driver, (await createDeliveryWithEvidence()).id),
  createExpense: async () => createExpense(driver, (await createPendingExpense(users)).orderId),
  async updateExpense() {
    const changes = {
      type: 'meal',
      amount: 1,
      note: 'Lunch',
      spentAt: '2026-01-08T12:00:00+07:00',
      receiptPhotoId: randomUUID(),
    } as const;
    return updateExpense(driver, await createExpenseWithReceipt(users), changes);
  },
  deleteExpense: async () => deleteExpense(driver, (await createExpenseWithReceipt(users)).id),
  approveExpense: async () => approveExpense(dispatcher, await createPendingExpense(users)),
  rejectExpense: async () => rejectExpense(dispatcher, await createPendingExpense(users), 'No'),
};

describe.each(Object.entries(ACTIONS))('%s', (_kind, sendAction) => {
  it('returns the order that a later read returns', async () => {
    const { order } = await sendAction();

    expect(await fetchOrder(dispatcher, order.id)).toEqual(order);
  });

  it('returns the same response to a repeated request', async () => {
    const fetchSpy = vi.spyOn(globalThis, 'fetch');
    const firstResponse = await sendAction();
    const [[url, options]] = fetchSpy.mock.calls.slice(-1);

    const repeatedResponse = await fetch(url, options);

    expect(await repeatedResponse.json()).toEqual(firstResponse);
  });
});

it('increments the version once per action', async () => {
  const { order } = await createAssignedOrder(users);

  const response = await acceptOrder(driver, order.id);

  expect(response.order).toMatchObject({
    version: order.version + 1,
    updatedAt: response.serverTime,
  });
});

describe('a repeated actionId', () => {
  it('returns the first serverTime and the current order after a cancellation', async () => {
    const { order } = await createAssignedOrder(users);
    const input = createActionInput();
    const { serverTime } = await acceptOrder(driver, order.id, input);
    await cancelOrder(dispatcher, order.id);

    const response = await acceptOrder(driver, order.id, input);

    expect(response).toMatchObject({ serverTime, order: { status: 'cancelled' } });
  });

  it('does not undo a later edit', async () => {
    const expense = await createPendingExpense(users);
    const firstEdit = { ...createActionInput(), amount: 1000 };
    await updateExpense(driver, expense, firstEdit);
    await updateExpense(driver, expense, { amount: 2000 });

    const { order } = await updateExpense(driver, expense, firstEdit);

    expect(order.expenses[0].amount).toBe(2000);
  });

  it('does not recreate a deleted draft', async () => {
    const fields = { ...createActionInput(), ...buildOrderFields({ legs: [] }), id: randomUUID() };
    await sendWrite(dispatcher, 'POST', '/orders', fields);
    await sendDelete(dispatcher, `/orders/${fields.id}`);

    const request = sendWrite(dispatcher, 'POST', '/orders', fields);

    await expect(request).rejects.toMatchObject({ status: 404 });
  });

  it('is executed when its first attempt was refused', async () => {
    const { order, pickup } = await createAssignedOrder(users);
    const input = createActionInput();
    await expect(startLeg(driver, pickup.legId, input)).rejects.toMatchObject({ status: 409 });
    await acceptOrder(driver, order.id);

    const response = await startLeg(driver, pickup.legId, input);

    expect(response.order.status).toBe('in_progress');
  });
});

describe('id_conflict', () => {
  const ID_CONFLICT = { status: 409, code: 'id_conflict' };

  it('answers an actionId with other content', async () => {
    const expense = await createPendingExpense(users);
    const input = createActionInput();
    await updateExpense(driver, expense, { ...input, amount: 1000 });

    const request = updateExpense(driver, expense, { ...input, amount: 2000 });

    await expect(request).rejects.toMatchObject(ID_CONFLICT);
  });

  it('answers an actionId with another file', async () => {
    const { pickup } = await createStartedOrder(users);
    const input = createActionInput();
    const fields = { ...input, id: randomUUID(), stopId: pickup.id, takenAt: input.deviceTime };
    await uploadPhoto(driver, TEST_JPEG, fields);

    const request = uploadPhoto(driver, Buffer.concat([TEST_JPEG, Buffer.of(0)]), fields);

    await expect(request).rejects.toMatchObject(ID_CONFLICT);
  });

  it('answers an actionId on another order', async () => {
    const [first, second] = [await createAssignedOrder(users), await createAssignedOrder(users)];
    const input = createActionInput();
    await acceptOrder(driver, first.order.id, input);

    await expect(acceptOrder(driver, second.order.id, input)).rejects.toMatchObject(ID_CONFLICT);
  });

  it('answers a record id that another order uses', async () => {
    const { id } = await createPendingExpense(users);

    await expect(createPendingExpense(users, { id })).rejects.toMatchObject(ID_CONFLICT);
  });
});
