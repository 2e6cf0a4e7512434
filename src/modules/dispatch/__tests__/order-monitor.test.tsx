import { listStops, toVietnamTime } from '@kilopost/domain';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createCheckIn,
  createExpense,
  rejectOrder,
  uploadPhoto,
  uploadSignature,
} from '../../../../dev/api-client';
import { offsetNorth } from '../../../../tests/builders/order.builders';
import { TEST_JPEG, TEST_PNG } from '../../../../tests/support/api-images';
import {
  completeStopWithEvidence,
  createAssignedOrder,
  createStartedOrder,
  createTestUsers,
  DELIVERY,
  PICKUP,
  type TestOrder,
} from '../../../../tests/support/api-orders';
import { openMonitor, submitOrder } from '../../../../tests/support/dispatch-steps';
import { findExpenseRow } from '../../../../tests/support/expense-steps';
import { failNextRequest } from '../../../../tests/support/network-faults';
import { setUpRealApi } from '../../../../tests/support/real-api';
import { pressButton, pressControl } from '../../../../tests/support/render-app';

const api = setUpRealApi({ isResetBeforeEachTest: true });
let trip: TestOrder;

beforeEach(async () => {
  trip = await createStartedOrder(await createTestUsers(api));
});

function openTripMonitor() {
  return openMonitor(trip.dispatcher, trip.order);
}

async function requestCancellation() {
  await pressButton('Order options');
  await pressButton('Cancel order');
}

describe('a check-in', () => {
  it('shows its distance and accuracy', async () => {
    await createCheckIn(trip.driver, trip.pickup, {
      ...offsetNorth(trip.pickup, 35),
      accuracyM: 12,
    });

    await openTripMonitor();

    expect(screen.getByText('35 m away · accuracy 12 m')).toBeOnTheScreen();
  });

  it("shows the phone's time apart from the server's", async () => {
    const { serverTime } = await createCheckIn(trip.driver, trip.pickup, {
      deviceTime: '2020-03-05T07:20:00+07:00',
    });

    await openTripMonitor();

    expect(screen.getByText(/^Checked in/)).toHaveTextContent(
      new RegExp(`^Checked in 5 Mar 2020 07:20 · received .+ ${toVietnamTime(serverTime)}$`),
    );
  });

  it.each([
    ['Mocked position', { isMocked: true }],
    ['Poor GPS accuracy', { accuracyM: 101 }],
  ])('is flagged "%s" for %j', async (expectedFlag, fields) => {
    await createCheckIn(trip.driver, trip.pickup, fields);

    await openTripMonitor();

    expect(screen.getByText(expectedFlag)).toBeOnTheScreen();
  });

  it('has no flag in range at an accuracy of 100 m', async () => {
    await createCheckIn(trip.driver, trip.pickup, { accuracyM: 100 });

    await openTripMonitor();

    expect(screen.queryByText(/Out of range|Mocked|Poor GPS/)).not.toBeOnTheScreen();
  });

  it('opens on the map against its stop', async () => {
    await createCheckIn(trip.driver, trip.pickup, {
      ...offsetNorth(trip.pickup, 800),
      note: 'Gate',
    });
    await openTripMonitor();

    await pressButton(`Show ${PICKUP.name} on the map`);

    expect(await screen.findByText(/^800 m from the stop/)).toBeOnTheScreen();
  });
});

describe('a stop', () => {
  it('says what it is waiting for while it is current', async () => {
    await completeStopWithEvidence(trip.driver, trip.pickup);

    await openTripMonitor();

    expect(
      screen.getByText('Waiting for the check-in, 1 photo and the signature'),
    ).toBeOnTheScreen();
  });

  it('opens a photo with its caption and position', async () => {
    const fields = { stopId: trip.pickup.id, caption: 'Seal 4471', lat: 10.76, lng: 106.79 };
    await uploadPhoto(trip.driver, TEST_JPEG, { ...fields, category: 'seal' });
    await openTripMonitor();

    await pressButton('View picture: Seal');

    expect(await screen.findByText('Seal 4471')).toBeOnTheScreen();
    expect(screen.getByText('10.760000, 106.790000')).toBeOnTheScreen();
  });

  it('shows the recipient and the quantity of its signature', async () => {
    await completeStopWithEvidence(trip.driver, trip.pickup);
    await uploadSignature(trip.driver, TEST_PNG, {
      stopId: trip.delivery.id,
      recipientName: 'Đặng Thu Hà',
      quantity: 1200.5,
    });

    await openTripMonitor();

    expect(screen.getByText('Signed by Đặng Thu Hà')).toBeOnTheScreen();
    expect(screen.getByText('Delivered quantity: 1,200.5')).toBeOnTheScreen();
  });
});

describe('an expense', () => {
  it('loses its Approve button once it is approved here', async () => {
    await createExpense(trip.driver, trip.order.id, { type: 'toll', amount: 150_000 });
    await openTripMonitor();
    await pressControl('radio', 'Expenses · 1');

    await pressButton(/^Approve Toll/);
    await pressButton(/^Approve 150,000/);

    await waitFor(async () => expect(await findExpenseRow('Toll')).toHaveTextContent(/Approved/));
    expect(screen.queryByLabelText(/^Approve Toll/)).not.toBeOnTheScreen();
  });
});

describe('Cancel order', () => {
  it('warns that unsynced work will be refused', async () => {
    await openTripMonitor();

    await requestCancellation();

    expect(
      screen.getByText(/hasn't synced yet, expenses included, will be refused/),
    ).toBeOnTheScreen();
  });

  it('shows the order as cancelled after the confirmation', async () => {
    await openTripMonitor();
    await requestCancellation();

    await pressButton('Cancel order');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('succeeds on a retry after its response was lost', async () => {
    await openTripMonitor();
    failNextRequest(/\/cancel$/, 'lost_response');
    await requestCancellation();
    await pressButton('Cancel order');
    await screen.findByText("Couldn't cancel the order. Can't reach the server");

    await requestCancellation();
    await pressButton('Cancel order');

    expect(await screen.findByText(`${trip.order.code} cancelled`)).toBeOnTheScreen();
  });

  it('is not offered for a completed order', async () => {
    await completeStopWithEvidence(trip.driver, trip.pickup);
    await completeStopWithEvidence(trip.driver, trip.delivery);
    await openTripMonitor();

    await pressButton('Order options');

    expect(screen.getByText('Duplicate')).toBeOnTheScreen();
    expect(screen.queryByText('Cancel order')).not.toBeOnTheScreen();
  });
});

describe('Duplicate', () => {
  it('assigns a second order with the same stops and driver', async () => {
    await openTripMonitor();
    await pressButton('Order options');
    await pressButton('Duplicate');

    const [copy, original] = await submitOrder(trip.dispatcher, 'Assign');

    expect(original).toEqual(trip.order);
    expect(copy).toMatchObject({ status: 'assigned', driverId: trip.driver.user.id });
    expect(listStops(copy)).toMatchObject([PICKUP, DELIVERY]);
  });

  it('is the main action of a rejected order, and asks for a driver again', async () => {
    const { order } = await createAssignedOrder(trip);
    await rejectOrder(trip.driver, order.id, { reason: 'Truck is in the garage' });
    await openMonitor(trip.dispatcher, order);

    await pressButton('Duplicate');

    expect(await screen.findByLabelText('Driver, Choose')).toBeOnTheScreen();
  });
});
