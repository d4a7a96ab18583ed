import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ArtworkMosaic } from '../../../components/ArtworkMosaic';
import { IconButton } from '../../../components/IconButton';
import { ListScreen } from '../../../components/ListScreen';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { formatCount } from '../../../formatting/formatCount';
import { formatDuration } from '../../../formatting/formatDuration';
import type { Playlist, Track } from '../../../services/musicProvider';
import { usePlaylistTracks } from '../../hooks/usePlaylistTracks';
import type { SongSelection } from '../../hooks/useSongSelection';
import { getPlaylistName, getTotalDurationSec } from '../../models/track';
import { ROW_INSET } from '../MediaRow';
import { TrackRow } from '../TrackRow';
import { EmptyList } from './EmptyList';
import { ServiceError } from './EmptyResults';
import { ResultsBar } from './ResultsBar';
import { RowSkeletons } from './RowSkeletons';
import { SelectAllButton } from './SelectAllButton';
import { getTrackDetail, SongOption } from './SongOption';

interface PlaylistSongsProps {
  footer: ReactNode;
  onBack: () => void;
  playlist: Playlist;
  /** Null only shows the songs. */
  selection: SongSelection | null;
}

export function PlaylistSongs({
  footer,
  onBack,
  playlist,
  selection,
}: PlaylistSongsProps): ReactElement {
  const { tracks, status, retry } = usePlaylistTracks(playlist);
  const isLargeText = useIsLargeText();
  const shownTracks = tracks ?? [];

  const renderTrack = (track: Track): ReactElement =>
    selection ? (
      <SongOption selection={selection} track={track} />
    ) : (
      <View accessible style={styles.row}>
        <TrackRow
          detail={getTrackDetail(track)}
          isDimmed={!track.playable}
          track={track}
        />
      </View>
    );

  function renderEmptyList(): ReactElement {
    if (tracks !== null) {
      return (
        <EmptyList
          icon="playlist-music"
          illustration="tracks"
          message="Add songs to it in the Music app, or pick another one."
          title="This playlist is empty"
        />
      );
    }
    if (status === 'loading') return <RowSkeletons label="Loading songs" />;
    if (status === 'failed') return <ServiceError onRetry={retry} />;
    return (
      <EmptyList
        icon="playlist-remove"
        illustration="covers"
        message="It’s no longer in your library. Pick another one."
        title="This playlist was deleted"
      />
    );
  }

  return (
    <ListScreen
      footer={footer}
      header={
        <>
          <View style={styles.heading}>
            {!isLargeText && <ArtworkMosaic size={84} tracks={shownTracks} />}
            <AppText role="heading" variant="title" style={styles.name}>
              {getPlaylistName(playlist)}
            </AppText>
          </View>
          <ResultsBar
            action={
              selection && (
                <SelectAllButton
                  listAllTracks={() => shownTracks}
                  selection={selection}
                  shownTracks={shownTracks}
                />
              )
            }
            summary={
              shownTracks.length > 0
                ? `${formatCount(shownTracks.length, 'song')} · ${formatDuration(getTotalDurationSec(shownTracks))}`
                : ''
            }
          />
        </>
      }
      leading={
        <IconButton
          icon="chevron-left"
          iconSize={28}
          label="Back to playlists"
          onPress={onBack}
        />
      }
      list={{
        data: shownTracks,
        ListEmptyComponent: renderEmptyList(),
        renderItem: ({ item }) => renderTrack(item),
      }}
      title="Playlist"
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 16,
    paddingHorizontal: ROW_INSET,
    paddingTop: 4,
  },
  name: { flex: 1 },
  row: { paddingHorizontal: ROW_INSET },
});
