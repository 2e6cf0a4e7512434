import { computeDistanceM, type Coordinates } from '@kilopost/domain';
import { buildViewport } from '../../../../tests/builders/map.builders';
import { offsetNorth, STOP_COORDINATES } from '../../../../tests/builders/order.builders';
import { getMetresPerPixel } from '../map-geometry';
import { spreadPins } from '../spread-pins';

const NEIGHBOUR_COORDINATES = offsetNorth(STOP_COORDINATES, 2000);

function spreadAtZoom(points: Coordinates[], zoom: number) {
  const pins = points.map(coordinates => ({ coordinates }));
  return spreadPins(pins, buildViewport(STOP_COORDINATES, zoom)).map(pin => pin.coordinates);
}

describe('spreadPins', () => {
  it.each([5, 17])('puts two stops at one site 38 px apart at zoom %d', zoom => {
    const [first, second] = spreadAtZoom([STOP_COORDINATES, STOP_COORDINATES], zoom);

    const metresPerPixel = getMetresPerPixel(buildViewport(STOP_COORDINATES, zoom));
    expect(computeDistanceM(first, second) / metresPerPixel).toBeCloseTo(38, 1);
  });

  it('separates neighbours that would cover each other', () => {
    const [first, second] = spreadAtZoom([STOP_COORDINATES, NEIGHBOUR_COORDINATES], 8);

    expect(first.lng).toBeLessThan(second.lng);
  });

  it('moves the eastern of two neighbours eastwards', () => {
    const easternPoint = { ...STOP_COORDINATES, lng: STOP_COORDINATES.lng + 0.02 };

    const [movedPoint] = spreadAtZoom([easternPoint, STOP_COORDINATES], 8);

    expect(movedPoint.lng).toBeGreaterThan(easternPoint.lng);
  });

  it('does not move neighbours that have room', () => {
    const points = [STOP_COORDINATES, NEIGHBOUR_COORDINATES];

    expect(spreadAtZoom(points, 12)).toEqual(points);
  });

  it('gives each of 20 stops at one site its own position', () => {
    const points = spreadAtZoom(Array(20).fill(STOP_COORDINATES), 10);

    expect(new Set(points.map(({ lat, lng }) => `${lat},${lng}`)).size).toBe(20);
  });
});
