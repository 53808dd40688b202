import { Canvas, Group, LinearGradient, Path } from '@shopify/react-native-skia';
import { useEffect, type ReactElement } from 'react';
import { useDerivedValue, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import {
  BODY,
  EYE_CENTER,
  FACES,
  MASCOT_VIEWBOX_SIZE,
  SHAPES_BEHIND_BODY,
  SHAPES_ON_BODY,
  type MascotMood,
  type MascotShape,
} from './mascotShapes';

const BLINK_INTERVAL_MS = 3800;
const BLINK_TIMING = { duration: 90 };
const CLOSED_EYE_SCALE = 0.1;

function renderShape(shape: MascotShape, index: number): ReactElement {
  return (
    <Path key={index} {...shape} style={shape.strokeWidth ? 'stroke' : 'fill'} strokeCap="round" strokeJoin="round" />
  );
}

interface MascotCanvasProps {
  mood: MascotMood;
  size: number;
  isAnimated: boolean;
}

export function MascotCanvas({ mood, size, isAnimated }: MascotCanvasProps): ReactElement {
  const { features, openEyes } = FACES[mood];
  const shouldBlink = isAnimated && openEyes.length > 0;
  const eyeScale = useSharedValue(1);
  const eyeTransform = useDerivedValue(() => [{ scaleY: eyeScale.get() }]);

  useEffect(() => {
    if (!shouldBlink) {
      return undefined;
    }
    const intervalId = setInterval(() => {
      eyeScale.set(withSequence(withTiming(CLOSED_EYE_SCALE, BLINK_TIMING), withTiming(1, BLINK_TIMING)));
    }, BLINK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [eyeScale, shouldBlink]);

  return (
    <Canvas style={{ width: size, height: size }}>
      <Group transform={[{ scale: size / MASCOT_VIEWBOX_SIZE }]}>
        {SHAPES_BEHIND_BODY.map(renderShape)}
        <Path path={BODY.path}>
          <LinearGradient {...BODY.gradient} />
        </Path>
        {SHAPES_ON_BODY.map(renderShape)}
        {features.map(renderShape)}
        <Group origin={EYE_CENTER} transform={eyeTransform}>
          {openEyes.map(renderShape)}
        </Group>
      </Group>
    </Canvas>
  );
}
