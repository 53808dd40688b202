import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { renderHook } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useBottomInsets } from '../screen/useBottomInsets';

it.each([
  ['pads for the home bar outside the tabs', undefined, { contentInset: 34, windowOffset: 34 }],
  ['adds no padding above the tab bar', 90, { contentInset: 0, windowOffset: 90 }],
])('%s', (_description, tabBarHeight, expected) => {
  const wrapper = ({ children }) => (
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <BottomTabBarHeightContext value={tabBarHeight}>{children}</BottomTabBarHeightContext>
    </SafeAreaInsetsContext>
  );

  const { result } = renderHook(useBottomInsets, { wrapper });

  expect(result.current).toEqual(expected);
});
