import { Circle, G } from 'react-native-svg';

import { efforts } from '../../constants/efforts';
import { colors } from '../../constants/theme';
import {
  Box,
  DashedBox,
  FilterChips,
  Panel,
  Profile,
  Stroke,
  TextLines,
} from './shapes';

const { easy, steady, hard } = efforts;
const beatHeights = [28, 60, 96, 68, 116, 80, 52, 72, 32];
const MISSED_BEAT_INDEX = 4;

export const settingsIllustrations = {
  renderError: (
    <>
      {beatHeights.map((height, index) => {
        const isMissed = index === MISSED_BEAT_INDEX;
        const Bar = isMissed ? DashedBox : Box;
        return (
          <Bar
            key={index}
            color={isMissed ? colors.warning : colors.accent}
            frame={[8 + index * 24, 64 - height / 2, 16, height]}
          />
        );
      })}
    </>
  ),
  noEvents: (
    <>
      <Panel />
      <Box frame={[23, 28, 2, 72]} />
      {[steady, easy, hard].map(({ color }, index) => (
        <G key={color} transform={`translate(0 ${28 + index * 36})`}>
          <Circle cx={24} cy={0} fill={color} r={6} />
          <TextLines width={index === 1 ? 90 : 130} x={42} y={0} />
        </G>
      ))}
    </>
  ),
  noMatchingEvents: (
    <>
      <FilterChips color={colors.secondaryText} />
      <Panel frame={[0, 38, 224, 90]} />
      <Box frame={[23, 74, 2, 18]} />
      {[65, 101].map(y => (
        <G key={y} transform={`translate(0 ${y})`}>
          <DashedBox frame={[16, -8, 16, 16]} />
          <TextLines width={y === 65 ? 130 : 90} x={42} y={0} />
        </G>
      ))}
    </>
  ),
  backupsOff: (
    <>
      <Panel frame={[40, 0, 144, 40]} radius={12} />
      <Panel color={colors.separator} frame={[20, 9, 184, 40]} radius={14} />
      <Panel frame={[0, 18, 224, 110]} />
      <Stroke color={easy.color} path="M22 44v-5a6 6 0 0 1 12 0v5" />
      <Box color={easy.color} frame={[17, 43, 22, 17]} radius={4} />
      <TextLines x={50} y={48} />
      <Profile height={36} y={112} />
    </>
  ),
  backupsUnavailable: (
    <>
      <Panel />
      <Box frame={[30, 12, 60, 104]} radius={15} />
      <Box color={colors.background} frame={[33, 15, 54, 98]} radius={12} />
      {[easy, hard, steady].map(({ color }, index) => (
        <Box
          key={color}
          color={color}
          frame={[41, 32 + index * 24, 38, 17]}
          radius={6}
        />
      ))}
      <Stroke path="M104 76h1m10 0h1m10 0h1" width={4} />
      {[50, 79].map(y => (
        <DashedBox key={y} frame={[142, y, 62, 23]} radius={8} />
      ))}
    </>
  ),
};
