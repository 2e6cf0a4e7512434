import { listStops, type Order } from '@kilopost/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { createDraft, type OrderFields } from '../../../../dev/api-client';
import { updateUser } from '../../../../tests/support/api-accounts';
import {
  buildOrderFields,
  createAssignedOrder,
  createTestUsers,
  DELIVERY,
  PICKUP,
  type TestUsers,
} from '../../../../tests/support/api-orders';
import { chooseDriver, startNewOrder, submitOrder } from '../../../../tests/support/dispatch-steps';
import { openPhone, setUpRealApi } from '../../../../tests/support/real-api';
import { fillField, pressButton, pressControl } from '../../../../tests/support/render-app';

const api = setUpRealApi({ isResetBeforeEachTest: true });
let users: TestUsers;

beforeEach(async () => {
  users = await createTestUsers(api);
});

async function openDraft(fields?: Partial<OrderFields>) {
  const { order } = await createDraft(users.dispatcher, buildOrderFields(fields));
  await openPhone(users.dispatcher);
  await pressButton(order.code);
}

function listStopNames(order: Order) {
  return order.legs.map(leg => leg.stops.map(stop => stop.name));
}

describe('a new order', () => {
  it('saves as a draft with only a customer', async () => {
    await startNewOrder(users.dispatcher, '  Gỗ Sông Xanh ');

    const orders = await submitOrder(users.dispatcher, 'Save as draft');

    expect(orders).toMatchObject([{ status: 'draft', customerName: 'Gỗ Sông Xanh' }]);
  });

  it('takes the picked date as a day in Vietnam', async () => {
    await startNewOrder(users.dispatcher);
    await pressButton(/^Planned date/);
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date('2030-03-01T17:30:00Z'));

    const [order] = await submitOrder(users.dispatcher, 'Save as draft');

    expect(order.plannedDate).toBe('2030-03-02');
  });

  it.each([
    ['blank', '   ', "Enter the customer's name"],
    ['too long', 'a'.repeat(201), 'Use at most 200 characters'],
  ])('refuses a customer that is %s', async (_title, customerName, expectedMessage) => {
    await startNewOrder(users.dispatcher, customerName);

    await pressButton('Save as draft');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('between two earlier stops is assigned with only the customer typed', async () => {
    await createAssignedOrder(users);
    await startNewOrder(users.dispatcher, 'Thép Đông Phong');
    await chooseDriver(users.driver.user.fullName);
    await pressButton('Add stop to leg 1');
    await pressButton(PICKUP.name);
    await pressButton('Add stop to leg 1');
    await pressButton(DELIVERY.name);

    const [order] = await submitOrder(users.dispatcher, 'Assign');

    expect(order).toMatchObject({ customerName: 'Thép Đông Phong', status: 'assigned' });
    expect(listStops(order)).toMatchObject([PICKUP, DELIVERY]);
  });

  it('asks before it is closed unsaved', async () => {
    await startNewOrder(users.dispatcher);

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('closes once the changes are discarded', async () => {
    await startNewOrder(users.dispatcher);
    await pressButton('Close');

    await pressButton('Discard');

    expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
  });
});

describe('Assign', () => {
  it.each([
    ['Choose a driver', { driverId: null }],
    ['Add a pickup stop', { legs: [{ stops: [DELIVERY] }] }],
    ['Add a delivery stop', { legs: [{ stops: [PICKUP] }] }],
    [
      'Add a stop to leg 2, or remove the leg',
      { legs: [{ stops: [PICKUP, DELIVERY] }, { stops: [] }] },
    ],
  ])('says "%s" when that is missing', async (expectedMessage, fields) => {
    await openDraft({ driverId: users.driver.user.id, ...fields });

    await pressButton('Assign');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('refuses a driver who was disabled after the draft named him', async () => {
    await updateUser(api, users.driver.user.id, { active: false });
    await openDraft({ driverId: users.driver.user.id });

    await pressButton('Assign');

    expect(await screen.findByText("This driver's account is disabled")).toBeOnTheScreen();
  });
});

describe('a draft', () => {
  const TWO_LEGS = [{ stops: [PICKUP] }, { stops: [DELIVERY] }];

  it('shows its change on the board after a save', async () => {
    await openDraft();
    await fillField('Customer', 'Thép Đông Phong');

    await submitOrder(users.dispatcher, 'Save as draft');

    expect(await screen.findByText('Thép Đông Phong')).toBeOnTheScreen();
  });

  it('can have its driver cleared', async () => {
    await openDraft({ driverId: users.driver.user.id });
    await pressButton(/^Driver, /);
    await pressControl('radio', 'Decide later');

    const [order] = await submitOrder(users.dispatcher, 'Save as draft');

    expect(order.driverId).toBeNull();
  });

  it.each([
    ['Options for stop 2', 'Move up', [[PICKUP.name, DELIVERY.name], []]],
    ['Options for stop 1', 'Remove stop', [[], [DELIVERY.name]]],
    ['Options for leg 1', 'Move down', [[DELIVERY.name], [PICKUP.name]]],
  ])('saves the result of %s, %s', async (menuLabel, optionLabel, expectedStopNames) => {
    await openDraft({ legs: TWO_LEGS });
    await pressButton(menuLabel);
    await pressButton(optionLabel);

    const [order] = await submitOrder(users.dispatcher, 'Save as draft');

    expect(listStopNames(order)).toEqual(expectedStopNames);
  });

  it('loses a leg with stops only after a confirmation', async () => {
    await openDraft({ legs: TWO_LEGS });
    await pressButton('Options for leg 1');
    await pressButton('Remove leg');
    await screen.findByText('Its stop is removed too.');
    await pressButton('Remove leg');

    const [order] = await submitOrder(users.dispatcher, 'Save as draft');

    expect(listStopNames(order)).toEqual([[DELIVERY.name]]);
  });

  it.each([
    ['Add leg', 'An order can have at most 20 legs', Array(20).fill({ stops: [] })],
    [
      'Add stop to leg 1',
      'An order can have at most 100 stops',
      [{ stops: Array(100).fill(PICKUP) }],
    ],
  ])('answers %s at the limit with "%s"', async (buttonLabel, expectedMessage, legs) => {
    await openDraft({ legs });

    fireEvent.press(await screen.findByLabelText(buttonLabel));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    await openDraft();
    await pressButton('Delete draft');

    const orders = await submitOrder(users.dispatcher, 'Delete draft');

    expect(orders).toEqual([]);
  });
});
