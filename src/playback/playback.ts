import { createStore, type StoreApi } from 'zustand/vanilla';

import type { History } from '../history/history';
import type { Library } from '../library/library';
import type { LibraryLookup } from '../library/models/track';
import type { MusicAccess } from '../library/musicAccess';
import type { ModuleDependencies } from '../moduleDependencies';
import { createTaskQueue } from '../utils/taskQueue';
import { runInSlices } from '../utils/timeSlices';
import {
  getBlockTracks,
  listPlaylistIds,
} from '../sessions/models/blockTracks';
import { isSessionValid } from '../sessions/models/validation';
import type { Sessions } from '../sessions/sessions';
import { prepareBlocks } from './models/cursor';
import {
  createReplayPlan,
  createSessionPlan,
  type RunPlan,
} from './models/runPlan';
import {
  createRunState,
  isRunActive,
  type RunCommand,
  type RunState,
} from './models/runState';
import { createRunArchive } from './runArchive';
import { createRunController, type RunController } from './runController';

type StartRefusal =
  'runActive' | 'noLibraryAccess' | 'noSubscription' | 'invalidSession';

export type StartResult = 'started' | StartRefusal;

export interface Playback {
  /** The active run, or the one that finished last. */
  store: StoreApi<{ run: RunState | null }>;
  load(): Promise<void>;
  start(): void;
  stop(): void;
  /** Resolves once the run is preparing. The `seed` of a preview plays the order that it showed. */
  startSession(sessionId: string, seed?: number): Promise<StartResult>;
  /** Like `startSession`, but starts nothing if the preparation lasts until `deadlineMs`. */
  startSessionBefore(
    sessionId: string,
    deadlineMs: number,
  ): Promise<StartResult | 'expired'>;
  startReplay(runId: string): Promise<StartResult>;
  sendCommand(command: RunCommand): Promise<void>;
  /** Brings the store up to date with the player. */
  reconcileRun(): Promise<void>;
  /** Stops the music and removes the run without recording it. */
  discardRun(): Promise<void>;
}

interface PlaybackDependencies extends ModuleDependencies {
  history: History;
  library: Library;
  musicAccess: MusicAccess;
  sessions: Sessions;
}

export function createPlayback(dependencies: PlaybackDependencies): Playback {
  const {
    services,
    logEvent,
    reportError,
    history,
    library,
    musicAccess,
    sessions,
  } = dependencies;
  const store: Playback['store'] = createStore(() => ({ run: null }));
  const archive = createRunArchive(dependencies);
  // Starts run one at a time, so a double tap finds the first run active.
  const enqueueStart = createTaskQueue();
  let controller: RunController | null = null;

  function publishRun(run: RunState): void {
    archive.storeRun(run);
    store.setState({ run });
  }

  function attachController(run: RunState): RunController {
    controller?.dispose();
    controller = createRunController(run, {
      ...dependencies,
      onRunChange: publishRun,
    });
    return controller;
  }

  function detachController(): void {
    controller?.dispose();
    controller = null;
  }

  /** Before the first sync is over, the cache can lack songs, and lists restored ones as unplayable. */
  async function waitForFirstSyncUnless(
    isCacheSufficient: (lookup: LibraryLookup) => boolean,
  ): Promise<void> {
    const { hasSynced, lookup } = library.store.getState();
    if (!hasSynced && !isCacheSufficient(lookup)) await library.syncLibrary();
  }

  async function prepareSessionPlan(
    sessionId: string,
    seed: number,
  ): Promise<RunPlan | null> {
    const [session] = await Promise.all([
      sessions.getSession(sessionId),
      library.waitForCache(),
    ]);
    if (!session) return null;
    await Promise.all(
      listPlaylistIds(session.blocks).map(playlistId =>
        library.refreshPlaylist(playlistId),
      ),
    );
    await waitForFirstSyncUnless(
      lookup =>
        isSessionValid(session, lookup) &&
        session.blocks.every(block =>
          getBlockTracks(block, lookup).every(({ playable }) => playable),
        ),
    );
    const { lookup } = library.store.getState();
    return isSessionValid(session, lookup)
      ? createSessionPlan(session, lookup, seed)
      : null;
  }

  async function prepareReplayPlan(runId: string): Promise<RunPlan | null> {
    const [source] = await Promise.all([
      history.getRun(runId),
      library.waitForCache(),
    ]);
    if (!source?.playEvents.length) return null;
    await waitForFirstSyncUnless(lookup =>
      source.playEvents.every(
        ({ track }) => lookup.getTrack(track.id)?.playable !== false,
      ),
    );
    return createReplayPlan(source, library.store.getState().lookup);
  }

  async function prepareRun(
    preparePlan: () => Promise<RunPlan | null>,
  ): Promise<RunState | StartRefusal> {
    // This also waits until the previous run has stopped the player.
    await controller?.reconcile();
    if (isRunActive(store.getState().run)) return 'runActive';
    const { authorization, subscription } = musicAccess.store.getState();
    if (authorization !== 'authorized') return 'noLibraryAccess';
    if (subscription === 'inactive') return 'noSubscription';

    const plan = await preparePlan().catch((error: unknown) =>
      reportError('Couldn’t open this workout.', error),
    );
    if (!plan) return 'invalidSession';

    const run = createRunState(
      services.random.createId(),
      plan,
      services.clock.getNowMs(),
    );
    await runInSlices(prepareBlocks(run));
    return run;
  }

  function launchRun(run: RunState): 'started' {
    const { sessionId, sessionName, replayOfRunId, seed } = run.plan;
    logEvent('playback', 'Run started', {
      runId: run.id,
      sessionName,
      replayOfRunId,
      seed,
    });
    void attachController(run).sendCommand({ action: 'play' });
    publishRun(run);
    if (sessionId !== null && replayOfRunId === null)
      void sessions.setLastRunAt(sessionId, run.startedAt);
    return 'started';
  }

  function startRun(
    preparePlan: () => Promise<RunPlan | null>,
  ): Promise<StartResult> {
    return enqueueStart(async () => {
      const run = await prepareRun(preparePlan);
      return typeof run === 'string' ? run : launchRun(run);
    });
  }

  return {
    store,
    load: async () =>
      store.setState({ run: await archive.loadInterruptedRun() }),
    start() {
      const { run } = store.getState();
      if (run) attachController(run);
    },
    stop: detachController,
    startSession: (sessionId, seed = services.random.createSeed()) =>
      startRun(() => prepareSessionPlan(sessionId, seed)),
    startSessionBefore: (sessionId, deadlineMs) =>
      enqueueStart(async () => {
        const run = await prepareRun(() =>
          prepareSessionPlan(sessionId, services.random.createSeed()),
        );
        if (typeof run === 'string') return run;
        return services.clock.getNowMs() < deadlineMs
          ? launchRun(run)
          : 'expired';
      }),
    startReplay: runId => startRun(() => prepareReplayPlan(runId)),
    sendCommand: async command => controller?.sendCommand(command),
    reconcileRun: async () => controller?.reconcile(),
    discardRun: () =>
      enqueueStart(async () => {
        await controller?.reconcile();
        const { run } = store.getState();
        detachController();
        store.setState({ run: null });
        if (run?.queue) await services.music.stopPlayback();
        if (run) await archive.discardRun(run.id);
      }),
  };
}
