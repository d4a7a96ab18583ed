import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useAppModules } from '../../contexts/AppModulesContext';
import type { Track } from '../../services/musicProvider';

interface TrackAudition {
  isPlaying: boolean;
  /** For users. Null if the track can play. */
  unavailableReason: string | null;
  /** Stops the track if it plays, and otherwise plays it from `startSec`. */
  toggleTrack(startSec?: number): void;
}

/** Lets the user listen to `track` while planning. */
export function useAudition(track: Track): TrackAudition {
  const { musicAccess, playback } = useAppModules();
  const { audition } = playback;
  const isPlaying = useStore(
    audition.store,
    state => state.trackId === track.id,
  );
  const isRunActive = useStore(playback.store, audition.isRunActive);
  const lacksSubscription = useStore(
    musicAccess.store,
    state => state.subscription === 'inactive',
  );

  function getUnavailableReason(): string | null {
    if (isRunActive) return 'You can listen once your run has ended.';
    if (lacksSubscription)
      return 'Listening needs an Apple Music subscription.';
    return track.playable ? null : 'This song is unavailable.';
  }

  return {
    isPlaying,
    unavailableReason: getUnavailableReason(),
    toggleTrack: startSec =>
      void (isPlaying
        ? audition.stopTrack()
        : audition.playTrack(track, startSec)),
  };
}

/** Stops the track when the calling component unmounts, or its screen loses the focus. */
export function useStopAuditionOnLeave(): void {
  const { audition } = useAppModules().playback;
  useFocusEffect(
    useCallback(() => () => void audition.stopTrack(), [audition]),
  );
}
