import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import {
  assignOrder,
  buildOrderFields,
  createAssignedOrder,
  createDispatcher,
  createDraft,
  createTestUsers,
  createUser,
  DELIVERY,
  fetchOrder,
  PICKUP,
  sendDelete,
  sendWrite,
  startTestServer,
  type OrderFields,
} from '../../../__tests__/support';

const api = await startTestServer();
afterAll(api.stop);
const users = await createTestUsers(api);
const { dispatcher, driver } = users;

async function saveDraft(fields?: Partial<OrderFields>, caller = dispatcher) {
  const { order } = await createDraft(caller, buildOrderFields(fields));
  return order;
}

describe('POST /orders', () => {
  it('needs only a customer and a date', async () => {
    const fields = { id: randomUUID(), customerName: 'Gỗ Sông Xanh', plannedDate: '2027-01-08' };

    const { order } = await sendWrite(dispatcher, 'POST', '/orders', fields);

    expect(order).toMatchObject({
      ...fields,
      status: 'draft',
      cargoNote: '',
      driver: null,
      legs: [],
    });
  });

  it('stores text trimmed and composed', async () => {
    const { id } = await saveDraft({ customerName: ` ${'Gỗ "Sông" Xanh\\'.normalize('NFD')} ` });

    expect((await fetchOrder(dispatcher, id)).customerName).toBe('Gỗ "Sông" Xanh\\');
  });

  it('stores 20 legs with 100 stops', async () => {
    const order = await saveDraft({ legs: Array(20).fill({ stops: Array(5).fill(PICKUP) }) });

    expect(await fetchOrder(dispatcher, order.id)).toEqual(order);
  });

  it.each([
    ['legs.20', 'limit_exceeded', { legs: Array(21).fill({ stops: [] }) }],
    ['legs.0.stops.100', 'limit_exceeded', { legs: [{ stops: Array(101).fill(PICKUP) }] }],
    ['customerName', 'validation_failed', { customerName: 'x'.repeat(201) }],
    ['cargoNote', 'validation_failed', { cargoNote: 'x'.repeat(2001) }],
    [
      'legs.0.stops.0.address',
      'validation_failed',
      { legs: [{ stops: [{ ...PICKUP, address: 'x'.repeat(501) }] }] },
    ],
    ['driverId', 'validation_failed', { driverId: dispatcher.user.id }],
  ])('names %s in a %s refusal', async (path, code, fields) => {
    await expect(saveDraft(fields)).rejects.toMatchObject({
      status: 400,
      code,
      fieldErrors: [{ path }],
    });
  });

  it("stores nothing when a stop has the id of another order's stop", async () => {
    const { legs } = await saveDraft();
    const fields = {
      ...buildOrderFields(),
      id: randomUUID(),
      legs: [{ ...legs[0], id: randomUUID() }],
    };

    const request = sendWrite(dispatcher, 'POST', '/orders', fields);

    await expect(request).rejects.toMatchObject({ status: 409, code: 'id_conflict' });
    await expect(fetchOrder(dispatcher, fields.id)).rejects.toMatchObject({ status: 404 });
  });
});

describe('order codes', () => {
  async function startEmptyServer() {
    const currentTime = new Date('2026-12-31T23:59:59+07:00');
    const server = await startTestServer({ clock: { getCurrentTime: () => currentTime } });
    onTestFinished(server.stop);
    return { currentTime, caller: await createDispatcher(server) };
  }

  it('restart at midnight of the new year in Vietnam', async () => {
    const { currentTime, caller } = await startEmptyServer();
    const first = await saveDraft({}, caller);

    currentTime.setTime(Date.parse('2027-01-01T00:00:00+07:00'));
    const second = await saveDraft({}, caller);

    expect([first.code, second.code]).toEqual(['TO-2026-0001', 'TO-2027-0001']);
  });

  it('are not reused after a draft is deleted', async () => {
    const { caller } = await startEmptyServer();
    const { id } = await saveDraft({}, caller);

    await sendDelete(caller, `/orders/${id}`);

    expect((await saveDraft({}, caller)).code).toBe('TO-2026-0002');
  });

  it('are distinct for drafts created in parallel', async () => {
    const orders = await Promise.all(Array.from({ length: 8 }, () => saveDraft()));

    expect(new Set(orders.map(order => order.code)).size).toBe(8);
  });
});

it('moves a stop to another leg and keeps its id', async () => {
  const draft = await saveDraft();
  const [pickup, delivery] = draft.legs[0].stops;
  const legs = [
    { id: randomUUID(), stops: [delivery] },
    { id: pickup.legId, stops: [pickup] },
  ];

  await sendWrite(dispatcher, 'PUT', `/orders/${draft.id}`, { ...draft, legs, expectedVersion: 1 });

  expect((await fetchOrder(dispatcher, draft.id)).legs).toMatchObject([
    { seq: 1, stops: [{ id: delivery.id, seq: 1 }] },
    { seq: 2, stops: [{ id: pickup.id, seq: 1 }] },
  ]);
});

describe('DELETE /orders/:id', () => {
  it('deletes a draft', async () => {
    const { id } = await saveDraft();

    await sendDelete(dispatcher, `/orders/${id}`);

    await expect(fetchOrder(dispatcher, id)).rejects.toMatchObject({ status: 404 });
  });

  it('succeeds when the draft is already gone', async () => {
    await expect(sendDelete(dispatcher, `/orders/${randomUUID()}`)).resolves.toBeUndefined();
  });

  it('refuses an assigned order', async () => {
    const { order } = await createAssignedOrder(users);

    const request = sendDelete(dispatcher, `/orders/${order.id}`);

    await expect(request).rejects.toMatchObject({ status: 409, code: 'invalid_order_status' });
  });
});

describe('POST /orders/:id/assign', () => {
  it.each([
    ['a disabled driver', async () => (await createUser(api, { active: false })).id],
    ['a dispatcher', async () => dispatcher.user.id],
    ['an unknown id', async () => randomUUID()],
  ])('refuses %s', async (_name, getDriverId) => {
    const { id } = await saveDraft();

    const request = assignOrder(dispatcher, id, await getDriverId());

    await expect(request).rejects.toMatchObject({
      status: 400,
      fieldErrors: [{ path: 'driverId' }],
    });
  });

  it('names an empty leg', async () => {
    const { id } = await saveDraft({ legs: [{ stops: [PICKUP, DELIVERY] }, { stops: [] }] });

    const request = assignOrder(dispatcher, id, driver.user.id);

    await expect(request).rejects.toMatchObject({ fieldErrors: [{ path: 'legs.1.stops' }] });
  });
});
