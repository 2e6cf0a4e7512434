/** `requestable` means that the system prompt may still appear. A request never returns it. */
export type CameraAccess = 'granted' | 'requestable' | 'denied';

export type LocationAccess = CameraAccess | 'approximate' | 'services_off';

export interface Permissions {
  checkLocationAccess: () => Promise<LocationAccess>;
  requestLocationAccess: () => Promise<LocationAccess>;
  checkCameraAccess: () => Promise<CameraAccess>;
  requestCameraAccess: () => Promise<CameraAccess>;
  openAppSettings: () => Promise<void>;
  /** Opens the system's location services switch where the platform allows it. */
  openLocationSettings: () => Promise<void>;
}
