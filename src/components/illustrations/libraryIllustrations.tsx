import { Circle, G, Path } from 'react-native-svg';

import { efforts } from '../../constants/efforts';
import { colors } from '../../constants/theme';
import {
  Box,
  Cover,
  DashedBox,
  Panel,
  SearchBar,
  Stroke,
  TextLines,
  TrackRow,
} from './shapes';

const { easy, hard, max } = efforts;

export const libraryIllustrations = {
  emptyLibrary: (
    <>
      <G transform="rotate(-10 54 68)">
        <Cover color={easy.color} size={84} x={12} y={26} />
      </G>
      <G transform="rotate(10 170 68)">
        <Cover color={hard.color} size={84} x={128} y={26} />
      </G>
      <Box color={colors.background} frame={[54, 6, 116, 116]} radius={28} />
      <Cover color={max.color} size={108} x={58} y={10} />
    </>
  ),
  noLibraryAccess: (
    <>
      <Panel />
      <TextLines width={70} x={16} y={32} />
      <Box color={colors.separator} frame={[8, 60, 208, 60]} radius={16} />
      <Cover color={max.color} size={36} x={20} y={72} />
      <TextLines width={70} x={66} y={90} />
      <Box color={colors.disabledText} frame={[156, 76, 48, 28]} />
      <Circle cx={170} cy={90} fill={colors.text} r={12} />
    </>
  ),
  libraryNotLoaded: (
    <>
      <Panel />
      <Path
        d="M90 60a15 15 0 0 1-2-30 24 24 0 0 1 45-2 16 16 0 0 1 3 32z"
        fill={colors.control}
      />
      <Stroke color={colors.warning} path="M105 36l12 12m0-12l-12 12" />
      {[42, 92, 142].map(x => (
        <DashedBox key={x} frame={[x, 74, 40, 40]} radius={10} />
      ))}
    </>
  ),
  noMatchesYet: (
    <>
      <SearchBar />
      <Panel frame={[0, 44, 224, 84]} />
      <TrackRow y={74} />
      <Box frame={[16, 104, 192, 6]} />
      <Box color={colors.accent} frame={[16, 104, 110, 6]} />
    </>
  ),
  noMatches: (
    <>
      <SearchBar />
      {[48, 92].map(y => (
        <G key={y} transform={`translate(0 ${y})`}>
          <DashedBox frame={[12, 0, 34, 34]} radius={8} />
          <TextLines width={y === 48 ? 130 : 96} x={58} y={17} />
        </G>
      ))}
    </>
  ),
  emptyPlaylist: (
    <>
      <Panel />
      {[16, 67].flatMap(x =>
        [16, 67].map(y => (
          <DashedBox key={`${x},${y}`} frame={[x, y, 45, 45]} radius={10} />
        )),
      )}
      <TextLines width={76} x={128} y={64} />
    </>
  ),
  deletedPlaylist: (
    <>
      <Panel frame={[0, 0, 224, 40]} radius={15} />
      <TrackRow color={easy.color} y={20} />
      <DashedBox frame={[1, 46, 222, 36]} radius={15} />
      <Panel frame={[0, 88, 224, 40]} radius={15} />
      <TrackRow color={hard.color} textWidth={110} y={108} />
    </>
  ),
  noHiddenTracks: (
    <>
      <Panel />
      <TrackRow color={easy.color} y={28} />
      <TrackRow textWidth={120} y={64} />
      <Stroke color={colors.secondaryText} path="M14 80l32-32" />
      <TrackRow color={hard.color} textWidth={104} y={100} />
    </>
  ),
};
