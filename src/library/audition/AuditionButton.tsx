import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useAppModules } from '../../contexts/AppModulesContext';
import { formatClock } from '../../formatting/formatClock';
import type { Track } from '../../services/musicProvider';
import { useAudition } from './useAudition';

/** A held stepper changes the position many times a second. */
const RESTART_DELAY_MS = 400;

interface AuditionButtonProps {
  /** Null while the user's input is invalid. */
  startSec: number | null;
  track: Track;
}

/** Plays `track` from `startSec`, and starts it again whenever that changes. */
export function AuditionButton({
  startSec,
  track,
}: AuditionButtonProps): ReactElement {
  const {
    playback: { audition },
    services: { clock },
  } = useAppModules();
  const { isPlaying, toggleTrack, unavailableReason } = useAudition(track);

  useEffect(() => {
    const isAuditioned = (): boolean =>
      audition.store.getState().trackId === track.id;
    if (startSec === null || !isAuditioned()) return;
    return clock.setTimeout(() => {
      if (isAuditioned()) void audition.playTrack(track, startSec);
    }, RESTART_DELAY_MS);
  }, [audition, clock, startSec, track]);

  const listenLabel =
    startSec === null ? 'Listen' : `Listen from ${formatClock(startSec)}`;
  return (
    <>
      <Button
        icon={isPlaying ? 'stop' : 'play'}
        isCompact
        isDisabled={
          !isPlaying && (startSec === null || unavailableReason !== null)
        }
        label={isPlaying ? 'Stop listening' : listenLabel}
        onPress={() => toggleTrack(startSec ?? 0)}
        variant="secondary"
      />
      {unavailableReason !== null && (
        <AppText variant="secondary" style={styles.reason}>
          {unavailableReason}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ reason: { textAlign: 'center' } });
