import { z } from 'zod';

import { getNameKey } from '../search/searchText';
import { cachedPlaylistSchema, type CachedPlaylist } from './track';

export const playlistRecordSchema = z.object({
  playlist: cachedPlaylistSchema,
  /** The playlist came from a backup, and the service has not listed its id. */
  isImported: z.boolean(),
  cachedAt: z.number(),
});

type PlaylistRecord = z.infer<typeof playlistRecordSchema>;

export interface PlaylistCache {
  /** The ids whose record changed or was removed. The repository empties it. */
  changedIds: Set<string>;
  getRevision(): number;
  getRecord(playlistId: string): PlaylistRecord | undefined;
  /** An imported id resolves to the library's playlist of the same name, if any. */
  getPlaylist(playlistId: string): CachedPlaylist | undefined;
  /** As `getPlaylist`, but an imported id without a match resolves to the imported playlist. */
  getLastKnownPlaylist(playlistId: string): CachedPlaylist | undefined;
  /** Among playlists of one name, the closest to `trackCount`, or else the longest. */
  findPlaylist(name: string, trackCount?: number): CachedPlaylist | undefined;
  /** The playlists that are in the library. */
  listPlaylists(): CachedPlaylist[];
  putPlaylist(playlist: CachedPlaylist): void;
  /** Adds the playlist if its id is unknown. */
  importPlaylist(playlist: CachedPlaylist): void;
  /** Keeps an imported playlist, which a later sync can still match by name. */
  removePlaylist(playlistId: string): void;
}

function arePlaylistsEqual(
  first: CachedPlaylist,
  second: CachedPlaylist,
): boolean {
  return (
    first.name === second.name &&
    first.trackIds.length === second.trackIds.length &&
    first.trackIds.every((trackId, index) => trackId === second.trackIds[index])
  );
}

export function createPlaylistCache(
  records: readonly PlaylistRecord[],
  getNowMs: () => number,
): PlaylistCache {
  const recordsById = new Map(
    records.map(record => [record.playlist.id, record]),
  );
  const replacementsById = new Map<string, CachedPlaylist | undefined>();
  const changedIds = new Set<string>();
  let revision = 0;

  function markChanged(playlistId: string): void {
    revision += 1;
    changedIds.add(playlistId);
    replacementsById.clear();
  }

  function setRecord(playlist: CachedPlaylist, isImported: boolean): void {
    recordsById.set(playlist.id, {
      playlist,
      isImported,
      cachedAt: getNowMs(),
    });
    markChanged(playlist.id);
  }

  function listPlaylists(): CachedPlaylist[] {
    return [...recordsById.values()]
      .filter(record => !record.isImported)
      .map(record => record.playlist);
  }

  function findPlaylist(
    name: string,
    trackCount = Number.MAX_SAFE_INTEGER,
  ): CachedPlaylist | undefined {
    const nameKey = getNameKey(name);
    const getDistance = ({ trackIds }: CachedPlaylist): number =>
      Math.abs(trackIds.length - trackCount);
    return listPlaylists()
      .filter(playlist => getNameKey(playlist.name) === nameKey)
      .sort((first, second) => getDistance(first) - getDistance(second))[0];
  }

  function getPlaylist(playlistId: string): CachedPlaylist | undefined {
    const record = recordsById.get(playlistId);
    if (!record?.isImported) return record?.playlist;
    if (!replacementsById.has(playlistId)) {
      const { name, trackIds } = record.playlist;
      replacementsById.set(playlistId, findPlaylist(name, trackIds.length));
    }
    return replacementsById.get(playlistId);
  }

  return {
    changedIds,
    findPlaylist,
    getPlaylist,
    listPlaylists,
    getRevision: () => revision,
    getRecord: playlistId => recordsById.get(playlistId),
    getLastKnownPlaylist: playlistId =>
      getPlaylist(playlistId) ?? recordsById.get(playlistId)?.playlist,

    putPlaylist(playlist) {
      const record = recordsById.get(playlist.id);
      const isUnchanged =
        record?.isImported === false &&
        arePlaylistsEqual(record.playlist, playlist);
      if (!isUnchanged) setRecord(playlist, false);
    },

    importPlaylist(playlist) {
      if (!recordsById.has(playlist.id)) setRecord(playlist, true);
    },

    removePlaylist(playlistId) {
      if (recordsById.get(playlistId)?.isImported !== false) return;
      recordsById.delete(playlistId);
      markChanged(playlistId);
    },
  };
}
