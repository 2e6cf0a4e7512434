import { computeDistanceM, type Order } from '@kilopost/domain';
import { useState } from 'react';
import { useDeviceServices } from '../../../../core/device-services.context';
import type { Position } from '../../../../core/services/location';
import { useAsyncTask } from '../../../../shared/hooks/use-async-task';
import { selectLastPosition, useAppSelector } from '../../../outbox';
import { fitAreas, fitRegion } from '../../map-geometry';
import { useOrderCamera, type OrderCamera } from '../../use-order-camera';

const POSITION_TIMEOUT_MS = 20_000;
/** Within this distance of the stop, the driver wants to see its radius and not the towns. */
const APPROACH_DISTANCE_M = 2000;

type AccessFailure = 'denied' | 'services_off';

interface MapViewModel {
  camera: OrderCamera;
  position: Position | null;
  positionFailure: AccessFailure | 'no_fix' | null;
  isReadingPosition: boolean;
  readMyPosition: () => void;
  /** Opens the setting that blocks the position, or tries again when no setting does. */
  resolvePositionFailure: () => void;
}

export function useMapViewModel(order: Order): MapViewModel {
  const { location, permissions } = useDeviceServices();
  const lastPosition = useAppSelector(selectLastPosition);
  // Only in this screen's state: the app promises that "My position" is neither stored nor sent.
  const [myPosition, setMyPosition] = useState<Position | null>(null);
  const [accessFailure, setAccessFailure] = useState<AccessFailure | null>(null);

  const isMyPositionNewer =
    myPosition && myPosition.timestampMs >= (lastPosition?.timestampMs ?? 0);
  const position = isMyPositionNewer ? myPosition : lastPosition;
  const camera = useOrderCamera(order, { driverPosition: position });

  const positionTask = useAsyncTask(async () => {
    const access = await permissions.requestLocationAccess();
    const isBlocked = access === 'denied' || access === 'services_off';
    setAccessFailure(isBlocked ? access : null);
    if (isBlocked) return;

    const newPosition = await location.readPosition(POSITION_TIMEOUT_MS);
    setMyPosition(newPosition);
    const stop = camera.selectedStop;
    if (!stop) return;
    const isNearStop = computeDistanceM(newPosition, stop) <= APPROACH_DISTANCE_M;
    camera.moveCamera(isNearStop ? fitAreas([stop, newPosition]) : fitRegion([stop, newPosition]));
  });

  const resolveTask = useAsyncTask(async () => {
    setAccessFailure(null);
    if (accessFailure === 'denied') await permissions.openAppSettings();
    else if (accessFailure === 'services_off') await permissions.openLocationSettings();
    else await positionTask.runTask();
  });

  return {
    camera,
    position,
    positionFailure: accessFailure ?? (positionTask.error ? 'no_fix' : null),
    isReadingPosition: positionTask.isRunning,
    readMyPosition: positionTask.runTask,
    resolvePositionFailure: resolveTask.runTask,
  };
}
