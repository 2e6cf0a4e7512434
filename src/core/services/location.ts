import type { Coordinates } from '@kilopost/domain';

export interface Position extends Coordinates {
  accuracyM: number;
  isMocked: boolean;
  /** Time of the fix in milliseconds since the epoch. It may come from the GPS clock. */
  timestampMs: number;
}

export interface LocationReader {
  /** Reads once. The result may be stale or inaccurate; rejects when there is no fix within `timeoutMs`. */
  readPosition: (timeoutMs: number) => Promise<Position>;
}
