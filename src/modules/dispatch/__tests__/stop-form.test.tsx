import { listStops } from '@kilopost/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createAssignedOrder,
  createTestUsers,
  DELIVERY,
  PICKUP,
  type TestUsers,
} from '../../../../tests/support/api-orders';
import {
  addNewStop,
  fillNewStop,
  startNewOrder,
  submitOrder,
} from '../../../../tests/support/dispatch-steps';
import { setUpRealApi } from '../../../../tests/support/real-api';
import { fillField, pressButton, pressControl } from '../../../../tests/support/render-app';

const api = setUpRealApi({ isResetBeforeEachTest: true });
let users: TestUsers;

beforeEach(async () => {
  users = await createTestUsers(api);
});

async function submitDraftStops() {
  const [order] = await submitOrder(users.dispatcher, 'Save as draft');
  return listStops(order);
}

describe('the stop form', () => {
  beforeEach(async () => {
    await startNewOrder(users.dispatcher);
    await fillNewStop(PICKUP);
  });

  it('starts a leg with a pickup, then a delivery that needs a signature', async () => {
    await pressButton('Save stop');
    await addNewStop(DELIVERY);

    expect(await submitDraftStops()).toMatchObject([
      { type: 'pickup', radiusM: 200, minPhotos: 1, signatureRequired: false },
      { type: 'delivery', radiusM: 200, minPhotos: 1, signatureRequired: true },
    ]);
  });

  it('changes every option of an existing stop', async () => {
    await pressButton('Save stop');
    await pressButton(PICKUP.name);
    await pressControl('radio', 'Delivery');
    await fillField('Contact role', 'Cổng kho');
    await fillField('Check-in radius (m)', '1000');
    await fillField('Minimum photos', '0');
    await pressControl('switch', 'Signature required');
    await pressButton('Save stop');

    expect(await submitDraftStops()).toMatchObject([
      {
        type: 'delivery',
        contactRole: 'Cổng kho',
        radiusM: 1000,
        minPhotos: 0,
        signatureRequired: false,
      },
    ]);
  });

  it.each([
    ['Name', ' ', 'Enter the name of the site'],
    ['Check-in radius (m)', '49', 'Enter 50 or more'],
    ['Check-in radius (m)', '1001', 'Enter 1,000 or less'],
    ['Minimum photos', '11', 'Enter 10 or less'],
    ['Minimum photos', '1.5', 'Enter a number, in digits only'],
    ['Coordinates', '', /^Enter coordinates like/],
    ['Coordinates', 'https://maps.app.goo.gl/AbC123', /^A short link holds no coordinates/],
  ])('refuses the %s %j', async (label, text, expectedMessage) => {
    await fillField(label, text);

    await pressButton('Save stop');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('shows what it read from a pasted map link', async () => {
    await fillField('Coordinates', 'https://www.google.com/maps/@10.7769,106.7009,17z');

    expect(screen.getByText('Read as 10.776900, 106.700900')).toBeOnTheScreen();
  });

  it('swaps a reversed pair on request', async () => {
    await fillField('Coordinates', '106.7009, 10.7769');

    await pressButton('Use 10.776900, 106.700900');

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('10.776900, 106.700900');
  });

  it('takes the position from a tap on the map, and keeps the other fields', async () => {
    await pressButton('Pick on the map');
    fireEvent(await screen.findByTestId('map-view'), 'press', { lat: 10.85, lng: 106.77 });
    await pressButton('Use this position');
    await pressButton('Save stop');

    expect(await submitDraftStops()).toMatchObject([
      { name: PICKUP.name, lat: 10.85, lng: 106.77 },
    ]);
  });

  it('asks before it is left unsaved', async () => {
    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('address search', () => {
  const EARLIER_PICKUP = { ...PICKUP, contactRole: 'Cổng B', radiusM: 500, minPhotos: 3 };

  beforeEach(async () => {
    await createAssignedOrder(users, { legs: [{ stops: [EARLIER_PICKUP, DELIVERY] }] });
    await startNewOrder(users.dispatcher);
    await pressButton('Add stop to leg 1');
    await screen.findByText(DELIVERY.name);
  });

  it('ignores case and diacritics', async () => {
    await fillField('Search earlier stops', 'cat lai');

    await waitFor(() => expect(screen.queryByText(DELIVERY.name)).not.toBeOnTheScreen());
    expect(screen.getByText('Cảng Cát Lái')).toBeOnTheScreen();
  });

  it('fills the whole stop in one tap', async () => {
    await pressButton(PICKUP.name);

    expect(await submitDraftStops()).toMatchObject([EARLIER_PICKUP]);
  });

  it('requires a signature when an earlier pickup is used for a delivery', async () => {
    await pressControl('radio', 'Delivery');
    await pressButton(PICKUP.name);

    expect(await submitDraftStops()).toMatchObject([{ type: 'delivery', signatureRequired: true }]);
  });

  it('replaces the address of an existing stop and keeps its type', async () => {
    await pressButton(PICKUP.name);
    await pressButton('Options for stop 1');
    await pressButton('Choose another address');
    await pressButton(DELIVERY.name);

    expect(await submitDraftStops()).toMatchObject([{ type: 'pickup', name: DELIVERY.name }]);
  });
});
