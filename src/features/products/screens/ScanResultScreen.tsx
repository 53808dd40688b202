import type { ReactElement } from 'react';

import { LoadingState, NavigationHeader, Screen } from '@/components';
import type { ScreenProps } from '@/types/navigation';

import { FoodResult } from '../components/FoodResult';
import { UnresolvedResult } from '../components/UnresolvedResult';
import { useFoodLookup } from '../hooks/useFoodLookup';
import { useScanRecording } from '../hooks/useScanRecording';

export function ScanResultScreen({ route: { params } }: ScreenProps<'ScanResult'>): ReactElement {
  const lookup = useFoodLookup(params);
  useScanRecording(lookup, params.isNewScan ?? false);

  if (lookup.status === 'reading') {
    return (
      <Screen header={<NavigationHeader />}>
        <LoadingState />
      </Screen>
    );
  }
  if (lookup.status !== 'found') return <UnresolvedResult lookup={lookup} />;
  return <FoodResult food={lookup.food} checkedList={params.checkedList} />;
}
