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
import type { TrackActions } from '../../hooks/useTrackActions';
import type { PickedTrack } from '../../models/blockDraft';
import { formatTrackStart } from '../../models/blockLabels';
import type { StartSettings } from '../../models/trackStart';
import { createMoveAccessibilityProps } from '../moveActions';
import { DragHandle } from '../SortableList';

interface PickedTrackRowProps extends StartSettings {
  actions: TrackActions;
  index: number;
  isDraggable: boolean;
  isLast: boolean;
  isOrdered: boolean;
  pick: PickedTrack;
}

function createUnknownTrack(id: string): Track {
  const title = 'Unknown song';
  return { id, title, artist: '', album: '', durationSec: 0, playable: false };
}

export const PickedTrackRow = memo(function PickedTrackRow({
  actions,
  index,
  isDraggable,
  isLast,
  isOrdered,
  pick,
  ...startSettings
}: PickedTrackRowProps): ReactElement {
  const track =
    useLibraryLookup().getTrack(pick.trackId) ??
    createUnknownTrack(pick.trackId);
  const title = getTrackTitle(track);
  const detail = track.playable
    ? (formatTrackStart(startSettings, pick.trackId, track.durationSec) ??
      formatClock(track.durationSec))
    : 'Unavailable';
  const description = `${title}, ${getTrackArtist(track)}, ${detail}`;
  const isMoving = actions.movingIndex === index;

  return (
    <View
      style={[styles.row, styles.surface, isMoving && styles.movingSurface]}
    >
      <PressableSurface
        aria-label={isOrdered ? `${index + 1}. ${description}` : description}
        aria-selected={isMoving}
        onPress={() => actions.selectTrack(pick, index, track)}
        style={[styles.row, styles.fill]}
        {...(isOrdered &&
          createMoveAccessibilityProps(index, isLast, actions.moveTrack))}
      >
        {isOrdered && (
          <AppText
            isTabular
            variant="caption"
            color={isMoving ? colors.accent : colors.secondaryText}
            style={styles.position}
          >
            {index + 1}
          </AppText>
        )}
        <View style={styles.fill}>
          <TrackRow detail={detail} isDimmed={!track.playable} track={track} />
        </View>
      </PressableSurface>
      <IconButton
        icon="minus-circle-outline"
        isDisabled={actions.movingIndex !== null}
        label={`Remove ${title}`}
        meaning={pick.key}
        onPress={() => actions.removeTrack(pick)}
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
