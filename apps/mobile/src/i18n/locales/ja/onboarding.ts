import type { TranslationWithoutSingular } from '../../translation';

export const onboarding: TranslationWithoutSingular['onboarding'] = {};
