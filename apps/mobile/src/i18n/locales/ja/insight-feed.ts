import type { TranslationWithoutSingular } from '../../translation';

export const insightFeed: TranslationWithoutSingular['insightFeed'] = {};
