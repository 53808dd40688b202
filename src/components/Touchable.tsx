import { NavigationContext } from '@react-navigation/native';
import { useContext, useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacities } from '@/theme';

import { SheetOpenContext } from './overlays/SheetOpenContext';

/** If the handler returns a promise, further presses are ignored until it settles. */
export type PressHandler = () => unknown;

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'disabled'> {
  onPress: PressHandler;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every control: pressed and disabled states, and double-tap protection. A press is ignored while the
 * previous one is pending, and while the control's screen or sheet is animating out.
 */
export function Touchable({
  onPress,
  isDisabled = false,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const navigation = useContext(NavigationContext);
  const isSheetOpenRef = useContext(SheetOpenContext);
  const isPendingRef = useRef(false);

  function handlePress(): void {
    const isAnimatingOut = navigation?.isFocused() === false || isSheetOpenRef?.current === false;
    if (isPendingRef.current || isAnimatingOut) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      isPendingRef.current = true;
      void result.finally(() => {
        isPendingRef.current = false;
      });
    }
  }

  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [isDisabled && styles.disabled, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
