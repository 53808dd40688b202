import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { paywallColors } from '@/theme';

const GRADIENT_CENTER_Y = 60;
const GRADIENT_RADIUS = 360;

export function PaywallBackground(): ReactElement {
  const { width } = useWindowDimensions();
  const height = GRADIENT_CENTER_Y + GRADIENT_RADIUS;
  const [innerColor, middleColor, outerColor] = paywallColors.gradient;

  return (
    <Svg width={width} height={height}>
      <Defs>
        <RadialGradient
          id="paywall"
          gradientUnits="userSpaceOnUse"
          cx={width / 2}
          cy={GRADIENT_CENTER_Y}
          r={GRADIENT_RADIUS}
        >
          <Stop offset={0} stopColor={innerColor} />
          <Stop offset={0.6} stopColor={middleColor} />
          <Stop offset={1} stopColor={outerColor} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={height} fill="url(#paywall)" />
    </Svg>
  );
}
