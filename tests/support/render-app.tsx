import type { Order } from '@kilopost/domain';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createFakeDeviceServices } from '../../dev/fakes/fake-device-services';
import { createInMemoryServer } from '../../dev/fakes/in-memory-server';
import type { DeviceServices } from '../../src/core/services/device-services';
import { buildUser } from '../builders/order.builders';

export async function renderApp(device: { services: DeviceServices }) {
  render(<App services={device.services} />);
  await flushUpdates();
}

/** Returns a phone on which a driver is signed in, and an in-memory server that holds `orders`. */
export function createDriverPhone(orders: Order[]) {
  const server = createInMemoryServer();
  orders.forEach(order => server.putOrder(order));
  const device = createFakeDeviceServices(server);
  device.storeSession(server.createSession(buildUser()));
  return { server, device };
}

/** Starts the whole app as a signed-in driver, against an in-memory server that holds `orders`. */
export async function renderDriverApp(orders: Order[] = []) {
  const phone = createDriverPhone(orders);
  await renderApp(phone.device);
  await screen.findByLabelText('Profile');
  return phone;
}

/** Lets the promises that an event started settle inside `act`. */
export async function flushUpdates() {
  await act(async () => {});
}

export async function pressControl(role: 'button' | 'radio' | 'switch', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** A tab's accessible name is its label, followed by its badge count if it has one. */
export async function openTab(label: string) {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${label}(, \\d+)?$`)));
  await flushUpdates();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function submitSignIn(username: string, password: string) {
  await fillField('Username', username);
  await fillField('Password', password);
  await pressButton('Sign in');
}
