import type { TranslationWithoutSingular } from '../../translation';

export const paywall: TranslationWithoutSingular['paywall'] = {};
