import type {
  NativeAuthorizationStatus,
  NativeMusicModule,
} from '../../../../modules/splitbeat-music';
import type { Clock } from '../../../utils/clock';
import { createEmitter } from '../../../utils/emitter';
import type {
  AuthorizationStatus,
  MusicEvent,
  MusicProvider,
  Page,
  SubscriptionStatus,
} from '../../musicProvider';
import type { NetworkMonitor } from '../../services';
import { createNativeMusicPlayer } from './nativeMusicPlayer';

interface Dependencies {
  nativeModule: NativeMusicModule;
  clock: Clock;
  network: NetworkMonitor;
}

function convertAuthorizationStatus(
  status: NativeAuthorizationStatus,
): AuthorizationStatus {
  return status === 'restricted' ? 'denied' : status;
}

/** `items` answers a request for `limit + 1`, because MusicKit reports no total count. */
function createPage<Item>(items: Item[], limit: number): Page<Item> {
  return { items: items.slice(0, limit), hasMore: items.length > limit };
}

export function createNativeMusicProvider({
  nativeModule,
  clock,
  network,
}: Dependencies): MusicProvider {
  const emitter = createEmitter<MusicEvent>();
  let wasSubscribed = false;

  async function getSubscriptionStatus(): Promise<SubscriptionStatus> {
    const isSubscribed = await nativeModule
      .canPlayCatalogContent()
      .catch(() => null);
    // `inactive` fails a run, so an answer that the service cannot have confirmed does not count.
    if (isSubscribed === null || (!isSubscribed && !network.isOnline()))
      return 'unknown';

    const isLost = wasSubscribed && !isSubscribed;
    wasSubscribed = isSubscribed;
    if (isLost) emitter.emit({ type: 'subscriptionLost' });
    return isSubscribed ? 'active' : 'inactive';
  }

  nativeModule.addListener(
    'onSubscriptionChange',
    () => void getSubscriptionStatus(),
  );

  nativeModule.addListener('onPlayerChange', () =>
    emitter.emit({ type: 'playerChanged' }),
  );

  return {
    ...createNativeMusicPlayer({
      nativeModule,
      clock,
      getSubscriptionStatus,
    }),
    subscribe: emitter.subscribe,
    getAuthorizationStatus: async () =>
      convertAuthorizationStatus(await nativeModule.getAuthorizationStatus()),
    requestAuthorization: async () =>
      convertAuthorizationStatus(await nativeModule.requestAuthorization()),
    getSubscriptionStatus,
    searchSongs: async (query, offset, limit) =>
      createPage(
        await nativeModule.searchSongs(query.trim(), offset, limit + 1),
        limit,
      ),
    searchPlaylists: async (query, offset, limit) =>
      createPage(
        await nativeModule.searchPlaylists(query.trim(), offset, limit + 1),
        limit,
      ),
    getPlaylistTracks: playlistId => nativeModule.getPlaylistSongs(playlistId),
    resolveArtwork: (trackId, sizePx) =>
      nativeModule.resolveArtwork(trackId, Math.round(sizePx)),
  };
}
