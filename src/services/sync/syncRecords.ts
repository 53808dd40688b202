import type { RecordType } from '@/domain/records';

import type { AnyRecord, SyncRecord } from './types';
import { parseRecordRow, type RecordRow } from '../database/recordRows';

export function parseSyncRecord(type: RecordType, row: RecordRow): SyncRecord {
  return { type, record: parseRecordRow(type, row) } as SyncRecord;
}

/** Returns a pet's own id, and null for a record that belongs to the user. */
export function getPetId({ type, record }: SyncRecord): string | null {
  if (type === 'pet') return record.id;
  return 'petId' in record ? record.petId : null;
}

export function collectPetIds(syncRecords: SyncRecord[]): string[] {
  return [...new Set(syncRecords.flatMap((syncRecord) => getPetId(syncRecord) ?? []))];
}

export function groupRecordsByType(syncRecords: SyncRecord[]): Map<RecordType, AnyRecord[]> {
  const recordsByType = new Map<RecordType, AnyRecord[]>();
  for (const { type, record } of syncRecords) {
    const records = recordsByType.get(type) ?? [];
    records.push(record);
    recordsByType.set(type, records);
  }
  return recordsByType;
}
