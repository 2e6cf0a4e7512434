import { expect, it } from 'vitest';
import { foldSearchText, normalizeText } from '../text';

it.each([
  ['composes letters', 'Cát Lái'.normalize('NFD'), 'Cát Lái'],
  ['trims whitespace', '\u00a0 Cát Lái\n', 'Cát Lái'],
  ['removes NUL', 'Cát\0 Lái', 'Cát Lái'],
  ['keeps inner line breaks', 'first\nsecond', 'first\nsecond'],
])('normalizeText %s', (_name, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

it.each([
  ['Cát Lái', 'cat lai'],
  ['ĐƯỜNG số 7', 'duong so 7'],
  ['  Phú   Hữu ', 'phu huu'],
])('foldSearchText folds %j to %j', (text, expected) => {
  expect(foldSearchText(text)).toBe(expected);
});
