import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import {
  acceptOrder,
  completeStop,
  createCheckIn,
  createDriver,
  createExpense,
  createExpenseWithReceipt,
  createStartedOrder,
  createTestUsers,
  deleteExpense,
  deletePhoto,
  fetchOrder,
  fetchOrderPage,
  rejectOrder,
  sendRawRequest,
  sendRequest,
  startLeg,
  startTestServer,
  TEST_JPEG,
  TEST_PNG,
  updateExpense,
  uploadPhoto,
  uploadSignature,
  createDraft,
  buildOrderFields,
  cancelOrder,
  type ApiCaller,
} from './support';
import { ROUTES } from './support/routes';

const api = await startTestServer();
afterAll(api.stop);
const users = await createTestUsers(api);

function callRoute(caller: ApiCaller, route: string) {
  const [method, path] = route.replace('{id}', randomUUID()).split(' ');
  return sendRequest(caller, method, path);
}

describe('roles', () => {
  it('the route table has every route of the OpenAPI document', async () => {
    const { paths } = await (await sendRawRequest(api, '/openapi.json')).json();

    const documentedRoutes = Object.keys(paths).flatMap(path =>
      Object.keys(paths[path]).map(method => `${method.toUpperCase()} ${path}`),
    );

    expect(Object.values(ROUTES).flat().sort()).toEqual(documentedRoutes.sort());
  });

  it.each([...ROUTES.bothRoles, ...ROUTES.driver, ...ROUTES.dispatcher])(
    '%s needs a token',
    async route => {
      await expect(callRoute(api, route)).rejects.toMatchObject({
        status: 401,
        code: 'invalid_token',
      });
    },
  );

  it.each([
    ...ROUTES.driver.map(route => [route, 'dispatcher'] as const),
    ...ROUTES.dispatcher.map(route => [route, 'driver'] as const),
  ])('%s refuses a %s', async (route, role) => {
    const request = callRoute(users[role], route);

    await expect(request).rejects.toMatchObject({ status: 403, code: 'role_forbidden' });
  });
});

describe('another driver', async () => {
  const driver = await createDriver(api);
  const { order, pickup } = await createStartedOrder(users);
  const stopId = pickup.id;
  const photoId = randomUUID();
  const { remoteUrl } = await uploadPhoto(users.driver, TEST_JPEG, { id: photoId, stopId });
  const expense = await createExpenseWithReceipt(users);

  it.each([
    ['read the order', () => fetchOrder(driver, order.id)],
    ['download a photo', () => sendRequest(driver, 'GET', remoteUrl)],
    ['download a thumbnail', () => sendRequest(driver, 'GET', `${remoteUrl}?size=thumbnail`)],
    ['download a receipt', () => sendRequest(driver, 'GET', `/media/${expense.receiptPhotoId}`)],
    ['accept', () => acceptOrder(driver, order.id)],
    ['reject', () => rejectOrder(driver, order.id, { reason: 'Not mine' })],
    ['start a leg', () => startLeg(driver, pickup.legId)],
    ['check in', () => createCheckIn(driver, pickup)],
    ['add a photo', () => uploadPhoto(driver, TEST_JPEG, { stopId })],
    ['add a receipt', () => uploadPhoto(driver, TEST_JPEG, { expenseId: expense.id })],
    ['add a signature', () => uploadSignature(driver, TEST_PNG, { stopId })],
    ['delete a photo', () => deletePhoto(driver, photoId)],
    ['complete a stop', () => completeStop(driver, stopId)],
    ['create an expense', () => createExpense(driver, order.id)],
    ['update an expense', () => updateExpense(driver, expense, { amount: 1 })],
    ['delete an expense', () => deleteExpense(driver, expense.id)],
  ])('gets 404 when trying to %s', async (_name, sendAttempt) => {
    await expect(sendAttempt()).rejects.toMatchObject({ status: 404, code: 'not_found' });
  });

  it("does not list the order by filtering on its driver's id", async () => {
    const { orders } = await fetchOrderPage(driver, { driverId: users.driver.user.id });

    expect(orders).toEqual([]);
  });
});

describe('a draft that names a driver', async () => {
  const driver = await createDriver(api);
  const fields = buildOrderFields({ driverId: driver.user.id });

  it('is not found by that driver', async () => {
    const { order } = await createDraft(users.dispatcher, fields);

    await expect(fetchOrder(driver, order.id)).rejects.toMatchObject({ status: 404 });
  });

  it('is not in his list', async () => {
    await createDraft(users.dispatcher, fields);

    expect((await fetchOrderPage(driver)).orders).toEqual([]);
  });

  it('is not in his list after its cancellation', async () => {
    const { order } = await createDraft(users.dispatcher, fields);

    await cancelOrder(users.dispatcher, order.id);

    expect((await fetchOrderPage(driver)).orders).toEqual([]);
  });
});
