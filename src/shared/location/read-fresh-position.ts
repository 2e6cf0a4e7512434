import { isPoorAccuracy } from '@kilopost/domain';
import type { LocationReader, Position } from '../../core/services/location';

export const POSITION_TIMEOUT_MS = 20_000;
const MAX_FIX_AGE_MS = 30_000;
/** The location library can answer at once with the same stale or coarse fix. */
const READ_INTERVAL_MS = 1000;

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(endDelay, delayMs);
    signal.addEventListener('abort', endDelay);
    if (signal.aborted) endDelay();

    function endDelay(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', endDelay);
      resolve();
    }
  });
}

/** A timestamp that advances proves a live fix even when the phone's clock is wrong. */
function isFreshPosition(position: Position, previousPosition: Position | null): boolean {
  if (Math.abs(Date.now() - position.timestampMs) <= MAX_FIX_AGE_MS) return true;
  return previousPosition !== null && position.timestampMs > previousPosition.timestampMs;
}

/**
 * Resolves the first fresh position with good accuracy. After POSITION_TIMEOUT_MS, or once `signal`
 * aborts, it resolves the most accurate fresh position so far, or null. It never rejects.
 */
export async function readFreshPosition(
  location: LocationReader,
  signal: AbortSignal,
): Promise<Position | null> {
  const deadlineMs = Date.now() + POSITION_TIMEOUT_MS;
  let previousPosition: Position | null = null;
  let bestPosition: Position | null = null;

  while (!signal.aborted && Date.now() < deadlineMs) {
    const position = await location.readPosition(deadlineMs - Date.now()).catch(() => null);
    if (position && isFreshPosition(position, previousPosition)) {
      if (!isPoorAccuracy(position.accuracyM)) return position;
      if (!bestPosition || position.accuracyM <= bestPosition.accuracyM) bestPosition = position;
    }
    previousPosition = position ?? previousPosition;
    if (Date.now() < deadlineMs) await waitForDelay(READ_INTERVAL_MS, signal);
  }
  return bestPosition;
}
