import type { TranslationWithoutSingular } from '../../translation';

export const insightTemplates: TranslationWithoutSingular['insightTemplates'] = {};
