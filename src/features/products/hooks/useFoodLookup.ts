import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';

import { normalizeBarcode } from '@/domain/barcodes';
import { getErrorCode } from '@/services/api/AppError';
import { useIsOnline } from '@/services/appLifecycle';
import { useGetFoodSourcesQuery, useRefreshProductQuery } from '@/store/productsApi';
import type { RootStackParamList } from '@/types/navigation';

import { type ResolvedFood, resolveFood } from '../utils/resolveFood';

const NETWORK_RETRY_INTERVAL_MS = 5000;

/** `missing`: the saved food was deleted, or a link holds no valid barcode. */
export type UnresolvedStatus =
  'loading' | 'notFound' | 'offline' | 'providerUnavailable' | 'serverError' | 'storageError' | 'missing';

export interface UnresolvedLookup {
  status: UnresolvedStatus;
  barcode: string | null;
  retry: () => unknown;
}

/** `reading` lasts for one local query. `loading` waits for the server. */
export type FoodLookup = { status: 'reading' } | { status: 'found'; food: ResolvedFood } | UnresolvedLookup;

function getFailureStatus(error: unknown): UnresolvedStatus {
  switch (getErrorCode(error)) {
    case 'provider_unavailable':
      return 'providerUnavailable';
    case 'device_error':
      return 'storageError';
    default:
      return 'serverError';
  }
}

/** Updates the stored product from the server, on mount and whenever the phone reconnects. */
function useProductRefresh(barcode: string | null): Pick<UnresolvedLookup, 'status' | 'retry'> {
  const isOnline = useIsOnline();
  const { currentData, error, isFetching, refetch } = useRefreshProductQuery(
    barcode && isOnline ? barcode : skipToken,
    {
      refetchOnMountOrArgChange: true,
    },
  );
  const hasNetworkError = getErrorCode(error) === 'network_error';

  // With poor reception a request fails while the phone reports a connection, so no reconnect event follows.
  useEffect(() => {
    if (!hasNetworkError) return;
    const interval = setInterval(refetch, NETWORK_RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [hasNetworkError, refetch]);

  function getStatus(): UnresolvedStatus {
    if (!barcode) return 'missing';
    if (!isOnline || hasNetworkError) return 'offline';
    if (isFetching) return 'loading';
    if (error) return getFailureStatus(error);
    return currentData?.isFound === false ? 'notFound' : 'loading';
  }

  return { status: getStatus(), retry: refetch };
}

/** Returns the stored food at once, and revalidates its product in the background. */
export function useFoodLookup({ barcode, personalFoodId, checkedList }: RootStackParamList['ScanResult']): FoodLookup {
  const productBarcode = normalizeBarcode(barcode ?? '');
  const {
    currentData: sources,
    isError,
    refetch,
  } = useGetFoodSourcesQuery({ productBarcode, personalFoodId: personalFoodId ?? checkedList?.draftId ?? null });
  const resolvedBarcode = sources?.barcode ?? productBarcode;
  const refresh = useProductRefresh(resolvedBarcode);
  const checkedText = checkedList?.ingredientsText;
  const food = useMemo(() => sources && resolveFood(sources, checkedText), [sources, checkedText]);

  if (isError) return { status: 'storageError', barcode: resolvedBarcode, retry: refetch };
  if (!sources) return { status: 'reading' };
  return food ? { status: 'found', food } : { ...refresh, barcode: resolvedBarcode };
}
