import { CURRENT_TIME } from '../../../tests/builders/order.builders';
import { createFormatters } from '../formatters';
import { createI18n } from '../i18n/language';

const english = createFormatters(createI18n('en').t);
const vietnamese = createFormatters(createI18n('vi').t);

beforeEach(() => jest.useFakeTimers({ now: CURRENT_TIME }));
afterEach(() => jest.useRealTimers());

describe('formatMoney', () => {
  it('groups with commas in English', () => {
    expect(english.formatMoney(1_500_000)).toBe('1,500,000\u00a0₫');
  });

  it('groups with dots in Vietnamese', () => {
    expect(vietnamese.formatMoney(1_500_000)).toBe('1.500.000\u00a0₫');
  });
});

describe('formatDistance', () => {
  it.each([
    [120.4, '120\u00a0m'],
    [999.4, '999\u00a0m'],
    [999.6, '1.0\u00a0km'],
    [11_840, '11.8\u00a0km'],
  ])('formats %d m as %s', (distanceM, expectedText) => {
    expect(english.formatDistance(distanceM)).toBe(expectedText);
  });

  it('uses a decimal comma in Vietnamese', () => {
    expect(vietnamese.formatDistance(11_840)).toBe('11,8\u00a0km');
  });
});

describe('formatDay', () => {
  it.each([
    ['2027-01-07', 'Yesterday, 7\u00a0Jan'],
    ['2027-01-08', 'Today, 8\u00a0Jan'],
    ['2027-01-09', 'Tomorrow, 9\u00a0Jan'],
    ['2027-02-01', '1\u00a0Feb'],
    ['2026-12-31', '31\u00a0Dec 2026'],
  ])('formats %s as %s', (date, expectedText) => {
    expect(english.formatDay(date)).toBe(expectedText);
  });
});

describe('formatDayAndTime', () => {
  it('assigns 22:30 UTC to 05:30 of the next day in Vietnam', () => {
    expect(english.formatDayAndTime('2027-01-07T22:30:00Z')).toBe('Today, 8\u00a0Jan · 05:30');
  });
});

describe('formatShortTime', () => {
  it('omits the date of today', () => {
    expect(english.formatShortTime('2027-01-08T01:31:00Z')).toBe('08:31');
  });

  it('includes the date of another day', () => {
    expect(english.formatShortTime('2027-01-07T01:31:00Z')).toBe('7\u00a0Jan 08:31');
  });
});
