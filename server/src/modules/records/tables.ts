export * from './tables/dietTables.js';
export * from './tables/healthTables.js';
export * from './tables/petTables.js';
export * from './tables/userRecordTables.js';
