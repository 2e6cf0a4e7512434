import { getMediaUrl, listMediaIds, listStops } from '@kilopost/domain';
import sharp from 'sharp';
import { fetchOrder, sendRawRequest, signIn, type ApiCaller } from '../../dev/api-client';
import { DISPATCHER_LOGIN, DRIVER_LOGIN } from '../../dev/seed/test-logins';
import { expect, test } from './support/fixtures';
import { fetchSeededOrder, TripSteps } from './support/trip-steps';

/** Downloads a photo or a signature, and returns the format of its content. */
async function fetchImageFormat(caller: ApiCaller, mediaId: string): Promise<string> {
  const response = await sendRawRequest(caller, getMediaUrl(mediaId));
  const { format } = await sharp(await response.arrayBuffer()).metadata();
  return format;
}

test('a two-leg trip, partly offline and across a restart, reaches the server complete', async ({
  phone,
  t,
  api,
}) => {
  test.slow();
  const trip = new TripSteps(phone, t);
  const order = await fetchSeededOrder(api, 'Điện máy Sao Mai');
  const [firstPickup, firstDelivery, secondPickup, secondDelivery] = listStops(order);
  const dispatcher = await signIn(api, DISPATCHER_LOGIN);

  await test.step('accept the order and complete the first stop online', async () => {
    await phone.signIn(DRIVER_LOGIN);
    await phone.openTab('New');
    await trip.openOrder(order);
    await trip.acceptOrder();
    await trip.startLeg(1);
    await trip.completeStop(firstPickup);
    await expect(phone.getByText('Not synced')).toBeHidden();
  });

  await test.step('finish leg 1 and start leg 2 in airplane mode', async () => {
    await phone.updateSettings({ isAirplaneModeOn: true });
    await trip.openNextStop();
    await trip.completeStop(firstDelivery);
    await trip.startLeg(2);
    await trip.completeStop(secondPickup);
  });

  await test.step('restart the app and finish the order, still offline', async () => {
    await phone.restartApp();
    await expect(phone.getByText('9 items not synced')).toBeVisible();
    await trip.openOrder(order);
    await trip.openNextStop();
    await trip.completeStop(secondDelivery);
    await expect(phone.getByText('All stops are done')).toBeVisible();
    expect((await fetchOrder(dispatcher, order.id)).legs[0].status).toBe('in_progress');
  });

  await test.step('reconnect', async () => {
    await phone.updateSettings({ isAirplaneModeOn: false });
    await expect(phone.getByText('Not synced')).toBeHidden();
  });

  const savedOrder = await fetchOrder(dispatcher, order.id);
  const checkIn = { inRange: true };
  const photo = { category: 'cargo' };
  const signature = { recipientName: 'Trần Thị Bích', quantity: 22 };
  const pickup = { checkIn, photos: [photo], signature: null };
  const delivery = { checkIn, photos: [photo, photo], signature };
  expect(savedOrder.status).toBe('completed');
  expect(listStops(savedOrder)).toMatchObject([pickup, delivery, pickup, delivery]);

  const imageFormats = await Promise.all(
    listMediaIds(savedOrder).map(mediaId => fetchImageFormat(dispatcher, mediaId)),
  );
  expect(imageFormats).toEqual([...Array(6).fill('jpeg'), 'png', 'png']);
});

test.describe('on a 360 by 640 phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('the signature pad keeps its size when messages appear and the window shrinks', async ({
    phone,
    t,
    api,
  }) => {
    const trip = new TripSteps(phone, t);
    await phone.signIn(DRIVER_LOGIN);
    await trip.openOrder(await fetchSeededOrder(api, 'Gỗ Sông Xanh'));
    await trip.openNextStop();
    await trip.openTask('signature');
    await phone.drawSignature();
    const pad = phone.page.getByTestId('signature-canvas');
    const { width, height } = await pad.boundingBox();

    await phone.fillField('Delivered quantity', '1.200');
    await phone.pressButton('Save signature');
    await expect(phone.getByText("Enter the recipient's name")).toBeVisible();
    await phone.page.setViewportSize({ width: 360, height: 380 });

    expect(await pad.boundingBox()).toMatchObject({ width, height });
  });
});
