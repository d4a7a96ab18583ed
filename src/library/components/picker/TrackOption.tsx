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

interface TrackCheckboxProps {
  isExcluded: boolean;
  onToggle: (track: Track) => void;
  /** In the selection, from 1. */
  position: number | undefined;
  track: Track;
}

const TrackCheckbox = memo(function TrackCheckbox({
  isExcluded,
  onToggle,
  position,
  track,
}: TrackCheckboxProps): ReactElement {
  const isSelected = position !== undefined;
  const isDimmed = isExcluded || !track.playable;
  const detail = getTrackDetail(track);
  const labelParts = [getTrackTitle(track), getTrackArtist(track), detail];
  if (isSelected) labelParts.push(`number ${position}`);
  if (isExcluded) labelParts.push('already added');

  return (
    <View style={styles.option}>
      <AuditionArtwork isDimmed={isDimmed} track={track} />
      <PressableSurface
        role="checkbox"
        aria-checked={isSelected || isExcluded}
        aria-label={labelParts.join(', ')}
        isDisabled={isExcluded}
        onPress={() => onToggle(track)}
        style={styles.details}
      >
        <TrackRow
          detail={detail}
          hasArtwork={false}
          isDimmed={isDimmed}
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
    </View>
  );
});

const ReadOnlyTrack = memo(function ReadOnlyTrack({
  track,
}: {
  track: Track;
}): ReactElement {
  return (
    <View style={styles.option}>
      <AuditionArtwork isDimmed={!track.playable} track={track} />
      <View accessible style={styles.details}>
        <TrackRow
          detail={getTrackDetail(track)}
          hasArtwork={false}
          isDimmed={!track.playable}
          track={track}
        />
      </View>
    </View>
  );
});

interface TrackOptionProps {
  /** Null only shows the track. */
  selection: TrackSelection | null;
  track: Track;
}

/** The cover plays the track, and the rest of the row selects it. */
export function TrackOption({
  selection,
  track,
}: TrackOptionProps): ReactElement {
  if (!selection) return <ReadOnlyTrack track={track} />;
  // The row gets only its own part of `selection`, so that a tap renders no other row.
  return (
    <TrackCheckbox
      isExcluded={selection.isExcluded(track)}
      onToggle={selection.toggleTrack}
      position={selection.getPosition(track)}
      track={track}
    />
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    minHeight: ROW_ARTWORK_SIZE + 14,
    paddingHorizontal: ROW_INSET,
  },
  details: { flex: 1, justifyContent: 'center', paddingLeft: 12 },
});
