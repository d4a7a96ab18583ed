import { applyCommand } from './applyCommand';
import {
  applyEffectFailure,
  applyEffectSuccess,
  type EffectFailure,
} from './applyEffectResult';
import { applyObservation, type Observation } from './applyObservation';
import type { PlayerEffect } from './playerEffect';
import { isRunActive, type RunCommand, type RunState } from './runState';
import { failRun } from './runTransitions';
import { applyStopChoice, getDefaultStopChoice } from './unobservedStop';

export type RunEvent =
  | ({ type: 'playerObserved' } & Observation)
  | { type: 'commandReceived'; command: RunCommand; nowMs: number }
  | { type: 'effectSucceeded'; effect: PlayerEffect; nowMs: number }
  | ({ type: 'effectFailed' } & EffectFailure)
  | { type: 'subscriptionLost' };

function failForSubscription(run: RunState): RunState {
  const located = applyStopChoice(run, getDefaultStopChoice(run));
  return isRunActive(located) ? failRun(located, 'subscriptionLost') : located;
}

/** Every playback rule: the run after `event`. `getPlayerEffect` tells what the player then needs. */
export function reduceRun(run: RunState, event: RunEvent): RunState {
  switch (event.type) {
    case 'effectSucceeded':
      return applyEffectSuccess(run, event.effect, event.nowMs);
    case 'effectFailed':
      return applyEffectFailure(run, event);
    case 'playerObserved':
      return isRunActive(run) ? applyObservation(run, event) : run;
    case 'commandReceived':
      return isRunActive(run)
        ? applyCommand(run, event.command, event.nowMs)
        : run;
    case 'subscriptionLost':
      return isRunActive(run) ? failForSubscription(run) : run;
  }
}
