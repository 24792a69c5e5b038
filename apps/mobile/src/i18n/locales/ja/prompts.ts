import type { TranslationWithoutSingular } from '../../translation';

export const prompts: TranslationWithoutSingular['prompts'] = {};
