import type { healthRecords as englishHealthRecords } from '../en/healthRecords';

export const healthRecords: typeof englishHealthRecords = {};
