import type { RecordsByType, RecordType } from '@/domain/records';
import { RECORD_TYPES } from '@/services/database/recordRows';

export type RecordSet = { [Type in RecordType]?: RecordsByType[Type][] };

/** Lists each parent before its children. */
export function listRecords(recordSet: RecordSet): { type: RecordType; record: RecordsByType[RecordType] }[] {
  return RECORD_TYPES.flatMap((type) => (recordSet[type] ?? []).map((record) => ({ type, record })));
}
