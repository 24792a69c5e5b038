export const monthlyReport = {};
