import type { Translation } from '../../translation';

export const monthlyReport: Translation['monthlyReport'] = {};
