import { addLocalDays, getLocalDate } from '@/domain/dates';
import { type DayGroup, groupByDay } from '@/domain/groupByDay';
import type { DiaryEntry } from '@/domain/records';
import type { RecentFood } from '@/services/database/diaryEntries';
import { useToday } from '@/services/useToday';
import { useListDiaryEntriesQuery, useListDiaryPagesInfiniteQuery, useListRecentFoodsQuery } from '@/store/diaryApi';

const WEEK_DAY_COUNT = 7;

export interface DiaryContent {
  /** The loaded days that have entries, the newest first. */
  days: DayGroup<DiaryEntry>[];
  /** Each of the last seven days, the oldest first. */
  weekDays: DayGroup<DiaryEntry>[];
  recentFoods: RecentFood[];
}

interface Diary {
  /** Undefined while loading and after an error. */
  content: DiaryContent | undefined;
  isError: boolean;
  reload: () => Promise<unknown>;
  loadNextPage: () => void;
}

export function useDiary(petId: string): Diary {
  const today = useToday();
  const startDate = addLocalDays(today, 1 - WEEK_DAY_COUNT);
  const pagesQuery = useListDiaryPagesInfiniteQuery(petId);
  const weekQuery = useListDiaryEntriesQuery({ petId, startDate, endDate: today });
  const recentFoodsQuery = useListRecentFoodsQuery(petId);
  const queries = [pagesQuery, weekQuery, recentFoodsQuery];

  const entries = pagesQuery.currentData?.pages.flat();
  const weekEntries = weekQuery.currentData;
  const recentFoods = recentFoodsQuery.currentData;
  const weekDates = Array.from({ length: WEEK_DAY_COUNT }, (_, index) => addLocalDays(startDate, index));

  return {
    content: entries &&
      weekEntries &&
      recentFoods && {
        days: groupByDay(entries, (entry) => entry.date),
        weekDays: weekDates.map((date) => ({
          date,
          items: weekEntries.filter((entry) => getLocalDate(entry.date) === date),
        })),
        recentFoods,
      },
    isError: queries.some((query) => query.isError),
    reload: () => Promise.all(queries.map((query) => query.refetch())),
    loadNextPage() {
      if (pagesQuery.hasNextPage) void pagesQuery.fetchNextPage();
    },
  };
}
