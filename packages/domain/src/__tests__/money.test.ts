import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseVndAmount } from '../money';

describe('parseVndAmount', () => {
  it.each([
    ['150000', 150_000],
    ['150.000', 150_000],
    ['150,000', 150_000],
    ['150 000', 150_000],
    ['150.000đ', 150_000],
    ['150,000 VND', 150_000],
    [' 150.000 VNĐ ', 150_000],
    ['150.000 đồng', 150_000],
    ['1.500.000 ₫', 1_500_000],
    ['1,500,000', 1_500_000],
    ['150', 150],
    ['1', 1],
    ['100.000.000', 100_000_000],
  ])('reads %j as %d', (text, amount) => {
    expect(parseVndAmount(text)).toEqual({ isValid: true, amount });
  });

  it.each([
    ['', 'empty'],
    ['  ', 'empty'],
    ['150.5', 'fraction'],
    ['150,000.00', 'fraction'],
    ['1.50.000', 'invalid_grouping'],
    ['1.500,000', 'invalid_grouping'],
    ['0.500', 'invalid_grouping'],
    ['150k', 'abbreviation'],
    ['1tr5', 'abbreviation'],
    ['1,5 triệu', 'abbreviation'],
    ['1e5', 'invalid_characters'],
    ['-5', 'negative'],
    ['0', 'below_minimum'],
    ['100.000.001', 'above_maximum'],
    ['99999999999999999999999', 'above_maximum'],
  ])('refuses %j as %s', (text, reason) => {
    expect(parseVndAmount(text)).toEqual({ isValid: false, reason });
  });

  it('reads back any amount as Intl formats it in Vietnamese, English or French', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 100_000_000 }),
      fc.constantFrom('vi-VN', 'en-US', 'fr-FR'),
      fc.constantFrom<Intl.NumberFormatOptions>(
        {},
        { useGrouping: false },
        { style: 'currency', currency: 'VND' },
        { style: 'currency', currency: 'VND', currencyDisplay: 'code' },
      ),
      (amount, locale, options) => {
        const text = amount.toLocaleString(locale, options);

        expect(parseVndAmount(text)).toEqual({ isValid: true, amount });
      },
    );

    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});
