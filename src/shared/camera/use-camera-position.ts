import { useEffect, useEffectEvent, useState } from 'react';
import { useDeviceServices } from '../../core/device-services.context';
import type { Position } from '../../core/services/location';
import { readFreshPosition, waitForDelay } from '../location/read-fresh-position';
import { useLocationAccess } from '../location/use-location-access';

const REFRESH_INTERVAL_MS = 15_000;

/** Keeps a recent position ready while `isActive`, so that the shutter never waits for one. */
export function useCameraPosition(
  isActive: boolean,
  onPositionRead: (position: Position) => void,
): Position | null {
  const { location } = useDeviceServices();
  const { access, requestAccess } = useLocationAccess();
  const [position, setPosition] = useState<Position | null>(null);
  const promptForAccess = useEffectEvent(requestAccess);
  const reportPosition = useEffectEvent(onPositionRead);

  useEffect(() => {
    if (access === 'requestable') void promptForAccess();
  }, [access]);

  useEffect(() => {
    // A photo stores no accuracy, so an approximate position would pass for an exact one.
    if (!isActive || access !== 'granted') return;
    const controller = new AbortController();

    async function pollPosition(signal: AbortSignal): Promise<void> {
      while (!signal.aborted) {
        const newPosition = await readFreshPosition(location, signal);
        if (signal.aborted) return;
        setPosition(newPosition);
        if (newPosition) reportPosition(newPosition);
        await waitForDelay(REFRESH_INTERVAL_MS, signal);
      }
    }

    void pollPosition(controller.signal);
    return () => {
      controller.abort();
      // The truck may have moved by the time the camera is active again.
      setPosition(null);
    };
  }, [isActive, access, location]);

  return position;
}
