import type { HiddenTracks } from '../hiddenTracks/hiddenTracks';
import type { History } from '../history/history';
import type { Library } from '../library/library';
import type { LibraryLookup } from '../library/models/track';
import {
  getBlockTracks,
  listPlaylistIds,
} from '../sessions/models/blockTracks';
import type { Session } from '../sessions/models/session';
import { isSessionValid } from '../sessions/models/validation';
import type { Sessions } from '../sessions/sessions';
import { runInSlices, type SlicedTask } from '../utils/timeSlices';
import type { RunDraft } from './models/planning/runDraft';
import {
  createReplayPlan,
  createSessionPlan,
  RECENT_RUN_COUNT,
} from './models/planning/runPlan';
import { createRunDraft } from './models/planning/schedule';

/** Planning shares its frames with the opening of Preview or Now Playing. */
const SLICE_BUDGET_MS = 6;

/** Reads what a run needs, and draws its tracks. */
export interface RunPlanner {
  /** Reads the session's playlists again. Resolves to null unless the session is then valid. */
  loadValidSession(sessionId: string): Promise<Session | null>;
  /** `session` must be valid. */
  draftSession(session: Session, seed: number): Promise<RunDraft>;
  /** Resolves to null for a run without a recorded track. */
  draftReplay(runId: string): Promise<RunDraft | null>;
}

export interface RunPlannerDependencies {
  hiddenTracks: HiddenTracks;
  history: History;
  library: Library;
  sessions: Sessions;
}

export function createRunPlanner({
  hiddenTracks,
  history,
  library,
  sessions,
}: RunPlannerDependencies): RunPlanner {
  /** Before the first sync is over, the cache can lack tracks, and lists restored ones as unplayable. */
  async function waitForFirstSyncUnless(
    isCacheSufficient: (lookup: LibraryLookup) => boolean,
  ): Promise<void> {
    const { hasSynced, lookup } = library.store.getState();
    if (!hasSynced && !isCacheSufficient(lookup)) await library.syncLibrary();
  }

  function* createSessionDraft(
    ...args: Parameters<typeof createSessionPlan>
  ): SlicedTask<RunDraft> {
    const plan = yield* createSessionPlan(...args);
    return yield* createRunDraft(
      plan,
      hiddenTracks.store.getState().identities,
    );
  }

  return {
    async loadValidSession(sessionId) {
      const [storedSession] = await Promise.all([
        sessions.getSession(sessionId),
        library.waitForCache(),
      ]);
      if (!storedSession) return null;
      await Promise.all(
        listPlaylistIds(storedSession.blocks).map(playlistId =>
          library.refreshPlaylist(playlistId),
        ),
      );
      await waitForFirstSyncUnless(
        lookup =>
          isSessionValid(storedSession, lookup) &&
          storedSession.blocks.every(block =>
            getBlockTracks(block, lookup).every(({ playable }) => playable),
          ),
      );
      // A sync can have changed the ids that the session holds.
      const session = await sessions.getSession(sessionId);
      return session && isSessionValid(session, library.store.getState().lookup)
        ? session
        : null;
    },

    async draftSession(session, seed) {
      const { lookup } = library.store.getState();
      const recentRuns = await history.readRecentRuns(RECENT_RUN_COUNT);
      return runInSlices(
        createSessionDraft(session, lookup, seed, recentRuns),
        SLICE_BUDGET_MS,
      );
    },

    async draftReplay(runId) {
      const [source] = await Promise.all([
        history.getRun(runId),
        library.waitForCache(),
      ]);
      if (!source?.playEvents.length) return null;
      await waitForFirstSyncUnless(() =>
        source.playEvents.every(
          ({ track }) => library.resolveTrack(track).playable,
        ),
      );
      return runInSlices(
        createRunDraft(createReplayPlan(source, library.resolveTrack)),
        SLICE_BUDGET_MS,
      );
    },
  };
}
