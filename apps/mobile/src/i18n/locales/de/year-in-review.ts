import type { Translation } from '../../translation';

export const yearInReview: Translation['yearInReview'] = {};
