import type { ReactElement } from 'react';

import { ArtworkMosaic } from '../../../components/ArtworkMosaic';
import type { Playlist } from '../../../services/musicProvider';
import { usePlaylistTracks } from '../../hooks/usePlaylistTracks';
import { getPlaylistName } from '../../models/track';
import { EmptyList } from './EmptyList';
import { ServiceError } from './EmptyResults';
import { RowSkeletons } from './RowSkeletons';
import {
  HEADING_ARTWORK_SIZE,
  TrackListLayer,
  type LayerProps,
} from './TrackListLayer';

export function PlaylistTracks({
  playlist,
  ...layerProps
}: LayerProps & { playlist: Playlist }): ReactElement {
  const { tracks, status, retry } = usePlaylistTracks(playlist);

  function renderEmptyList(): ReactElement {
    if (tracks !== null) {
      return (
        <EmptyList
          icon="playlist-music"
          illustration="emptyPlaylist"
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
        illustration="deletedPlaylist"
        message="It’s no longer in your library. Pick another one."
        title="This playlist was deleted"
      />
    );
  }

  return (
    <TrackListLayer
      {...layerProps}
      artwork={
        <ArtworkMosaic size={HEADING_ARTWORK_SIZE} tracks={tracks ?? []} />
      }
      emptyList={renderEmptyList()}
      name={getPlaylistName(playlist)}
      title="Playlist"
      tracks={tracks ?? []}
    />
  );
}
