import type { Order } from '@kilopost/domain';
import type { TFunction } from 'i18next';
import {
  assignOrder,
  createDraft,
  signIn,
  type ApiCaller,
  type OrderFields,
} from '../../dev/api-client';
import { SITES } from '../../dev/seed/sites';
import { DISPATCHER_LOGIN, DRIVER_LOGIN } from '../../dev/seed/test-logins';
import { expect, test } from '../e2e/support/fixtures';
import type { Phone } from '../e2e/support/phone';
import { fetchSeededOrder, TripSteps } from '../e2e/support/trip-steps';

const HANOI_SITE = { name: 'Cửa hàng Tràng Tiền', address: 'Hà Nội', lat: 21.0251, lng: 105.8541 };

async function createAssignedOrder(api: ApiCaller, legs: OrderFields['legs']): Promise<Order> {
  const { driverId, customerName, plannedDate } = await fetchSeededOrder(api, 'Gỗ Sông Xanh');
  const dispatcher = await signIn(api, DISPATCHER_LOGIN);
  const { order } = await createDraft(dispatcher, { customerName, plannedDate, legs });
  await assignOrder(dispatcher, order.id, String(driverId));
  return order;
}

async function openMap(phone: Phone, t: TFunction, order: Order, tab: 'new' | 'active') {
  await phone.signIn(DRIVER_LOGIN);
  await phone.openTab(t(`orders.tab.${tab}`));
  await new TripSteps(phone, t).openOrder(order);
  await phone.updateSettings({ isAirplaneModeOn: true });
  await phone.pressButton(new RegExp(`^${t('orders.map')}`));
}

test('order in progress, in airplane mode', async ({ phone, t, api }) => {
  await openMap(phone, t, await fetchSeededOrder(api, 'Gỗ Sông Xanh'), 'active');
  await expect(phone.getByText(t('map.noPosition'))).toBeVisible();
  await phone.captureScreenshot('map-order');

  await phone.updateSettings({ position: 'far_from_stop' });
  await phone.pressButton(t('map.myPosition'));
  await expect(phone.getByText(t('map.noStreetMap'))).toBeVisible();
  await phone.captureScreenshot('map-my-position');
});

test('location denied', async ({ phone, t, api }) => {
  await openMap(phone, t, await fetchSeededOrder(api, 'Gỗ Sông Xanh'), 'active');
  await phone.updateSettings({ locationAccess: 'denied' });
  await phone.pressButton(t('map.myPosition'));

  await expect(phone.getByText(t('map.positionFailure.denied'))).toBeVisible();
  await phone.captureScreenshot('map-location-denied');
});

test('across the country, with two stops at one site', async ({ phone, t, api }) => {
  const order = await createAssignedOrder(api, [
    {
      stops: [
        { ...SITES.catLaiPort, type: 'pickup' },
        { ...HANOI_SITE, type: 'delivery' },
      ],
    },
    {
      stops: [
        { ...HANOI_SITE, type: 'pickup' },
        { ...SITES.catLaiPort, type: 'delivery' },
      ],
    },
  ]);
  await openMap(phone, t, order, 'new');
  const progress = t('map.progress.upcoming');
  await phone.pressButton(t('map.stopPin', { stopNumber: 3, name: HANOI_SITE.name, progress }));
  await expect(
    phone.getByText(t('map.stopOfCount', { stopNumber: 3, stopCount: 4, progress })),
  ).toBeVisible();
  await phone.captureScreenshot('map-country');

  await phone.pressButton(t('map.showRadius'));
  await phone.captureScreenshot('map-radius');
});
