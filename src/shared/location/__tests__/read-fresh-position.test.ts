import { STOP_COORDINATES } from '../../../../tests/builders/order.builders';
import type { Position } from '../../../core/services/location';
import { readFreshPosition } from '../read-fresh-position';

const HOUR_MS = 3_600_000;

function buildPosition({ accuracyM = 10, ageMs = 0 } = {}): Position {
  return { ...STOP_COORDINATES, accuracyM, isMocked: false, timestampMs: Date.now() - ageMs };
}

/** Starts an attempt whose reads give `readings` in order, and then repeat the last one. */
function startAttempt(readings: (Position | Error)[]) {
  const controller = new AbortController();
  const onResult = jest.fn();
  const readPosition = jest.fn(async () => {
    const reading = readings.length > 1 ? readings.shift() : readings[0];
    if (reading instanceof Error) throw reading;
    return reading;
  });
  readFreshPosition({ readPosition }, controller.signal).then(onResult);
  return { controller, onResult, readPosition };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('returns a fresh position accurate to 100 m without waiting', async () => {
  const position = buildPosition({ accuracyM: 100 });
  const { onResult } = startAttempt([position]);

  await jest.advanceTimersByTimeAsync(0);

  expect(onResult).toHaveBeenCalledWith(position);
});

it('keeps waiting for 20 s while accuracy is over 100 m', async () => {
  const { onResult } = startAttempt([buildPosition({ accuracyM: 101 })]);

  await jest.advanceTimersByTimeAsync(19_999);

  expect(onResult).not.toHaveBeenCalled();
});

it('stops waiting as soon as accuracy improves', async () => {
  const accuratePosition = buildPosition({ accuracyM: 30 });
  const { onResult } = startAttempt([buildPosition({ accuracyM: 400 }), accuratePosition]);

  await jest.advanceTimersByTimeAsync(1000);

  expect(onResult).toHaveBeenCalledWith(accuratePosition);
});

it('returns the most accurate of several poor positions after 20 s', async () => {
  const { onResult } = startAttempt([400, 150, 300].map(accuracyM => buildPosition({ accuracyM })));

  await jest.advanceTimersByTimeAsync(20_000);

  expect(onResult).toHaveBeenCalledWith(expect.objectContaining({ accuracyM: 150 }));
});

it.each([
  ['a position from this morning', () => buildPosition({ ageMs: 5 * HOUR_MS })],
  ['a position just over 30 s old', () => buildPosition({ ageMs: 30_001 })],
  ['a failed read', () => new Error('no fix')],
])('reads again after %s', async (_description, createFirstReading) => {
  const freshPosition = buildPosition();
  const { onResult } = startAttempt([createFirstReading(), freshPosition]);

  await jest.advanceTimersByTimeAsync(1000);

  expect(onResult).toHaveBeenCalledWith(freshPosition);
});

it.each([
  ['the same stale position', () => buildPosition({ ageMs: 5 * HOUR_MS })],
  ['an error', () => new Error('no fix')],
])('returns null after 20 s when every read gives %s', async (_description, createReading) => {
  const { onResult } = startAttempt([createReading()]);

  await jest.advanceTimersByTimeAsync(20_000);

  expect(onResult).toHaveBeenCalledWith(null);
});

it.each([3, -3])('accepts an advancing timestamp when the clock is off by %i h', async hours => {
  const laterPosition = buildPosition({ ageMs: hours * HOUR_MS - 1000 });
  const { onResult } = startAttempt([buildPosition({ ageMs: hours * HOUR_MS }), laterPosition]);

  await jest.advanceTimersByTimeAsync(1000);

  expect(onResult).toHaveBeenCalledWith(laterPosition);
});

it('gives each read only the remaining time', async () => {
  const { readPosition } = startAttempt([new Error('no fix')]);

  await jest.advanceTimersByTimeAsync(2000);

  expect(readPosition.mock.calls).toEqual([[20_000], [19_000], [18_000]]);
});

it('starts no further read after an abort', async () => {
  const { controller, readPosition } = startAttempt([new Error('no fix')]);

  controller.abort();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(readPosition).toHaveBeenCalledTimes(1);
});
