import type { scanHistory as englishScanHistory } from '../en/scanHistory';

export const scanHistory: typeof englishScanHistory = {};
