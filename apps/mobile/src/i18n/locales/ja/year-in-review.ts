import type { TranslationWithoutSingular } from '../../translation';

export const yearInReview: TranslationWithoutSingular['yearInReview'] = {};
