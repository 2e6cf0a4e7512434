import { MINUTE_MS } from '@kilopost/domain';
import type { Clock } from '../../server/src/server-context';
import type { ApiSession } from '../api-client';

/** The time of both the phone and the server while the seed plays back past work. */
export interface SeedClock extends Clock {
  setTime(time: Date): void;
  /** Returns the new time. */
  advanceMinutes(minuteCount: number): string;
}

export interface SeedContext {
  clock: SeedClock;
  dispatcher: ApiSession;
  driver: ApiSession;
}

export function createSeedClock(): SeedClock {
  let currentTime = new Date();
  return {
    getCurrentTime: () => currentTime,
    setTime(time) {
      currentTime = time;
    },
    advanceMinutes(minuteCount) {
      currentTime = new Date(currentTime.getTime() + minuteCount * MINUTE_MS);
      return currentTime.toISOString();
    },
  };
}
