import type { TranslationWithoutSingular } from '../../translation';

export const today: TranslationWithoutSingular['today'] = {};
