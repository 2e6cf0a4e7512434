import type { Order } from '@kilopost/domain';
import { act, screen } from '@testing-library/react-native';
import { fetchOrderPage, type ApiSession, type StopFields } from '../../dev/api-client';
import { openPhone } from './real-api';
import { fillField, pressButton, pressControl } from './render-app';

/** Opens the app as `dispatcher`, on the Order monitor of `order`. */
export async function openMonitor(dispatcher: ApiSession, order: Order) {
  const device = await openPhone(dispatcher);
  await pressButton(order.code);
  await screen.findByLabelText('Order options');
  return device;
}

/** Opens the app as `dispatcher`, on an Order editor that holds only `customerName`. */
export async function startNewOrder(dispatcher: ApiSession, customerName = 'Gỗ Sông Xanh') {
  const device = await openPhone(dispatcher);
  await pressButton('New order');
  await fillField('Customer', customerName);
  return device;
}

export async function chooseDriver(fullName: string) {
  await pressButton(/^Driver, /);
  await pressControl('radio', fullName);
}

/** Goes from the Order editor to a stop form whose required fields are filled. */
export async function fillNewStop({ name, address, lat, lng }: StopFields) {
  await pressButton('Add stop to leg 1');
  await pressButton('Enter a new address');
  await fillField('Name', name);
  await fillField('Address', address);
  await fillField('Coordinates', `${lat}, ${lng}`);
}

export async function addNewStop(stop: StopFields) {
  await fillNewStop(stop);
  await pressButton('Save stop');
}

/** Saves the Order editor, waits for the board, and returns every order on the server. */
export async function submitOrder(dispatcher: ApiSession, buttonLabel: string) {
  await pressButton(buttonLabel);
  await screen.findByText('Dispatch board');
  // The board refetches in the meantime.
  const { orders } = await act(() => fetchOrderPage(dispatcher));
  return orders;
}

export async function pullToRefresh(listTestId: string) {
  const { refreshControl } = screen.getByTestId(listTestId).props;
  await act(() => refreshControl.props.onRefresh());
}
