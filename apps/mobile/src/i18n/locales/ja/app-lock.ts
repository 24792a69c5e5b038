import type { TranslationWithoutSingular } from '../../translation';

export const appLock: TranslationWithoutSingular['appLock'] = {};
