import type { TranslationWithoutSingular } from '../../translation';

export const settings: TranslationWithoutSingular['settings'] = {};
