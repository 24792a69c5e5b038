import type { TranslationWithoutSingular } from '../../translation';

export const habits: TranslationWithoutSingular['habits'] = {};
