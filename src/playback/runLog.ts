import type { DiagnosticContext } from '../diagnostics/models/diagnosticEvent';
import type { PlayEvent } from '../history/models/runRecord';
import type { ModuleDependencies } from '../moduleDependencies';
import type { PlayerObservation } from '../services/musicProvider';
import { getErrorMessage } from '../utils/getErrorMessage';
import { getCurrentEntry } from './models/planning/runDraft';
import { getPlanBlock } from './models/planning/runPlan';
import type { PlayerEffect } from './models/playerEffect';
import type { RunState } from './models/runState';

/** Writes a run's events to the diagnostics timeline. */
interface RunLog {
  logRunChanges(previousRun: RunState, run: RunState): void;
  logEffect(
    effect: PlayerEffect,
    durationMs: number,
    error: string | null,
  ): void;
  logObservation(observation: PlayerObservation): void;
  logObservationFailure(error: unknown): void;
  logLifecycleChange(isForeground: boolean): void;
}

function describePlayEvent({
  unavailable,
  skipped,
  estimated,
}: PlayEvent): string {
  if (unavailable) return 'Song unavailable';
  if (estimated) return 'Song played while the app was suspended';
  return skipped ? 'Song skipped' : 'Song ended';
}

export function createRunLog(
  { services, logEvent }: Pick<ModuleDependencies, 'services' | 'logEvent'>,
  runId: string,
): RunLog {
  function log(
    message: string,
    context: DiagnosticContext = {},
    kind: 'playback' | 'auth' = 'playback',
  ): void {
    logEvent(kind, message, {
      runId,
      isForeground: services.lifecycle.isForeground(),
      ...context,
    });
  }

  return {
    logRunChanges(previousRun, run) {
      run.playEvents
        .slice(previousRun.playEvents.length)
        .forEach((playEvent, index) => {
          const { blockIndex, playedSec, startSec, track } = playEvent;
          log(describePlayEvent(playEvent), {
            blockIndex,
            trackId: track.id,
            title: track.title,
            durationSec: track.durationSec,
            startSec,
            endSec: index === 0 ? getCurrentEntry(previousRun).endSec : null,
            playedSec,
          });
        });
      for (const blockIndex of run.passedOverBlockIndexes.slice(
        previousRun.passedOverBlockIndexes.length,
      ))
        log(`Block ${blockIndex + 1} has no playable song`);
      if (run.visit.index !== previousRun.visit.index) {
        const { name, endRule } = getPlanBlock(run.plan, run.cursor.blockIndex);
        log(`Block ${run.cursor.blockIndex + 1} started`, { name, endRule });
      }

      if (
        run.status === previousRun.status &&
        run.pauseReason === previousRun.pauseReason
      )
        return;
      if (run.failureReason === 'subscriptionLost')
        log('Run failed: the subscription is inactive', {}, 'auth');
      else
        log(`Run ${run.status}`, {
          reason: run.failureReason ?? run.pauseReason,
        });
    },

    logEffect(effect, durationMs, error) {
      log(`Player command ${error === null ? 'completed' : 'failed'}`, {
        command: effect.type,
        entryCount: 'entries' in effect ? effect.entries.length : null,
        durationMs,
        error,
      });
    },

    logObservation({ isAfterSuspension, passedEntries, snapshot }) {
      if (snapshot.kind === 'externalChange')
        log('A song outside the plan is playing', { title: snapshot.title });
      if (isAfterSuspension)
        log('The app was suspended', {
          player: snapshot.kind,
          passedEntryCount: passedEntries.length,
        });
    },

    logObservationFailure: error =>
      log('Player state unavailable', { error: getErrorMessage(error) }),
    logLifecycleChange: isForeground =>
      log(`App entered the ${isForeground ? 'foreground' : 'background'}`),
  };
}
