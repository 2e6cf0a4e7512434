export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Vietnam has one time zone and no daylight saving time. */
export const VIETNAM_UTC_OFFSET_MS = 7 * HOUR_MS;

/** Returns a Date whose UTC fields equal the wall-clock time in Vietnam at `timestamp`. */
export function toVietnamWallClock(timestamp: Date | string): Date {
  return new Date(new Date(timestamp).getTime() + VIETNAM_UTC_OFFSET_MS);
}

/** Returns the calendar date in Vietnam at `timestamp`, as YYYY-MM-DD. */
export function toVietnamDate(timestamp: Date | string): string {
  return toVietnamWallClock(timestamp).toISOString().slice(0, 10);
}

/** Returns the time of day in Vietnam at `timestamp`, as HH:mm. */
export function toVietnamTime(timestamp: Date | string): string {
  return toVietnamWallClock(timestamp).toISOString().slice(11, 16);
}

/** Returns the instant of 00:00 in Vietnam on `date` (YYYY-MM-DD). */
export function getVietnamDayStart(date: string): Date {
  return new Date(Date.parse(`${date}T00:00:00Z`) - VIETNAM_UTC_OFFSET_MS);
}

/** Returns the date (YYYY-MM-DD) that is `dayCount` days after `date`. */
export function addDays(date: string, dayCount: number): string {
  return toVietnamDate(new Date(getVietnamDayStart(date).getTime() + dayCount * DAY_MS));
}
