import type {
  NativeMusicModule,
  NativeSong,
} from '../../modules/splitbeat-music';
import type { NetworkMonitor } from '../../src/services/services';
import type { Catalog, CatalogTrack } from '../catalog';
import { createNativeError } from './createNativeError';
import type { ScriptedSettings } from './scriptedSettings';

type LibraryFunctions = Pick<
  NativeMusicModule,
  | 'canPlayCatalogContent'
  | 'findPlayableSongIds'
  | 'getAuthorizationStatus'
  | 'getPlaylistSongs'
  | 'requestAuthorization'
  | 'resolveArtwork'
  | 'searchPlaylists'
  | 'searchSongs'
>;

interface ScriptedLibrary extends LibraryFunctions {
  findTrack(trackId: string): CatalogTrack | undefined;
  setCatalog(catalog: Catalog): void;
}

export interface ScriptedLibraryOptions {
  catalog: Catalog;
  network: NetworkMonitor;
  createArtworkUri?: (track: CatalogTrack) => string | null;
}

const indexTracks = ({ tracks }: Catalog): Map<string, CatalogTrack> =>
  new Map(tracks.map(track => [track.id, track]));

/** The items in whose text each word of `query` starts a word. */
function searchItems<Item>(
  items: Item[],
  getText: (item: Item) => string,
  query: string,
): Item[] {
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter(item => {
    const text = ` ${getText(item).toLowerCase()}`;
    return words.every(word => text.includes(` ${word}`));
  });
}

/** The access and library functions of the scripted module. */
export function createScriptedLibrary(
  { catalog, network, createArtworkUri }: ScriptedLibraryOptions,
  settings: ScriptedSettings,
  waitForResponse: () => Promise<void>,
): ScriptedLibrary {
  let tracksById = indexTracks(catalog);

  const createSong = ({
    id,
    title,
    artist,
    album,
    durationSec,
  }: CatalogTrack): NativeSong => ({
    id,
    title,
    artist,
    album,
    durationSec: settings.unknownDurationTrackIds.includes(id)
      ? 0
      : durationSec,
    playable: !settings.unavailableTrackIds.includes(id),
  });

  function assertReachable(isFailing: boolean): void {
    if (settings.authorizationStatus !== 'authorized')
      throw createNativeError(
        'ERR_MUSIC_KIT',
        `authorizationStatus is "${settings.authorizationStatus}"`,
      );
    if (isFailing || !network.isOnline())
      throw createNativeError(
        'ERR_MUSIC_KIT',
        'The music service is unreachable',
      );
  }

  async function requestLibrary(): Promise<void> {
    await waitForResponse();
    assertReachable(settings.failsRequests);
  }

  return {
    findTrack: trackId => tracksById.get(trackId),
    setCatalog(nextCatalog) {
      catalog = nextCatalog;
      tracksById = indexTracks(catalog);
    },

    getAuthorizationStatus: async () => settings.authorizationStatus,
    async requestAuthorization() {
      if (settings.authorizationStatus !== 'restricted')
        settings.authorizationStatus = settings.refusesAuthorization
          ? 'denied'
          : 'authorized';
      return settings.authorizationStatus;
    },
    async canPlayCatalogContent() {
      assertReachable(settings.subscriptionStatus === 'unknown');
      return settings.subscriptionStatus === 'active';
    },
    async searchSongs(query, offset, limit) {
      await requestLibrary();
      return searchItems(
        catalog.tracks,
        ({ title, artist, album }) => `${title} ${artist} ${album}`,
        query,
      )
        .slice(offset, offset + limit)
        .map(createSong);
    },
    async searchPlaylists(query, offset, limit) {
      await requestLibrary();
      return searchItems(catalog.playlists, ({ name }) => name, query)
        .slice(offset, offset + limit)
        .map(({ id, name }) => ({ id, name }));
    },
    async getPlaylistSongs(playlistId) {
      await requestLibrary();
      const playlist = catalog.playlists.find(({ id }) => id === playlistId);
      return (
        playlist?.trackIds
          .flatMap(id => tracksById.get(id) ?? [])
          .map(createSong) ?? null
      );
    },
    findPlayableSongIds: async songIds =>
      songIds.filter(
        id => tracksById.has(id) && !settings.unavailableTrackIds.includes(id),
      ),
    async resolveArtwork(songId) {
      const track = tracksById.get(songId);
      return (track && createArtworkUri?.(track)) ?? null;
    },
  };
}
