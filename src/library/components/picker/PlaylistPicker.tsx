import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useAppModules } from '../../../contexts/AppModulesContext';
import { formatCount } from '../../../formatting/formatCount';
import type { Playlist } from '../../../services/musicProvider';
import { useLibraryLookup } from '../../hooks/useLibraryLookup';
import { getPlaylistName } from '../../models/track';
import type { PickerRequest } from '../../pickerRequests';
import { LibraryBrowser } from './LibraryBrowser';
import { PickerLayers } from './PickerLayers';
import { PickerPanel } from './PickerPanel';
import { PlaylistOption } from './PlaylistOption';
import { PlaylistSongs } from './PlaylistSongs';

export function PlaylistPicker({
  request,
}: {
  request: Extract<PickerRequest, { kind: 'playlist' }>;
}): ReactElement {
  const navigation = useNavigation();
  const { library, reportError, toasts } = useAppModules();
  const lookup = useLibraryLookup();
  const [tappedPlaylist, setTappedPlaylist] = useState<Playlist | null>(null);
  const [openPlaylist, setOpenPlaylist] = useState<Playlist | null>(null);
  const closePlaylist = (): void => setOpenPlaylist(null);
  const selectedPlaylist =
    tappedPlaylist ?? lookup.getPlaylist(request.selectedPlaylistId ?? '');

  async function submitPlaylist(playlist: Playlist): Promise<void> {
    try {
      if (!lookup.getPlaylist(playlist.id)) await library.addPlaylist(playlist);
    } catch (error) {
      return reportError('Couldn’t load this playlist.', error, 'sync');
    }
    if (!library.store.getState().lookup.getPlaylist(playlist.id)) {
      return toasts.showToast({
        kind: 'error',
        text: 'This playlist was deleted',
      });
    }
    library.pickerRequests.closeRequest(request, [playlist.id]);
    if (navigation.isFocused()) navigation.goBack();
  }

  function renderPanel(playlist: Playlist | undefined): ReactElement {
    if (!playlist) {
      return (
        <PickerPanel
          onDone={null}
          subtitle="Tap one to pick"
          title="No playlist"
        />
      );
    }
    const trackIds = lookup.getPlaylist(playlist.id)?.trackIds;
    return (
      <PickerPanel
        onDone={() => submitPlaylist(playlist)}
        subtitle={trackIds ? formatCount(trackIds.length, 'song') : 'Playlist'}
        title={getPlaylistName(playlist)}
      />
    );
  }

  return (
    <PickerLayers
      browser={
        <LibraryBrowser
          footer={renderPanel(selectedPlaylist)}
          renderPlaylist={playlist => (
            <PlaylistOption
              choice={{
                isSelected: playlist.id === selectedPlaylist?.id,
                onSelect: () => setTappedPlaylist(playlist),
              }}
              onOpen={() => setOpenPlaylist(playlist)}
              playlist={playlist}
            />
          )}
          selection={null}
          title="Playlists"
        />
      }
      onClosePlaylist={closePlaylist}
      playlistSongs={
        openPlaylist && (
          <PlaylistSongs
            footer={renderPanel(openPlaylist)}
            onBack={closePlaylist}
            playlist={openPlaylist}
            selection={null}
          />
        )
      }
    />
  );
}
