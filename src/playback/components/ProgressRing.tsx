import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { applyOpacity, colors } from '../../constants/theme';

const SIZE = 36;
const STROKE_WIDTH = 5;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const circle = {
  cx: CENTER,
  cy: CENTER,
  fill: 'none',
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
};

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
}

export function ProgressRing({
  fraction,
  label,
}: ProgressRingProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <Svg height={SIZE} width={SIZE}>
        <Circle {...circle} stroke={applyOpacity(colors.accent, 0.2)} />
        <Circle
          {...circle}
          stroke={colors.accent}
          strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeLinecap="round"
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
    </View>
  );
}
