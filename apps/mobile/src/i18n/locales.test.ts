import { LANGUAGES } from '@mood-habit-journal/domain';
import { createI18n } from './create-i18n';

function listTexts(value, key = '') {
  return typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, child]) => listTexts(child, `${key}.${name}`));
}

// A singular text may spell out its count, and three languages have no singular.
function getPlaceholdersByKey(language) {
  const texts = listTexts(createI18n(language).getResourceBundle(language, 'translation'));
  return Object.fromEntries(
    texts
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]),
  );
}

it.each(LANGUAGES.filter((language) => language !== 'en'))(
  '%s has the placeholders of the English texts',
  (language) => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  },
);

it.each(['<b>Tom & Ann</b>', '{{summary}}', '$t(app.save)', '$&'])(
  'interpolates the user text %s verbatim',
  (summary) => {
    expect(createI18n('en').t('today.editCheckIn', { summary })).toBe(`Edit check-in: ${summary}`);
  },
);
