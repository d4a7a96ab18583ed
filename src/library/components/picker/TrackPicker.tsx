import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useAppModules } from '../../../contexts/AppModulesContext';
import { formatCount } from '../../../formatting/formatCount';
import { formatDuration } from '../../../formatting/formatDuration';
import type { Playlist } from '../../../services/musicProvider';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { MAX_PICKED_TRACK_COUNT } from '../../../constants/limits';
import { useTrackSelection } from '../../hooks/useTrackSelection';
import { isGroup, type PickerGroup } from '../../models/pickerResults';
import { getTotalDurationSec } from '../../models/track';
import type { PickerRequest } from '../../pickerRequests';
import { AccessGate } from './AccessGate';
import { GroupTracks } from './GroupTracks';
import { LibraryBrowser } from './LibraryBrowser';
import { PickerLayers } from './PickerLayers';
import { PickerPanel } from './PickerPanel';
import { PlaylistOption } from './PlaylistOption';
import { PlaylistTracks } from './PlaylistTracks';
import { SelectionSheet } from './SelectionSheet';

const LIMIT_NOTICE = `That fills this block, which holds up to ${MAX_PICKED_TRACK_COUNT} songs. A Playlist block has no limit.`;

export function TrackPicker({
  request,
}: {
  request: Extract<PickerRequest, { kind: 'tracks' }>;
}): ReactElement {
  const { library, reportError } = useAppModules();
  const selection = useTrackSelection(request);
  const { tracks } = selection;
  const hasTracks = tracks.length > 0;
  const leaveScreen = useDiscardGuard(
    hasTracks,
    'The songs you selected won’t be added.',
  );
  const [openItem, setOpenItem] = useState<PickerGroup | Playlist | null>(null);
  const closeLayer = (): void => setOpenItem(null);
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

  const openGroup = useCallback((group: PickerGroup) => {
    Keyboard.dismiss();
    setOpenItem(group);
  }, []);

  function renderLayer(): ReactElement | null {
    if (!openItem) return null;
    const layerProps = { footer, onBack: closeLayer, selection };
    return isGroup(openItem) ? (
      <GroupTracks {...layerProps} group={openItem} />
    ) : (
      <PlaylistTracks {...layerProps} playlist={openItem} />
    );
  }

  return (
    <>
      <AccessGate footer={hasTracks && footer}>
        <PickerLayers
          browser={
            <LibraryBrowser
              footer={footer}
              renderPlaylist={playlist => (
                <PlaylistOption onOpen={setOpenItem} playlist={playlist} />
              )}
              title="Library"
              tracksTab={{ selection, onOpenGroup: openGroup }}
            />
          }
          layer={renderLayer()}
          onCloseLayer={closeLayer}
        />
      </AccessGate>
      <SelectionSheet
        isOpen={isReviewing}
        onClose={() => setIsReviewing(false)}
        selection={selection}
        summary={`${countText} · ${durationText}`}
      />
    </>
  );
}
