import type { ApiSchemas } from '@/types/ApiSchemas';

import type { FakeRequest, FakeRoute } from '../FakeRoute';
import type { FakeServerState } from '../state';

/** Last write wins within one account. Access rules and limits exist only on the real server. */
export function createSyncRoutes({ recordLog, readOnlyPetIds }: FakeServerState): FakeRoute[] {
  function pushRecord(userId: string, pushed: ApiSchemas['SyncRecord']): ApiSchemas['PushResult'] {
    const stored = recordLog.findLast((entry) => entry.userId === userId && entry.record.id === pushed.record.id);
    if (!stored || stored.record.updatedAt < pushed.record.updatedAt) recordLog.push({ ...pushed, userId });
    return { status: 'accepted' };
  }

  function syncRecords({ getAccount, body }: FakeRequest): ApiSchemas['SyncResponse'] {
    const userId = getAccount().id;
    const request = body as ApiSchemas['SyncRequest'];
    const results = request.records.map((record) => pushRecord(userId, record as ApiSchemas['SyncRecord']));
    return {
      results,
      records: recordLog.slice(Number(request.since)).filter((entry) => entry.userId === userId),
      since: String(recordLog.length),
      hasMore: false,
      householdJoinedAt: null,
      readOnlyPetIds,
      revokedPetIds: [],
      unknownPetIds: [],
      missingContentIds: [],
      isFullPushRequired: false,
    };
  }

  return [
    { method: 'post', path: '/sync', handle: syncRecords },
    { method: 'put', path: '/attachments/{id}/content', handle: () => undefined },
  ];
}
