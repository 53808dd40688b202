import { memo, useEffect, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { SvgXml } from 'react-native-svg';

import { playTapHaptic } from '@/services/haptics';

import { MascotCanvas } from './MascotCanvas';
import type { MascotMood } from './mascotShapes';
import { createMascotSvg } from './mascotSvg';
import { useIsScreenFocused } from '../screen/useIsScreenFocused';

const BREATH_TIMING = { duration: 1700 };
const BREATH_SCALE = 1.03;
const BOUNCE_SCALE = 0.86;
const BOUNCE_SPRING = { damping: 7, stiffness: 260, mass: 0.8 };

interface MascotProps {
  mood?: MascotMood;
  size?: number;
}

/** Plum. Decorative, so hidden from screen readers. Memoized because every render redraws the canvas. */
export const Mascot = memo(function Mascot({ mood = 'idle', size = 160 }: MascotProps): ReactElement {
  const isFocused = useIsScreenFocused();
  const isMotionReduced = useReducedMotion();
  const isAnimated = isFocused && !isMotionReduced;
  const breathScale = useSharedValue(1);
  const bounceScale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: 1 / bounceScale.get() }, { scaleY: breathScale.get() * bounceScale.get() }],
  }));

  useEffect(() => {
    if (!isAnimated) {
      return undefined;
    }
    breathScale.set(
      withRepeat(withSequence(withTiming(BREATH_SCALE, BREATH_TIMING), withTiming(1, BREATH_TIMING)), -1),
    );
    return () => cancelAnimation(breathScale);
  }, [breathScale, isAnimated]);

  function handlePress(): void {
    playTapHaptic();
    if (isAnimated) {
      bounceScale.set(withSequence(withTiming(BOUNCE_SCALE, { duration: 90 }), withSpring(1, BOUNCE_SPRING)));
    }
  }

  return (
    <Pressable aria-hidden tabIndex={-1} onPress={handlePress} style={{ width: size, height: size }}>
      <Animated.View testID={`mascot-${mood}`} style={[styles.drawing, animatedStyle]}>
        {/* Each canvas holds a GPU surface, so unfocused screens, which stay mounted, draw a static copy. */}
        {isFocused ? (
          <MascotCanvas mood={mood} size={size} isAnimated={isAnimated} />
        ) : (
          <SvgXml xml={createMascotSvg(mood)} width={size} height={size} />
        )}
      </Animated.View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  drawing: { transformOrigin: '50% 93%', pointerEvents: 'none' },
});
