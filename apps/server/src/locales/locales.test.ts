import { LANGUAGES } from '@mood-habit-journal/domain';
import { describe, expect, it } from 'vitest';
import { LOCALES } from '.';
import { listExampleMessages } from '../generation/example-messages';
import { listPlaceholders } from '../generation/placeholders';
import { MESSAGE_KEYS } from '../generation/topics';
import { findRejectionReason } from '../validation/message-validator';

function listPhrasePlaceholders(language) {
  return Object.entries(LOCALES[language].phrases).map(([name, phrase]) => [
    name,
    new Set(listPlaceholders(JSON.stringify(phrase))),
  ]);
}

describe.each(LANGUAGES)('the locale %s', (language) => {
  it('has examples whose only defect is that they are copies', () => {
    const results = MESSAGE_KEYS.filter((key) => key.language === language).flatMap((key) =>
      listExampleMessages(key).map((text) => ({
        text,
        reason: findRejectionReason(key, { text, tokens: [], isTruncated: false }, 0.5),
      })),
    );

    expect(results.filter(({ reason }) => reason !== 'copy')).toEqual([]);
  });

  it('has the placeholders of English in every phrase', () => {
    expect(listPhrasePlaceholders(language)).toEqual(listPhrasePlaceholders('en'));
  });

  it('has no term that is empty or contains RegExp syntax', () => {
    const terms = Object.values(LOCALES[language].terms).flatMap((list) => list.split(','));

    expect(terms.filter((term) => !/^[\p{L}*' -]+$/u.test(term.trim()))).toEqual([]);
  });
});
