import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { cameraColors, radii, spacing } from '@/theme';

const AMPLITUDE = 52;
const SWEEP_DURATION_MS = 1400;

export function ScanLine(): ReactElement {
  const isMotionReduced = useReducedMotion();
  const offset = useSharedValue(isMotionReduced ? 0 : -AMPLITUDE);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    if (!isMotionReduced) offset.set(withRepeat(withTiming(AMPLITUDE, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [isMotionReduced, offset]);

  return <Animated.View style={[styles.line, animatedStyle]} />;
}

const styles = StyleSheet.create({
  line: {
    height: 3,
    marginHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: cameraColors.scanLine,
    boxShadow: `0 0 14px 4px ${cameraColors.scanLineGlow}`,
  },
});
