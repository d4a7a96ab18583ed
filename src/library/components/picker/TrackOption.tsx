import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PressableSurface } from '../../../components/PressableSurface';
import { formatClock } from '../../../formatting/formatClock';
import type { Track } from '../../../services/musicProvider';
import { AuditionArtwork } from '../../audition/AuditionArtwork';
import type { TrackSelection } from '../../hooks/useTrackSelection';
import { getTrackArtist, getTrackTitle } from '../../models/track';
import { ROW_ARTWORK_SIZE, ROW_INSET } from '../MediaRow';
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

function TrackCheckbox({
  selection,
  track,
}: {
  selection: TrackSelection;
  track: Track;
}): ReactElement {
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
      style={styles.details}
    >
      <TrackRow
        detail={detail}
        hasArtwork={false}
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
}

/** The cover plays the track, and the rest of the row selects it. */
export const TrackOption = memo(function TrackOption({
  selection,
  track,
}: TrackOptionProps): ReactElement {
  return (
    <View style={styles.option}>
      <AuditionArtwork
        isDimmed={!track.playable || selection?.isExcluded(track) === true}
        track={track}
      />
      {selection ? (
        <TrackCheckbox selection={selection} track={track} />
      ) : (
        <View accessible style={styles.details}>
          <TrackRow
            detail={getTrackDetail(track)}
            hasArtwork={false}
            isDimmed={!track.playable}
            track={track}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    minHeight: ROW_ARTWORK_SIZE + 14,
    paddingHorizontal: ROW_INSET,
  },
  details: { flex: 1, justifyContent: 'center', paddingLeft: 12 },
});
