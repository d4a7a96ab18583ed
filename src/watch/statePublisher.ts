import { getErrorMessage } from '../utils/getErrorMessage';
import { createRunProfile, type RunProfile } from './models/watchProfile';
import {
  encodePhoneMessage,
  type WatchRun,
  type WatchSnapshot,
} from './models/watchProtocol';
import { createWatchRun, hasRunChanged } from './models/watchRun';
import { createSessionList } from './models/watchSessionList';
import type { WatchDependencies } from './watchDependencies';

export interface StatePublisher {
  /** Publishes a snapshot unless the watch can derive the state from the last one. */
  publishChanges(): void;
  /** The state for a reply, with a revision above `knownRevision` and above every earlier one. */
  createSnapshot(knownRevision: number): WatchSnapshot;
}

export function createStatePublisher({
  services: { clock, watchBridge },
  logEvent,
  playback,
  sessions,
}: WatchDependencies): StatePublisher {
  let revision = 0;
  let publishedSnapshot: WatchSnapshot | null = null;
  let runProfile: RunProfile | null = null;
  let listedState = sessions.store.getState();
  let sessionList = createSessionList(listedState);

  /** Returns whether the list changed. */
  function refreshSessionList(): boolean {
    const state = sessions.store.getState();
    const isUnchanged =
      state.summaries === listedState.summaries &&
      state.unreadableIds === listedState.unreadableIds;
    // A restore empties the store until it has read the new sessions.
    if (state.status === 'loading' || isUnchanged) return false;
    const previousJson = JSON.stringify(sessionList);
    listedState = state;
    sessionList = createSessionList(state);
    return JSON.stringify(sessionList) !== previousJson;
  }

  function readRun(nowMs: number): WatchRun | null {
    const { run } = playback.store.getState();
    if (!run) return null;
    if (runProfile?.plan !== run.plan) runProfile = createRunProfile(run.plan);
    return createWatchRun(run, runProfile, nowMs);
  }

  function createSnapshot(
    knownRevision: number,
    nowMs = clock.getNowMs(),
    run = readRun(nowMs),
  ): WatchSnapshot {
    // `nowMs` exceeds the revisions of earlier launches. If the clock was set back, `knownRevision + 1` does.
    revision = Math.max(revision + 1, knownRevision + 1, Math.floor(nowMs));
    return { revision, createdAtMs: nowMs, ...sessionList, run };
  }

  return {
    createSnapshot,
    publishChanges() {
      const hasListChanged = refreshSessionList();
      const nowMs = clock.getNowMs();
      const run = readRun(nowMs);
      if (publishedSnapshot && !hasListChanged) {
        const ageMs = nowMs - publishedSnapshot.createdAtMs;
        if (!hasRunChanged(publishedSnapshot.run, run, ageMs)) return;
      }
      publishedSnapshot = createSnapshot(0, nowMs, run);
      watchBridge
        .publishState(encodePhoneMessage(publishedSnapshot, null))
        .catch((error: unknown) =>
          logEvent('watch', 'The state could not be sent to the watch', {
            error: getErrorMessage(error),
          }),
        );
    },
  };
}
