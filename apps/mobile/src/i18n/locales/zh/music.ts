import type { TranslationWithoutSingular } from '../../translation';

export const music: TranslationWithoutSingular['music'] = {};
