import { StackActions, useNavigation } from '@react-navigation/native';

import type { RootStackParamList } from '@/types/navigation';

/** Returns `openScanner`. It goes back to an open Scanner, so that a series of scans does not grow the stack. */
export function useOpenScanner(): (params: NonNullable<RootStackParamList['Scanner']>) => void {
  const navigation = useNavigation();
  return (params) => navigation.dispatch(StackActions.popTo('Scanner', params));
}
