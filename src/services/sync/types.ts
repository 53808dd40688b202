import type { RecordsByType, RecordType } from '@/domain/records';
import type { ApiSchemas } from '@/types/ApiSchemas';

import type { UserSession } from '../UserSession';

export type SyncRequest = ApiSchemas['SyncRequest'];
export type SyncResponse = ApiSchemas['SyncResponse'];
export type SyncRecord = ApiSchemas['SyncRecord'];
export type AnyRecord = RecordsByType[RecordType];

export type SyncSession = Pick<UserSession, 'database' | 'files' | 'http' | 'signal'>;
