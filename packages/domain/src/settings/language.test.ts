import { expect, it } from 'vitest';
import { resolveLanguage } from './language';

it.each([
  [['zh-Hant-TW'], 'zh'],
  [['pt-PT'], 'pt'],
  [['es-419'], 'es'],
  [['de_CH'], 'de'],
  [['it-IT', 'fr-CH'], 'fr'],
  [['kok-IN'], 'en'],
  [[], 'en'],
])('resolves the device locales %j to %s', (localeTags, expectedLanguage) => {
  expect(resolveLanguage(localeTags)).toBe(expectedLanguage);
});
