import type { TranslationWithoutSingular } from '../../translation';

export const journal: TranslationWithoutSingular['journal'] = {};
