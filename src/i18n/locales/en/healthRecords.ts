export const healthRecords = {};
