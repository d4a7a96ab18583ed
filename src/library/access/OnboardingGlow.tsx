import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

export function OnboardingGlow({ color }: { color: string }): ReactElement {
  return (
    <Svg aria-hidden height="100%" width="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="onboardingGlow" cx="50%" cy="10%" r="62%">
          <Stop offset="0" stopColor={color} stopOpacity={0.17} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect fill="url(#onboardingGlow)" height="100%" width="100%" />
    </Svg>
  );
}
