import type { Translation } from '../../translation';

export const importData: Translation['importData'] = {};
