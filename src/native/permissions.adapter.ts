import { Linking } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  type PermissionStatus,
} from 'react-native-permissions';
import type { CameraAccess, LocationAccess, Permissions } from '../core/services/permissions';
import { isLocationServiceEnabled } from './location.adapter';

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'CheckIn';

/** The library's `denied` means that the permission can still be requested. */
function mapCheckedStatus(status: PermissionStatus): CameraAccess {
  return status === 'denied' ? 'requestable' : mapRequestedStatus(status);
}

function mapRequestedStatus(status: PermissionStatus): CameraAccess {
  return status === 'granted' ? 'granted' : 'denied';
}

async function queryAndroidLocationAccess(
  queryStatuses: typeof checkMultiple,
  mapStatus: (status: PermissionStatus) => CameraAccess,
): Promise<LocationAccess> {
  if (!(await isLocationServiceEnabled())) return 'services_off';
  // Android 12 ignores a request for fine location that omits coarse location.
  const { ACCESS_FINE_LOCATION: fine, ACCESS_COARSE_LOCATION: coarse } = PERMISSIONS.ANDROID;
  const statuses = await queryStatuses([fine, coarse]);
  const isCoarseOnly = statuses[coarse] === 'granted' && statuses[fine] !== 'granted';
  return isCoarseOnly ? 'approximate' : mapStatus(statuses[fine]);
}

export const androidPermissions: Permissions = {
  checkLocationAccess: () => queryAndroidLocationAccess(checkMultiple, mapCheckedStatus),
  requestLocationAccess: () => queryAndroidLocationAccess(requestMultiple, mapRequestedStatus),
  checkCameraAccess: async () => mapCheckedStatus(await check(PERMISSIONS.ANDROID.CAMERA)),
  requestCameraAccess: async () => mapRequestedStatus(await request(PERMISSIONS.ANDROID.CAMERA)),
  openAppSettings: () => Linking.openSettings(),
  openLocationSettings: () => Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
};

export const iosPermissions: Permissions = {
  checkLocationAccess: async () => {
    if (!(await isLocationServiceEnabled())) return 'services_off';
    const status = await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
    if (status !== 'granted') return mapCheckedStatus(status);
    return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
  },
  requestLocationAccess: async () => {
    if (!(await isLocationServiceEnabled())) return 'services_off';
    if ((await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)) !== 'granted') return 'denied';
    const accuracy = await requestLocationAccuracy({ purposeKey: PRECISE_LOCATION_PURPOSE_KEY })
      // iOS reports an error when it declines to show the prompt.
      .catch(() => 'reduced');
    return accuracy === 'full' ? 'granted' : 'approximate';
  },
  checkCameraAccess: async () => mapCheckedStatus(await check(PERMISSIONS.IOS.CAMERA)),
  requestCameraAccess: async () => mapRequestedStatus(await request(PERMISSIONS.IOS.CAMERA)),
  openAppSettings: () => Linking.openSettings(),
  // iOS has no public link to the Location Services switch.
  openLocationSettings: () => Linking.openSettings(),
};
