import type { Translation } from '../../translation';

export const habits: Translation['habits'] = {};
