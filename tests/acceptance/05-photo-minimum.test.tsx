import { findStop } from '@kilopost/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { fetchOrder } from '../../dev/api-client';
import {
  completeStopWithEvidence,
  createStartedOrder,
  createTestUsers,
  DELIVERY,
  PICKUP,
} from '../support/api-orders';
import { openPhone, setUpRealApi } from '../support/real-api';
import { pressButton } from '../support/render-app';
import {
  checkInAtStop,
  collectSignature,
  openOrder,
  openStop,
  takePhotos,
} from '../support/trip-steps';

const api = setUpRealApi();

describe('Photo minimum', () => {
  it('blocks completion with "1 more photo needed" after one of two photos', async () => {
    const { driver, order, pickup, delivery } = await createStartedOrder(
      await createTestUsers(api),
      { legs: [{ stops: [PICKUP, { ...DELIVERY, minPhotos: 2 }] }] },
    );
    await completeStopWithEvidence(driver, pickup);
    const device = await openPhone(driver);
    device.setPosition(delivery);
    await openOrder(order);
    await openStop(delivery);
    await checkInAtStop();
    await collectSignature('Trần Thị B');
    await takePhotos(1);

    await pressButton('Complete stop');

    expect(screen.getByText('1 more photo needed')).toBeOnTheScreen();
    expect(screen.queryByText('Complete this stop?')).not.toBeOnTheScreen();
    await waitFor(async () => {
      const savedStop = findStop(await fetchOrder(driver, order.id), delivery.id);
      expect(savedStop).toMatchObject({ status: 'arrived', photos: [{ category: 'cargo' }] });
    });
  });
});
