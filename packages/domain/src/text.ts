/** Returns the stored form of user text. NUL is removed because PostgreSQL cannot store it. */
export function normalizeText(text: string): string {
  return text.replaceAll('\0', '').normalize('NFC').trim();
}

/** Returns the form that searches compare: lower case, without diacritics, single-spaced. */
export function foldSearchText(text: string): string {
  return normalizeText(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('đ', 'd')
    .replace(/\s+/g, ' ');
}
