import { isAppError } from '@/services/api/AppError';
import { useAccount } from '@/store/hooks';
import { useGetModerationQueueInfiniteQuery } from '@/store/moderationApi';
import type { ApiSchemas } from '@/types/ApiSchemas';

interface ModerationQueue {
  items: ApiSchemas['ModerationItem'][];
  totalCount: number;
  isLoading: boolean;
  isForbidden: boolean;
  error: unknown;
  refreshQueue: () => Promise<unknown>;
  loadNextPage: () => void;
}

export function useModerationQueue(): ModerationQueue {
  const isModerator = useAccount().role === 'moderator';
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useGetModerationQueueInfiniteQuery(
    undefined,
    { skip: !isModerator, refetchOnMountOrArgChange: true },
  );
  // The cached account keeps a revoked role until its next refresh.
  const isForbidden = !isModerator || (isAppError(error) && error.status === 403);

  return {
    items: data && !isForbidden ? data.pages.flatMap((page) => page.items) : [],
    totalCount: data?.pages.at(-1)?.totalCount ?? 0,
    isLoading: isFetching,
    isForbidden,
    error,
    refreshQueue: refetch,
    loadNextPage() {
      if (hasNextPage) void fetchNextPage();
    },
  };
}
