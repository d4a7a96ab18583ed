import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PressableSurface } from '../../../components/PressableSurface';
import { formatClock } from '../../../formatting/formatClock';
import type { Track } from '../../../services/musicProvider';
import type { TrackSelection } from '../../hooks/useTrackSelection';
import { getTrackArtist, getTrackTitle } from '../../models/track';
import { ROW_INSET } from '../MediaRow';
import { TrackRow } from '../TrackRow';
import { SelectionMark } from './SelectionMark';

export function getTrackDetail(track: Track): string {
  return track.playable ? formatClock(track.durationSec) : 'Unavailable';
}

interface TrackOptionProps {
  /** Null only shows the track. */
  selection: TrackSelection | null;
  track: Track;
}

export const TrackOption = memo(function TrackOption({
  selection,
  track,
}: TrackOptionProps): ReactElement {
  const detail = getTrackDetail(track);
  if (!selection) {
    return (
      <View accessible style={styles.option}>
        <TrackRow detail={detail} isDimmed={!track.playable} track={track} />
      </View>
    );
  }
  const position = selection.getPosition(track);
  const isSelected = position !== undefined;
  const isExcluded = selection.isExcluded(track);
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
