import type { MusicAccess } from '../library/musicAccess';
import type { ModuleDependencies } from '../moduleDependencies';
import type { CancelTimeout } from '../utils/clock';
import { getErrorMessage } from '../utils/getErrorMessage';
import type { MusicEvent } from '../services/musicProvider';
import { createTaskQueue } from '../utils/taskQueue';
import { END_TIME_GRACE_SEC } from './models/applyObservation';
import { FADE_SEC } from './models/cursor';
import type { EntryOutcome } from './models/observation';
import { reduceRun, type RunEvent } from './models/reduceRun';
import { getSecondsUntilFade } from './models/runProgress';
import { isRunActive, type RunCommand, type RunState } from './models/runState';
import type { PlayerEffect } from './models/syncPlayer';
import { applyPlayerEffect, describePlayerEffect } from './playerEffects';
import { logRunChanges } from './runLog';

/** While playing, the position is observed, and so saved, at least this often. */
const OBSERVATION_INTERVAL_SEC = 5;

/** Connects one run's reducer to the player. Its tasks run one at a time. */
export interface RunController {
  sendCommand(command: RunCommand): Promise<void>;
  reconcile(): Promise<void>;
  /** Removes the listeners and the timer, and leaves the player as it is. */
  dispose(): void;
}

interface RunControllerDependencies extends Pick<
  ModuleDependencies,
  'services' | 'logEvent'
> {
  musicAccess: MusicAccess;
  onRunChange(run: RunState): void;
}

export function createRunController(
  initialRun: RunState,
  dependencies: RunControllerDependencies,
): RunController {
  const { services, logEvent, musicAccess, onRunChange } = dependencies;
  const { audioSession, clock, haptics, lifecycle, music, network } = services;
  const enqueue = createTaskQueue();
  const outcomesByKey = new Map<string, EntryOutcome>();
  let run = initialRun;
  let cancelTimer: CancelTimeout | undefined;
  let isReconcileQueued = false;
  let isDucked = false;
  let isDisposed = false;

  function logFailure(message: string, error: unknown): void {
    logEvent('playback', message, {
      runId: run.id,
      error: getErrorMessage(error),
    });
  }

  function setDucked(shouldDuck: boolean): void {
    if (shouldDuck === isDucked) return;
    isDucked = shouldDuck;
    logEvent('playback', isDucked ? 'Fade started' : 'Fade ended', {
      runId: run.id,
    });
    audioSession
      .setDucked(isDucked)
      .catch((error: unknown) => logFailure('Fade failed', error));
  }

  /** Wakes up for the next periodic observation, the start of a fade or its end. */
  function updateTimer(): void {
    cancelTimer?.();
    const untilFadeSec = getSecondsUntilFade(run) ?? Infinity;
    setDucked(untilFadeSec <= 0);
    if (run.status !== 'playing') return;
    const untilDueSec =
      untilFadeSec > 0
        ? untilFadeSec
        : untilFadeSec + FADE_SEC + END_TIME_GRACE_SEC;
    const delaySec = Math.max(
      0.05,
      Math.min(untilDueSec, OBSERVATION_INTERVAL_SEC),
    );
    cancelTimer = clock.setTimeout(
      requestReconcile,
      Math.ceil(delaySec * 1000),
    );
  }

  async function applyEffects(effects: PlayerEffect[]): Promise<void> {
    for (const effect of effects) {
      const startMs = clock.getNowMs();
      const context = { runId: run.id, ...describePlayerEffect(effect) };
      try {
        await applyPlayerEffect(music, effect);
        logEvent('playback', 'Player command completed', {
          ...context,
          durationMs: clock.getNowMs() - startMs,
        });
      } catch (error) {
        logEvent('playback', 'Player command failed', {
          ...context,
          error: getErrorMessage(error),
        });
        // The player names no cause. If it is the subscription, the refresh reveals that.
        void musicAccess.refreshStatus();
        return dispatch({
          type: 'effectFailed',
          effect,
          isOnline: network.isOnline(),
          nowMs: clock.getNowMs(),
        });
      }
    }
  }

  async function dispatch(event: RunEvent): Promise<void> {
    if (isDisposed || !isRunActive(run)) return;
    const previousRun = run;
    const update = reduceRun(previousRun, event);
    run = update.run;
    onRunChange(run);
    logRunChanges(logEvent, previousRun, run, lifecycle.isForeground());
    if (
      run.cursor.blockIndex !== previousRun.cursor.blockIndex &&
      lifecycle.isForeground()
    ) {
      haptics.triggerHaptic('success');
    }
    updateTimer();
    if (update.effects.length === 0) return;
    await applyEffects(update.effects);
    await observePlayer();
  }

  async function observePlayer(): Promise<void> {
    if (isDisposed || !run.queue) return;
    const snapshot = await music
      .getPlayerSnapshot()
      .catch((error: unknown) => logFailure('Player state unavailable', error));
    if (!snapshot) return updateTimer();
    await dispatch({
      type: 'playerObserved',
      snapshot,
      outcomesByKey,
      isOnline: network.isOnline(),
      nowMs: clock.getNowMs(),
    });
  }

  /** Reconciles first and acts second, because the player may have moved on unobserved. */
  function enqueueEvent(
    createEvent: (nowMs: number) => RunEvent,
  ): Promise<void> {
    return enqueue(async () => {
      await observePlayer();
      await dispatch(createEvent(clock.getNowMs()));
    });
  }

  function requestReconcile(): void {
    if (isReconcileQueued) return;
    isReconcileQueued = true;
    void enqueue(() => {
      isReconcileQueued = false;
      return observePlayer();
    });
  }

  function failForSubscription(): void {
    void enqueueEvent(nowMs => ({ type: 'subscriptionLost', nowMs }));
  }

  function handleMusicEvent(event: MusicEvent): void {
    if (event.type === 'subscriptionLost') return failForSubscription();
    if (event.type === 'trackEnded' || event.type === 'unplayable')
      outcomesByKey.set(event.entryKey, event);
    if (event.type === 'externalChange' && isRunActive(run)) {
      logEvent('playback', 'A song outside the plan is playing', {
        runId: run.id,
        title: event.title,
      });
    }
    requestReconcile();
  }

  function checkSubscription(): void {
    if (musicAccess.store.getState().subscription === 'inactive')
      failForSubscription();
  }

  const unsubscribes = [
    music.subscribe(handleMusicEvent),
    musicAccess.store.subscribe(checkSubscription),
    lifecycle.subscribe(isForeground => {
      if (isRunActive(run)) {
        logEvent(
          'playback',
          `App entered the ${isForeground ? 'foreground' : 'background'}`,
          { runId: run.id },
        );
      }
      requestReconcile();
    }),
    network.subscribe(isOnline => {
      if (isOnline)
        void enqueueEvent(nowMs => ({ type: 'connectionRestored', nowMs }));
    }),
  ];
  checkSubscription();

  return {
    sendCommand: command =>
      enqueueEvent(nowMs => ({ type: 'commandReceived', command, nowMs })),
    reconcile: () => enqueue(observePlayer),
    dispose() {
      isDisposed = true;
      cancelTimer?.();
      setDucked(false);
      unsubscribes.forEach(unsubscribe => unsubscribe());
    },
  };
}
