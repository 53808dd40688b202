export const scanHistory = {};
