import type { Translation } from '../../translation';

export const dataTransfer: Translation['dataTransfer'] = {};
