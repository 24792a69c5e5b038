import type { TranslationWithoutSingular } from '../../translation';

export const reminders: TranslationWithoutSingular['reminders'] = {};
