import { getFoodKey } from '@/domain/foodKey';
import { MAX_LINE_LENGTH } from '@/domain/limits';
import type { Scan } from '@/domain/records';
import { deleteRecord, saveRecord } from '@/services/database/records';
import { listScannedFoods, type ScannedFood } from '@/services/database/scans';
import { deriveRecordId } from '@/services/ids';

import { baseApi, createQueryFn, type EndpointContext } from './baseApi';

const RECENT_SCAN_COUNT = 3;
const PAGE_SIZE = 30;
const SCANNED_FOOD_TAGS = ['scan', 'product', 'personalFood'] as const;

type ScanDetails = Pick<Scan, 'scannedPetId' | 'productBarcode' | 'personalFoodId' | 'name'>;

/** The history has one entry for each food, so a repeated call moves that entry to the top. */
async function recordScan(details: ScanDetails, { database, userId }: EndpointContext): Promise<void> {
  const id = await deriveRecordId(userId, getFoodKey(details, details.name));
  await database.runTransaction((transaction) =>
    saveRecord(transaction, 'scan', {
      ...details,
      id,
      name: details.name.slice(0, MAX_LINE_LENGTH),
      scannedAt: new Date(transaction.startTime).toISOString(),
    }),
  );
}

export const {
  useDeleteScanMutation,
  useListRecentScansQuery,
  useListScanPagesInfiniteQuery,
  useRecordScanMutation,
  useRestoreScanMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listRecentScans: build.query<ScannedFood[], void>({
      queryFn: createQueryFn((_argument, { database }) => listScannedFoods(database, RECENT_SCAN_COUNT)),
      providesTags: SCANNED_FOOD_TAGS,
    }),
    listScanPages: build.infiniteQuery<ScannedFood[], void, number>({
      queryFn: createQueryFn(({ pageParam }, { database }) => listScannedFoods(database, PAGE_SIZE, pageParam)),
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (page, _pages, offset) => (page.length === PAGE_SIZE ? offset + PAGE_SIZE : null),
      },
      providesTags: SCANNED_FOOD_TAGS,
    }),
    recordScan: build.mutation({ queryFn: createQueryFn(recordScan), invalidatesTags: ['scan'] }),
    deleteScan: build.mutation({
      queryFn: createQueryFn((scanId: string, { database }) =>
        database.runTransaction((transaction) => deleteRecord(transaction, 'scan', scanId)),
      ),
      invalidatesTags: ['scan'],
    }),
    restoreScan: build.mutation({
      queryFn: createQueryFn((scan: Scan, { database }) =>
        database.runTransaction((transaction) => saveRecord(transaction, 'scan', scan)),
      ),
      invalidatesTags: ['scan'],
    }),
  }),
});
