import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, type RectProps } from 'react-native-svg';

import { efforts } from '../../constants/efforts';
import { applyOpacity, colors } from '../../constants/theme';

// The parts of the illustrations, in points on `ILLUSTRATION_SIZE`.

export const ILLUSTRATION_SIZE = { width: 224, height: 128 };

type Frame = [x: number, y: number, width: number, height: number];
type Bar = [effort: keyof typeof efforts, width: number];

interface Position {
  x: number;
  y: number;
}

interface BoxProps {
  frame: Frame;
  color?: string;
  /** Defaults to fully rounded ends. */
  radius?: number;
}

const FULL_FRAME: Frame = [0, 0, 224, 128];
const BAR_GAP = 3;
const textColor = applyOpacity(colors.text, 0.3);

const workoutBars: Bar[] = [
  ['easy', 34],
  ['steady', 28],
  ['hard', 14],
  ['easy', 12],
  ['hard', 14],
  ['easy', 12],
  ['max', 20],
  ['easy', 37],
];

function getRectProps({
  frame: [x, y, width, height],
  radius,
}: BoxProps): RectProps {
  return { x, y, width, height, rx: radius ?? Math.min(width, height) / 2 };
}

export function Box(props: BoxProps): ReactElement {
  return <Rect {...getRectProps(props)} fill={props.color ?? colors.control} />;
}

export function Panel({
  color = colors.card,
  frame = FULL_FRAME,
  radius = 22,
}: Partial<BoxProps>): ReactElement {
  return <Box color={color} frame={frame} radius={radius} />;
}

/** Marks content that is absent. */
export function DashedBox(props: BoxProps): ReactElement {
  return (
    <Rect
      {...getRectProps(props)}
      fill="none"
      stroke={props.color ?? colors.disabledText}
      strokeDasharray="4 5"
      strokeLinecap="round"
      strokeWidth={1.5}
    />
  );
}

export function Stroke({
  color = colors.disabledText,
  path,
  width = 2.5,
}: {
  path: string;
  color?: string;
  width?: number;
}): ReactElement {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeWidth={width}
    />
  );
}

/** A title and a subtitle, centered on `y`. */
export function TextLines({
  x,
  y,
  color = textColor,
  width = 90,
}: Position & { color?: string; width?: number }): ReactElement {
  return (
    <>
      <Box color={color} frame={[x, y - 8, width, 7]} />
      <Box color={colors.glassBorder} frame={[x, y + 4, width * 0.55, 5]} />
    </>
  );
}

/** An album cover: a sun that sets behind a horizon. */
export function Cover({
  x,
  y,
  color = colors.control,
  size = 28,
}: Position & { color?: string; size?: number }): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${size / 100})`}>
      <Box color={color} frame={[0, 0, 100, 100]} radius={22} />
      <Path
        d="M26 62a24 24 0 0 1 48 0z"
        fill={applyOpacity(colors.text, color === colors.control ? 0.2 : 0.85)}
      />
      <Path
        d="M0 62h100v16a22 22 0 0 1-22 22H22A22 22 0 0 1 0 78z"
        fill={applyOpacity(colors.background, 0.45)}
      />
    </G>
  );
}

/** A cover and its text, centered on `y`. */
export function TrackRow({
  y,
  color,
  textWidth,
}: {
  y: number;
  color?: string;
  textWidth?: number;
}): ReactElement {
  return (
    <>
      <Cover color={color} x={16} y={y - 14} />
      <TextLines width={textWidth} x={54} y={y} />
    </>
  );
}

/** An effort profile, 192 wide, that stands on `y`. Only the first `coloredCount` bars have color. */
export function Profile({
  y,
  coloredCount = workoutBars.length,
  height = 40,
}: {
  y: number;
  coloredCount?: number;
  height?: number;
}): ReactElement {
  return (
    <>
      {workoutBars.map(([effort, width], index) => {
        const x = workoutBars
          .slice(0, index)
          .reduce((sum, bar) => sum + bar[1] + BAR_GAP, 16);
        const barHeight = height * efforts[effort].barHeight;
        return (
          <Box
            key={index}
            color={index < coloredCount ? efforts[effort].color : undefined}
            frame={[x, y - barHeight, width, barHeight]}
            radius={Math.min(5, barHeight / 2)}
          />
        );
      })}
    </>
  );
}

export function SearchBar(): ReactElement {
  return (
    <>
      <Box color={colors.separator} frame={[0, 0, 224, 34]} />
      <Box color={colors.secondaryText} frame={[16, 13.5, 72, 7]} />
      <Box color={colors.accent} frame={[93, 8, 2, 18]} />
    </>
  );
}

/** Three filter chips, of which the second is selected. */
export function FilterChips({ color }: { color: string }): ReactElement {
  return (
    <>
      <Box color={colors.separator} frame={[0, 0, 44, 26]} />
      <Box color={color} frame={[50, 0, 72, 26]} />
      <Box color={colors.backdrop} frame={[64, 10, 44, 6]} />
      <Box color={colors.separator} frame={[128, 0, 54, 26]} />
    </>
  );
}

/** A session file, 76 by 96. Each of `lineColors` is one of its blocks. */
export function PlanFile({
  lineColors,
  x,
  y,
}: Position & { lineColors: string[] }): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path
        d="M14 0h38l24 24v58a14 14 0 0 1-14 14H14A14 14 0 0 1 0 82V14A14 14 0 0 1 14 0z"
        fill={colors.control}
      />
      <Path d="M52 0l24 24H60a8 8 0 0 1-8-8z" fill={colors.disabledText} />
      {lineColors.map((color, index) => (
        <G key={index} transform={`translate(0 ${index * 18})`}>
          <Circle cx={18} cy={40} fill={color} r={5} />
          <Box color={textColor} frame={[29, 37, 34, 6]} />
        </G>
      ))}
    </G>
  );
}
