import { useEffect, useEffectEvent, useState } from 'react';
import { useDeviceServices } from '../../../../core/device-services.context';
import type { Position } from '../../../../core/services/location';
import { useIsForeground } from '../../../../shared/hooks/use-is-foreground';
import { readFreshPosition } from '../../../../shared/location/read-fresh-position';

interface PositionReading {
  /** Null while reading, and after an attempt without a fix. */
  position: Position | null;
  isReading: boolean;
}

const INITIAL_READING: PositionReading = { position: null, isReading: true };

/** Makes one attempt once `isAllowed`. Leaving the app aborts it, and returning starts it again. */
export function usePositionReading(
  isAllowed: boolean,
  onPositionRead: (position: Position) => void,
): PositionReading & { readAgain: () => void } {
  const { location } = useDeviceServices();
  const isForeground = useIsForeground();
  const [reading, setReading] = useState(INITIAL_READING);
  const reportPosition = useEffectEvent(onPositionRead);
  const shouldRead = reading.isReading && isAllowed && isForeground;

  useEffect(() => {
    if (!shouldRead) return;
    const controller = new AbortController();
    void readFreshPosition(location, controller.signal).then(position => {
      if (controller.signal.aborted) return;
      setReading({ position, isReading: false });
      if (position) reportPosition(position);
    });
    return () => controller.abort();
  }, [shouldRead, location]);

  return { ...reading, readAgain: () => setReading(INITIAL_READING) };
}
