import { enterNextBlock } from './cursor';
import { canFinishBlock } from './runProgress';
import type { RunCommand, RunState } from './runState';
import {
  moveTo,
  moveToNextSong,
  moveToPreviousSong,
  pauseRun,
  recordSong,
  recordSongIfStarted,
  restartSong,
  SONG_OPENING_SEC,
} from './runTransitions';

/** Every command that chooses a song also continues a paused run. */
function continueRun(run: RunState): RunState {
  return run.status === 'paused'
    ? { ...run, status: 'playing', pauseReason: null }
    : run;
}

export function applyCommand(run: RunState, command: RunCommand): RunState {
  switch (command.action) {
    case 'play':
      return continueRun(run);
    case 'pause':
      return run.status === 'paused' ? run : pauseRun(run, null);
    case 'skip':
      return moveToNextSong(recordSong(continueRun(run), { skipped: true }));
    case 'previous':
      return run.song.positionSec > SONG_OPENING_SEC
        ? restartSong(continueRun(run))
        : moveToPreviousSong(continueRun(run), 1);
    case 'nextBlock':
    case 'finish':
      if (command.blockIndex !== run.cursor.blockIndex) return run;
      if (command.action === 'finish' && !canFinishBlock(run)) return run;
      return moveTo(
        recordSongIfStarted(continueRun(run)),
        enterNextBlock(run, run.cursor),
      );
    case 'end':
      return moveTo(recordSongIfStarted(run), null);
  }
}
