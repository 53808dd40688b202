import type { AppError } from '@/services/api/AppError';
import {
  findSubmission,
  listSubmissions,
  type Submission,
  SUBMISSION_PAGE_SIZE,
} from '@/services/database/submissions';
import { discardSubmission, enqueueSubmission, type SubmissionDraft } from '@/services/submissions/editSubmissions';
import { downloadPhoto } from '@/services/submissions/submissionPhotos';
import { createSubmissionQueue, type SubmissionQueue } from '@/services/submissions/SubmissionQueue';

import { baseApi, createQueryFn, type EndpointContext } from './baseApi';

export interface EditedSubmission extends Submission {
  /** The URI of `photoFileName`. */
  photoUri: string | null;
}

/** One queue for each session, keyed by the signal that stops it. */
const queues = new WeakMap<AbortSignal, SubmissionQueue>();

function getQueue(context: EndpointContext): SubmissionQueue {
  const { dispatch, signal } = context;
  const { invalidateTags, updateQueryData } = submissionsApi.util;
  const queue =
    queues.get(signal) ??
    createSubmissionQueue(context, {
      onChange: () => dispatch(invalidateTags(['submission', 'product'])),
      onSettled: (error) => dispatch(updateQueryData('syncSubmissions', undefined, () => ({ error }))),
    });
  queues.set(signal, queue);
  return queue;
}

async function findEditedSubmission(
  id: string,
  { database, files }: EndpointContext,
): Promise<EditedSubmission | null> {
  const submission = await findSubmission(database, id);
  if (!submission) return null;
  return { ...submission, photoUri: submission.photoFileName && (await files.findUri(submission.photoFileName)) };
}

async function submitProduct(draft: SubmissionDraft, context: EndpointContext): Promise<void> {
  await enqueueSubmission(draft, context);
  void getQueue(context).syncSubmissions();
}

async function syncSubmissions(_argument: void, context: EndpointContext): Promise<{ error: AppError | null }> {
  return { error: await getQueue(context).syncSubmissions() };
}

const submissionsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listSubmissions: build.infiniteQuery<Submission[], void, number>({
      queryFn: createQueryFn(({ pageParam }, { database }) => listSubmissions(database, pageParam)),
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (page, _pages, offset) =>
          page.length === SUBMISSION_PAGE_SIZE ? offset + page.length : undefined,
      },
      providesTags: ['submission'],
    }),
    /** It has no tag, so that a status change never replaces an open form. */
    findEditedSubmission: build.query({ queryFn: createQueryFn(findEditedSubmission), keepUnusedDataFor: 0 }),
    /** Runs the queue. Its data is the outcome of the latest run, background retries included. */
    syncSubmissions: build.query({ queryFn: createQueryFn(syncSubmissions) }),
    getSubmissionPhoto: build.query({
      queryFn: createQueryFn((submissionId: string, context) => downloadPhoto(context, submissionId)),
      keepUnusedDataFor: 0,
    }),
    submitProduct: build.mutation({
      queryFn: createQueryFn(submitProduct),
      invalidatesTags: ['submission', 'product'],
    }),
    discardSubmission: build.mutation({
      queryFn: createQueryFn(discardSubmission),
      invalidatesTags: ['submission', 'product'],
    }),
  }),
});

export const {
  useDiscardSubmissionMutation,
  useFindEditedSubmissionQuery,
  useGetSubmissionPhotoQuery,
  useListSubmissionsInfiniteQuery,
  useSubmitProductMutation,
  useSyncSubmissionsQuery,
} = submissionsApi;
