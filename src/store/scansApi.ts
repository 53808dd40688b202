import { getFoodKey } from '@/domain/foodKey';
import { MAX_LINE_LENGTH } from '@/domain/limits';
import type { Scan } from '@/domain/records';
import { saveRecord } from '@/services/database/records';
import { deriveRecordId } from '@/services/ids';

import { baseApi, createQueryFn, type EndpointContext } from './baseApi';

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

export const { useRecordScanMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    recordScan: build.mutation({ queryFn: createQueryFn(recordScan), invalidatesTags: ['scan'] }),
  }),
});
