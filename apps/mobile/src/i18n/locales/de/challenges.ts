import type { Translation } from '../../translation';

export const challenges: Translation['challenges'] = {};
