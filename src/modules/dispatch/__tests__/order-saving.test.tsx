import type { Order } from '@kilopost/domain';
import { screen } from '@testing-library/react-native';
import {
  assignOrder,
  createDraft,
  fetchOrder,
  sendDelete,
  sendWrite,
  type ApiSession,
} from '../../../../dev/api-client';
import { createDispatcher } from '../../../../tests/support/api-accounts';
import {
  buildOrderFields,
  createTestUsers,
  DELIVERY,
  PICKUP,
  type TestUsers,
} from '../../../../tests/support/api-orders';
import {
  addNewStop,
  chooseDriver,
  startNewOrder,
  submitOrder,
} from '../../../../tests/support/dispatch-steps';
import { failNextRequest } from '../../../../tests/support/network-faults';
import { openPhone, setUpRealApi } from '../../../../tests/support/real-api';
import { fillField, pressButton } from '../../../../tests/support/render-app';

const ROUTES = { create: /^POST \/orders$/, update: /^PUT \/orders\//, assign: /\/assign$/ };

const api = setUpRealApi({ isResetBeforeEachTest: true });
let users: TestUsers;

beforeEach(async () => {
  users = await createTestUsers(api);
});

async function submitWithFault(
  request: keyof typeof ROUTES,
  fault: 'lost_request' | 'lost_response',
) {
  failNextRequest(ROUTES[request], fault);
  await pressButton('Assign');
  await screen.findByText("Can't reach the server");
}

describe('retrying a new order', () => {
  beforeEach(async () => {
    await startNewOrder(users.dispatcher, 'First name');
    await chooseDriver(users.driver.user.fullName);
    await addNewStop(PICKUP);
    await addNewStop(DELIVERY);
  });

  it.each([
    ['create', 'lost_request'],
    ['create', 'lost_response'],
    ['assign', 'lost_request'],
    ['assign', 'lost_response'],
  ] as const)('assigns one order after the %s had a %s', async (request, fault) => {
    await submitWithFault(request, fault);

    const orders = await submitOrder(users.dispatcher, 'Assign');

    expect(orders).toMatchObject([{ status: 'assigned', customerName: 'First name' }]);
  });

  it.each([
    ['create', 'lost_request'],
    ['create', 'lost_response'],
    ['assign', 'lost_request'],
  ] as const)('includes an edit made after the %s had a %s', async (request, fault) => {
    await submitWithFault(request, fault);
    await fillField('Customer', 'Second name');

    const orders = await submitOrder(users.dispatcher, 'Assign');

    expect(orders).toMatchObject([{ status: 'assigned', customerName: 'Second name' }]);
  });

  it('says that an edit came too late when the unanswered assign had succeeded', async () => {
    await submitWithFault('assign', 'lost_response');
    await fillField('Customer', 'Second name');

    await pressButton('Assign');

    expect(await screen.findByText(/^Its status is now "Assigned"/)).toBeOnTheScreen();
  });
});

describe('saving an edited draft', () => {
  let draft: Order;
  let colleague: ApiSession;

  beforeEach(async () => {
    colleague = await createDispatcher(api);
    const fields = buildOrderFields({ driverId: users.driver.user.id });
    draft = (await createDraft(colleague, fields)).order;
    await openPhone(users.dispatcher);
    await pressButton(draft.code);
    await fillField('Customer', 'My name');
  });

  it("does not take its own unanswered update for a colleague's change", async () => {
    await submitWithFault('update', 'lost_response');
    await fillField('Customer', 'My second name');

    const orders = await submitOrder(users.dispatcher, 'Assign');

    expect(orders).toMatchObject([{ status: 'assigned', customerName: 'My second name' }]);
  });

  describe('that a colleague has changed', () => {
    beforeEach(async () => {
      const body = { ...draft, customerName: 'Their name', expectedVersion: draft.version };
      await sendWrite(colleague, 'PUT', `/orders/${draft.id}`, body);
      await pressButton('Assign');
      await screen.findByText('Another dispatcher changed this draft');
    });

    it('shows the current draft and saves nothing', async () => {
      expect(screen.getByText('Their name')).toBeOnTheScreen();
      expect(await fetchOrder(colleague, draft.id)).toMatchObject({
        status: 'draft',
        customerName: 'Their name',
      });
    });

    it("can continue from the colleague's version", async () => {
      await pressButton('Continue from this version');

      const orders = await submitOrder(users.dispatcher, 'Assign');

      expect(orders).toMatchObject([{ status: 'assigned', customerName: 'Their name' }]);
    });

    it("can replace the colleague's version", async () => {
      const orders = await submitOrder(users.dispatcher, 'Replace it with mine');

      expect(orders).toMatchObject([{ status: 'assigned', customerName: 'My name' }]);
    });
  });

  it('leads to the monitor when a colleague has assigned it', async () => {
    await assignOrder(colleague, draft.id, users.driver.user.id);
    await pressButton('Assign');

    await pressButton('Open order');

    expect(await screen.findByLabelText('Order options')).toBeOnTheScreen();
    expect(await screen.findByText('Assigned')).toBeOnTheScreen();
  });

  it('offers a new order when a colleague has deleted it', async () => {
    await sendDelete(colleague, `/orders/${draft.id}`);
    await pressButton('Assign');

    const orders = await submitOrder(users.dispatcher, 'Save as a new order');

    expect(orders).toMatchObject([{ status: 'assigned', customerName: 'My name' }]);
  });
});
