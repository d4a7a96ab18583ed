import type { Library } from '../library/library';
import type { MusicAccess } from '../library/musicAccess';
import type { ModuleDependencies } from '../moduleDependencies';
import {
  UnplayableTrackError,
  type MusicPlayer,
  type QueueEntry,
} from '../services/musicProvider';
import type { CancelTimeout } from '../utils/clock';
import { createCoalescedTask } from '../utils/coalescedTask';
import { getErrorMessage } from '../utils/getErrorMessage';
import { END_GRACE_SEC } from './models/applyObservation';
import { FADE_SEC } from './models/planning/blockTiming';
import { getPlayerEffect, type PlayerEffect } from './models/playerEffect';
import { reduceRun, type RunEvent } from './models/reduceRun';
import { getSecondsUntilFade } from './models/runProgress';
import { isRunActive, type RunCommand, type RunState } from './models/runState';
import { createRunLog } from './runLog';

/** The player has no event for a seek or a restart, so its position is polled. */
const POLL_INTERVAL_SEC = 1;
const MIN_POLL_DELAY_SEC = 0.05;

/** Connects one run's reducer to the player. */
export interface RunController {
  getRun(): RunState;
  /** Resolves, once the player has followed, to whether the command changed the run. */
  sendCommand(command: RunCommand): Promise<boolean>;
  /**
   * Applies `command` if `isApplicable` accepts the run as last observed.
   * Resolves right then, without waiting for the player to follow.
   */
  submitCommand(
    command: RunCommand,
    isApplicable: (run: RunState) => boolean,
  ): Promise<void>;
  /** Brings the run up to date with the player, and the player with the run. */
  reconcile(): Promise<void>;
  /** Removes the listeners and the timer, and leaves the player as it is. */
  dispose(): void;
}

interface RunControllerDependencies extends Pick<
  ModuleDependencies,
  'services' | 'logEvent'
> {
  library: Library;
  musicAccess: MusicAccess;
  onRunChange(run: RunState): void;
}

/** The library's ids can have changed since the run was planned, as on a new phone. */
function callPlayer(
  player: MusicPlayer,
  library: Library,
  effect: PlayerEffect,
): Promise<void> {
  const resolveTracks = (entries: QueueEntry[]): QueueEntry[] =>
    entries.map(entry => ({
      ...entry,
      track: library.resolveTrack(entry.track),
    }));
  switch (effect.type) {
    case 'loadQueue':
      return player.loadQueue({
        precedingEntries: resolveTracks(effect.precedingEntries),
        entries: resolveTracks(effect.entries),
        positionSec: effect.positionSec,
      });
    case 'replaceUpcomingEntries':
      return player.replaceUpcomingEntries(resolveTracks(effect.entries));
    default:
      return player[effect.type]();
  }
}

/** Until the next poll, the start of a fade, or the moment at which the app has to cut the track. */
function getPollDelayMs(run: RunState): number {
  const untilFadeSec = getSecondsUntilFade(run) ?? Infinity;
  const untilDueSec =
    untilFadeSec > 0 ? untilFadeSec : untilFadeSec + FADE_SEC + END_GRACE_SEC;
  return Math.ceil(
    Math.max(MIN_POLL_DELAY_SEC, Math.min(untilDueSec, POLL_INTERVAL_SEC)) *
      1000,
  );
}

export function createRunController(
  initialRun: RunState,
  dependencies: RunControllerDependencies,
): RunController {
  const { services, library, musicAccess, onRunChange } = dependencies;
  const { backgroundTasks, clock, lifecycle, music, network } = services;
  const log = createRunLog(dependencies, initialRun.id);
  /** Events that wait for the next observation, because the player can have moved on. */
  const waitingEvents: (() => void)[] = [];
  let run = initialRun;
  let cancelPoll: CancelTimeout | undefined;
  let isApplyingEffects = false;
  let isDisposed = false;

  /** Returns whether `event` changed the run. */
  function dispatch(event: RunEvent): boolean {
    const previousRun = run;
    if (!isDisposed) run = reduceRun(previousRun, event);
    if (run === previousRun) return false;
    log.logRunChanges(previousRun, run);
    onRunChange(run);
    return true;
  }

  const isPlayerObserved = (): boolean =>
    !isDisposed &&
    isRunActive(run) &&
    (run.queue !== null || run.isAwaitingConnection);

  async function observePlayer(): Promise<void> {
    if (!isPlayerObserved()) return;
    const observation = await music
      .observePlayer()
      .catch(log.logObservationFailure);
    if (!observation) return;
    log.logObservation(observation);
    dispatch({
      type: 'playerObserved',
      ...observation,
      isOnline: network.isOnline(),
      nowMs: clock.getNowMs(),
    });
  }

  async function applyEffect(effect: PlayerEffect): Promise<void> {
    const startMs = clock.getNowMs();
    try {
      await callPlayer(music, library, effect);
    } catch (error) {
      log.logEffect(effect, clock.getNowMs() - startMs, getErrorMessage(error));
      // The player names no cause. If it is the subscription, the refresh reveals that.
      void musicAccess.refreshStatus();
      const isUnplayable = error instanceof UnplayableTrackError;
      dispatch({
        type: 'effectFailed',
        effect,
        isUnplayable,
        isOnline: network.isOnline(),
        nowMs: clock.getNowMs(),
      });
      return;
    }
    log.logEffect(effect, clock.getNowMs() - startMs, null);
    dispatch({ type: 'effectSucceeded', effect, nowMs: clock.getNowMs() });
  }

  const getNextEffect = (): PlayerEffect | null =>
    isDisposed ? null : getPlayerEffect(run);

  async function applyEffects(): Promise<void> {
    isApplyingEffects = true;
    for (let effect = getNextEffect(); effect; effect = getNextEffect())
      await applyEffect(effect);
    isApplyingEffects = false;
  }

  async function observeAndDispatch(): Promise<void> {
    await observePlayer();
    waitingEvents.splice(0).forEach(dispatchEvent => dispatchEvent());
  }

  const reconcile = createCoalescedTask(async () => {
    await observeAndDispatch();
    if (getNextEffect()) {
      // Without music playing, as during a load, iOS can suspend the app within seconds.
      await backgroundTasks.runTask('Player commands', async () => {
        while (getNextEffect()) {
          await applyEffects();
          await observeAndDispatch();
        }
      });
    }
    cancelPoll?.();
    if (isPlayerObserved())
      cancelPoll = clock.setTimeout(requestReconcile, getPollDelayMs(run));
  });

  function requestReconcile(): void {
    void reconcile();
  }

  /** An event does not wait for a slow player command, so that Pause and End always answer at once. */
  function scheduleDispatch(dispatchEvent: () => void): Promise<void> {
    if (isApplyingEffects) dispatchEvent();
    else waitingEvents.push(dispatchEvent);
    return reconcile();
  }

  async function sendEvent(createEvent: () => RunEvent): Promise<boolean> {
    let hasChangedRun = false;
    await scheduleDispatch(() => {
      hasChangedRun = dispatch(createEvent());
    });
    return hasChangedRun;
  }

  function checkSubscription(): void {
    if (musicAccess.store.getState().subscription === 'inactive')
      void sendEvent(() => ({ type: 'subscriptionLost' }));
  }

  const unsubscribers = [
    music.subscribe(requestReconcile),
    musicAccess.store.subscribe(checkSubscription),
    network.subscribe(requestReconcile),
    lifecycle.subscribe(isForeground => {
      if (isRunActive(run)) log.logLifecycleChange(isForeground);
      requestReconcile();
    }),
  ];
  checkSubscription();

  return {
    getRun: () => run,
    sendCommand: command =>
      sendEvent(() => ({
        type: 'commandReceived',
        command,
        nowMs: clock.getNowMs(),
      })),
    submitCommand: (command, isApplicable) =>
      new Promise((resolve, reject) => {
        scheduleDispatch(() => {
          const nowMs = clock.getNowMs();
          if (isApplicable(run))
            dispatch({ type: 'commandReceived', command, nowMs });
          resolve();
        }).catch(reject);
      }),
    reconcile,
    dispose() {
      isDisposed = true;
      cancelPoll?.();
      unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
}
