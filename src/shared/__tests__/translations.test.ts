import { resources } from '../i18n/resources';

/** Returns the sorted placeholder names of every text, by key. */
function listPlaceholders(node: object, keyPrefix = ''): [string, string[]][] {
  return Object.entries(node).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listPlaceholders(value, `${keyPrefix}${key}.`);
    const names = [...value.matchAll(/{{(\w+)/g)].map(match => match[1]);
    // English may spell out the count of a singular form.
    const comparedNames = names.filter(name => name !== 'count' || !key.endsWith('_one'));
    return [[`${keyPrefix}${key}`, [...new Set(comparedNames)].sort()]];
  });
}

it('uses the same placeholders in Vietnamese as in English', () => {
  const englishPlaceholders = Object.fromEntries(listPlaceholders(resources.en.translation));

  const vietnamesePlaceholders = Object.fromEntries(listPlaceholders(resources.vi.translation));

  expect(vietnamesePlaceholders).toEqual(englishPlaceholders);
});
