export const insightTemplates = {};
