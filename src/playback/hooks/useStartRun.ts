import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { ToastMessage } from '../../components/toastStore';
import { useConfirmation } from '../../components/useConfirmation';
import { useAppModules } from '../../contexts/AppModulesContext';
import type { RunDraft } from '../models/planning/runDraft';
import type { RunState } from '../models/runState';
import type { Playback, StartOptions, StartResult } from '../playback';

interface RunStarter {
  /** False without library access or with an inactive subscription. */
  canRun: boolean;
  startReplay(runId: string): Promise<void>;
  startSession(sessionId: string): Promise<void>;
  startDraft(draft: RunDraft): Promise<void>;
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
    function dismissSlowStartToast(): void {
      if (toasts.store.getState().toast === slowStartToast)
        toasts.dismissToast();
    }

    async function startRun(
      start: (options: StartOptions) => Promise<StartResult>,
      messages = refusalMessages,
    ): Promise<void> {
      if (startingPlaybacks.has(playback)) return;
      startingPlaybacks.add(playback);
      const timerId = setTimeout(
        () => toasts.showToast(slowStartToast),
        SLOW_START_MS,
      );

      function confirmEndingRun({ plan }: RunState): Promise<boolean> {
        clearTimeout(timerId);
        dismissSlowStartToast();
        return requestConfirmation({
          title: `End “${plan.sessionName}”?`,
          message:
            'It’s still in progress. What has played is saved to History.',
          confirmLabel: 'End and start',
          isDestructive: true,
        });
      }

      const result = await start({ confirmEndingRun }).finally(() => {
        clearTimeout(timerId);
        dismissSlowStartToast();
        startingPlaybacks.delete(playback);
      });
      const text = messages[result];
      if (text) toasts.showToast({ kind: 'error', text });
    }

    return {
      canRun,
      startDraft: draft =>
        startRun(options => playback.startDraft(draft, options)),
      startReplay: runId =>
        startRun(options => playback.startReplay(runId, options), {
          ...refusalMessages,
          invalidSession:
            'None of this run’s songs are in your library any more.',
        }),
      startSession: sessionId =>
        startRun(options => playback.startSession(sessionId, options)),
    };
  }, [canRun, playback, requestConfirmation, toasts]);
}
