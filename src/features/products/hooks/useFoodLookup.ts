import { useEffect, useMemo } from 'react';

import { normalizeBarcode } from '@/domain/barcodes';
import { getErrorCode } from '@/services/api/AppError';
import { useIsOnline } from '@/services/appLifecycle';
import { useGetFoodSourcesQuery, useRefreshProductMutation } from '@/store/productsApi';
import type { RootStackParamList } from '@/types/navigation';

import { type ResolvedFood, resolveFood } from '../utils/resolveFood';

const NETWORK_RETRY_DELAY_MS = 5000;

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
    case 'network_error':
      return 'offline';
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
  const [refreshProduct, { data, error, isSuccess }] = useRefreshProductMutation();

  useEffect(() => {
    if (barcode && isOnline) void refreshProduct(barcode);
  }, [barcode, isOnline, refreshProduct]);

  // With poor reception a request fails while the phone reports a connection, so no reconnect event follows.
  useEffect(() => {
    if (!barcode || !isOnline || getErrorCode(error) !== 'network_error') return;
    const timeout = setTimeout(() => void refreshProduct(barcode), NETWORK_RETRY_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [barcode, error, isOnline, refreshProduct]);

  function getStatus(): UnresolvedStatus {
    if (!barcode) return 'missing';
    if (isSuccess && !data.isFound) return 'notFound';
    if (!isOnline) return 'offline';
    return error ? getFailureStatus(error) : 'loading';
  }

  return { status: getStatus(), retry: () => barcode && refreshProduct(barcode) };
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
