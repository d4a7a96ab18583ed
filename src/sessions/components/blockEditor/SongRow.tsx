import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { PressableSurface } from '../../../components/PressableSurface';
import { colors, sizes } from '../../../constants/theme';
import { formatClock } from '../../../formatting/formatClock';
import { TrackRow } from '../../../library/components/TrackRow';
import { useLibraryLookup } from '../../../library/hooks/useLibraryLookup';
import { getTrackArtist, getTrackTitle } from '../../../library/models/track';
import type { Track } from '../../../services/musicProvider';
import type { SongActions } from '../../hooks/useSongActions';
import type { PickedSong } from '../../models/blockDraft';
import { createMoveAccessibilityProps } from '../moveActions';
import { DragHandle } from '../SortableList';

interface SongRowProps {
  actions: SongActions;
  index: number;
  isDraggable: boolean;
  isLast: boolean;
  isOrdered: boolean;
  song: PickedSong;
}

function createUnknownTrack(id: string): Track {
  const title = 'Unknown song';
  return { id, title, artist: '', album: '', durationSec: 0, playable: false };
}

export const SongRow = memo(function SongRow({
  actions,
  index,
  isDraggable,
  isLast,
  isOrdered,
  song,
}: SongRowProps): ReactElement {
  const track =
    useLibraryLookup().getTrack(song.trackId) ??
    createUnknownTrack(song.trackId);
  const title = getTrackTitle(track);
  const detail = track.playable
    ? formatClock(track.durationSec)
    : 'Unavailable';
  const description = `${title}, ${getTrackArtist(track)}, ${detail}`;
  const isMoving = actions.movingIndex === index;
  const trackRow = (
    <View style={styles.fill}>
      <TrackRow detail={detail} isDimmed={!track.playable} track={track} />
    </View>
  );

  return (
    <View
      style={[styles.row, styles.surface, isMoving && styles.movingSurface]}
    >
      {isOrdered ? (
        <PressableSurface
          aria-label={`${index + 1}. ${description}`}
          aria-selected={isMoving}
          onPress={() => actions.selectSong(song, index, title)}
          style={[styles.row, styles.fill]}
          {...createMoveAccessibilityProps(index, isLast, actions.moveSong)}
        >
          <AppText
            isTabular
            variant="caption"
            color={isMoving ? colors.accent : colors.secondaryText}
            style={styles.position}
          >
            {index + 1}
          </AppText>
          {trackRow}
        </PressableSurface>
      ) : (
        <View
          accessible
          aria-label={description}
          style={[styles.row, styles.fill]}
        >
          {trackRow}
        </View>
      )}
      <IconButton
        icon="minus-circle-outline"
        isDisabled={actions.movingIndex !== null}
        label={`Remove ${title}`}
        onPress={() => actions.removeSong(song)}
        size={sizes.touchTarget}
        tint={colors.destructive}
        variant="plain"
      />
      {isDraggable && <DragHandle />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  fill: { flex: 1 },
  // Opaque, so that a dragged row hides the rows below it.
  surface: { backgroundColor: colors.card, borderRadius: 16 },
  movingSurface: { backgroundColor: colors.accentCard },
  position: { marginRight: 6, minWidth: 24, textAlign: 'center' },
});
