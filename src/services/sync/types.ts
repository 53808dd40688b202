import type { RecordsByType, RecordType } from '@/domain/records';
import type { ApiSchemas } from '@/types/ApiSchemas';

export type SyncRequest = ApiSchemas['SyncRequest'];
export type SyncResponse = ApiSchemas['SyncResponse'];
export type SyncRecord = ApiSchemas['SyncRecord'];
export type AnyRecord = RecordsByType[RecordType];
