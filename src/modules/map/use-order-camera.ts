import { findStop, listStops, type Coordinates, type Order, type Stop } from '@kilopost/domain';
import { useState } from 'react';
import type { MapBounds } from '../../core/services/map-view';
import type { StopSelection } from './map-features';
import { fitAreas, fitRegion } from './map-geometry';

export interface OrderCamera extends StopSelection {
  cameraBounds: MapBounds;
  moveCamera: (bounds: MapBounds) => void;
  showOrder: () => void;
  showRadius: (stop: Stop) => void;
  /** Selects `stop` and brings it into view, at the scale that was last asked for. */
  goToStop: (stop: Stop) => void;
}

interface OrderCameraOptions {
  /** Opens on this stop's radius instead of the whole order. */
  initialStopId?: string;
  /** Stays in view with the whole order. */
  driverPosition?: Coordinates | null;
}

function fitStop(stop: Stop): MapBounds {
  return fitAreas(stop.checkIn ? [stop, stop.checkIn] : [stop]);
}

/** The selected stop and the camera of an order's map. */
export function useOrderCamera(
  order: Order,
  { initialStopId, driverPosition }: OrderCameraOptions,
): OrderCamera {
  const stops = listStops(order);
  const orderBounds = fitRegion(driverPosition ? [...stops, driverPosition] : stops);
  const initialStop = findStop(order, initialStopId ?? null);

  const [chosenStopId, setChosenStopId] = useState(initialStopId ?? null);
  const [isAtRadiusScale, setIsAtRadiusScale] = useState(initialStop !== undefined);
  const [cameraBounds, setCameraBounds] = useState(
    initialStop ? fitStop(initialStop) : orderBounds,
  );
  const selectedStop =
    findStop(order, chosenStopId) ?? stops.find(stop => stop.status !== 'completed') ?? stops[0];

  function showOrder(): void {
    setIsAtRadiusScale(false);
    setCameraBounds({ ...orderBounds });
  }

  function showRadius(stop: Stop): void {
    setIsAtRadiusScale(true);
    setCameraBounds(fitStop(stop));
  }

  function goToStop(stop: Stop): void {
    setChosenStopId(stop.id);
    if (isAtRadiusScale) showRadius(stop);
    else showOrder();
  }

  return {
    selectedStop,
    selectStop: setChosenStopId,
    cameraBounds,
    moveCamera: setCameraBounds,
    showOrder,
    showRadius,
    goToStop,
  };
}
