import type { QueueEntry, Track } from '../../services/musicProvider';
import {
  advanceInBlock,
  enterBlock,
  getCursorTrack,
  getEndTimeSec,
  projectElapsedSec,
  projectNextCursor,
  type Cursor,
} from './cursor';
import { getEnding, getPlanBlock, type RunPlan } from './runPlan';
import type { RunState } from './runState';

/** The system player fails with queues of about 300 entries. */
export const MAX_QUEUE_LENGTH = 100;
const MAX_PREVIEW_SONG_COUNT = 200;
const OPEN_ENDED_PREVIEW_SONG_COUNT = 20;

interface PlannedEntry extends QueueEntry {
  blockIndex: number;
}

export interface PreviewSong {
  track: Track;
  /** Set if the song fades out before its end. */
  endTimeSec: number | null;
}

/** Two entries have the same key only if the player would play them alike. */
export function getEntryKey(
  { id, plan, loadCount }: RunState,
  cursor: Cursor,
): string {
  const { blockIndex, songIndex } = cursor;
  return [
    id,
    loadCount,
    blockIndex,
    songIndex,
    getCursorTrack(cursor).id,
    getEndTimeSec(plan, cursor),
  ].join('/');
}

/** The current song and those that follow it, across block boundaries. */
export function planQueue(run: RunState): PlannedEntry[] {
  const entries: PlannedEntry[] = [];
  let cursor: Cursor | null = run.cursor;
  while (cursor && entries.length < MAX_QUEUE_LENGTH) {
    entries.push({
      key: getEntryKey(run, cursor),
      track: getCursorTrack(cursor),
      endTimeSec: getEndTimeSec(run.plan, cursor),
      blockIndex: cursor.blockIndex,
    });
    cursor = projectNextCursor(run, cursor);
  }
  return entries;
}

/** The songs that a block will play. An open-ended block lists those that its estimate counts. */
export function previewBlock(plan: RunPlan, blockIndex: number): PreviewSong[] {
  const context = { plan, unavailableTrackIds: [] };
  const maxCount =
    getEnding(plan, blockIndex).endValue === null
      ? Math.min(
          getPlanBlock(plan, blockIndex).tracks.length,
          OPEN_ENDED_PREVIEW_SONG_COUNT,
        )
      : MAX_PREVIEW_SONG_COUNT;
  const songs: PreviewSong[] = [];
  let cursor: Cursor | null = enterBlock(context, blockIndex);
  while (cursor && songs.length < maxCount) {
    songs.push({
      track: getCursorTrack(cursor),
      endTimeSec: getEndTimeSec(plan, cursor),
    });
    cursor = advanceInBlock(
      context,
      cursor,
      projectElapsedSec(context, cursor),
    );
  }
  return songs;
}
