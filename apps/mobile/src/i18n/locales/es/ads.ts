import type { Translation } from '../../translation';

export const ads: Translation['ads'] = {};
