import type { TranslationWithoutSingular } from '../../translation';

export const importData: TranslationWithoutSingular['importData'] = {};
