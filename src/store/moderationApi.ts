import { getErrorCode } from '@/services/api/AppError';
import type { ApiSchemas } from '@/types/ApiSchemas';

import { baseApi, createQueryFn } from './baseApi';

type ModerationQueue = ApiSchemas['ModerationQueue'];

interface DecisionArgument {
  barcode: string;
  decision: ApiSchemas['ModerationDecision'];
}

/** Whether a decision failed because another moderator was first, or the submitter deleted their account. */
export function isNoLongerPendingError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'already_decided' || code === 'submission_not_found';
}

const queueApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getModerationQueue: build.infiniteQuery<ModerationQueue, void, number>({
      queryFn: createQueryFn(
        async ({ pageParam }, { http }) =>
          (await http.get<ModerationQueue>('/moderation', { params: { offset: pageParam } })).data,
      ),
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: ({ items, totalCount }, _pages, offset) =>
          items.length > 0 && offset + items.length < totalCount ? offset + items.length : undefined,
      },
      providesTags: ['moderation'],
    }),
  }),
});

export const { useDecideSubmissionMutation, useGetModerationQueueInfiniteQuery } = queueApi.injectEndpoints({
  endpoints: (build) => ({
    decideSubmission: build.mutation({
      queryFn: createQueryFn(async ({ barcode, decision }: DecisionArgument, { http, dispatch }) => {
        await http.post(`/moderation/${barcode}`, decision);
        // The row leaves the list at once, without waiting for the refetch.
        dispatch(
          queueApi.util.updateQueryData('getModerationQueue', undefined, ({ pages }) => {
            for (const page of pages) {
              page.items = page.items.filter(({ submission }) => submission.id !== decision.submissionId);
              page.totalCount -= 1;
            }
          }),
        );
      }),
      invalidatesTags: ['moderation'],
    }),
  }),
});
