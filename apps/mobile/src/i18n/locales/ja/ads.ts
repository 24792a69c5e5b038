import type { TranslationWithoutSingular } from '../../translation';

export const ads: TranslationWithoutSingular['ads'] = {};
