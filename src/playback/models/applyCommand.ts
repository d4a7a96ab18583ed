import { RESTART_THRESHOLD_SEC } from '../../services/musicProvider';
import {
  correctCursorTime,
  listEarlierEntries,
  moveToBlock,
  moveToEarlierEntry,
  moveToNextEntry,
  restartEntry,
} from './moveCursor';
import { getCurrentEntry } from './planning/runDraft';
import { getPlanBlock } from './planning/runPlan';
import { updateSchedule } from './planning/schedule';
import { swapEntry } from './planning/swapEntry';
import { canFinishBlock, canUndo } from './runProgress';
import {
  getPlayId,
  isRunActive,
  type RunCommand,
  type RunState,
} from './runState';
import {
  continueRun,
  endRun,
  pauseRun,
  recordPlayIfStarted,
} from './runTransitions';
import { applyStopChoice, getDefaultStopChoice } from './unobservedStop';

const ADDED_TIME_SEC = 60;

function applyPrevious(run: RunState): RunState {
  const previousEntry = listEarlierEntries(run).at(-1);
  const secondsSinceStart =
    run.play.positionSec - getCurrentEntry(run).startSec;
  return previousEntry && secondsSinceStart <= RESTART_THRESHOLD_SEC
    ? moveToEarlierEntry(run, previousEntry)
    : restartEntry(run);
}

function startBlock(run: RunState, blockIndex: number): RunState {
  return moveToBlock(recordPlayIfStarted(continueRun(run)), blockIndex);
}

function leaveBlock(run: RunState, nowMs: number): RunState {
  return {
    ...startBlock(run, run.cursor.blockIndex + 1),
    undoPoint: { run: { ...run, undoPoint: null }, createdAtMs: nowMs },
  };
}

function undoLeavingBlock(run: RunState, nowMs: number): RunState {
  if (!run.undoPoint || !canUndo(run, nowMs)) return run;
  const savedRun = run.undoPoint.run;
  const { cursor, play, playedTracks, playEvents, schedule, visit } = savedRun;
  return updateSchedule(
    {
      ...continueRun(run),
      cursor,
      play: { ...play, isAdvancing: false },
      playedTracks,
      playEvents,
      schedule,
      visit,
      seekCount: run.seekCount + 1,
      undoPoint: null,
    },
    savedRun,
  );
}

function addTime(run: RunState): RunState {
  if (getPlanBlock(run.plan, run.cursor.blockIndex).endRule !== 'duration')
    return run;
  return correctCursorTime({
    ...run,
    visit: { ...run.visit, extraSec: run.visit.extraSec + ADDED_TIME_SEC },
  });
}

/** A command that does not apply returns `run` itself. One that chooses a track also continues a paused run. */
function applyToKnownPosition(
  run: RunState,
  command: RunCommand,
  nowMs: number,
): RunState {
  const { blockIndex, entryIndex } = run.cursor;
  switch (command.action) {
    case 'play':
      return continueRun(run);
    case 'pause':
      return run.status === 'paused' && !run.isAwaitingConnection
        ? run
        : pauseRun(run, null);
    case 'skip':
      if (command.playId !== undefined && command.playId !== getPlayId(run))
        return run;
      return moveToNextEntry(
        recordPlayIfStarted(continueRun(run), { skipped: true }),
      );
    case 'previous':
      return applyPrevious(continueRun(run));
    case 'nextBlock':
      return command.blockIndex === blockIndex ? leaveBlock(run, nowMs) : run;
    case 'finish':
      return command.blockIndex === blockIndex && canFinishBlock(run)
        ? leaveBlock(run, nowMs)
        : run;
    case 'undo':
      return undoLeavingBlock(run, nowMs);
    case 'jumpToBlock':
      return {
        ...startBlock(run, command.blockIndex),
        seekCount: run.seekCount + 1,
        undoPoint: null,
      };
    case 'addMinute':
      return command.blockIndex === blockIndex ? addTime(run) : run;
    case 'swap': {
      const isUpcoming =
        command.blockIndex > blockIndex ||
        (command.blockIndex === blockIndex && command.entryIndex > entryIndex);
      return isUpcoming ? swapEntry(run, command, command.seed) : run;
    }
    case 'setHiddenTracks':
      return updateSchedule(
        { ...run, hiddenIdentities: command.identities },
        run,
      );
    case 'chooseStop':
      return applyStopChoice(run, command.choice);
    case 'end':
      return endRun(run);
  }
}

/** While the run asks where it stopped, a command that needs the position takes the preselected answer. */
export function applyCommand(
  run: RunState,
  command: RunCommand,
  nowMs: number,
): RunState {
  const needsPosition = ![
    'chooseStop',
    'pause',
    'setHiddenTracks',
    'swap',
  ].includes(command.action);
  const located = needsPosition
    ? applyStopChoice(run, getDefaultStopChoice(run))
    : run;
  return isRunActive(located)
    ? applyToKnownPosition(located, command, nowMs)
    : located;
}
