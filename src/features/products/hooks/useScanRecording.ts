import { useEffect, useEffectEvent } from 'react';

import type { FoodReference } from '@/domain/records';
import { usePetSelection } from '@/store/petHooks';
import { useRecordScanMutation } from '@/store/scansApi';

import type { FoodLookup } from './useFoodLookup';

/** An unsaved list cannot be opened again, so it has no entry. An offline scan has one, to be opened later. */
function getHistoryEntry(lookup: FoodLookup): (FoodReference & { name: string }) | null {
  if (lookup.status === 'found') {
    return lookup.food.unsavedText ? null : { ...lookup.food.reference, name: lookup.food.name };
  }
  if (lookup.status !== 'offline' || !lookup.barcode) return null;
  return { productBarcode: lookup.barcode, personalFoodId: null, name: lookup.barcode };
}

export function useScanRecording(lookup: FoodLookup, isNewScan: boolean): void {
  const { selectedPet } = usePetSelection();
  const [recordScan] = useRecordScanMutation();
  const entry = isNewScan ? getHistoryEntry(lookup) : null;

  const recordEntry = useEffectEvent(() => {
    if (entry) void recordScan({ ...entry, scannedPetId: selectedPet?.id ?? null });
  });

  useEffect(() => recordEntry(), [entry?.productBarcode, entry?.personalFoodId, entry?.name]);
}
