import type { vetReport as englishVetReport } from '../en/vetReport';

export const vetReport: typeof englishVetReport = {};
