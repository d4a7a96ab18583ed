import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PressableSurface } from '../../../components/PressableSurface';
import { formatClock } from '../../../formatting/formatClock';
import type { Track } from '../../../services/musicProvider';
import type { SongSelection } from '../../hooks/useSongSelection';
import { getTrackArtist, getTrackTitle } from '../../models/track';
import { ROW_INSET } from '../MediaRow';
import { TrackRow } from '../TrackRow';
import { SelectionMark } from './SelectionMark';

export function getTrackDetail(track: Track): string {
  return track.playable ? formatClock(track.durationSec) : 'Unavailable';
}

interface SongOptionProps {
  selection: SongSelection;
  track: Track;
}

export const SongOption = memo(function SongOption({
  selection,
  track,
}: SongOptionProps): ReactElement {
  const position = selection.getPosition(track);
  const isSelected = position !== undefined;
  const isExcluded = selection.isExcluded(track);
  const detail = getTrackDetail(track);
  const labelParts = [getTrackTitle(track), getTrackArtist(track), detail];
  if (isSelected) labelParts.push(`number ${position}`);
  if (isExcluded) labelParts.push('already added');

  return (
    <PressableSurface
      role="checkbox"
      aria-checked={isSelected || isExcluded}
      aria-label={labelParts.join(', ')}
      isDisabled={isExcluded}
      onPress={() => selection.toggleTrack(track)}
      style={styles.option}
    >
      <TrackRow
        detail={detail}
        isDimmed={isExcluded || !track.playable}
        track={track}
        trailing={
          isExcluded ? (
            <AppText variant="secondary">Added</AppText>
          ) : (
            <SelectionMark isSelected={isSelected} position={position} />
          )
        }
      />
    </PressableSurface>
  );
});

const styles = StyleSheet.create({ option: { paddingHorizontal: ROW_INSET } });
