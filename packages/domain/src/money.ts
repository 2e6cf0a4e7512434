import { MAX_EXPENSE_AMOUNT, MIN_EXPENSE_AMOUNT } from './limits';

export type AmountErrorReason =
  | 'empty'
  | 'negative'
  | 'abbreviation'
  | 'invalid_characters'
  | 'fraction'
  | 'invalid_grouping'
  | 'below_minimum'
  | 'above_maximum';

export type AmountParseResult =
  { isValid: true; amount: number } | { isValid: false; reason: AmountErrorReason };

const CURRENCY_PATTERN = /^(vnd|vnđ|₫|đ)|(vnd|vnđ|đồng|dong|₫|đ|d)$/;
const DIGITS_PATTERN = /^\d+$/;
/** Groups of three digits, all with the same separator: 1.500.000, 1,500,000 or 1 500 000. */
const GROUPED_DIGITS_PATTERN = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$/;
const ABBREVIATION_PATTERN = /\d ?(k|m|tr|triệu|trieu|nghìn|nghin|ngàn|ngan) ?\d*$/;
const FRACTION_PATTERN = /[.,]\d{1,2}$/;

function classifyMalformedAmount(numberText: string): AmountErrorReason {
  if (numberText === '') return 'empty';
  if (/^[-−]/.test(numberText)) return 'negative';
  if (ABBREVIATION_PATTERN.test(numberText)) return 'abbreviation';
  if (/[^\d., ]/.test(numberText)) return 'invalid_characters';
  if (FRACTION_PATTERN.test(numberText)) return 'fraction';
  return 'invalid_grouping';
}

/** Parses a typed or pasted expense amount. Ambiguous text is refused, never interpreted. */
export function parseVndAmount(text: string): AmountParseResult {
  // NFKC maps no-break spaces and full-width digits to their ASCII forms.
  const numberText = text
    .normalize('NFKC')
    .toLowerCase()
    .trim()
    .replace(CURRENCY_PATTERN, '')
    .trim();
  if (!DIGITS_PATTERN.test(numberText) && !GROUPED_DIGITS_PATTERN.test(numberText)) {
    return { isValid: false, reason: classifyMalformedAmount(numberText) };
  }

  const amount = Number(numberText.replace(/\D/g, ''));
  if (amount < MIN_EXPENSE_AMOUNT) return { isValid: false, reason: 'below_minimum' };
  if (amount > MAX_EXPENSE_AMOUNT) return { isValid: false, reason: 'above_maximum' };
  return { isValid: true, amount };
}
