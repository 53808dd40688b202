import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type AnimatedStyle, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampTransform, IDENTITY_TRANSFORM, scaleTransform, type Size, type ZoomTransform } from './zoomTransform';

const TOGGLE_SCALE = 2.5;
/** Two quick drags must not count as a double tap. */
const MAX_TAP_DISTANCE = 24;

interface Zoom {
  gesture: ComposedGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  toggleZoom: () => void;
}

/** Pinch, pan and double tap for a photo of `aspectRatio` that is fitted into `frame`. */
export function useZoom(frame: Size, aspectRatio: number): Zoom {
  const transform = useSharedValue<ZoomTransform>({ ...IDENTITY_TRANSFORM });
  const [isZoomed, setIsZoomed] = useState(false);

  function toggleZoomAt(x: number, y: number): void {
    const zoomedTransform = scaleTransform(IDENTITY_TRANSFORM, TOGGLE_SCALE, { x, y }, frame);
    const target = isZoomed ? IDENTITY_TRANSFORM : clampTransform(zoomedTransform, frame, aspectRatio);
    transform.set(withTiming({ ...target }));
    setIsZoomed(!isZoomed);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scaledTransform = scaleTransform(transform.get(), scaleChange, { x: focalX, y: focalY }, frame);
      transform.set(clampTransform(scaledTransform, frame, aspectRatio));
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, transform.get().scale > 1));
  // Without zoom, a drag scrolls the screen.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, frame, aspectRatio));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onEnd(({ x, y }) => toggleZoomAt(x, y));

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    animatedStyle,
    isZoomed,
    toggleZoom: () => toggleZoomAt(frame.width / 2, frame.height / 2),
  };
}
