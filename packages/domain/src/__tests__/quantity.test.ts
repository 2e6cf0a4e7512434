import { describe, expect, it } from 'vitest';
import { parseQuantity } from '../quantity';

describe('parseQuantity', () => {
  it.each([
    ['', null],
    [' 22 ', 22],
    ['0', 0],
    ['2.5', 2.5],
    ['2,5', 2.5],
    [',5', 0.5],
    ['0,125', 0.125],
    ['1.2340', 1.234],
    ['1 200', 1200],
    ['1.200,5', 1200.5],
    ['1,200.5', 1200.5],
    ['1.200.000', 1_200_000],
    ['1000000000', 1_000_000_000],
  ])('reads %j as %j', (text, quantity) => {
    expect(parseQuantity(text)).toEqual({ isValid: true, quantity });
  });

  it.each([
    ['-1', 'not_a_number'],
    ['22 pallets', 'not_a_number'],
    ['1e3', 'not_a_number'],
    ['1.2.3', 'not_a_number'],
    ['1000000001', 'above_maximum'],
  ])('refuses %j as %s', (text, reason) => {
    expect(parseQuantity(text)).toEqual({ isValid: false, reason });
  });

  it.each([
    ['1.200', '1200', '1.2'],
    ['1,200', '1200', '1.2'],
    ['1.234', '1234', '1.2340'],
  ])('refuses %j as ambiguous between %s and %s', (text, integerSpelling, decimalSpelling) => {
    expect(parseQuantity(text)).toEqual({
      isValid: false,
      reason: 'ambiguous',
      integerSpelling,
      decimalSpelling,
    });
  });
});
