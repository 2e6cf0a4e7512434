import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { buildPhoto, buildStop } from '../../../../tests/builders/order.builders';
import { fillField, pressButton, pressControl } from '../../../../tests/support/render-app';
import { renderCurrentStop, takePhotos } from '../../../../tests/support/trip-steps';

async function openCamera(stop = buildStop({ minPhotos: 2 })) {
  const phone = await renderCurrentStop(stop);
  phone.device.setPosition({ lat: 10.76, lng: 106.79 });
  await pressButton('Photos');
  return phone;
}

/** The fake camera is ready, and the shutter enabled, exactly while the camera is active. */
function getShutter() {
  return screen.getByLabelText('Take photo', { includeHiddenElements: true });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a saved photo', () => {
  it('has the selected category and the caption', async () => {
    const { getServerStop } = await openCamera();
    await pressButton('Take photo');

    await pressControl('radio', 'Damage');
    await fillField('Caption', ' Thùng bị móp ');
    await pressButton('Save photo');

    await waitFor(() =>
      expect(getServerStop().photos).toMatchObject([
        { category: 'damage', caption: 'Thùng bị móp' },
      ]),
    );
  });

  it('has the time of the shutter, not of the save', async () => {
    const { getServerStop } = await openCamera();
    await pressButton('Take photo');
    const takenAt = new Date().toISOString();

    await act(() => jest.advanceTimersByTimeAsync(40_000));
    await pressButton('Save photo');

    await waitFor(() => expect(getServerStop().photos).toMatchObject([{ takenAt }]));
  });

  it('has the latest position that was read while the camera stayed open', async () => {
    const { device, getServerStop } = await openCamera();
    device.setPosition({ lat: 10.77, lng: 106.8 });
    await act(() => jest.advanceTimersByTimeAsync(15_000));

    await pressButton('Take photo');
    await pressButton('Save photo');

    await waitFor(() => expect(getServerStop().photos).toMatchObject([{ lat: 10.77, lng: 106.8 }]));
  });

  it('has no position when the shutter comes before the first fix', async () => {
    const { device, getServerStop } = await renderCurrentStop(buildStop());
    device.setPosition(null);

    await takePhotos(1);

    await waitFor(() => expect(getServerStop().photos).toMatchObject([{ lat: null, lng: null }]));
  });

  it.each(['denied', 'approximate'] as const)('has no position with location %s', async access => {
    const { device, getServerStop } = await renderCurrentStop(buildStop());
    device.setPosition({ lat: 10.76, lng: 106.79 });
    device.setLocationAccess(access);

    await takePhotos(1);

    await waitFor(() => expect(getServerStop().photos).toMatchObject([{ lat: null, lng: null }]));
  });

  it('passes its category, but not its caption, to the next photo', async () => {
    await openCamera();
    await pressButton('Take photo');
    await pressControl('radio', 'Damage');
    await fillField('Caption', 'Thùng bị móp');
    await pressButton('Save photo');

    await pressButton('Take photo');

    expect(screen.getByRole('radio', { name: 'Damage' })).toBeChecked();
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('');
  });

  it('is deleted from the strip after a confirmation', async () => {
    const photos = [buildPhoto(), buildPhoto()];
    const { getServerStop } = await openCamera(buildStop({ photos }));

    await pressButton('Delete photo 1');
    await pressButton('Delete photo');

    await waitFor(() => expect(getServerStop().photos).toMatchObject([{ id: photos[1].id }]));
  });
});

describe('the review step', () => {
  it('saves nothing on Retake', async () => {
    await openCamera();
    await pressButton('Take photo');

    await pressButton('Retake');

    expect(screen.getByRole('heading', { name: '0 of 2 photos' })).toBeOnTheScreen();
  });

  it('asks before closing discards the photo', async () => {
    await openCamera();
    await pressButton('Take photo');

    await pressButton('Close');

    expect(screen.getByText('Discard this photo?')).toBeOnTheScreen();
  });

  it('refuses a caption of 501 characters', async () => {
    await openCamera();
    await pressButton('Take photo');

    await fillField('Caption', 'a'.repeat(501));
    await pressButton('Save photo');

    expect(await screen.findByText('Use at most 500 characters')).toBeOnTheScreen();
  });

  it('keeps the photo and its caption when the storage write fails', async () => {
    const { device } = await openCamera();
    await pressButton('Take photo');
    await fillField('Caption', 'Seal 0042');
    device.storage.setWritesFailing(true);

    await pressButton('Save photo');

    expect(await screen.findByText(/^Couldn't save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('The photo you just took')).toBeOnTheScreen();
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Seal 0042');
  });
});

describe('the camera', () => {
  it('turns the torch on', async () => {
    await openCamera();

    await pressButton('Turn the torch on');

    expect(screen.getByTestId('camera-view')).toBeSelected();
  });

  it('is released in the background', async () => {
    const { device } = await openCamera();

    act(() => device.setForeground(false));

    expect(getShutter()).toBeDisabled();
  });

  it('reads no position in the background', async () => {
    const { device } = await openCamera();
    act(() => device.setForeground(false));

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(device.getPositionReadCount()).toBe(1);
  });

  it('is released while the picture viewer covers it', async () => {
    await openCamera(buildStop({ photos: [buildPhoto({ category: 'seal' })] }));

    await pressButton('View picture: Seal');

    expect(getShutter()).toBeDisabled();
  });

  it('takes no 31st photo', async () => {
    await openCamera(buildStop({ photos: Array.from({ length: 30 }, () => buildPhoto()) }));

    expect(screen.getByText(/at most 30 photos/)).toBeOnTheScreen();
    expect(getShutter()).toBeDisabled();
  });

  it('says so when the photo file cannot be written', async () => {
    const { device } = await openCamera();
    device.storage.setWritesFailing(true);

    await pressButton('Take photo');

    expect(await screen.findByText(/^Couldn't take the photo/)).toBeOnTheScreen();
  });

  it('starts again on Retry after a camera error', async () => {
    await openCamera();
    fireEvent(screen.getByTestId('camera-view'), 'error', new Error('camera is in use'));

    await pressButton('Retry');

    expect(getShutter()).toBeEnabled();
  });
});

describe('on Android', () => {
  afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('the back button asks before it discards the photo under review', async () => {
    await renderCurrentStop(buildStop());
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Photos');
    await pressButton('Take photo');
    const [, pressBackButton] = addListenerSpy.mock.lastCall;

    await act(async () => pressBackButton());

    expect(screen.getByText('Discard this photo?')).toBeOnTheScreen();
  });
});

describe('a refused camera prompt', () => {
  async function refuseCameraPrompt() {
    const { device } = await renderCurrentStop(buildStop());
    device.setCameraAccess('requestable', 'denied');
    await pressButton('Photos');
    await screen.findByText('Camera access is off');
    return device;
  }

  it('leaves Settings as the only way to a photo', async () => {
    await refuseCameraPrompt();

    const buttonLabels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);

    expect(buttonLabels).toEqual(['Close', 'Open settings']);
  });

  it('is checked again when the driver returns from Settings', async () => {
    const device = await refuseCameraPrompt();
    await pressButton('Open settings');
    device.setCameraAccess('granted');

    await act(async () => device.setForeground(true));

    expect(device.openedSettings).toEqual(['app']);
    expect(getShutter()).toBeEnabled();
  });
});
