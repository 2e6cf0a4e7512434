import { createContext } from 'react';
import { useRequiredContext } from './required-context';
import type { DeviceServices } from './services/device-services';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  return useRequiredContext(DeviceServicesContext, 'DeviceServicesContext');
}
