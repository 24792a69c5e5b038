import type { Translation } from '../../translation';

export const insightFeed: Translation['insightFeed'] = {};
