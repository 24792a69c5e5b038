import type { Translation } from '../../translation';

export const prompts: Translation['prompts'] = {};
