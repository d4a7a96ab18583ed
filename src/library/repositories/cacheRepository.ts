import { z } from 'zod';

import type { Clock } from '../../utils/clock';
import { createTaskQueue } from '../../utils/taskQueue';
import {
  defineRecordFormat,
  type RecordFormat,
} from '../../storage/recordFormat';
import {
  removeAllRecords,
  type RecordStorage,
} from '../../storage/recordStorage';
import {
  createPlaylistCache,
  type PlaylistCache,
} from '../models/playlistCache';
import { playlistFormat } from '../models/playlistRecord';
import { createTrackCache, type TrackCache } from '../models/trackCache';
import {
  chunkRecordSchema,
  decodeChunk,
  encodeChunk,
} from '../models/trackChunk';

const CHUNK_PREFIX = 'tracks/';
const PLAYLIST_PREFIX = 'playlists/';
const SYNC_STATE_KEY = 'sync';

const syncStateSchema = z.object({
  /** Where the first sync continues. Null once a sync has completed. */
  resumeOffset: z.number().nullable(),
  /** Records that were unreadable when a completed sync read the library again. */
  supersededKeys: z.array(z.string()),
});

const syncStateFormat = defineRecordFormat(syncStateSchema);
const chunkFormat = defineRecordFormat(chunkRecordSchema);

type SyncState = z.infer<typeof syncStateSchema>;

/** The library cache in memory, and the methods that store it. */
export interface LibraryCache {
  tracks: TrackCache;
  playlists: PlaylistCache;
  /** The errors of the unreadable records that no completed sync has superseded. */
  listReadErrors(): unknown[];
  getResumeOffset(): number | null;
  /** Records the progress of the first sync, or with null the completion of any sync. */
  saveResumeOffset(resumeOffset: number | null): Promise<void>;
  /** Writes the changed records. After a rejection, the next call writes the rest. */
  saveChanges(): Promise<void>;
  /** Writes a record that is derived from this cache, and is deleted with it. */
  writeDerivedRecord: RecordStorage['writeRecord'];
  /** Deletes every record. Later writes through this object have no effect. */
  deleteAllRecords(): Promise<void>;
}

/** Leaves out unreadable records, and rejects only if the keys cannot be listed. */
export async function loadLibraryCache(
  storage: RecordStorage,
  clock: Clock,
): Promise<LibraryCache> {
  const getNowMs = (): number => clock.getNowMs();
  const errorsByKey = new Map<string, unknown>();
  const readRecord = <Data>(
    key: string,
    format: RecordFormat<Data>,
  ): Promise<Data | null> =>
    storage.readRecord(key, format).catch((error: unknown) => {
      errorsByKey.set(key, error);
      return null;
    });

  const keys = await storage.listKeys('');
  // Newest first: a sync adds the tracks of an unreadable chunk to a new one,
  // and those copies must win if the old chunk becomes readable again.
  const chunkIndexes = keys
    .filter(key => key.startsWith(CHUNK_PREFIX))
    .map(key => Number(key.slice(CHUNK_PREFIX.length)))
    .sort((first, second) => second - first);
  const tracks = createTrackCache((chunkIndexes[0] ?? -1) + 1, getNowMs);
  // One read at a time, so that touches are handled between two chunks.
  for (const index of chunkIndexes) {
    const record = await readRecord(CHUNK_PREFIX + index, chunkFormat);
    if (record) tracks.addChunk(decodeChunk(index, record));
  }
  const playlistRecords = await Promise.all(
    keys
      .filter(key => key.startsWith(PLAYLIST_PREFIX))
      .map(key => readRecord(key, playlistFormat)),
  );
  const playlists = createPlaylistCache(
    playlistRecords.filter(record => record !== null),
    tracks.getTrack,
    getNowMs,
  );
  // A playlist record that was migrated from version 1 has no `replacementId` yet.
  playlists.matchMissingPlaylists();
  let syncState: SyncState = (await readRecord(
    SYNC_STATE_KEY,
    syncStateFormat,
  )) ?? { resumeOffset: 0, supersededKeys: [] };

  const enqueueTask = createTaskQueue();
  let isDeleted = false;
  const enqueueWrite = (write: () => Promise<void>): Promise<void> =>
    enqueueTask(async () => (isDeleted ? undefined : write()));

  /** An item that changes during its write is in `changedItems` again afterwards. */
  async function writeChangedItems<Item>(
    changedItems: Set<Item>,
    writeItem: (item: Item) => Promise<void>,
  ): Promise<void> {
    for (const item of [...changedItems]) {
      changedItems.delete(item);
      await writeItem(item).catch((error: unknown) => {
        changedItems.add(item);
        throw error;
      });
    }
  }

  async function writePlaylist(playlistId: string): Promise<void> {
    const record = playlists.getRecord(playlistId);
    if (!record) return;
    await storage.writeRecord(
      PLAYLIST_PREFIX + playlistId,
      playlistFormat,
      record,
    );
  }

  return {
    tracks,
    playlists,
    listReadErrors: () =>
      [...errorsByKey]
        .filter(([key]) => !syncState.supersededKeys.includes(key))
        .map(([, error]) => error),
    getResumeOffset: () => syncState.resumeOffset,

    saveResumeOffset: resumeOffset =>
      enqueueWrite(async () => {
        const supersededKeys =
          resumeOffset === null
            ? [...errorsByKey.keys()]
            : syncState.supersededKeys;
        const nextState = { resumeOffset, supersededKeys };
        if (JSON.stringify(nextState) === JSON.stringify(syncState)) return;
        await storage.writeRecord(SYNC_STATE_KEY, syncStateFormat, nextState);
        syncState = nextState;
      }),

    saveChanges: () =>
      enqueueWrite(async () => {
        await writeChangedItems(tracks.changedChunks, chunk =>
          storage.writeRecord(
            CHUNK_PREFIX + chunk.chunkIndex,
            chunkFormat,
            encodeChunk(chunk),
          ),
        );
        await writeChangedItems(playlists.changedIds, writePlaylist);
      }),

    writeDerivedRecord: (key, format, data) =>
      enqueueWrite(() => storage.writeRecord(key, format, data)),

    deleteAllRecords() {
      isDeleted = true;
      return enqueueTask(() => removeAllRecords(storage));
    },
  };
}
