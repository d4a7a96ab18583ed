import { formatEnding } from '../../sessions/models/blockLabels';
import { isTrackAvailable, type PlanContext } from './cursor';
import { planQueue, type PreviewSong } from './queuePlan';
import { getEnding, getPlanBlock, type PlanBlock } from './runPlan';
import type { RunState } from './runState';

/** A row of a list of songs that is grouped by block. */
export type SongListItem =
  | { type: 'heading'; key: string; block: PlanBlock; ending: string }
  | ({ type: 'song'; key: string; isAvailable: boolean } & PreviewSong);

export function createBlockItems(
  context: PlanContext,
  blockIndex: number,
  songs: PreviewSong[],
): SongListItem[] {
  return [
    {
      type: 'heading',
      key: `${blockIndex}`,
      block: getPlanBlock(context.plan, blockIndex),
      ending: formatEnding(getEnding(context.plan, blockIndex)),
    },
    ...songs.map(({ track, endTimeSec }, songIndex) => ({
      type: 'song' as const,
      key: `${blockIndex}/${songIndex}`,
      isAvailable: isTrackAvailable(context, track),
      track,
      endTimeSec,
    })),
  ];
}

/**
 * The songs after the current one. An open-ended block repeats without limit,
 * so it lists one cycle at most, and the blocks beyond the queue list no songs.
 */
export function createUpNextItems(run: RunState): SongListItem[] {
  const upcomingEntries = planQueue(run).slice(1);
  return run.plan.blocks.flatMap(({ tracks }, blockIndex) => {
    if (blockIndex < run.cursor.blockIndex) return [];
    const songs = upcomingEntries.filter(
      entry => entry.blockIndex === blockIndex,
    );
    if (blockIndex === run.cursor.blockIndex && songs.length === 0) return [];
    const maxSongCount =
      getEnding(run.plan, blockIndex).endValue === null
        ? tracks.length
        : songs.length;
    return createBlockItems(run, blockIndex, songs.slice(0, maxSongCount));
  });
}
