import { MAX_QUANTITY } from './limits';

export type QuantityParseResult =
  | { isValid: true; quantity: number | null }
  | { isValid: false; reason: 'not_a_number' | 'above_maximum' }
  | {
      isValid: false;
      reason: 'ambiguous';
      /** The spelling that reads the separator as a thousands separator: 1200. */
      integerSpelling: string;
      /** The spelling that reads it as a decimal point, written with ".": 1.2. */
      decimalSpelling: string;
    };

/** One separator before exactly three digits is either a thousands or a decimal separator. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DECIMAL_PATTERN = /^(\d+([.,]\d*)?|[.,]\d+)$/;
/** Thousands groups with one separator, then an optional fraction with another: 1.200,5. */
const GROUPED_PATTERN = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*((?!\1)[.,]\d+)?$/;

function describeAmbiguity(numberText: string): QuantityParseResult {
  const shortestDecimal = String(Number(numberText.replace(',', '.')));
  return {
    isValid: false,
    reason: 'ambiguous',
    integerSpelling: numberText.replace(/[.,]/, ''),
    // A value such as 1.234 needs a fourth decimal digit to be unambiguous.
    decimalSpelling: AMBIGUOUS_PATTERN.test(shortestDecimal)
      ? `${shortestDecimal}0`
      : shortestDecimal,
  };
}

/** Parses a delivered quantity, with a decimal point or a decimal comma. Empty text is no quantity. */
export function parseQuantity(text: string): QuantityParseResult {
  const numberText = text.normalize('NFKC').trim();
  if (numberText === '') return { isValid: true, quantity: null };
  if (AMBIGUOUS_PATTERN.test(numberText)) return describeAmbiguity(numberText);

  const groupSeparator = GROUPED_PATTERN.exec(numberText)?.[1];
  const ungroupedText = groupSeparator ? numberText.replaceAll(groupSeparator, '') : numberText;
  if (!DECIMAL_PATTERN.test(ungroupedText)) return { isValid: false, reason: 'not_a_number' };

  const quantity = Number(ungroupedText.replace(',', '.'));
  if (quantity > MAX_QUANTITY) return { isValid: false, reason: 'above_maximum' };
  return { isValid: true, quantity };
}
