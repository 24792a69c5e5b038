import type { TranslationWithoutSingular } from '../../translation';

export const challenges: TranslationWithoutSingular['challenges'] = {};
