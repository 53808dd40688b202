import { useDispatch, useSelector } from 'react-redux';

import type { AppDispatch, RootState } from './createAppStore';
import type { Preferences } from './preferencesSlice';
import type { Account } from './sessionSlice';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function usePreferences(): Preferences {
  return useAppSelector((state) => state.preferences);
}

/** For the screens behind sign-in. */
export function useAccount(): Account {
  const account = useAppSelector((state) => state.session.account);
  if (!account) throw new Error('useAccount was called while session.account is null');
  return account;
}
