import type { ApiSchemas } from '@/types/ApiSchemas';

import type { Transaction } from './Database';
import { getRecordTable, RECORD_TYPES } from './recordRows';
import { selectRecords } from './records';

const EXPORT_FORMAT_VERSION = 1;

/** Returns the account and every undeleted record as JSON. Attachments are listed without their content. */
export async function serializeAccountData(transaction: Transaction, account: ApiSchemas['Account']): Promise<string> {
  const data: Record<string, unknown> = {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: new Date(transaction.startTime).toISOString(),
    account,
  };
  for (const type of RECORD_TYPES) {
    data[getRecordTable(type).name] = await selectRecords(transaction, type, 'TRUE ORDER BY createdAt');
  }
  data.submissions = await transaction.getAllAsync(
    `SELECT id, createdAt, barcode, name, brand, species, ingredientsText, status, rejectReason
     FROM submissions ORDER BY createdAt`,
    [],
  );
  return JSON.stringify(data, null, 2);
}
