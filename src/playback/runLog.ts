import type {
  DiagnosticContext,
  LogEvent,
} from '../diagnostics/models/diagnosticEvent';
import type { PlayEvent } from '../history/models/runRecord';
import { getEndTimeSec } from './models/cursor';
import { getPlanBlock } from './models/runPlan';
import type { RunState } from './models/runState';

function describePlayEvent({
  unavailable,
  skipped,
  estimated,
}: PlayEvent): string {
  if (unavailable) return 'Song unavailable';
  if (estimated) return 'Song played while the app was suspended';
  return skipped ? 'Song skipped' : 'Song ended';
}

/** Logs the songs, block change and status change between two states of a run. */
export function logRunChanges(
  logEvent: LogEvent,
  previousRun: RunState,
  run: RunState,
  isForeground: boolean,
): void {
  const context: DiagnosticContext = { runId: run.id, isForeground };

  run.playEvents
    .slice(previousRun.playEvents.length)
    .forEach((playEvent, index) => {
      logEvent('playback', describePlayEvent(playEvent), {
        ...context,
        blockIndex: playEvent.blockIndex,
        trackId: playEvent.track.id,
        title: playEvent.track.title,
        durationSec: playEvent.track.durationSec,
        endTimeSec:
          index === 0 ? getEndTimeSec(run.plan, previousRun.cursor) : null,
        playedSec: playEvent.playedSec,
      });
    });

  const { blockIndex } = run.cursor;
  if (blockIndex !== previousRun.cursor.blockIndex) {
    const { name, endRule } = getPlanBlock(run.plan, blockIndex);
    logEvent('playback', `Block ${blockIndex + 1} started`, {
      ...context,
      name,
      endRule,
    });
  }

  if (run.failureReason === 'subscriptionLost') {
    logEvent('auth', 'Run failed: the subscription is inactive', context);
  } else if (run.status !== previousRun.status) {
    logEvent('playback', `Run ${run.status}`, {
      ...context,
      reason: run.failureReason ?? run.pauseReason,
    });
  }
}
