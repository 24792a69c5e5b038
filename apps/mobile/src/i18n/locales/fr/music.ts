import type { Translation } from '../../translation';

export const music: Translation['music'] = {};
