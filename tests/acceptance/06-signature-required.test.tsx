import { screen, waitFor } from '@testing-library/react-native';
import { createCheckIn, fetchOrder, uploadPhoto } from '../../dev/api-client';
import { TEST_JPEG } from '../support/api-images';
import {
  completeStopWithEvidence,
  createStartedOrder,
  createTestUsers,
} from '../support/api-orders';
import { openPhone, setUpRealApi } from '../support/real-api';
import { pressButton } from '../support/render-app';
import {
  collectSignature,
  confirmStopCompletion,
  openOrder,
  openStop,
} from '../support/trip-steps';

const api = setUpRealApi();

/** Opens the last stop of an order: a delivery that has its check-in and its photo. */
async function openUnsignedDelivery() {
  const { driver, order, pickup, delivery } = await createStartedOrder(await createTestUsers(api));
  await completeStopWithEvidence(driver, pickup);
  await createCheckIn(driver, delivery);
  await uploadPhoto(driver, TEST_JPEG, { stopId: delivery.id });
  await openPhone(driver);
  await openOrder(order);
  await openStop(delivery);
  return { driver, order };
}

describe('Signature required', () => {
  it('blocks completion without a signature', async () => {
    await openUnsignedDelivery();

    await pressButton('Complete stop');

    expect(screen.getByText('Signature needed')).toBeOnTheScreen();
    expect(screen.queryByText('Complete this stop?')).not.toBeOnTheScreen();
  });

  it('completes the stop, the leg and the order after the recipient signs', async () => {
    const { driver, order } = await openUnsignedDelivery();

    await collectSignature('Trần Thị B');
    await confirmStopCompletion();

    const signedStop = { status: 'completed', signature: { recipientName: 'Trần Thị B' } };
    await waitFor(async () => {
      expect(await fetchOrder(driver, order.id)).toMatchObject({
        status: 'completed',
        legs: [{ status: 'completed', stops: [{ status: 'completed' }, signedStop] }],
      });
    });
  });
});
