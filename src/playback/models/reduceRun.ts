import { applyCommand } from './applyCommand';
import { applyObservation } from './applyObservation';
import type { Observation } from './observation';
import { isRunActive, type RunCommand, type RunState } from './runState';
import { failRun, pauseRun } from './runTransitions';
import { syncPlayer, type PlayerEffect, type RunUpdate } from './syncPlayer';

export type RunEvent = { nowMs: number } & (
  | ({ type: 'playerObserved' } & Observation)
  | { type: 'commandReceived'; command: RunCommand }
  | { type: 'effectFailed'; effect: PlayerEffect; isOnline: boolean }
  | { type: 'connectionRestored' }
  | { type: 'subscriptionLost' }
);

function applyEffectFailure(
  run: RunState,
  effect: PlayerEffect,
  isOnline: boolean,
): RunState {
  if (effect.type !== 'replaceUpcomingTracks')
    return pauseRun(run, isOnline ? 'playerError' : 'offline');
  // The music continues. The next song boundary replaces the entries again, or loads a new queue.
  return {
    ...run,
    queue: run.queue && {
      ...run.queue,
      keys: run.queue.keys.slice(0, effect.unchangedKeyCount),
    },
  };
}

function applyEvent(run: RunState, event: RunEvent): RunState {
  switch (event.type) {
    case 'playerObserved':
      return applyObservation(run, event);
    case 'commandReceived':
      return applyCommand(run, event.command);
    case 'effectFailed':
      return applyEffectFailure(run, event.effect, event.isOnline);
    case 'connectionRestored':
      return run.pauseReason === 'offline'
        ? applyCommand(run, { action: 'play' })
        : run;
    case 'subscriptionLost':
      return failRun(run, 'subscriptionLost');
  }
}

/** Every playback rule: the run after `event`, and the commands that the player needs for it. */
export function reduceRun(previousRun: RunState, event: RunEvent): RunUpdate {
  if (!isRunActive(previousRun)) return { run: previousRun, effects: [] };
  const run = applyEvent(previousRun, event);
  const hasPlanChanged =
    run.cursor !== previousRun.cursor ||
    run.unavailableTrackIds !== previousRun.unavailableTrackIds;
  return syncPlayer(run, hasPlanChanged, event.nowMs);
}
