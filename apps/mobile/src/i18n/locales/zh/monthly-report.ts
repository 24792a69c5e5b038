import type { TranslationWithoutSingular } from '../../translation';

export const monthlyReport: TranslationWithoutSingular['monthlyReport'] = {};
