import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useAppModules } from '../../../contexts/AppModulesContext';
import { formatCount } from '../../../formatting/formatCount';
import { formatDuration } from '../../../formatting/formatDuration';
import type { Playlist } from '../../../services/musicProvider';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { MAX_PICKED_TRACK_COUNT } from '../../../constants/limits';
import { useSongSelection } from '../../hooks/useSongSelection';
import { getTotalDurationSec } from '../../models/track';
import type { PickerRequest } from '../../pickerRequests';
import { LibraryBrowser } from './LibraryBrowser';
import { PickerLayers } from './PickerLayers';
import { PickerPanel } from './PickerPanel';
import { PlaylistOption } from './PlaylistOption';
import { PlaylistSongs } from './PlaylistSongs';
import { SelectionSheet } from './SelectionSheet';

const LIMIT_NOTICE = `That fills this block, which holds up to ${MAX_PICKED_TRACK_COUNT} songs. A Playlist block has no limit.`;

export function SongPicker({
  request,
}: {
  request: Extract<PickerRequest, { kind: 'songs' }>;
}): ReactElement {
  const { library, reportError } = useAppModules();
  const selection = useSongSelection(request);
  const { tracks } = selection;
  const hasTracks = tracks.length > 0;
  const leaveScreen = useDiscardGuard(
    hasTracks,
    'The songs you selected won’t be added.',
  );
  const [openPlaylist, setOpenPlaylist] = useState<Playlist | null>(null);
  const closePlaylist = (): void => setOpenPlaylist(null);
  const [isReviewing, setIsReviewing] = useState(false);
  if (isReviewing && !hasTracks) setIsReviewing(false);

  async function submitSelection(): Promise<void> {
    try {
      const trackIds = await library.addTracks(tracks);
      library.pickerRequests.closeRequest(request, trackIds);
      leaveScreen();
    } catch (error) {
      reportError('Couldn’t add these songs.', error);
    }
  }

  function reviewSelection(): void {
    Keyboard.dismiss();
    setIsReviewing(true);
  }

  const countText = formatCount(tracks.length, 'song');
  const durationText = formatDuration(getTotalDurationSec(tracks));
  const footer = (
    <PickerPanel
      notice={selection.isFull ? LIMIT_NOTICE : undefined}
      onDone={hasTracks ? submitSelection : null}
      onReview={hasTracks ? reviewSelection : undefined}
      subtitle={hasTracks ? durationText : 'Tap songs to add'}
      title={hasTracks ? countText : 'No songs'}
    />
  );

  return (
    <>
      <PickerLayers
        browser={
          <LibraryBrowser
            footer={footer}
            renderPlaylist={playlist => (
              <PlaylistOption
                onOpen={() => setOpenPlaylist(playlist)}
                playlist={playlist}
              />
            )}
            selection={selection}
            title="Library"
          />
        }
        onClosePlaylist={closePlaylist}
        playlistSongs={
          openPlaylist && (
            <PlaylistSongs
              footer={footer}
              onBack={closePlaylist}
              playlist={openPlaylist}
              selection={selection}
            />
          )
        }
      />
      <SelectionSheet
        isOpen={isReviewing}
        onClose={() => setIsReviewing(false)}
        selection={selection}
        summary={`${countText} · ${durationText}`}
      />
    </>
  );
}
