import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MusicAccess } from '../library/musicAccess';
import type { ModuleDependencies } from '../moduleDependencies';
import type { Unsubscribe } from '../utils/emitter';
import { createTaskQueue } from '../utils/taskQueue';
import { createAudition, type Audition } from './audition';
import { createDucking, type Ducking } from './ducking';
import type { RunDraft } from './models/planning/runDraft';
import { isWorthPublishing } from './models/runChanges';
import {
  createRunState,
  hasMadeSound,
  isRunActive,
  type RunCommand,
  type RunState,
} from './models/runState';
import { createRunArchive } from './runArchive';
import { createRunController, type RunController } from './runController';
import { createRunFeedback } from './runFeedback';
import {
  createRunPlanner,
  type RunPlanner,
  type RunPlannerDependencies,
} from './runPlanner';

export type StartResult =
  | 'started'
  | 'runActive'
  | 'noLibraryAccess'
  | 'noSubscription'
  | 'invalidSession'
  | 'expired';

export interface StartOptions {
  /** Asked once the new run is known to be valid. Without it, an active run refuses the start. */
  confirmEndingRun?: (run: RunState) => Promise<boolean>;
  /** Nothing starts if the preparation lasts until this time. */
  deadlineMs?: number;
}

export interface Playback {
  /** The active run, or the one that finished last. */
  store: StoreApi<{ run: RunState | null }>;
  audition: Audition;
  ducking: Ducking;
  planner: RunPlanner;
  load(): Promise<void>;
  start(): void;
  stop(): void;
  /** Each of the three resolves once the run is preparing. */
  startSession(sessionId: string, options?: StartOptions): Promise<StartResult>;
  /** Plays exactly the tracks of `draft`, which Preview has shown. */
  startDraft(draft: RunDraft, options?: StartOptions): Promise<StartResult>;
  startReplay(runId: string, options?: StartOptions): Promise<StartResult>;
  /** Resolves once each start so far has made its run active, or was refused. */
  waitForStarts(): Promise<void>;
  /** Resolves, once the player has followed, to whether the command changed the run. */
  sendCommand(command: RunCommand): Promise<boolean>;
  submitCommand: RunController['submitCommand'];
  /** Brings the store up to date with the player. */
  reconcileRun(): Promise<void>;
  /** Stops the music and removes the run without recording it. */
  discardRun(): Promise<void>;
}

interface PlaybackDependencies
  extends ModuleDependencies, RunPlannerDependencies {
  musicAccess: MusicAccess;
}

/** Checks what is to be started. Resolves to null if it cannot play, and otherwise to a function that draws it. */
type PrepareStart = () => Promise<(() => Promise<RunDraft>) | null>;

export function createPlayback(dependencies: PlaybackDependencies): Playback {
  const { services, logEvent, reportError, musicAccess, sessions } =
    dependencies;
  const { clock, lifecycle, music, random } = services;
  const store: Playback['store'] = createStore(() => ({ run: null }));
  const archive = createRunArchive(dependencies);
  const planner = createRunPlanner(dependencies);
  const ducking = createDucking(dependencies);
  const updateFeedback = createRunFeedback(dependencies, ducking);
  // Starts run one at a time, so a second one finds the first run active.
  const enqueueStart = createTaskQueue();
  let controller: RunController | null = null;
  let unsubscribers: Unsubscribe[] = [];

  function getActiveRun(): RunState | null {
    const { run } = store.getState();
    return isRunActive(run) ? run : null;
  }

  const audition = createAudition(dependencies, () => getActiveRun() !== null);

  function publishRun(run: RunState): void {
    archive.storeRun(run);
    store.setState({ run });
  }

  function handleRunChange(run: RunState): void {
    updateFeedback(run);
    const publishedRun = getActiveRun();
    if (!publishedRun || !isWorthPublishing(publishedRun, run)) return;
    const { sessionId, replayOfRunId } = run.plan;
    const isFirstPlay = hasMadeSound(run) && !hasMadeSound(publishedRun);
    if (isFirstPlay && sessionId !== null && replayOfRunId === null)
      void sessions.setLastRunAt(sessionId, run.startedAt);
    publishRun(run);
  }

  /** The next launch needs the exact position, and whether the app could have been suspended. */
  async function saveLatestRun(): Promise<void> {
    await controller?.reconcile();
    if (controller && getActiveRun()) archive.storeRun(controller.getRun());
  }

  function detachController(): void {
    controller?.dispose();
    controller = null;
    updateFeedback(null);
  }

  function attachController(run: RunState): RunController {
    detachController();
    controller = createRunController(run, {
      ...dependencies,
      onRunChange: handleRunChange,
    });
    return controller;
  }

  async function runStart(
    prepareStart: PrepareStart,
    { confirmEndingRun, deadlineMs = Infinity }: StartOptions,
  ): Promise<StartResult> {
    await controller?.reconcile();
    if (getActiveRun() && !confirmEndingRun) return 'runActive';
    const { authorization, subscription } = musicAccess.store.getState();
    if (authorization !== 'authorized') return 'noLibraryAccess';
    if (subscription === 'inactive') return 'noSubscription';

    const createDraft = await prepareStart().catch((error: unknown) =>
      reportError('Couldn’t open this workout.', error),
    );
    if (!createDraft) return 'invalidSession';
    const activeRun = getActiveRun();
    if (activeRun && !(await confirmEndingRun?.(activeRun))) return 'runActive';
    // This also waits until the previous run has stopped the player.
    await controller?.sendCommand({ action: 'end' });

    const draft = await createDraft();
    await audition.stopTrack();
    if (clock.getNowMs() >= deadlineMs) return 'expired';
    const run = createRunState(random.createId(), draft, clock.getNowMs());
    if (!run) return 'invalidSession';
    const { sessionName, replayOfRunId, seed } = run.plan;
    logEvent('playback', 'Run started', {
      runId: run.id,
      sessionName,
      replayOfRunId,
      seed,
    });
    void attachController(run).reconcile();
    publishRun(run);
    return 'started';
  }

  function startRun(
    prepareStart: PrepareStart,
    options: StartOptions = {},
  ): Promise<StartResult> {
    return enqueueStart(() => runStart(prepareStart, options));
  }

  /** A draft without an entry is refused before it can end another run. */
  function offerDraft(
    draft: RunDraft | null,
  ): (() => Promise<RunDraft>) | null {
    return draft?.schedule.some(entries => entries.length > 0)
      ? async () => draft
      : null;
  }

  return {
    store,
    audition,
    ducking,
    planner,
    load: async () =>
      store.setState({ run: await archive.loadInterruptedRun() }),
    start() {
      const run = getActiveRun();
      if (run) attachController(run);
      unsubscribers = [
        lifecycle.subscribe(() => void saveLatestRun()),
        dependencies.hiddenTracks.store.subscribe(({ identities }) => {
          void controller?.sendCommand({
            action: 'setHiddenTracks',
            identities,
          });
        }),
      ];
    },
    stop() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      detachController();
    },
    startSession: (sessionId, options) =>
      startRun(async () => {
        const session = await planner.loadValidSession(sessionId);
        return (
          session && (() => planner.draftSession(session, random.createSeed()))
        );
      }, options),
    startDraft: (draft, options) =>
      startRun(async () => offerDraft(draft), options),
    startReplay: (runId, options) =>
      startRun(
        async () => offerDraft(await planner.draftReplay(runId)),
        options,
      ),
    waitForStarts: () => enqueueStart(() => Promise.resolve()),
    sendCommand: async command =>
      (await controller?.sendCommand(command)) ?? false,
    submitCommand: async (command, isApplicable) =>
      controller?.submitCommand(command, isApplicable),
    reconcileRun: async () => controller?.reconcile(),
    discardRun: () =>
      enqueueStart(async () => {
        await controller?.reconcile();
        const activeRun = getActiveRun();
        const { run } = store.getState();
        detachController();
        store.setState({ run: null });
        if (activeRun?.queue) await music.stopPlayback();
        if (run) await archive.discardRun(run.id);
      }),
  };
}
