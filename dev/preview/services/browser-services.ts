import type { DeviceServices } from '../../../src/core/services/device-services';
import { BrowserMapView } from '../map-view';
import { showSystemDialog } from '../system-dialog.store';
import { appLifecycle } from './app-lifecycle';
import { BrowserCameraView } from './camera-view';
import { BrowserDateTimePicker } from './date-time-picker';
import { fileStorage, loadStoredFiles } from './file-storage';
import { locationReader } from './location';
import { fileUploader, httpAdapter, networkStatus } from './network';
import { permissions } from './permissions';
import { BrowserRemoteImage } from './remote-image';
import { BrowserSignaturePad } from './signature-pad';
import { keyValueStorage, tokenStorage } from './storage';

export async function createBrowserServices(): Promise<DeviceServices> {
  await loadStoredFiles();

  return {
    apiBaseUrl: `${location.origin}/api`,
    httpAdapter,
    fileUploader,
    networkStatus,
    appLifecycle,
    tokenStorage,
    keyValueStorage,
    fileStorage,
    location: locationReader,
    permissions,
    externalLinks: {
      openUrl: async url => void showSystemDialog({ kind: 'externalLink', url }),
    },
    deviceLocale: { getLanguageCode: () => new Intl.Locale(navigator.language).language },
    crashReporter: {
      startReporting: () => {},
      stopReporting: () => {},
      reportError: error => window.reportError(error),
    },
    hideLaunchScreen: () => {},
    CameraView: BrowserCameraView,
    SignaturePad: BrowserSignaturePad,
    DateTimePicker: BrowserDateTimePicker,
    MapView: BrowserMapView,
    RemoteImage: BrowserRemoteImage,
  };
}
