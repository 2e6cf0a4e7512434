import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import {
  buildOrderFields,
  createDraft,
  createPendingExpense,
  createStartedOrder,
  createTestUsers,
  DELIVERY,
  PICKUP,
  sendRawRequest,
  startTestServer,
  TEST_JPEG,
  TEST_PNG,
} from './support';
import { ROUTES } from './support/routes';

type Fields = Record<string, unknown>;

const api = await startTestServer();
afterAll(api.stop);
const users = await createTestUsers(api);

const malformedScalar = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.double(),
  fc.uuid(),
  fc.constantFrom(null, true, '', ' ', '\0', '\ud800', '%', '\\', "'; --", 'x'.repeat(3000)),
  fc.constantFrom(-1, 0, 0.5, 2 ** 31, 2 ** 53, 5e-324, 1e308),
  fc.constantFrom('0000-01-01', '2027-02-30', '1000-01-01T00:00:00+23:59', '2999-12-31T23:59:59Z'),
);
const malformedCursor = fc
  .tuple(malformedScalar, malformedScalar)
  .map(sortKey => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));
const malformedValue = fc.oneof(
  { arbitrary: malformedScalar, weight: 4 },
  fc.jsonValue({ maxDepth: 2 }),
  malformedCursor,
);

/** Creates records that accept requests, so that malformed values get past the lookups. */
async function createTargets() {
  const { order, pickup: stop } = await createStartedOrder(users, {
    legs: [{ stops: [DELIVERY, PICKUP] }],
  });
  const { order: draft } = await createDraft(users.dispatcher, buildOrderFields());
  const expense = await createPendingExpense(users);
  const pathIds: Fields = {
    orders: draft.id,
    legs: stop.legId,
    stops: stop.id,
    expenses: expense.id,
  };
  return { pathIds, parentIds: { orderId: order.id, stopId: stop.id } };
}

/** Returns the fields of all routes. Each is valid unless `overrides` replaces it. */
function buildFields(overrides: Fields): Fields {
  const time = new Date().toISOString();
  return {
    actionId: randomUUID(),
    deviceTime: time,
    id: randomUUID(),
    expectedVersion: 1,
    username: randomUUID(),
    password: 'password',
    code: '123456',
    refreshToken: 'token',
    currentPassword: 'password',
    newPassword: 'new-password',
    ...buildOrderFields({ driverId: users.driver.user.id }),
    lat: 10,
    lng: 106,
    accuracyM: 10,
    note: 'Note',
    reason: 'Reason',
    type: 'toll',
    amount: 150_000,
    spentAt: time,
    category: 'cargo',
    takenAt: time,
    recipientName: 'Recipient',
    signedAt: time,
    legs: [{ id: randomUUID(), stops: [{ ...PICKUP, id: randomUUID(), ...overrides }] }],
    ...overrides,
  };
}

/** Returns the name of every parameter and property in a part of the OpenAPI document. */
function listFieldNames(node: unknown): string[] {
  if (typeof node !== 'object' || node === null) return [];
  const { name, properties = {} } = node as { name?: unknown; properties?: object };
  const names = typeof name === 'string' ? [name] : Object.keys(properties);
  return [...names, ...Object.values(node).flatMap(listFieldNames)];
}

function toUrlText(value: unknown): string {
  return encodeURIComponent(
    typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value),
  );
}

function encodeBody(route: string, fields: Fields): RequestInit {
  if (/^(GET|DELETE)/.test(route)) return {};
  if (route !== 'POST /media')
    return { headers: { 'content-type': 'application/json' }, body: JSON.stringify(fields) };
  const body = new FormData();
  body.append('metadata', JSON.stringify(fields));
  body.append('file', new Blob([fields.kind === 'photo' ? TEST_JPEG : TEST_PNG]));
  return { body };
}

const { paths } = await (await sendRawRequest(api, '/openapi.json')).json();
let targets = await createTargets();

function getOperation(route: string) {
  const [method, template] = route.split(' ');
  return paths[template][method.toLowerCase()];
}

const callers = [
  ...[...ROUTES.public, ...ROUTES.bothRoles, ...ROUTES.driver].map(route => [route, 'driver']),
  ...[...ROUTES.bothRoles, ...ROUTES.dispatcher].map(route => [route, 'dispatcher']),
] as [string, keyof typeof users][];

/** Returns a function that sends `route` a request that is valid apart from `overrides`. */
function createSender(route: string, role: keyof typeof users) {
  const [method, template] = route.split(' ');
  const queryNames = listFieldNames(getOperation(route).parameters);

  return async (overrides: Fields) => {
    const fields = buildFields({ ...targets.parentIds, ...overrides });
    const pathId = overrides.id ?? targets.pathIds[template.split('/')[1]] ?? randomUUID();
    const query = queryNames.map(name => `${name}=${toUrlText(fields[name] ?? '')}`);
    const path = `${template.replace('{id}', toUrlText(pathId))}?${query.join('&')}`;
    const options = { method, ...encodeBody(route, fields) };
    const response = await sendRawRequest(users[role], path, options);
    // After an accepted write, the rules would refuse later values before they reach the database.
    if (response.status === 200 && method !== 'GET') targets = await createTargets();
    return response;
  };
}

it.each(callers)('%s never answers malformed fields from a %s with a 5xx', async (route, role) => {
  const { parameters, requestBody } = getOperation(route);
  const fieldName = fc.constantFrom('id', ...listFieldNames([parameters, requestBody]));
  const sendFields = createSender(route, role);

  const property = fc.asyncProperty(
    fc.dictionary(fieldName, malformedValue, { minKeys: 1, maxKeys: 2 }),
    fc.constantFrom('photo', 'signature'),
    async (overrides, kind) => {
      const response = await sendFields({ kind, ...overrides });

      expect(response.status, await response.text()).toBeLessThan(500);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 60 });
});

it.each(callers.filter(([route]) => !route.startsWith('GET')))(
  '%s never answers a malformed body from a %s with a 5xx',
  async (route, role) => {
    const [method, path] = route.replace('{id}', randomUUID()).split(' ');
    const partHeader = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

    const property = fc.asyncProperty(
      fc.constantFrom(
        'application/json',
        'text/plain',
        'multipart/form-data',
        'multipart/form-data; boundary=b',
        ';',
      ),
      fc.oneof(
        fc.json(),
        fc.uint8Array(),
        fc.constantFrom(`${partHeader}cut`, `${partHeader}\r\n--b--`, '{"__proto__":{}}'),
      ),
      async (contentType, body) => {
        const headers = { 'content-type': contentType };

        const response = await sendRawRequest(users[role], path, { method, headers, body });

        expect(response.status, await response.text()).toBeLessThan(500);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 30 });
  },
);
