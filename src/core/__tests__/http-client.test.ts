import { z } from 'zod';
import type { ApiServer } from '../../../dev/fakes/fake-network';
import { createFakeSyncDevice } from '../../../dev/fakes/fake-sync-device';
import { advanceTime, installFakeClock } from '../../../tests/support/sync-phone';
import { createHttpClient, emptyResponseSchema } from '../http-client';

installFakeClock();

const request = { method: 'GET', path: '/count', schema: z.object({ count: z.int() }) } as const;

function createClient(handleRequest: ApiServer['handleRequest']) {
  return createHttpClient(
    createFakeSyncDevice({ apiBaseUrl: 'https://api.test', handleRequest }).services,
  );
}

it('resolves the data of a response that matches the schema', async () => {
  const client = createClient(async () => ({ status: 200, bodyText: '{"count":4}' }));

  await expect(client.sendRequest(request)).resolves.toEqual({ count: 4 });
});

it('encodes the query and omits its empty values', async () => {
  const handleRequest = jest.fn().mockResolvedValue({ status: 204, bodyText: '' });
  const query = { searchText: 'a&b', status: null, cursor: undefined };

  await createClient(handleRequest).sendRequest({ ...request, query, schema: emptyResponseSchema });

  expect(handleRequest.mock.calls[0][0].url.href).toBe('https://api.test/count?searchText=a%26b');
});

it("rejects with the code, status and field errors of the API's error", async () => {
  const body = {
    code: 'validation_failed',
    message: 'amount is too small',
    fieldErrors: [{ path: 'amount', message: 'too small' }],
  };
  const client = createClient(async () => ({ status: 400, bodyText: JSON.stringify(body) }));

  await expect(client.sendRequest(request)).rejects.toMatchObject({ ...body, status: 400 });
});

it.each([
  [200, '<html>Sign in to Wi-Fi</html>', 'network_unreachable'],
  [200, '{"portal":true}', 'network_unreachable'],
  [401, '<html>Proxy login</html>', 'network_unreachable'],
  [404, '{"error":"no upstream"}', 'network_unreachable'],
  [502, '<html>Bad Gateway</html>', 'network_unreachable'],
  [413, '<html>Too large</html>', 'payload_too_large'],
])('treats status %i with the body %s as %s', async (status, bodyText, code) => {
  const client = createClient(async () => ({ status, bodyText }));

  await expect(client.sendRequest(request)).rejects.toMatchObject({ code });
});

it('does not take a login page for an empty response', async () => {
  const client = createClient(async () => ({ status: 200, bodyText: '<html></html>' }));

  await expect(
    client.sendRequest({ ...request, schema: emptyResponseSchema }),
  ).rejects.toMatchObject({ code: 'network_unreachable' });
});

it.each([
  [9_999, []],
  [10_000, ['network_unreachable']],
])('after %i ms without a response has rejected with %j', async (durationMs, expectedCodes) => {
  const errorCodes: string[] = [];
  const client = createClient(() => new Promise(() => undefined));

  client.sendRequest(request).catch(error => errorCodes.push(error.code));
  await advanceTime(durationMs);

  expect(errorCodes).toEqual(expectedCodes);
});
