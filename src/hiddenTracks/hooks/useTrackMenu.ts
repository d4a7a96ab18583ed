import { useMemo } from 'react';

import { useMenu, type MenuItem } from '../../components/useMenu';
import { useAppModules } from '../../contexts/AppModulesContext';
import { quoteName } from '../../formatting/quoteName';
import { getTrackTitle } from '../../library/models/track';
import { getTrackIdentity } from '../../library/models/trackIdentity';
import type { Track } from '../../services/musicProvider';

export interface TrackMenu {
  /** "Don't play again", with a toast that offers Undo. Resolves to whether the track is now hidden. */
  hideTrack(track: Track): Promise<boolean>;
  /** The reverse of `hideTrack`, also with Undo. */
  unhideTrack(track: Track): Promise<boolean>;
  /** Shows `leadingItems`, such as Swap, and then the item that hides or unhides `track`. */
  showTrackMenu(track: Track, leadingItems?: MenuItem[]): void;
}

export function useTrackMenu(): TrackMenu {
  const { hiddenTracks, toasts } = useAppModules();
  const showMenu = useMenu();

  return useMemo(() => {
    function showUndoToast(text: string, onPress: () => unknown): void {
      toasts.showToast({
        kind: 'success',
        text,
        action: { label: 'Undo', onPress },
      });
    }

    async function hideTrack(track: Track): Promise<boolean> {
      const isStored = await hiddenTracks.hideTrack(track);
      if (isStored)
        showUndoToast(`${quoteName(getTrackTitle(track))} is hidden.`, () =>
          hiddenTracks.unhideTrack(track),
        );
      return isStored;
    }

    async function unhideTrack(track: Track): Promise<boolean> {
      const isStored = await hiddenTracks.unhideTrack(track);
      if (isStored)
        showUndoToast(
          `${quoteName(getTrackTitle(track))} can play again.`,
          () => hiddenTracks.hideTrack(track),
        );
      return isStored;
    }

    function showTrackMenu(track: Track, leadingItems: MenuItem[] = []): void {
      const { identities } = hiddenTracks.store.getState();
      const hiddenItem: MenuItem = identities.has(getTrackIdentity(track))
        ? {
            icon: 'eye-outline',
            label: 'Unhide',
            onPress: () => unhideTrack(track),
          }
        : {
            icon: 'eye-off-outline',
            label: 'Don’t play again',
            onPress: () => hideTrack(track),
          };
      showMenu({
        title: getTrackTitle(track),
        items: [...leadingItems, hiddenItem],
      });
    }

    return { hideTrack, showTrackMenu, unhideTrack };
  }, [hiddenTracks, showMenu, toasts]);
}
