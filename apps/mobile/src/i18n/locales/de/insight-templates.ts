import type { Translation } from '../../translation';

export const insightTemplates: Translation['insightTemplates'] = {};
