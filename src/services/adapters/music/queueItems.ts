import type {
  NativeMusicModule,
  NativeQueueItem,
} from '../../../../modules/splitbeat-music';
import type { QueueEntry } from '../../musicProvider';

export function createQueueItems(entries: QueueEntry[]): NativeQueueItem[] {
  return entries.map(({ track, endTimeSec }) => ({
    songId: track.id,
    endTimeSec,
  }));
}

export async function filterPlayableEntries(
  nativeModule: NativeMusicModule,
  entries: QueueEntry[],
): Promise<QueueEntry[]> {
  // The search for a song that left the library would read every playlist.
  const songIds = entries.flatMap(({ track }) =>
    track.playable ? track.id : [],
  );
  const playableIds = new Set(await nativeModule.findPlayableSongIds(songIds));
  return entries.filter(({ track }) => playableIds.has(track.id));
}
