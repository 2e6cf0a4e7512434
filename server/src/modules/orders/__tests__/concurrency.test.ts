import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import {
  approveExpense,
  assignOrder,
  buildOrderFields,
  cancelOrder,
  completeStop,
  createAcceptedOrder,
  createCheckIn,
  createDispatcher,
  createDraft,
  createExpense,
  createPendingExpense,
  createStartedOrder,
  createTestUsers,
  deleteExpense,
  deletePhoto,
  fetchOrder,
  rejectExpense,
  sendDelete,
  sendWrite,
  startTestServer,
  TEST_JPEG,
  updateExpense,
  uploadPhoto,
} from '../../../__tests__/support';
import { holdLock } from '../../../__tests__/support/database-locks';

const api = await startTestServer();
afterAll(api.stop);
const users = await createTestUsers(api);
const { dispatcher, driver } = users;
const secondDispatcher = await createDispatcher(api);

/**
 * Holds every request in an open transaction, queued in the given sequence, and then releases
 * them together. Returns the error code of each, or "ok".
 */
async function raceRequests(...senders: (() => Promise<unknown>)[]): Promise<string[]> {
  const lock = await holdLock(
    api.databaseUrl,
    'select from orders for update; lock table order_code_counters in share mode',
  );
  const outcomes: Promise<string>[] = [];
  for (const sendRequest of senders) {
    outcomes.push(
      sendRequest().then(
        () => 'ok',
        error => error.code,
      ),
    );
    await lock.waitForBlockedRequests(outcomes.length);
  }
  await lock.releaseLock();
  return Promise.all(outcomes);
}

describe('expenses', () => {
  it('refuses the approval of 150,000 that follows an update to 1,500,000', async () => {
    const expense = await createPendingExpense(users, { amount: 150_000 });

    const outcomes = await raceRequests(
      () => updateExpense(driver, expense, { amount: 1_500_000 }),
      () => approveExpense(dispatcher, expense),
    );

    const { expenses } = await fetchOrder(dispatcher, expense.orderId);
    expect(outcomes).toEqual(['ok', 'version_conflict']);
    expect(expenses).toMatchObject([{ amount: 1_500_000, status: 'pending' }]);
  });

  it('keeps the approved amount against an update and a delete', async () => {
    const expense = await createPendingExpense(users, { amount: 150_000 });

    const outcomes = await raceRequests(
      () => approveExpense(dispatcher, expense),
      () => updateExpense(driver, expense, { amount: 1_500_000 }),
      () => deleteExpense(driver, expense.id),
    );

    const { expenses } = await fetchOrder(dispatcher, expense.orderId);
    expect(outcomes).toEqual(['ok', 'expense_already_approved', 'expense_already_approved']);
    expect(expenses).toMatchObject([{ amount: 150_000, status: 'approved' }]);
  });

  it('accepts one of two reviews', async () => {
    const expense = await createPendingExpense(users);

    const outcomes = await raceRequests(
      () => rejectExpense(dispatcher, expense, 'No receipt'),
      () => approveExpense(secondDispatcher, expense),
    );

    expect(outcomes).toEqual(['ok', 'expense_already_rejected']);
  });
});

describe('drafts', () => {
  it('accepts one of two edits', async () => {
    const { order } = await createDraft(dispatcher, buildOrderFields());
    const edit = { ...order, expectedVersion: order.version };

    const outcomes = await raceRequests(
      () => sendWrite(dispatcher, 'PUT', `/orders/${order.id}`, edit),
      () => sendWrite(secondDispatcher, 'PUT', `/orders/${order.id}`, edit),
    );

    expect(outcomes).toEqual(['ok', 'version_conflict']);
  });

  it('refuses the deletion that follows an assignment', async () => {
    const { order } = await createDraft(dispatcher, buildOrderFields());

    const outcomes = await raceRequests(
      () => assignOrder(dispatcher, order.id, driver.user.id),
      () => sendDelete(secondDispatcher, `/orders/${order.id}`),
    );

    expect(outcomes).toEqual(['ok', 'invalid_order_status']);
  });
});

describe('stops', () => {
  it('refuses the check-in that follows a cancellation', async () => {
    const { order, pickup } = await createStartedOrder(users);

    const outcomes = await raceRequests(
      () => cancelOrder(dispatcher, order.id),
      () => createCheckIn(driver, pickup),
    );

    expect(outcomes).toEqual(['ok', 'order_cancelled']);
  });

  it('refuses the completion that follows the deletion of the only photo', async () => {
    const { pickup } = await createStartedOrder(users);
    const photoId = randomUUID();
    await createCheckIn(driver, pickup);
    await uploadPhoto(driver, TEST_JPEG, { id: photoId, stopId: pickup.id });

    const outcomes = await raceRequests(
      () => deletePhoto(driver, photoId),
      () => completeStop(driver, pickup.id),
    );

    expect(outcomes).toEqual(['ok', 'stop_requirements_missing']);
  });
});

describe('a retry that overlaps the first attempt', () => {
  function createFixedFields() {
    const time = new Date().toISOString();
    return { id: randomUUID(), actionId: randomUUID(), deviceTime: time, spentAt: time };
  }

  it('creates one expense', async () => {
    const { order } = await createAcceptedOrder(users);
    const fields = createFixedFields();
    const sendAttempt = () => createExpense(driver, order.id, fields);

    expect(await raceRequests(sendAttempt, sendAttempt)).toEqual(['ok', 'ok']);
    expect((await fetchOrder(driver, order.id)).expenses).toHaveLength(1);
  });

  it('acknowledges the creation of a draft', async () => {
    const fields = { ...createFixedFields(), ...buildOrderFields({ legs: [] }) };
    const sendAttempt = () => sendWrite(dispatcher, 'POST', '/orders', fields);

    expect(await raceRequests(sendAttempt, sendAttempt)).toEqual(['ok', 'ok']);
  });
});
