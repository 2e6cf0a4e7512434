import type { Coordinates } from '@kilopost/domain';
import type { DeviceServices } from '../../src/core/services/device-services';
import type { Position } from '../../src/core/services/location';
import type { CameraAccess, LocationAccess } from '../../src/core/services/permissions';
import { FakeMapView } from './fake-map-view';
import type { ApiServer } from './fake-network';
import { createFakeSyncDevice, type FakeSyncDevice } from './fake-sync-device';
import {
  FakeCameraView,
  FakeDateTimePicker,
  FakeRemoteImage,
  FakeSignaturePad,
} from './fake-views';

type FakePosition = Coordinates & Partial<Position>;

export interface FakeDevice extends FakeSyncDevice {
  services: DeviceServices;
  /** Null, the initial value, means no fix. By default a position is fresh and accurate to 10 m. */
  setPosition: (position: FakePosition | null) => void;
  getPositionReadCount: () => number;
  setLocationAccess: (access: LocationAccess, accessAfterPrompt?: LocationAccess) => void;
  setCameraAccess: (access: CameraAccess, accessAfterPrompt?: CameraAccess) => void;
  setLanguageCode: (languageCode: string) => void;
  openedUrls: string[];
  openedSettings: ('app' | 'location')[];
}

interface FakePermission<Access> {
  setAccess: (access: Access, accessAfterPrompt?: Access) => void;
  checkAccess: () => Promise<Access>;
  requestAccess: () => Promise<Access>;
}

function createFakePermission<Access extends LocationAccess>(
  defaultAccess: Access,
): FakePermission<Access> {
  let state = { access: defaultAccess, accessAfterPrompt: defaultAccess };
  return {
    setAccess: (access, accessAfterPrompt = defaultAccess) => {
      state = { access, accessAfterPrompt };
    },
    checkAccess: async () => state.access,
    requestAccess: async () => {
      if (state.access === 'requestable') state.access = state.accessAfterPrompt;
      return state.access;
    },
  };
}

export function createFakeDeviceServices(server: ApiServer): FakeDevice {
  const syncDevice = createFakeSyncDevice(server);
  const locationPermission = createFakePermission<LocationAccess>('granted');
  const cameraPermission = createFakePermission<CameraAccess>('granted');
  const openedUrls: string[] = [];
  const openedSettings: FakeDevice['openedSettings'] = [];
  let currentPosition: FakePosition | null = null;
  let positionReadCount = 0;
  let currentLanguageCode = 'en';

  async function readPosition(timeoutMs: number): Promise<Position> {
    positionReadCount += 1;
    if (!currentPosition) throw new Error(`no position within ${timeoutMs} ms`);
    const {
      lat,
      lng,
      accuracyM = 10,
      isMocked = false,
      timestampMs = Date.now(),
    } = currentPosition;
    return { lat, lng, accuracyM, isMocked, timestampMs };
  }

  return {
    ...syncDevice,
    openedUrls,
    openedSettings,
    setPosition: position => {
      currentPosition = position;
    },
    getPositionReadCount: () => positionReadCount,
    setLocationAccess: locationPermission.setAccess,
    setCameraAccess: cameraPermission.setAccess,
    setLanguageCode: languageCode => {
      currentLanguageCode = languageCode;
    },
    services: {
      ...syncDevice.services,
      location: { readPosition },
      permissions: {
        checkLocationAccess: locationPermission.checkAccess,
        requestLocationAccess: locationPermission.requestAccess,
        checkCameraAccess: cameraPermission.checkAccess,
        requestCameraAccess: cameraPermission.requestAccess,
        openAppSettings: async () => void openedSettings.push('app'),
        openLocationSettings: async () => void openedSettings.push('location'),
      },
      externalLinks: { openUrl: async url => void openedUrls.push(url) },
      deviceLocale: { getLanguageCode: () => currentLanguageCode },
      hideLaunchScreen: () => undefined,
      CameraView: FakeCameraView,
      SignaturePad: FakeSignaturePad,
      DateTimePicker: FakeDateTimePicker,
      MapView: FakeMapView,
      RemoteImage: FakeRemoteImage,
    },
  };
}
