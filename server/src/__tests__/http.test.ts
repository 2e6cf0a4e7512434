import { afterAll, expect, it } from 'vitest';
import { createTestUsers, sendRawRequest, sendRequest, startTestServer } from './support';

const api = await startTestServer();
afterAll(api.stop);
const { driver, dispatcher } = await createTestUsers(api);

it('sets security headers', async () => {
  const { headers } = await sendRawRequest(api, '/health');

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
  });
});

it.each([
  ['/unknown', 404, 'not_found'],
  ['/orders/%E0%A4%A', 400, 'validation_failed'],
  ['/orders/not-a-uuid', 400, 'validation_failed'],
  ['/orders?cursor=abc', 400, 'validation_failed'],
])('answers GET %s with %d %s', async (path, status, code) => {
  await expect(sendRequest(driver, 'GET', path)).rejects.toMatchObject({ status, code });
});

it.each([
  ['application/json', '{"amount":'],
  ['application/json', ''],
  ['application/xml', '<expense/>'],
])('refuses the %s body %j as validation_failed', async (contentType, body) => {
  const headers = { 'content-type': contentType };

  const response = await sendRawRequest(driver, '/expenses', { method: 'POST', headers, body });

  expect(await response.json()).toMatchObject({ code: 'validation_failed' });
});

it('refuses a JSON body over 1 MB and names the limit', async () => {
  const request = sendRequest(dispatcher, 'POST', '/orders', {
    cargoNote: 'x'.repeat(1024 * 1024),
  });

  await expect(request).rejects.toMatchObject({
    status: 413,
    code: 'payload_too_large',
    message: expect.stringContaining('1048576 bytes'),
  });
});

it('lists drivers without dispatchers and without private columns', async () => {
  const body = await sendRequest(dispatcher, 'GET', '/drivers');

  expect(body).toEqual({ drivers: [driver.user] });
});
