import { deriveInteger, repeatMarkup, selectItem } from './svg';

/** Relative path segments that each end on the baseline. */
const INITIAL_STROKES = [
  'c20-60 50-135 66-125s-24 105-14 125',
  'c70-50 90-130 55-128s-30 150-58 138s30-40 62-10',
  'c10-50 24-120 34-120s4 110 16 110s26-120 38-116s-14 106-4 126',
] as const;
const LETTER_STROKES = [
  'c14 4 22-52 34-48s0 46 14 48',
  'c30 0 52-104 32-102s-16 98 10 102',
  'c22 2 40-38 24-38s-10 40 20 38',
  'c16 0 24-44 28-34s4 92-16 88s14-58 38-54',
] as const;

/** Returns a 600 by 240 signature on a transparent background. `seed` is a non-negative integer. */
export function createSignatureSvg(seed: number): string {
  const letters = repeatMarkup(deriveInteger(seed, 4, 6), index =>
    selectItem(deriveInteger(seed * 7 + index, 0, 11), LETTER_STROKES),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="240" viewBox="0 0 600 240">
    <g transform="rotate(-4 300 120) skewX(-10)" fill="none" stroke="#0f172a" stroke-width="4" stroke-linecap="round" stroke-linejoin="round">
      <path d="M96 156${selectItem(seed, INITIAL_STROKES)}${letters}q30 2 70-34"/>
      <path d="M130 200q190-${deriveInteger(seed, 16, 34)} ${deriveInteger(seed, 320, 400)}-8"/>
    </g>
  </svg>`;
}
