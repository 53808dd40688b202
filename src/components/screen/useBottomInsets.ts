import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface BottomInsets {
  /** The padding that keeps content clear of the home bar. It is 0 above the tab bar, which has its own. */
  contentInset: number;
  /** The distance from the bottom of the window to the screen's usable area. */
  windowOffset: number;
}

export function useBottomInsets(): BottomInsets {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();

  return tabBarHeight
    ? { contentInset: 0, windowOffset: tabBarHeight }
    : { contentInset: bottom, windowOffset: bottom };
}
