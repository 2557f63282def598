import { en } from './en';
import { zhHant } from './zh-Hant';

/** Returns each key with its placeholders. Chinese lacks the plural category `one`. */
function listSignatures(translations: object, prefix = ''): string[] {
  return Object.entries(translations)
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, value]) => {
      if (typeof value !== 'string') {
        return listSignatures(value, `${prefix}${key}.`);
      }
      const placeholders = [...new Set(value.match(/\{\{.*?\}\}/g))].sort();
      return [prefix + key, ...placeholders].join(' ');
    })
    .sort();
}

test('both languages have the same keys and placeholders', () => {
  expect(listSignatures(zhHant)).toEqual(listSignatures(en));
});
