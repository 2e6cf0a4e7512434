import type { Order } from '@kilopost/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../../../dev/fakes/fake-device-services';
import { buildOrder, CURRENT_TIME } from '../../../../tests/builders/order.builders';
import { openExpenseList } from '../../../../tests/support/expense-steps';
import {
  fillField,
  flushUpdates,
  pressButton,
  renderApp,
  renderDriverApp,
} from '../../../../tests/support/render-app';

/** Starts each test of the calling file at 09:00 on 8 January 2027 in Vietnam. */
export function setUpFakeClock() {
  beforeEach(() => jest.useFakeTimers({ now: CURRENT_TIME }));
  afterEach(() => jest.useRealTimers());
}

/** Starts the app as a driver, and opens the expenses of an order planned for 8 January. */
export async function renderExpenseList(orderFields: Partial<Order> = {}, tabLabel?: string) {
  const order = buildOrder(orderFields);
  const { server, device } = await renderDriverApp([order]);
  await openExpenseList(order, tabLabel);
  return { order, server, device, getServerExpenses: () => server.getOrder(order.id).expenses };
}

export async function setAirplaneMode(device: FakeDevice, isOn: boolean) {
  await act(async () => device.setAirplaneMode(isOn));
}

export async function restartApp(device: FakeDevice) {
  screen.unmount();
  await renderApp(device);
  await screen.findByLabelText('Profile');
}

/** `vietnamTime` is YYYY-MM-DDTHH:mm. */
export async function pickSpentAt(vietnamTime: string) {
  await pressButton(/^Date and time/);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(`${vietnamTime}+07:00`));
  await flushUpdates();
}

export async function takeReceiptPhoto(buttonName = 'Take a photo of the receipt') {
  await pressButton(buttonName);
  await pressButton('Take photo');
  await pressButton('Save photo');
}

export async function deleteOpenExpense() {
  await pressButton('Delete');
  await pressButton('Delete expense');
}

/** Changes the amount of the open expense and returns to the list. */
export async function editOpenExpense(amountText: string) {
  await pressButton('Edit');
  await fillField('Amount', amountText);
  await pressButton('Save expense');
  await pressButton('Back');
}
