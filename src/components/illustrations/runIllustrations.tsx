import { Circle, G, Path } from 'react-native-svg';

import { efforts } from '../../constants/efforts';
import { colors } from '../../constants/theme';
import {
  Box,
  Cover,
  DashedBox,
  FilterChips,
  Panel,
  Profile,
  Stroke,
  TextLines,
  TrackRow,
} from './shapes';

const { easy, steady, hard, max } = efforts;
const week = [steady, null, hard, easy, null, max, steady];
const STAR_PATH = 'M0-10l3 6.5 7 1-5 5 1.2 7L0 6l-6.2 3.5 1.2-7-5-5 7-1z';

export const runIllustrations = {
  failedRun: (
    <>
      <Panel />
      <Cover color={max.color} size={92} x={18} y={18} />
      <TextLines width={70} x={124} y={58} />
      {[26, 18, 22, 12, 5, 5, 5, 5].map((height, index) => (
        <Box
          key={index}
          color={height > 5 ? colors.destructive : undefined}
          frame={[124 + index * 11, 96 - height / 2, 5, height]}
        />
      ))}
    </>
  ),
  unknownStop: (
    <>
      <Panel />
      <TextLines width={60} x={16} y={32} />
      <Profile coloredCount={2} height={44} y={108} />
      <Stroke color={colors.warning} path="M86 58v-6h82v6m-41-6v-6" width={2} />
      <Circle cx={127} cy={37} fill={colors.warning} r={4} />
    </>
  ),
  noRuns: (
    <>
      <Panel />
      <TextLines x={16} y={26} />
      {week.map((effort, dayIndex) => {
        const height = effort ? 68 * effort.barHeight : 6;
        return (
          <Box
            key={dayIndex}
            color={effort?.color}
            frame={[16 + dayIndex * 28.5, 112 - height, 21, height]}
            radius={Math.min(6, height / 2)}
          />
        );
      })}
    </>
  ),
  runsNotLoaded: (
    <>
      <Panel />
      <TextLines x={16} y={26} />
      {[56, 80, 104].flatMap(y =>
        week.map((_, dayIndex) => (
          <Circle
            key={`${y},${dayIndex}`}
            cx={25 + dayIndex * 29}
            cy={y}
            fill={colors.control}
            r={8}
          />
        )),
      )}
    </>
  ),
  noStarredRuns: (
    <>
      <Panel />
      {[easy, max, hard].map(({ color }, index) => (
        <G key={color} transform={`translate(0 ${28 + index * 36})`}>
          <TrackRow color={color} textWidth={80} y={0} />
          <Path
            d={STAR_PATH}
            fill={index === 1 ? colors.elapsedTime : colors.control}
            transform="translate(166 0)"
          />
        </G>
      ))}
    </>
  ),
  noMatchingRuns: (
    <>
      <FilterChips color={colors.accent} />
      <DashedBox frame={[1, 39, 222, 88]} radius={22} />
      <TrackRow y={66} />
      <Profile coloredCount={0} height={22} y={112} />
    </>
  ),
  deletedRun: (
    <>
      <DashedBox frame={[1, 1, 222, 126]} radius={22} />
      <TextLines width={54} x={16} y={34} />
      <TextLines width={36} x={90} y={34} />
      <Profile coloredCount={0} height={48} y={112} />
    </>
  ),
  unreadableRun: (
    <>
      <Panel />
      <Stroke
        color={colors.elapsedTime}
        path="M19 34h14m10 0h14m26 0h14m10 0h14M70 27v1m0 12v1"
        width={5}
      />
      <Profile coloredCount={3} height={48} y={112} />
    </>
  ),
};
