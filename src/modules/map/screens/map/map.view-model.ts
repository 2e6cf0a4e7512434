import { computeDistanceM, type Order } from '@kilopost/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDeviceServices } from '../../../../core/device-services.context';
import type { Position } from '../../../../core/services/location';
import { useAsyncTask } from '../../../../shared/hooks/use-async-task';
import { useIsForeground } from '../../../../shared/hooks/use-is-foreground';
import { readFreshPosition } from '../../../../shared/location/read-fresh-position';
import { useLocationAccess } from '../../../../shared/location/use-location-access';
import { selectLastPosition, useAppSelector } from '../../../outbox';
import { fitAreas, fitRegion } from '../../map-geometry';
import { useOrderCamera, type OrderCamera } from '../../use-order-camera';

/** Within this distance of the stop, the driver needs to see its radius and not the towns. */
const APPROACH_DISTANCE_M = 2000;

type ReadStatus = 'idle' | 'blocked' | 'reading' | 'no_fix';
type PositionFailure = 'denied' | 'services_off' | 'no_fix';

interface MapViewModel {
  camera: OrderCamera;
  position: Position | null;
  positionFailure: PositionFailure | null;
  isReadingPosition: boolean;
  readMyPosition: () => void;
  /** Opens the setting that blocks the position, or tries again when no setting does. */
  resolvePositionFailure: () => void;
}

export function useMapViewModel(order: Order): MapViewModel {
  const { location } = useDeviceServices();
  const { access, requestAccess, openSettings } = useLocationAccess();
  const isForeground = useIsForeground();
  const lastPosition = useAppSelector(selectLastPosition);
  // Only in this screen's state: the app promises that "My position" is neither stored nor sent.
  const [myPosition, setMyPosition] = useState<Position | null>(null);
  const [readStatus, setReadStatus] = useState<ReadStatus>('idle');

  const isMyPositionNewer =
    myPosition && myPosition.timestampMs >= (lastPosition?.timestampMs ?? 0);
  const position = isMyPositionNewer ? myPosition : lastPosition;
  const camera = useOrderCamera(order, { driverPosition: position });

  const { runTask: readMyPosition } = useAsyncTask(async () => {
    const isAllowed = ['granted', 'approximate'].includes(await requestAccess());
    setReadStatus(isAllowed ? 'reading' : 'blocked');
  });

  const handleReadResult = useEffectEvent((newPosition: Position | null) => {
    setReadStatus(newPosition ? 'idle' : 'no_fix');
    const stop = camera.selectedStop;
    if (!newPosition || !stop) return;
    setMyPosition(newPosition);
    const isNearStop = computeDistanceM(newPosition, stop) <= APPROACH_DISTANCE_M;
    camera.moveCamera(isNearStop ? fitAreas([stop, newPosition]) : fitRegion([stop, newPosition]));
  });

  useEffect(() => {
    if (readStatus !== 'reading' || !isForeground) return;
    const controller = new AbortController();
    void readFreshPosition(location, controller.signal).then(newPosition => {
      if (!controller.signal.aborted) handleReadResult(newPosition);
    });
    return () => controller.abort();
  }, [readStatus, isForeground, location]);

  function findPositionFailure(): PositionFailure | null {
    if (readStatus === 'blocked' && (access === 'denied' || access === 'services_off'))
      return access;
    return readStatus === 'no_fix' ? 'no_fix' : null;
  }

  return {
    camera,
    position,
    positionFailure: findPositionFailure(),
    isReadingPosition: readStatus === 'reading',
    readMyPosition,
    resolvePositionFailure: readStatus === 'no_fix' ? readMyPosition : openSettings,
  };
}
