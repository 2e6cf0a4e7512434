import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Image, View } from 'react-native';
import { buildPhoto, DRIVER_ID } from '../../../tests/builders/order.builders';
import { createDriverPhone, flushUpdates } from '../../../tests/support/render-app';
import { DeviceServicesContext } from '../../core/device-services.context';
import { getMediaFilePath } from '../../core/media-files';
import { createSessionManager } from '../../core/session-manager';
import { SignedInContext } from '../../core/session.context';
import { MediaImage } from '../components/media/media-image.component';
import { createI18n } from '../i18n/language';

const photo = buildPhoto();

function RemoteImage(props) {
  return <View testID="remote-image" {...props} />;
}

async function renderPhoto(device) {
  const sessionManager = createSessionManager(device.services);
  await sessionManager.restoreSession();
  const session = sessionManager.getState();
  render(
    <DeviceServicesContext value={{ ...device.services, RemoteImage }}>
      <I18nextProvider i18n={createI18n('en')}>
        <SignedInContext value={session}>
          <MediaImage media={photo} size="full" style={null} />
        </SignedInContext>
      </I18nextProvider>
    </DeviceServicesContext>,
  );
  await flushUpdates();
  return session;
}

function getRequestHeaders() {
  return screen.getByTestId('remote-image').props.headers;
}

it('shows the file on the phone when there is one', async () => {
  const { device } = createDriverPhone([]);
  const filePath = getMediaFilePath(DRIVER_ID, photo.id, 'jpeg');
  await device.services.fileStorage.writeBase64File(filePath, 'AAAA');

  await renderPhoto(device);

  expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe(
    device.services.fileStorage.getFileUri(filePath),
  );
});

it('downloads with the access token when the phone has no file', async () => {
  const { device } = createDriverPhone([]);

  const { apiClient } = await renderPhoto(device);

  expect(getRequestHeaders()).toEqual({ Authorization: `Bearer ${apiClient.getAccessToken()}` });
});

it('downloads again with a refreshed token after an error', async () => {
  await renderPhoto(createDriverPhone([]).device);
  const rejectedHeaders = getRequestHeaders();

  fireEvent(screen.getByTestId('remote-image'), 'error');

  await waitFor(() => expect(getRequestHeaders()).not.toEqual(rejectedHeaders));
});

it('says that the picture could not be loaded while offline', async () => {
  const { device } = createDriverPhone([]);
  device.setAirplaneMode(true);
  await renderPhoto(device);

  fireEvent(screen.getByTestId('remote-image'), 'error');

  expect(await screen.findByText("Couldn't load the picture")).toBeOnTheScreen();
});
