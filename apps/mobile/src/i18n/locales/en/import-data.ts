export const importData = {};
