import type { TranslationWithoutSingular } from '../../translation';

export const dataTransfer: TranslationWithoutSingular['dataTransfer'] = {};
