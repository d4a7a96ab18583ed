import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer, useSyncExternalStore } from 'react';

import { useScreenStore } from '../../components/useScreenStore';
import { useAppModules } from '../../contexts/AppModulesContext';
import type { CancelTimeout } from '../../utils/clock';
import { getRunProgress, type RunProgress } from '../models/runProgress';

const TICK_MS = 1000;

/**
 * Renders the caller again each second of playback, so call it in leaf components
 * only. It does not tick in the background or under another screen.
 */
export function useRunProgress(): RunProgress | null {
  const { playback, services } = useAppModules();
  const { clock, lifecycle } = services;
  const run = useScreenStore(playback.store, state => state.run);
  const isForeground = useSyncExternalStore(
    lifecycle.subscribe,
    lifecycle.isForeground,
  );
  const isVisible = useIsFocused() && isForeground;
  const [, renderAgain] = useReducer((tickCount: number) => tickCount + 1, 0);

  useEffect(() => {
    if (!isVisible || run?.status !== 'playing') return;
    // Ticks fall on whole seconds of the block's time, so that no digit is skipped.
    const { observedAtMs } = run.play;
    const originMs = Math.ceil(
      observedAtMs - getRunProgress(run, observedAtMs).blockElapsedSec * 1000,
    );
    let cancelTick: CancelTimeout;
    function scheduleTick(): void {
      const delayMs = TICK_MS - ((clock.getNowMs() - originMs) % TICK_MS);
      cancelTick = clock.setTimeout(() => {
        renderAgain();
        scheduleTick();
      }, delayMs);
    }
    scheduleTick();
    return () => cancelTick();
  }, [clock, isVisible, run]);

  return run && getRunProgress(run, clock.getNowMs());
}
