import { describe, expect, it } from 'vitest';
import { offsetNorth, STOP_COORDINATES } from '../../../../tests/builders/order.builders';
import {
  computeDistanceM,
  isPoorAccuracy,
  isWithinCheckInRange,
  measureCheckIn,
} from '../distance';

describe('computeDistanceM', () => {
  it('matches the Nashville to Los Angeles distance of Rosetta Code', () => {
    const distanceM = computeDistanceM({ lat: 36.12, lng: -86.67 }, { lat: 33.94, lng: -118.4 });

    expect(distanceM).toBeCloseTo(2_886_444.44, 1);
  });

  it('matches the Cambridge to Paris distance of chrisveness/geodesy', () => {
    const distanceM = computeDistanceM({ lat: 52.205, lng: 0.119 }, { lat: 48.857, lng: 2.351 });

    expect(distanceM).toBeCloseTo(404_279, 0);
  });

  it('returns 0 for one point', () => {
    expect(computeDistanceM(STOP_COORDINATES, STOP_COORDINATES)).toBe(0);
  });

  it('returns half the circumference for antipodal points', () => {
    const distanceM = computeDistanceM({ lat: 8, lng: 106 }, { lat: -8, lng: -74 });

    expect(distanceM).toBeCloseTo(Math.PI * 6_371_000, 0);
  });
});

it.each([
  { distanceM: 210, accuracyM: 10, expected: true },
  { distanceM: 210.01, accuracyM: 10, expected: false },
  { distanceM: 250, accuracyM: 500, expected: true },
  { distanceM: 250.01, accuracyM: 500, expected: false },
])(
  'inRange is $expected at $distanceM m with accuracy $accuracyM m and radius 200 m',
  ({ expected, ...input }) => {
    expect(isWithinCheckInRange({ ...input, radiusM: 200 })).toBe(expected);
  },
);

it.each([
  [100, false],
  [100.1, true],
])('isPoorAccuracy(%d) is %s', (accuracyM, expected) => {
  expect(isPoorAccuracy(accuracyM)).toBe(expected);
});

it('measures a position 120 m from a stop as in range', () => {
  const position = { ...offsetNorth(STOP_COORDINATES, 120), accuracyM: 10 };

  const measurement = measureCheckIn({ ...STOP_COORDINATES, radiusM: 200 }, position);

  expect(measurement).toEqual({ distanceM: expect.closeTo(120), inRange: true });
});
