import type { Clock } from '../src/utils/clock';
import type {
  AuthorizationStatus,
  MusicProvider,
  Page,
  SubscriptionStatus,
  Track,
} from '../src/services/musicProvider';
import type { NetworkMonitor } from '../src/services/services';
import type { Catalog, CatalogTrack } from './catalog';
import {
  createFakeMusicPlayer,
  type FakePlayerControls,
} from './fakeMusicPlayer';

interface FakeLibrarySettings {
  authorizationStatus: AuthorizationStatus;
  refusesAuthorization: boolean;
  subscriptionStatus: SubscriptionStatus;
  /** Tracks that the library lists as unavailable. */
  unavailableTrackIds: readonly string[];
  /** Tracks that the library lists as playable, and that fail in the player. */
  unplayableTrackIds: readonly string[];
  /** Delay of library requests and queue loads, on the injected clock. */
  responseDelayMs: number;
  /** Library requests reject although the phone is online. */
  failsRequests: boolean;
}

export interface FakeMusicProvider extends MusicProvider, FakePlayerControls {
  configure(settings: Partial<FakeLibrarySettings>): void;
  setCatalog(catalog: Catalog): void;
}

interface FakeMusicProviderOptions {
  catalog: Catalog;
  clock: Clock;
  network: NetworkMonitor;
  createArtworkUri?: (track: CatalogTrack) => string | null;
}

function searchItems<Item>(
  items: Item[],
  getText: (item: Item) => string,
  query: string,
  offset: number,
  limit: number,
): Page<Item> {
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);
  const isMatch = (item: Item): boolean => {
    const text = ` ${getText(item).toLowerCase()}`;
    return words.every(word => text.includes(` ${word}`));
  };
  const matches = words.length === 0 ? items : items.filter(isMatch);
  return {
    items: matches.slice(offset, offset + limit),
    hasMore: offset + limit < matches.length,
  };
}

export function createFakeMusicProvider({
  clock,
  network,
  createArtworkUri,
  ...options
}: FakeMusicProviderOptions): FakeMusicProvider {
  const indexTracks = ({ tracks }: Catalog): Map<string, CatalogTrack> =>
    new Map(tracks.map(track => [track.id, track]));
  let { catalog } = options;
  let tracksById = indexTracks(catalog);
  const settings: FakeLibrarySettings = {
    authorizationStatus: 'notDetermined',
    refusesAuthorization: false,
    subscriptionStatus: 'active',
    unavailableTrackIds: [],
    unplayableTrackIds: [],
    responseDelayMs: 0,
    failsRequests: false,
  };

  const player = createFakeMusicPlayer(
    clock,
    ({ id }) =>
      network.isOnline() &&
      tracksById.has(id) &&
      !settings.unavailableTrackIds.includes(id) &&
      !settings.unplayableTrackIds.includes(id),
  );

  const toTrack = ({
    id,
    title,
    artist,
    album,
    durationSec,
  }: CatalogTrack): Track => ({
    id,
    title,
    artist,
    album,
    durationSec,
    playable: !settings.unavailableTrackIds.includes(id),
  });

  async function waitForResponse(): Promise<void> {
    if (settings.responseDelayMs === 0) return;
    await new Promise<void>(resolve =>
      clock.setTimeout(resolve, settings.responseDelayMs),
    );
  }

  async function requestLibrary(): Promise<void> {
    await waitForResponse();
    if (settings.authorizationStatus !== 'authorized') {
      throw new Error(
        `authorizationStatus is "${settings.authorizationStatus}"`,
      );
    }
    if (!network.isOnline() || settings.failsRequests)
      throw new Error('The music service is unreachable');
  }

  return {
    ...player,
    getAuthorizationStatus: async () => settings.authorizationStatus,
    async requestAuthorization() {
      settings.authorizationStatus = settings.refusesAuthorization
        ? 'denied'
        : 'authorized';
      return settings.authorizationStatus;
    },
    getSubscriptionStatus: async () =>
      network.isOnline() && settings.authorizationStatus === 'authorized'
        ? settings.subscriptionStatus
        : 'unknown',
    async searchSongs(query, offset, limit) {
      await requestLibrary();
      const page = searchItems(
        catalog.tracks,
        track => `${track.title} ${track.artist} ${track.album}`,
        query,
        offset,
        limit,
      );
      return { ...page, items: page.items.map(toTrack) };
    },
    async searchPlaylists(query, offset, limit) {
      await requestLibrary();
      const page = searchItems(
        catalog.playlists,
        playlist => playlist.name,
        query,
        offset,
        limit,
      );
      return {
        ...page,
        items: page.items.map(({ id, name }) => ({ id, name })),
      };
    },
    async getPlaylistTracks(playlistId) {
      await requestLibrary();
      const playlist = catalog.playlists.find(({ id }) => id === playlistId);
      return (
        playlist?.trackIds
          .flatMap(trackId => tracksById.get(trackId) ?? [])
          .map(toTrack) ?? null
      );
    },
    async resolveArtwork(trackId) {
      const track = tracksById.get(trackId);
      return (track && createArtworkUri?.(track)) ?? null;
    },
    async playTracks(entries, startPositionSec) {
      await waitForResponse();
      if (settings.subscriptionStatus === 'inactive')
        throw new Error('subscriptionStatus is "inactive"');
      await player.playTracks(entries, startPositionSec);
    },

    configure(changes) {
      const losesSubscription =
        changes.subscriptionStatus === 'inactive' &&
        settings.subscriptionStatus !== 'inactive';
      Object.assign(settings, changes);
      if (losesSubscription) {
        player.emitEvent({ type: 'subscriptionLost' });
        player.pressSystemPause();
      }
    },
    setCatalog(nextCatalog) {
      catalog = nextCatalog;
      tracksById = indexTracks(catalog);
    },
  };
}
