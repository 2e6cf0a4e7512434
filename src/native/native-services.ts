import axios from 'axios';
import { Linking, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getLocales } from 'react-native-localize';
import type { DeviceServices } from '../core/services/device-services';
import { appLifecycle } from './app-lifecycle.adapter';
import { NativeCameraView } from './camera-view.adapter';
import { createCrashReporter } from './crash-reporter.adapter';
import { AndroidDateTimePicker, IosDateTimePicker } from './date-time-picker.adapter';
import { fileStorage } from './file-storage.adapter';
import { fileUploader } from './file-uploader.adapter';
import { keyValueStorage } from './key-value-storage.adapter';
import { locationReader } from './location.adapter';
import { NativeMapView } from './map-view.adapter';
import { createNetworkStatus } from './network-status.adapter';
import { androidPermissions, iosPermissions } from './permissions.adapter';
import { NativeRemoteImage } from './remote-image.adapter';
import { NativeSignaturePad } from './signature-pad.adapter';
import { createTokenStorage } from './token-storage.adapter';

const isAndroid = Platform.OS === 'android';

export const nativeServices: Omit<DeviceServices, 'apiBaseUrl'> = {
  httpAdapter: axios.getAdapter('xhr'),
  fileUploader,
  networkStatus: createNetworkStatus(),
  appLifecycle,
  tokenStorage: createTokenStorage(keyValueStorage),
  keyValueStorage,
  fileStorage,
  location: locationReader,
  permissions: isAndroid ? androidPermissions : iosPermissions,
  externalLinks: { openUrl: url => Linking.openURL(url) },
  deviceLocale: { getLanguageCode: () => getLocales()[0]?.languageCode ?? 'en' },
  crashReporter: createCrashReporter(),
  hideLaunchScreen: () => void BootSplash.hide({ fade: true }),
  CameraView: NativeCameraView,
  SignaturePad: NativeSignaturePad,
  DateTimePicker: isAndroid ? AndroidDateTimePicker : IosDateTimePicker,
  MapView: NativeMapView,
  RemoteImage: NativeRemoteImage,
};
