import type { Translation } from '../../translation';

export const appLock: Translation['appLock'] = {};
