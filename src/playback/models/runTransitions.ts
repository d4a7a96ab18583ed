import type { FailureReason, PlayEvent } from '../../history/models/runRecord';
import { getCursorTrack, isTrackAvailable, type Cursor } from './cursor';
import { chooseNextCursor, correctElapsedTime } from './replan';
import { getBlockElapsedSec } from './runProgress';
import { createSongState, type PauseReason, type RunState } from './runState';

/** Within a song's first seconds, "previous" goes back and the song may still be swapped. */
export const SONG_OPENING_SEC = 3;

type SongFlags = Partial<
  Pick<PlayEvent, 'skipped' | 'unavailable' | 'estimated'>
>;

/** Adds playing time that no snapshot reported. */
export function addPlayedTime(run: RunState, addedSec: number): RunState {
  const { song } = run;
  return {
    ...run,
    song: {
      ...song,
      startedAt: song.startedAt ?? song.observedAtMs,
      observedAtMs: song.observedAtMs + addedSec * 1000,
      positionSec: song.positionSec + addedSec,
      playedSec: song.playedSec + addedSec,
    },
  };
}

/** Turns the current song into a PlayEvent. The cursor stays where it is. */
export function recordSong(run: RunState, flags: SongFlags = {}): RunState {
  const { cursor, song } = run;
  const playEvent: PlayEvent = {
    blockIndex: cursor.blockIndex,
    visitIndex: cursor.blockIndex,
    startSec: 0,
    track: getCursorTrack(cursor),
    startedAt: Math.round(song.startedAt ?? song.observedAtMs),
    playedSec: Math.round(song.playedSec * 10) / 10,
    skipped: false,
    unavailable: false,
    estimated: false,
    ...flags,
  };
  return {
    ...run,
    playEvents: [...run.playEvents, playEvent],
    song: createSongState(song.observedAtMs),
  };
}

export function recordSongIfStarted(run: RunState): RunState {
  return run.song.startedAt === null ? run : recordSong(run);
}

/** A null `cursor` ends the run. */
export function moveTo(run: RunState, cursor: Cursor | null): RunState {
  return cursor
    ? { ...run, cursor }
    : { ...run, status: 'ended', pauseReason: null };
}

/** Follows `recordSong`. */
export function moveToNextSong(run: RunState): RunState {
  return moveTo(
    run,
    chooseNextCursor(run, run.cursor, getBlockElapsedSec(run)),
  );
}

/** Aligns the cursor's time with the time that the block has really played. */
export function correctCursorTime(run: RunState): RunState {
  return moveTo(
    run,
    correctElapsedTime(
      run,
      run.cursor,
      getBlockElapsedSec(run) - run.song.positionSec,
    ),
  );
}

export function restartSong(run: RunState): RunState {
  // A new `loadCount` changes every entry key, which makes the player load the queue again.
  return correctCursorTime({
    ...run,
    song: { ...run.song, positionSec: 0 },
    loadCount: run.loadCount + 1,
  });
}

/** Goes back by up to `songCount` playable songs, but never out of the block. */
export function moveToPreviousSong(run: RunState, songCount: number): RunState {
  const { cursor } = run;
  const playableIndexes = cursor.order
    .slice(0, cursor.songIndex)
    .flatMap((track, index) => (isTrackAvailable(run, track) ? [index] : []));
  const [songIndex] = playableIndexes.slice(-songCount);
  if (songIndex === undefined) return restartSong(run);
  const recorded =
    run.song.startedAt === null ? run : recordSong(run, { skipped: true });
  return restartSong(moveTo(recorded, { ...cursor, songIndex }));
}

export function pauseRun(
  run: RunState,
  pauseReason: PauseReason | null,
): RunState {
  return {
    ...run,
    status: 'paused',
    pauseReason,
    song: { ...run.song, isAdvancing: false },
  };
}

export function failRun(run: RunState, failureReason: FailureReason): RunState {
  return {
    ...recordSongIfStarted(run),
    status: 'failed',
    pauseReason: null,
    failureReason,
  };
}
