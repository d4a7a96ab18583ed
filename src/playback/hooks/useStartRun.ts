import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { ToastMessage } from '../../components/toastStore';
import { useConfirmation } from '../../components/useConfirmation';
import { useAppModules } from '../../contexts/AppModulesContext';
import { isRunActive } from '../models/runState';
import type { Playback, StartResult } from '../playback';

interface RunStarter {
  /** False without library access or with an inactive subscription. */
  canRun: boolean;
  startReplay(runId: string): Promise<void>;
  startSession(sessionId: string, seed?: number): Promise<void>;
}

const refusalMessages: Partial<Record<StartResult, string>> = {
  noLibraryAccess: 'Allow library access in Settings to play your music.',
  noSubscription: 'You need an Apple Music subscription to run a session.',
  invalidSession: 'Some blocks have nothing to play. Fix them and try again.',
};

/** A start waits for its playlists, which can take seconds on a weak connection. */
const SLOW_START_MS = 500;
const slowStartToast: ToastMessage = {
  kind: 'info',
  text: 'Getting your songs ready…',
};

/** Shared by every caller, so that taps on two different cards start one run. */
const startingPlaybacks = new WeakSet<Playback>();

/** Starts a run. Asks before it ends an active one, and explains a refusal. */
export function useStartRun(): RunStarter {
  const { musicAccess, playback, toasts } = useAppModules();
  const requestConfirmation = useConfirmation();
  const canRun = useStore(
    musicAccess.store,
    ({ authorization, subscription }) =>
      authorization === 'authorized' && subscription !== 'inactive',
  );

  return useMemo(() => {
    async function endActiveRun(): Promise<boolean> {
      const { run } = playback.store.getState();
      if (run === null || !isRunActive(run)) return true;
      const isConfirmed = await requestConfirmation({
        title: `End “${run.plan.sessionName}”?`,
        message: 'It’s still in progress. What has played is saved to History.',
        confirmLabel: 'End and start',
        isDestructive: true,
      });
      if (isConfirmed) await playback.sendCommand({ action: 'end' });
      return isConfirmed;
    }

    async function announceIfSlow(
      pendingStart: Promise<StartResult>,
    ): Promise<StartResult> {
      const timerId = setTimeout(
        () => toasts.showToast(slowStartToast),
        SLOW_START_MS,
      );
      const result = await pendingStart.finally(() => clearTimeout(timerId));
      if (toasts.store.getState().toast === slowStartToast) {
        toasts.dismissToast();
      }
      return result;
    }

    async function startRun(start: () => Promise<StartResult>): Promise<void> {
      if (startingPlaybacks.has(playback)) return;
      startingPlaybacks.add(playback);
      try {
        if (!(await endActiveRun())) return;
        const text = refusalMessages[await announceIfSlow(start())];
        if (text) toasts.showToast({ kind: 'error', text });
      } finally {
        startingPlaybacks.delete(playback);
      }
    }

    return {
      canRun,
      startReplay: runId => startRun(() => playback.startReplay(runId)),
      startSession: (sessionId, seed) =>
        startRun(() => playback.startSession(sessionId, seed)),
    };
  }, [canRun, playback, requestConfirmation, toasts]);
}
