import type { TranslationWithoutSingular } from '../../translation';

export const insights: TranslationWithoutSingular['insights'] = {};
