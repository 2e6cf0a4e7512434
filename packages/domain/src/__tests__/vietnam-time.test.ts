import { expect, it } from 'vitest';
import { addDays, getVietnamDayStart, toVietnamDate, toVietnamTime } from '../vietnam-time';

it.each([
  ['2027-01-07T16:59:59.999Z', '2027-01-07', '23:59'],
  ['2027-01-07T17:00:00.000Z', '2027-01-08', '00:00'],
  ['2027-01-07T22:30:00.000Z', '2027-01-08', '05:30'],
])('%s is %s %s in Vietnam', (timestamp, date, time) => {
  expect([toVietnamDate(timestamp), toVietnamTime(timestamp)]).toEqual([date, time]);
});

it('starts a day at 17:00 UTC of the previous day', () => {
  expect(getVietnamDayStart('2027-01-08').toISOString()).toBe('2027-01-07T17:00:00.000Z');
});

it.each([
  ['2027-01-01', -2, '2026-12-30'],
  ['2028-02-28', 1, '2028-02-29'],
])('addDays(%s, %d) is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});
