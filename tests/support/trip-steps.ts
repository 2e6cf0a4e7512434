import type { Order, Stop } from '@kilopost/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildOrderInProgress } from '../builders/order.builders';
import { fillField, pressButton, renderDriverApp } from './render-app';

/** The order must be in the open tab. */
export function openOrder({ code }: Pick<Order, 'code'>) {
  return pressButton(code);
}

/** Opens a stop from Order detail. */
export function openStop({ name }: Pick<Stop, 'name'>) {
  return pressButton(name);
}

/** Starts the app on the Stop screen of `stop`, the first stop of a leg in progress. */
export async function renderCurrentStop(stop: Stop, laterStops: Stop[] = []) {
  const order = buildOrderInProgress([stop, ...laterStops]);
  const { server, device } = await renderDriverApp([order]);
  await openOrder(order);
  await openStop(stop);
  const getServerStop = () => server.getOrder(order.id).legs[0].stops[0];
  return { server, device, order, getServerStop };
}

/** From the Stop screen and back to it. The device must have a position in range. */
export async function checkInAtStop() {
  await pressButton('Check in');
  await pressButton('Done');
}

/** From the Stop screen and back to it. */
export async function takePhotos(photoCount: number) {
  await pressButton('Photos');
  for (let index = 0; index < photoCount; index++) {
    await pressButton('Take photo');
    await pressButton('Save photo');
  }
  await pressButton('Done');
}

export async function drawSignature() {
  fireEvent.press(await screen.findByTestId('signature-pad'));
}

/** From the Stop screen and back to it. */
export async function collectSignature(recipientName: string) {
  await pressButton('Signature');
  await fillField('Recipient name', recipientName);
  await drawSignature();
  await pressButton('Save signature');
}

/** From the Stop screen to Order detail. */
export async function confirmStopCompletion() {
  await pressButton('Complete stop');
  await pressButton('Yes, complete');
}
