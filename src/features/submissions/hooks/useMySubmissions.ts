import type { Submission } from '@/services/database/submissions';
import { useListSubmissionsInfiniteQuery, useSyncSubmissionsQuery } from '@/store/submissionsApi';

interface MySubmissions {
  submissions: Submission[];
  isLoading: boolean;
  /** Why the list is missing or may be out of date. */
  error: unknown;
  refreshSubmissions: () => Promise<unknown>;
  loadNextPage: () => void;
}

export function useMySubmissions(): MySubmissions {
  const list = useListSubmissionsInfiniteQuery();
  const sync = useSyncSubmissionsQuery(undefined, { refetchOnMountOrArgChange: true });

  return {
    submissions: list.data?.pages.flat() ?? [],
    isLoading: list.isFetching || sync.isFetching,
    error: list.error ?? sync.data?.error,
    refreshSubmissions: () => (list.isError ? list.refetch() : sync.refetch()),
    loadNextPage() {
      if (list.hasNextPage) void list.fetchNextPage();
    },
  };
}
