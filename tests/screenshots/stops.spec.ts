import { DRIVER_LOGIN } from '../../dev/seed/test-logins';
import { POSITION_TIMEOUT_MS } from '../../src/shared/location/read-fresh-position';
import { expect, test } from '../e2e/support/fixtures';
import { fetchSeededOrder, TripSteps } from '../e2e/support/trip-steps';

const AFTER_POSITION_TIMEOUT = { timeout: POSITION_TIMEOUT_MS * 2 };

let trip: TripSteps;

test.beforeEach(async ({ phone, t, api }) => {
  trip = new TripSteps(phone, t);
  await phone.signIn(DRIVER_LOGIN);
  await trip.openOrder(await fetchSeededOrder(api, 'Gỗ Sông Xanh'));
});

test('completed stop', async ({ phone, t }) => {
  await phone.pressButton(/Cát Lái/);

  await expect(phone.getByText(t('stops.checkIn.outOfRange'))).toBeVisible();
  await phone.captureScreenshot('stops-stop-completed');
});

test('upcoming stop', async ({ phone, t }) => {
  await phone.pressButton(/Phú Hữu/);

  await expect(phone.getByText(t('stops.toDo'))).toBeVisible();
  await phone.captureScreenshot('stops-stop-upcoming');
});

test.describe('current stop', () => {
  test.beforeEach(() => trip.openNextStop());

  test('from arrival to completion, offline', async ({ phone, t }) => {
    await phone.updateSettings({ isAirplaneModeOn: true, position: 'near_stop' });
    await phone.captureScreenshot('stops-stop-current');

    await trip.checkInAtStop();
    await trip.takePhotos(1);
    await phone.pressButton(t('stops.completion.complete'));
    await phone.captureScreenshot('stops-stop-missing');

    await trip.takePhotos(1);
    await trip.collectSignature();
    await phone.captureScreenshot('stops-stop-ready');

    await phone.pressButton(t('stops.completion.complete'));
    await expect(phone.getButton(t('stops.completion.confirm'))).toBeInViewport();
    await phone.captureScreenshot('stops-stop-confirmation');
  });

  test('check-in in range', async ({ phone, t }) => {
    await phone.updateSettings({ position: 'near_stop' });
    await trip.openTask('checkIn');

    await expect(phone.getButton(t('common.done'))).toBeVisible();
    await phone.captureScreenshot('stops-check-in-in-range');
  });

  test('check-in out of range', async ({ phone, t }) => {
    await phone.updateSettings({ position: 'far_from_stop' });
    await trip.openTask('checkIn');
    await expect(phone.getByText(t('stops.checkIn.outOfRange'))).toBeVisible();
    await phone.captureScreenshot('stops-check-in-out-of-range');

    await phone.pressButton(t('stops.checkIn.saveOutOfRange'));
    await expect(phone.getByText(t('stops.checkIn.noteRequired'))).toBeInViewport();
    await phone.captureScreenshot('stops-check-in-note-required');
  });

  test('check-in with poor accuracy', async ({ phone, t }) => {
    await phone.updateSettings({ position: 'poor_accuracy' });
    await trip.openTask('checkIn');
    await phone.captureScreenshot('stops-check-in-reading');

    const warning = phone.getByText(t('stops.checkIn.poorAccuracyTitle'));
    await expect(warning).toBeVisible(AFTER_POSITION_TIMEOUT);
    await phone.captureScreenshot('stops-check-in-poor-accuracy');
  });

  test('check-in without a fix', async ({ phone, t }) => {
    await phone.updateSettings({ position: 'no_fix' });
    await trip.openTask('checkIn');

    await expect(phone.getButton(t('common.retry'))).toBeVisible(AFTER_POSITION_TIMEOUT);
    await phone.captureScreenshot('stops-check-in-no-fix');
  });

  test('check-in before the first location prompt', async ({ phone, t }) => {
    await phone.updateSettings({ locationAccess: 'requestable' });
    await trip.openTask('checkIn');

    await expect(phone.getButton(t('common.continue'))).toBeInViewport();
    await phone.captureScreenshot('stops-check-in-statement');
  });

  for (const locationAccess of ['denied', 'services_off', 'approximate'] as const) {
    test(`check-in with location access ${locationAccess}`, async ({ phone, t }) => {
      await phone.updateSettings({ locationAccess });
      await trip.openTask('checkIn');

      await expect(phone.getByText(t(`stops.checkIn.accessTitle.${locationAccess}`))).toBeVisible();
      await phone.captureScreenshot(`stops-check-in-${locationAccess.replace('_', '-')}`);
    });
  }

  test('camera', async ({ phone, t }) => {
    await trip.takePhotos(1);
    await trip.openTask('photos');
    await expect(phone.getByText(t('camera.viewfinderStamp.withPosition'))).toBeVisible();
    await phone.captureScreenshot('stops-camera-viewfinder');

    await phone.pressButton(t('camera.takePhoto'));
    await phone.page.getByRole('radio', { name: t('common.photoCategory.seal') }).click();
    await phone.captureScreenshot('stops-camera-review');
  });

  test('camera denied', async ({ phone, t }) => {
    await phone.updateSettings({ cameraAccess: 'denied' });
    await trip.openTask('photos');

    await expect(phone.getByText(t('camera.deniedTitle'))).toBeVisible();
    await phone.captureScreenshot('stops-camera-denied');
  });

  test('signature', async ({ phone, t }) => {
    await trip.openTask('signature');
    await phone.fillField(t('stops.signature.quantity'), '1.200');
    await phone.pressButton(t('stops.signature.save'));
    await expect(phone.getByText(t('stops.signature.required'))).toBeVisible();
    await phone.captureScreenshot('stops-signature-errors');

    await phone.fillField(t('stops.signature.recipientName'), 'Trần Thị Bích');
    await phone.fillField(t('stops.signature.quantity'), '22');
    await phone.drawSignature();
    await phone.captureScreenshot('stops-signature-signed');
  });
});
