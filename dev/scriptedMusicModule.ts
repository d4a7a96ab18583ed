import type {
  NativeAuthorizationStatus,
  NativeMusicErrorCode,
  NativeMusicEvent,
  NativeMusicModule,
  NativeQueueItem,
  NativeSong,
} from '../modules/splitbeat-music';
import type { Clock } from '../src/utils/clock';
import { createEmitter } from '../src/utils/emitter';
import type { NetworkMonitor } from '../src/services/services';
import type { Catalog, CatalogTrack } from './catalog';
import {
  createScriptedPlayer,
  type ScriptedEntry,
  type ScriptedPlayer,
  type ScriptedPlayerSettings,
} from './scriptedMusicModulePlayer';

const EVENT_DELAY_MS = 80;
const LOAD_STEP_MS = 300;
const STATE_DELAY_MS = 20;
const TRANSIENT_MS = 300;
const TIMEOUT_MS = 10_000;
const MAX_ENTRY_COUNT = 300;

export interface ScriptedSettings extends ScriptedPlayerSettings {
  authorizationStatus: NativeAuthorizationStatus;
  subscriptionStatus: 'active' | 'inactive';
  /** Songs that the library lists as playable, and that fail in the player. */
  unplayableTrackIds: readonly string[];
  /** Songs that the library lists with a duration of 0, and that play for their real one. */
  unknownDurationTrackIds: readonly string[];
  /** Unplayable songs vanish when the queue loads, not when the player reaches them. */
  dropsOnLoad: boolean;
  ignoresSkip: boolean;
  playNeverFinishes: boolean;
  /** Events are lost. */
  isSuspended: boolean;
}

interface ScriptedMusicModule extends NativeMusicModule {
  player: ScriptedPlayer;
  configure(settings: Partial<ScriptedSettings>): void;
}

interface Options {
  catalog: Catalog;
  clock: Clock;
  network: NetworkMonitor;
}

function createError(code: NativeMusicErrorCode): Error {
  return Object.assign(new Error(`The native call failed with ${code}`), {
    code,
  });
}

const containsText = (text: string, query: string): boolean =>
  text.toLowerCase().includes(query.toLowerCase());

/** Stands in for the Swift module, with the faults that MusicKit is reported to have. */
export function createScriptedMusicModule({
  catalog,
  clock,
  network,
}: Options): ScriptedMusicModule {
  const emitter = createEmitter<NativeMusicEvent>();
  const songsById = new Map(catalog.tracks.map(track => [track.id, track]));
  const settings: ScriptedSettings = {
    authorizationStatus: 'authorized',
    subscriptionStatus: 'active',
    unplayableTrackIds: [],
    unknownDurationTrackIds: [],
    dropsOnLoad: false,
    ignoresSkip: false,
    playNeverFinishes: false,
    isSuspended: false,
    queueEnd: 'rewind',
    hasEntryGap: false,
    changesEntryIds: false,
  };

  const toSong = (track: CatalogTrack): NativeSong => ({
    ...track,
    durationSec: settings.unknownDurationTrackIds.includes(track.id)
      ? 0
      : track.durationSec,
    playable: true,
  });

  const waitFor = (delayMs: number): Promise<void> =>
    new Promise(resolve => clock.setTimeout(resolve, delayMs));

  function sendEvent(event: NativeMusicEvent): void {
    clock.setTimeout(() => {
      if (!settings.isSuspended) emitter.emit(event);
    }, EVENT_DELAY_MS);
  }

  const canPlay = ({ id }: CatalogTrack): boolean =>
    network.isOnline() &&
    settings.subscriptionStatus === 'active' &&
    !settings.unplayableTrackIds.includes(id);
  const player = createScriptedPlayer({
    clock,
    settings,
    canPlay,
    onChange: () => sendEvent('onPlayerChange'),
  });

  function createEntries(items: NativeQueueItem[]): ScriptedEntry[] {
    return items.map(({ songId, endTimeSec }) => {
      const song = songsById.get(songId);
      if (!song) throw createError('ERR_SONG_NOT_FOUND');
      return {
        song,
        endTimeSec,
        resolvedAtMs: clock.getNowMs() + TRANSIENT_MS,
      };
    });
  }

  function addEntries(
    keptEntries: ScriptedEntry[],
    items: NativeQueueItem[],
  ): void {
    if (keptEntries.length + items.length > MAX_ENTRY_COUNT)
      throw createError('ERR_MUSIC_KIT');
    const followsTransientEntry =
      (keptEntries.at(-1)?.resolvedAtMs ?? 0) > clock.getNowMs();
    player.entries = followsTransientEntry
      ? [...createEntries(items), ...keptEntries]
      : [...keptEntries, ...createEntries(items)];
    sendEvent('onPlayerChange');
  }

  async function prepareQueue(): Promise<void> {
    await waitFor(LOAD_STEP_MS);
    if (player.shuffles) player.entries.reverse();
    const [firstEntry] = player.entries;
    if (!firstEntry) throw createError('ERR_MUSIC_KIT');
    if (!canPlay(firstEntry.song)) throw createError('ERR_UNPLAYABLE');
    if (settings.dropsOnLoad)
      player.entries = player.entries.filter(({ song }) => canPlay(song));
    player.setStatus('paused');
    await waitFor(LOAD_STEP_MS);
    player.startEntry(0);
  }

  return {
    player,
    configure(changes) {
      Object.assign(settings, changes);
      if (changes.subscriptionStatus) sendEvent('onSubscriptionChange');
    },
    addListener: (name, listener) => ({
      remove: emitter.subscribe(event => event === name && listener()),
    }),

    getAuthorizationStatus: async () => settings.authorizationStatus,
    async requestAuthorization() {
      if (settings.authorizationStatus === 'notDetermined')
        settings.authorizationStatus = 'authorized';
      return settings.authorizationStatus;
    },
    async canPlayCatalogContent() {
      if (!network.isOnline()) throw createError('ERR_MUSIC_KIT');
      return settings.subscriptionStatus === 'active';
    },

    searchSongs: async (query, offset, limit) =>
      catalog.tracks
        .filter(({ title, artist }) =>
          containsText(`${title} ${artist}`, query),
        )
        .slice(offset, offset + limit)
        .map(toSong),
    searchPlaylists: async (query, offset, limit) =>
      catalog.playlists
        .filter(({ name }) => containsText(name, query))
        .slice(offset, offset + limit)
        .map(({ id, name }) => ({ id, name })),
    getPlaylistSongs: async playlistId =>
      catalog.playlists
        .find(({ id }) => id === playlistId)
        ?.trackIds.flatMap(id => songsById.get(id) ?? [])
        .map(toSong) ?? null,
    findPlayableSongIds: async songIds =>
      songIds.filter(id => songsById.has(id)),
    resolveArtwork: async (songId, sizePx) =>
      songsById.has(songId) ? `file:///artwork/${songId}-${sizePx}.jpg` : null,

    setQueue: async items => player.replaceQueue(createEntries(items)),
    appendToQueue: async items => addEntries(player.entries, items),
    async editQueue({
      expectedCurrentIndex,
      expectedEntryCount,
      keptStartIndex,
      keptEndIndex,
      items,
    }) {
      const { entries, currentEntry } = player;
      if (
        entries[expectedCurrentIndex] !== currentEntry ||
        entries.length !== expectedEntryCount
      ) {
        throw createError('ERR_QUEUE_CHANGED');
      }
      addEntries(entries.slice(keptStartIndex, keptEndIndex), items);
    },
    clearQueue: async () => player.replaceQueue([]),
    async disableShuffleAndRepeat() {
      player.shuffles = false;
      player.repeats = false;
    },
    async play() {
      if (settings.playNeverFinishes) {
        await waitFor(TIMEOUT_MS);
        throw createError('ERR_TIMEOUT');
      }
      if (!player.currentEntry) await prepareQueue();
      clock.setTimeout(() => player.setStatus('playing'), STATE_DELAY_MS);
    },
    async pause() {
      clock.setTimeout(() => player.setStatus('paused'), STATE_DELAY_MS);
    },
    async skipToNextEntry() {
      if (!settings.ignoresSkip)
        clock.setTimeout(player.moveToNext, STATE_DELAY_MS);
    },
    seekTo: async positionSec => player.seekTo(positionSec),
    getPlayerState: async () => player.getState(),
  };
}
