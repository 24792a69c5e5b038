export const insightFeed = {};
