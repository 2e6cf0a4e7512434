import { stopListSchema, type OrderPage } from '@kilopost/domain';
import { afterAll, describe, expect, it } from 'vitest';
import {
  acceptOrder,
  buildOrderFields,
  cancelOrder,
  createAssignedOrder,
  createDispatcher,
  createDraft,
  createDriver,
  fetchOrderPage,
  fetchResource,
  PICKUP,
  rejectOrder,
  sendRawRequest,
  startTestServer,
  updateUser,
  type StopFields,
  type TestOrder,
} from '../../../__tests__/support';

const api = await startTestServer();
afterAll(api.stop);
const dispatcher = await createDispatcher(api);

async function createUsers() {
  return { dispatcher, driver: await createDriver(api) };
}

function listIds({ orders }: OrderPage): string[] {
  return orders.map(order => order.id);
}

describe("a driver's list with 1 open and 32 finished orders", async () => {
  const users = await createUsers();
  const ids: string[] = [];
  while (ids.length < 33) ids.push((await createAssignedOrder(users)).order.id);
  // The oldest orders finish last, so `ids` is also the expected sequence.
  for (const id of ids.slice(1).reverse()) await cancelOrder(dispatcher, id);

  it('has the open order and the 30 most recently finished', async () => {
    expect(listIds(await fetchOrderPage(users.driver))).toEqual(ids.slice(0, 31));
  });

  it('has the other two on the last page', async () => {
    const { nextCursor } = await fetchOrderPage(users.driver);

    const page = await fetchOrderPage(users.driver, { cursor: String(nextCursor) });

    expect(listIds(page)).toEqual(ids.slice(31));
    expect(page.nextCursor).toBeNull();
  });

  it('is compressed with gzip', async () => {
    const { headers } = await sendRawRequest(users.driver, '/orders');

    expect(headers.get('content-encoding')).toBe('gzip');
  });
});

it.each<[string, number, (testOrder: TestOrder) => Promise<unknown>]>([
  ["another driver's new order", 304, async () => createAssignedOrder(await createUsers())],
  ['a new order', 200, users => createAssignedOrder(users)],
  ['an action', 200, ({ driver, order }) => acceptOrder(driver, order.id)],
  ['a new plate', 200, ({ driver }) => updateUser(api, driver.user.id, { vehiclePlate: '50H-1' })],
])("answers a driver's If-None-Match after %s with %d", async (_name, status, makeChange) => {
  const testOrder = await createAssignedOrder(await createUsers());
  const firstResponse = await sendRawRequest(testOrder.driver, '/orders');
  const headers = { 'if-none-match': String(firstResponse.headers.get('etag')) };
  await makeChange(testOrder);

  const response = await sendRawRequest(testOrder.driver, '/orders', { headers });

  expect(response.status).toBe(status);
});

describe('the dispatch board', async () => {
  const users = await createUsers();
  const { order } = await createAssignedOrder(users, {
    customerName: 'Thép Đông Á 100%',
    plannedDate: '2026-03-01',
  });
  await rejectOrder(users.driver, order.id, { reason: 'Flat tyre' });

  it.each([
    ['status', { status: 'rejected' }],
    ['driver', { driverId: users.driver.user.id }],
    ['date', { plannedDate: '2026-03-01' }],
    ['customer without diacritics', { searchText: ' THEP  dong ' }],
    ['code', { searchText: order.code.toLowerCase() }],
    ['code without its prefix', { searchText: order.code.replace('TO-', '') }],
    ['a literal percent sign', { searchText: '%' }],
    [
      'status among empty parameters',
      { status: 'rejected', driverId: '', plannedDate: '', cursor: '' },
    ],
  ])('filters by %s', async (_name, query) => {
    expect(listIds(await fetchOrderPage(dispatcher, query))).toEqual([order.id]);
  });

  it('combines filters', async () => {
    const query = { status: 'assigned', plannedDate: '2026-03-01' };

    expect(listIds(await fetchOrderPage(dispatcher, query))).toEqual([]);
  });

  it('pages by 25, latest plannedDate first, unaffected by an order added in between', async () => {
    async function createPagedDraft(plannedDate: string) {
      const fields = { customerName: 'Paged', plannedDate, legs: [] };
      return (await createDraft(dispatcher, fields)).order.id;
    }
    const latestId = await createPagedDraft('2026-05-02');
    const otherIds: string[] = [];
    while (otherIds.length < 26) otherIds.unshift(await createPagedDraft('2026-05-01'));

    const firstPage = await fetchOrderPage(dispatcher, { searchText: 'paged' });
    await createPagedDraft('2026-05-03');
    const cursor = String(firstPage.nextCursor);
    const secondPage = await fetchOrderPage(dispatcher, { searchText: 'paged', cursor });

    expect(listIds(firstPage)).toEqual([latestId, ...otherIds.slice(0, 24)]);
    expect(listIds(secondPage)).toEqual(otherIds.slice(24));
  });
});

describe('address search', () => {
  async function createDraftAt(stop: Partial<StopFields>) {
    const legs = [{ stops: [{ ...PICKUP, ...stop }] }];
    return (await createDraft(dispatcher, buildOrderFields({ legs }))).order;
  }

  async function searchStops(searchText: string) {
    const path = `/stops?${new URLSearchParams({ searchText })}`;
    return (await fetchResource(dispatcher, path, stopListSchema)).stops;
  }

  it.each(['dinh vu', 'ĐÌNH VŨ', 'hai phong'])('finds a stop by %j', async searchText => {
    const stop = { name: 'Cảng Đình Vũ', address: 'Đông Hải, Hải Phòng', contactRole: 'Cổng 2' };
    await createDraftAt(stop);

    expect(await searchStops(searchText)).toMatchObject([stop]);
  });

  it('returns the latest stop of each name and address, most recent first', async () => {
    await createDraftAt({ name: 'Kho Sóng Thần', address: 'Cổng 1', radiusM: 100 });
    await createDraftAt({ name: 'Kho Sóng Thần', address: 'Cổng 2', radiusM: 200 });
    await createDraftAt({ name: 'Kho Sóng Thần', address: 'Cổng 1', radiusM: 300 });

    expect(await searchStops('song than')).toMatchObject([{ radiusM: 300 }, { radiusM: 200 }]);
  });

  it('ignores the stops of cancelled orders', async () => {
    await createDraftAt({ name: 'Kho Long Hậu', radiusM: 100 });
    const mistakenOrder = await createDraftAt({ name: 'Kho Long Hậu', radiusM: 900 });

    await cancelOrder(dispatcher, mistakenOrder.id);

    expect(await searchStops('long hau')).toMatchObject([{ radiusM: 100 }]);
  });
});
