import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { useMenu } from '../../components/useMenu';
import { sizes } from '../../constants/theme';
import { useAppModules } from '../../contexts/AppModulesContext';
import { useIsTrackHidden } from '../../hiddenTracks/hooks/useIsTrackHidden';
import { useTrackMenu } from '../../hiddenTracks/hooks/useTrackMenu';
import { getTrackTitle } from '../../library/models/track';
import type { RunView } from '../hooks/useRunView';

export function CurrentTrackMenuButton({
  run: { playId, track },
}: {
  run: RunView;
}): ReactElement {
  const { playback } = useAppModules();
  const { hideTrack, showTrackMenu } = useTrackMenu();
  const showMenu = useMenu();
  // A Fixed block plays a hidden track. Its menu offers Unhide.
  const isHidden = useIsTrackHidden(track);

  // With `playId`, a track that starts while the menu is open is not skipped.
  async function hideAndSkipTrack(): Promise<void> {
    if (await hideTrack(track))
      await playback.sendCommand({ action: 'skip', playId });
  }

  function showOptions(): void {
    if (isHidden) return showTrackMenu(track);
    showMenu({
      title: getTrackTitle(track),
      items: [
        {
          icon: 'eye-off-outline',
          label: 'Don’t play again',
          onPress: hideAndSkipTrack,
        },
      ],
    });
  }

  return (
    <IconButton
      icon="dots-horizontal"
      label="Song options"
      onPress={showOptions}
      size={sizes.touchTarget}
    />
  );
}
