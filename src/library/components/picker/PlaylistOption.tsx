import { memo, type ReactElement } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { ArtworkMosaic } from '../../../components/ArtworkMosaic';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PressableSurface } from '../../../components/PressableSurface';
import { colors } from '../../../constants/theme';
import { formatCount } from '../../../formatting/formatCount';
import type { Playlist } from '../../../services/musicProvider';
import { useLibraryLookup } from '../../hooks/useLibraryLookup';
import { getPlaylistName } from '../../models/track';
import { MediaRow, ROW_ARTWORK_SIZE, ROW_INSET } from '../MediaRow';
import { SelectionMark } from './SelectionMark';

/** Usually enough to find four albums. */
const COVER_TRACK_COUNT = 60;

interface PlaylistOptionProps {
  onOpen: (playlist: Playlist) => void;
  playlist: Playlist;
  /** Makes the row a radio button, and moves `onOpen` to a button beside it. */
  choice?: { isLoading: boolean; isSelected: boolean; onSelect: () => unknown };
}

export const PlaylistOption = memo(function PlaylistOption({
  onOpen,
  playlist,
  choice,
}: PlaylistOptionProps): ReactElement {
  const lookup = useLibraryLookup();
  const name = getPlaylistName(playlist);
  const trackIds = lookup.getPlaylist(playlist.id)?.trackIds;
  const subtitle = trackIds ? formatCount(trackIds.length, 'song') : 'Playlist';
  const coverTracks = (trackIds ?? [])
    .slice(0, COVER_TRACK_COUNT)
    .flatMap(trackId => lookup.getTrack(trackId) ?? []);

  function openPlaylist(): void {
    Keyboard.dismiss();
    onOpen(playlist);
  }

  function renderTrailing(): ReactElement | null {
    if (!choice)
      return <Icon name="chevron-right" color={colors.secondaryText} />;
    if (choice.isLoading)
      return <ActivityIndicator aria-label="Loading" color={colors.accent} />;
    return <SelectionMark isSelected={choice.isSelected} />;
  }

  return (
    <View style={styles.option}>
      <PressableSurface
        role={choice ? 'radio' : 'button'}
        aria-checked={choice?.isSelected}
        aria-label={`${name}, ${subtitle}`}
        onPress={choice?.onSelect ?? openPlaylist}
        style={styles.row}
      >
        <MediaRow
          artwork={
            <ArtworkMosaic
              radius={10}
              size={ROW_ARTWORK_SIZE}
              tracks={coverTracks}
            />
          }
          isDimmed={trackIds?.length === 0}
          subtitle={subtitle}
          title={name}
          trailing={renderTrailing()}
        />
      </PressableSurface>
      {choice && (
        <IconButton
          icon="chevron-right"
          label={`Show songs in ${name}`}
          onPress={openPlaylist}
          tint={colors.secondaryText}
          variant="plain"
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  option: { alignItems: 'center', flexDirection: 'row' },
  row: { flex: 1, paddingHorizontal: ROW_INSET },
});
