import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { LocationReader } from './location';
import type { MapViewProps } from './map-view';
import type { FileUploader, NetworkStatus } from './network';
import type { Permissions } from './permissions';
import type { FileStorage, KeyValueStorage, TokenStorage } from './storage';
import type {
  CameraViewProps,
  DateTimePickerProps,
  RemoteImageProps,
  SignaturePadProps,
} from './views';

export interface AppLifecycle {
  /** Reports every change; the app starts in the foreground. Returns the unsubscribe function. */
  addListener: (listener: (isForeground: boolean) => void) => () => void;
}

export interface ExternalLinks {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
}

interface DeviceLocale {
  /** Returns the ISO 639-1 code of the phone's language. */
  getLanguageCode: () => string;
}

/** No method throws. Errors are dropped while reporting is stopped or unavailable. */
export interface CrashReporter {
  startReporting: (userId: string) => void;
  stopReporting: () => void;
  reportError: (error: Error) => void;
}

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface DeviceServices {
  /** Without a trailing slash. */
  apiBaseUrl: string;
  /** The transport of JSON requests. */
  httpAdapter: AxiosAdapter;
  fileUploader: FileUploader;
  networkStatus: NetworkStatus;
  appLifecycle: AppLifecycle;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  location: LocationReader;
  permissions: Permissions;
  externalLinks: ExternalLinks;
  deviceLocale: DeviceLocale;
  crashReporter: CrashReporter;
  hideLaunchScreen: () => void;
  CameraView: ComponentType<CameraViewProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
  RemoteImage: ComponentType<RemoteImageProps>;
}
