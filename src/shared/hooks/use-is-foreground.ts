import { useEffect, useState } from 'react';
import { useDeviceServices } from '../../core/device-services.context';

/** For a component that mounts in the foreground, in response to the user. */
export function useIsForeground(): boolean {
  const { appLifecycle } = useDeviceServices();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => appLifecycle.addListener(setIsForeground), [appLifecycle]);
  return isForeground;
}
