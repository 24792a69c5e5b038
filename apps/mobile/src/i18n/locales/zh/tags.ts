import type { TranslationWithoutSingular } from '../../translation';

export const tags: TranslationWithoutSingular['tags'] = {};
