import { getErrorMessage } from '../utils/getErrorMessage';
import { encodePhoneMessage, type WatchSnapshot } from './models/watchProtocol';
import { hasRunChanged, toWatchRun } from './models/watchRun';
import { createSessionList } from './models/watchSessionList';
import type { CreateRevision } from './revisionCounter';
import type { WatchDependencies } from './watchDependencies';

/**
 * Returns the current snapshot, and publishes it first if it differs from the
 * last one. `knownRevision` is the revision that the watch reported.
 */
export type PublishChanges = (knownRevision?: number) => WatchSnapshot;

export function createStatePublisher(
  { services, logEvent, playback, sessions }: WatchDependencies,
  createRevision: CreateRevision,
): PublishChanges {
  let snapshot: WatchSnapshot | null = null;
  let summaries = sessions.store.getState().summaries;
  let sessionList = createSessionList(summaries);

  /** Returns whether the list changed. */
  function refreshSessionList(): boolean {
    const state = sessions.store.getState();
    // A restore empties the store until it has read the new sessions.
    if (state.status === 'loading' || state.summaries === summaries)
      return false;
    const previousJson = JSON.stringify(sessionList);
    summaries = state.summaries;
    sessionList = createSessionList(summaries);
    return JSON.stringify(sessionList) !== previousJson;
  }

  return (knownRevision = 0) => {
    const hasListChanged = refreshSessionList();
    const runState = playback.store.getState().run;
    const run = runState && toWatchRun(runState);
    if (
      snapshot !== null &&
      snapshot.revision >= knownRevision &&
      !hasListChanged &&
      !hasRunChanged(snapshot.run, run)
    ) {
      return snapshot;
    }

    snapshot = { revision: createRevision(knownRevision), ...sessionList, run };
    services.watchBridge
      .publishState(encodePhoneMessage(snapshot, null))
      .catch((error: unknown) =>
        logEvent('watch', 'The state could not be sent to the watch', {
          error: getErrorMessage(error),
        }),
      );
    return snapshot;
  };
}
