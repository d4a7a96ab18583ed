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
  const hasTracks = ({ id }: Playlist): boolean =>
    Boolean(lookup.getPlaylist(id)?.trackIds.length);

  async function submitPlaylist(playlist: Playlist): Promise<void> {
    try {
      // A cached playlist that is empty may have been filled since.
      if (!hasTracks(playlist)) {
        setLoadingId(playlist.id);
        await library.addPlaylist(playlist);
      }
    } catch (error) {
      return reportError('Couldn’t load this playlist.', error, 'sync');
    } finally {
      setLoadingId(null);
    }
    const loaded = library.store.getState().lookup.getPlaylist(playlist.id);
    if (!loaded?.trackIds.length) {
      return toasts.showToast({
        kind: 'error',
        text: loaded ? 'This playlist is empty' : 'This playlist was deleted',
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
              onOpen={setOpenPlaylist}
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
                  isDisabled={!hasTracks(openPlaylist)}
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
