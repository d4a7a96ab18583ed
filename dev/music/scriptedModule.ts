import type {
  NativeMusicEvent,
  NativeMusicModule,
  NativeQueueItem,
} from '../../modules/splitbeat-music';
import type { Clock } from '../../src/utils/clock';
import { createEmitter } from '../../src/utils/emitter';
import type { Catalog, CatalogTrack } from '../catalog';
import type { SuspendableClock } from '../suspendableClock';
import { createNativeError } from './createNativeError';
import {
  createScriptedLibrary,
  type ScriptedLibraryOptions,
} from './scriptedLibrary';
import {
  createScriptedPlayer,
  type ScriptedEntry,
  type ScriptedPlayer,
} from './scriptedPlayer';
import {
  defaultScriptedSettings,
  type ScriptedSettings,
} from './scriptedSettings';

const EVENT_DELAY_MS = 80;
const LOAD_MS = 600;
const STATE_DELAY_MS = 20;
const TRANSIENT_MS = 300;
const TIMEOUT_MS = 10_000;
const MAX_ENTRY_COUNT = 300;

export interface ScriptedMusicModule extends NativeMusicModule {
  player: ScriptedPlayer;
  /** The names of the background tasks that have not ended, by task id. */
  backgroundTaskNames: Map<number, string>;
  configure(settings: Partial<ScriptedSettings>): void;
  setCatalog(catalog: Catalog): void;
}

export interface ScriptedModuleOptions extends ScriptedLibraryOptions {
  /** The player's clock, which never stops. */
  clock: Clock;
  /** Delivers events and results, so that they wait while the app is suspended. */
  appClock: SuspendableClock;
}

/** Stands in for the Swift module. */
export function createScriptedMusicModule(
  options: ScriptedModuleOptions,
): ScriptedMusicModule {
  const { appClock, clock, network } = options;
  const settings = { ...defaultScriptedSettings };
  const emitter = createEmitter<NativeMusicEvent>();
  const backgroundTaskNames = new Map<number, string>();
  let lastTaskId = 0;
  /** The entries that the playback process kept when the app cleared its copy of the queue. */
  let clearedEntries: ScriptedEntry[] | null = null;

  const getLatencyMs = (latencyMs: number): number =>
    settings.hasLatency ? latencyMs : 0;

  async function waitFor(delayMs: number): Promise<void> {
    if (delayMs > 0)
      await new Promise<void>(resolve => appClock.setTimeout(resolve, delayMs));
  }

  function sendEvent(event: NativeMusicEvent): void {
    const emitEvent = (): void => emitter.emit(event);
    if (settings.hasLatency || appClock.isSuspended())
      appClock.setTimeout(emitEvent, getLatencyMs(EVENT_DELAY_MS));
    else void Promise.resolve().then(emitEvent);
  }

  /** A command resolves before the player's state reflects it. */
  async function sendCommand(command: () => void): Promise<void> {
    if (settings.hasLatency) clock.setTimeout(command, STATE_DELAY_MS);
    else command();
  }

  const { findTrack, ...library } = createScriptedLibrary(
    options,
    settings,
    () => waitFor(settings.responseDelayMs),
  );
  const canPlay = ({ id }: CatalogTrack): boolean =>
    !findTrack(id) ||
    (network.isOnline() &&
      settings.subscriptionStatus !== 'inactive' &&
      !settings.unplayableTrackIds.includes(id));
  const player = createScriptedPlayer({
    clock,
    settings,
    canPlay,
    onChange: () => sendEvent('onPlayerChange'),
  });

  function createEntries(items: NativeQueueItem[]): ScriptedEntry[] {
    return items.map(({ songId, startTimeSec, endTimeSec }) => {
      const track = findTrack(songId);
      if (!track) throw createNativeError('ERR_SONG_NOT_FOUND');
      return {
        track,
        startTimeSec,
        endTimeSec,
        resolvedAtMs: clock.getNowMs() + getLatencyMs(TRANSIENT_MS),
      };
    });
  }

  function addEntries(
    keptEntries: ScriptedEntry[],
    items: NativeQueueItem[],
  ): void {
    if (keptEntries.length + items.length > MAX_ENTRY_COUNT)
      throw createNativeError('ERR_MUSIC_KIT');
    const followsTransientEntry =
      (keptEntries.at(-1)?.resolvedAtMs ?? 0) > clock.getNowMs();
    player.entries = followsTransientEntry
      ? [...createEntries(items), ...keptEntries]
      : [...keptEntries, ...createEntries(items)];
    sendEvent('onPlayerChange');
  }

  return {
    ...library,
    player,
    backgroundTaskNames,
    configure(changes) {
      const previousStatus = settings.subscriptionStatus;
      Object.assign(settings, changes);
      if (settings.subscriptionStatus !== previousStatus)
        sendEvent('onSubscriptionChange');
    },
    addListener: (name, listener) => ({
      remove: emitter.subscribe(event => event === name && listener()),
    }),

    setQueue: async items => player.replaceQueue(createEntries(items)),
    appendToQueue: async items => addEntries(player.entries, items),
    async editQueue(edit) {
      const { entries, currentEntry } = player;
      if (
        entries[edit.expectedCurrentIndex] !== currentEntry ||
        entries.length !== edit.expectedEntryCount
      )
        throw createNativeError('ERR_QUEUE_CHANGED');
      addEntries(
        [
          ...createEntries(edit.leadingItems),
          ...entries.slice(edit.keptStartIndex, edit.keptEndIndex),
        ],
        edit.trailingItems,
      );
    },
    async clearQueue() {
      player.setStatus('stopped');
      clearedEntries = player.entries;
    },
    async disableShuffleAndRepeat() {
      player.shuffles = false;
      player.repeats = false;
    },
    async prepareToPlay() {
      await waitFor(
        settings.loadNeverFinishes
          ? TIMEOUT_MS
          : getLatencyMs(LOAD_MS) + settings.responseDelayMs,
      );
      if (settings.loadNeverFinishes) throw createNativeError('ERR_TIMEOUT');
      if (player.shuffles) player.entries.reverse();
      const [firstEntry] = player.entries;
      if (!firstEntry) throw createNativeError('ERR_MUSIC_KIT');
      if (!canPlay(firstEntry.track)) throw createNativeError('ERR_UNPLAYABLE');
      if (settings.dropsOnLoad)
        player.entries = player.entries.filter(({ track }) => canPlay(track));
      player.setStatus('paused');
      player.startEntry(0);
    },
    play: () => sendCommand(() => player.setStatus('playing')),
    pause: () => sendCommand(() => player.setStatus('paused')),
    skipToNextEntry: () =>
      sendCommand(() => settings.ignoresSkip || player.moveToNext()),
    async seekTo(positionSec) {
      if (!settings.ignoresPausedSeek || player.getState().status === 'playing')
        player.seekTo(positionSec);
    },
    async getPlayerState() {
      const state = player.getState();
      return player.entries === clearedEntries
        ? { ...state, entries: [], currentEntry: null, currentIndex: null }
        : state;
    },
    isOtherAudioPlaying: async () => player.getState().status === 'playing',

    async beginBackgroundTask(name) {
      lastTaskId += 1;
      backgroundTaskNames.set(lastTaskId, name);
      return lastTaskId;
    },
    endBackgroundTask: async taskId => void backgroundTaskNames.delete(taskId),
  };
}
