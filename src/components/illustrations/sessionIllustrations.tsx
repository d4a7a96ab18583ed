import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { efforts } from '../../constants/efforts';
import { colors } from '../../constants/theme';
import {
  Box,
  Cover,
  DashedBox,
  Panel,
  PlanFile,
  Profile,
  SearchBar,
  Stroke,
  TextLines,
  TrackRow,
} from './shapes';

const { easy, steady, hard, max } = efforts;
const planColors = [easy.color, hard.color, steady.color];

function renderBlock(
  y: number,
  { card, color }: Record<'card' | 'color', string>,
): ReactElement {
  return (
    <>
      <Panel color={card} frame={[0, y, 224, 38]} radius={15} />
      <Circle cx={22} cy={y + 19} fill={color} r={7} />
      <TextLines x={40} y={y + 19} />
    </>
  );
}

export const sessionIllustrations = {
  noSessions: (
    <>
      <Panel color={steady.card} />
      <TrackRow color={max.color} y={31} />
      <Profile height={50} y={112} />
    </>
  ),
  noMatchingSessions: (
    <>
      <SearchBar />
      <DashedBox frame={[1, 45, 222, 82]} radius={22} />
      <TextLines x={16} y={68} />
      <Profile coloredCount={0} height={26} y={112} />
    </>
  ),
  sessionsNotLoaded: (
    <>
      {[0, 68].map(y => (
        <G key={y} transform={`translate(0 ${y})`}>
          <Panel frame={[0, 0, 224, 60]} radius={18} />
          <Box frame={[16, 12, 80, 7]} />
          <Profile coloredCount={0} height={20} y={48} />
        </G>
      ))}
    </>
  ),
  unreadableSession: (
    <>
      {renderBlock(0, easy)}
      {[45, 90].map(y => (
        <G key={y} transform={`translate(0 ${y})`}>
          <Panel frame={[0, 0, 224, 38]} radius={15} />
          <Circle cx={22} cy={19} fill={colors.control} r={7} />
          <Stroke path={`M41 19${'q5-9 10 0t10 0'.repeat(y === 45 ? 6 : 4)}`} />
        </G>
      ))}
    </>
  ),
  noBlocks: (
    <>
      {renderBlock(0, easy)}
      {renderBlock(45, hard)}
      <DashedBox color={colors.accent} frame={[1, 91, 222, 36]} radius={15} />
      <Stroke color={colors.accent} path="M105 109h14m-7-7v14" />
    </>
  ),
  invalidBlock: (
    <>
      {renderBlock(0, easy)}
      <DashedBox color={colors.warning} frame={[1, 46, 222, 36]} radius={15} />
      <Path d="M22 56l9 15H13z" fill={colors.warning} />
      <TextLines color={colors.warning} x={40} y={64} />
      {renderBlock(90, steady)}
    </>
  ),
  // A sheet, which has the color of a card, shows it.
  noPickedTracks: (
    <>
      <Panel color={colors.background} />
      {[14, 50, 86].map(y => (
        <G key={y} transform={`translate(0 ${y})`}>
          <DashedBox
            color={y === 14 ? colors.accent : undefined}
            frame={[16, 0, 28, 28]}
            radius={7}
          />
          <TextLines x={54} y={14} />
          <Stroke path="M166 11h14m-14 6h14" width={2} />
        </G>
      ))}
    </>
  ),
  unreadablePlanFile: (
    <>
      <Panel />
      <PlanFile lineColors={[]} x={74} y={16} />
      <Stroke path={`M88 58${'q4-7 8 0t8 0'.repeat(3)}`} width={2} />
      <Stroke color={colors.warning} path="M103 76l18 18m0-18l-18 18" />
    </>
  ),
  planWithoutAccess: (
    <>
      <Panel />
      <PlanFile lineColors={planColors} x={16} y={16} />
      <Stroke color={colors.accent} path="M104 72h22m-7-7l7 7-7 7" />
      <Cover color={easy.color} size={48} x={160} y={42} />
      <Cover color={max.color} size={52} x={138} y={60} />
    </>
  ),
  planWithoutLibrary: (
    <>
      <Panel />
      <PlanFile lineColors={planColors} x={16} y={16} />
      <Stroke color={colors.warning} path="M102 78h8m16 0h8m-13-9l-6 18" />
      <DashedBox frame={[144, 46, 64, 64]} radius={15} />
      <Cover size={42} x={155} y={57} />
    </>
  ),
};
