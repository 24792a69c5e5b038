import type { TranslationWithoutSingular } from '../../translation';

export const health: TranslationWithoutSingular['health'] = {};
