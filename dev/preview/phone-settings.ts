import type { ExpenseType } from '@kilopost/domain';
import type { CameraAccess, LocationAccess } from '../../src/core/services/permissions';

/** The sessionStorage key. A setting that the stored object omits has its default value. */
export const SETTINGS_STORAGE_KEY = 'phone-settings';

export type PositionPreset =
  'at_stop' | 'near_stop' | 'far_from_stop' | 'poor_accuracy' | 'mocked' | 'no_fix';

/** The state of the simulated phone and its surroundings. */
export interface PhoneSettings {
  position: PositionPreset;
  locationAccess: LocationAccess;
  cameraAccess: CameraAccess;
  isAirplaneModeOn: boolean;
  receiptType: ExpenseType;
}

export const DEFAULT_SETTINGS: PhoneSettings = {
  position: 'at_stop',
  locationAccess: 'granted',
  cameraAccess: 'granted',
  isAirplaneModeOn: false,
  receiptType: 'toll',
};
