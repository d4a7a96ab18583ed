import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { FloatingPanel } from '../../../components/FloatingPanel';
import { useAppModules } from '../../../contexts/AppModulesContext';
import type { Playlist } from '../../../services/musicProvider';
import { AuditionBar } from '../../audition/AuditionBar';
import { useLibraryLookup } from '../../hooks/useLibraryLookup';
import type { PickerRequest } from '../../pickerRequests';
import { LibraryBrowser } from './LibraryBrowser';
import { PickerLayers } from './PickerLayers';
import { PlaylistOption } from './PlaylistOption';
import { PlaylistTracks } from './PlaylistTracks';

/** One tap chooses a playlist and closes the picker. */
export function PlaylistPicker({
  request,
}: {
  request: Extract<PickerRequest, { kind: 'playlist' }>;
}): ReactElement {
  const navigation = useNavigation();
  const { library, reportError, toasts } = useAppModules();
  const lookup = useLibraryLookup();
  const [loadingId, setLoadingId] = useState<string | null>(null);
  const [openPlaylist, setOpenPlaylist] = useState<Playlist | null>(null);
  const closePlaylist = (): void => setOpenPlaylist(null);
  const selectedId = lookup.getPlaylist(request.selectedPlaylistId ?? '')?.id;

  async function submitPlaylist(playlist: Playlist): Promise<void> {
    try {
      if (!lookup.getPlaylist(playlist.id)) {
        setLoadingId(playlist.id);
        await library.addPlaylist(playlist);
      }
    } catch (error) {
      return reportError('Couldn’t load this playlist.', error, 'sync');
    } finally {
      setLoadingId(null);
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

  return (
    <PickerLayers
      browser={
        <LibraryBrowser
          renderPlaylist={playlist => (
            <PlaylistOption
              choice={{
                isLoading: playlist.id === loadingId,
                isSelected: playlist.id === selectedId,
                onSelect: () => submitPlaylist(playlist),
              }}
              onOpen={() => setOpenPlaylist(playlist)}
              playlist={playlist}
            />
          )}
          title="Playlists"
        />
      }
      layer={
        openPlaylist && (
          <PlaylistTracks
            footer={
              <FloatingPanel>
                <AuditionBar />
                <Button
                  label="Use this playlist"
                  onPress={() => submitPlaylist(openPlaylist)}
                />
              </FloatingPanel>
            }
            onBack={closePlaylist}
            playlist={openPlaylist}
            selection={null}
          />
        )
      }
      onCloseLayer={closePlaylist}
    />
  );
}
