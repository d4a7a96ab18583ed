import type {
  NativeEntry,
  NativePlaybackStatus,
  NativePlayerState,
} from '../modules/splitbeat-music';
import type { CancelTimeout, Clock } from '../src/utils/clock';
import type { CatalogTrack } from './catalog';

const RESTART_THRESHOLD_SEC = 3;
const ENTRY_GAP_MS = 100;
const REWIND_PAUSE_DELAY_MS = 200;

export interface ScriptedEntry {
  song: CatalogTrack;
  endTimeSec: number | null;
  /** The entry is transient until this time. */
  resolvedAtMs: number;
}

export interface ScriptedPlayerSettings {
  /** How the player shows that it has passed the last entry. */
  queueEnd: 'rewind' | 'stopped' | 'noEntry' | 'autoplay';
  /** The player is briefly stopped, with no current entry, between two entries. */
  hasEntryGap: boolean;
  /** The current entry's id matches no element of the entry list. */
  changesEntryIds: boolean;
}

/** The playback process: it has no commands of the app, and continues while the app is suspended. */
export interface ScriptedPlayer {
  entries: ScriptedEntry[];
  currentEntry: ScriptedEntry | null;
  shuffles: boolean;
  repeats: boolean;
  /** The id of each song that started, in order. */
  startedSongIds: string[];
  getState(): NativePlayerState;
  setStatus(status: NativePlaybackStatus): void;
  seekTo(positionSec: number): void;
  /** Drops unplayable entries from `index` on, and makes the next one current. */
  startEntry(index: number): void;
  moveToNext(): void;
  moveToPrevious(): void;
  replaceQueue(entries: ScriptedEntry[]): void;
}

interface Options {
  clock: Clock;
  settings: ScriptedPlayerSettings;
  canPlay(song: CatalogTrack): boolean;
  onChange(): void;
}

export function createForeignEntry(title: string): ScriptedEntry {
  return {
    song: {
      id: title,
      title,
      artist: 'Other artist',
      album: '',
      durationSec: 200,
    },
    endTimeSec: null,
    resolvedAtMs: 0,
  };
}

export function createScriptedPlayer({
  clock,
  settings,
  canPlay,
  onChange,
}: Options): ScriptedPlayer {
  let status: NativePlaybackStatus = 'stopped';
  let anchor = { positionSec: 0, atMs: 0 };
  let cancelTimer: CancelTimeout | undefined;

  const getPositionSec = (): number =>
    anchor.positionSec +
    (status === 'playing' ? (clock.getNowMs() - anchor.atMs) / 1000 : 0);
  const getCurrentIndex = (): number =>
    player.entries.findIndex(entry => entry === player.currentEntry);

  function setTimer(callback: () => void, delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.setTimeout(callback, delayMs);
  }

  function seekTo(positionSec: number): void {
    const entry = player.currentEntry;
    anchor = { positionSec, atMs: clock.getNowMs() };
    cancelTimer?.();
    if (entry && status === 'playing') {
      setTimer(
        finishEntry,
        ((entry.endTimeSec ?? entry.song.durationSec) - positionSec) * 1000,
      );
    }
  }

  function setStatus(nextStatus: NativePlaybackStatus): void {
    const positionSec = getPositionSec();
    status = nextStatus;
    seekTo(positionSec);
    onChange();
  }

  function setCurrentEntry(entry: ScriptedEntry | null): void {
    player.currentEntry = entry;
    seekTo(0);
    onChange();
  }

  function endQueue(): void {
    if (settings.queueEnd === 'autoplay') {
      const entry = createForeignEntry('Autoplay');
      player.entries.push(entry);
      setCurrentEntry(entry);
    } else if (settings.queueEnd === 'rewind') {
      setCurrentEntry(player.entries[0] ?? null);
      setTimer(() => {
        setStatus('paused');
        seekTo(0);
      }, REWIND_PAUSE_DELAY_MS);
    } else {
      setStatus('stopped');
      setCurrentEntry(
        settings.queueEnd === 'stopped'
          ? (player.entries.at(-1) ?? null)
          : null,
      );
    }
  }

  function startEntry(index: number): void {
    const entry = player.entries[index];
    if (!entry) return endQueue();
    if (!canPlay(entry.song)) {
      player.entries.splice(index, 1);
      return startEntry(index);
    }
    player.startedSongIds.push(entry.song.id);
    setCurrentEntry(entry);
  }

  function finishEntry(): void {
    const nextIndex = getCurrentIndex() + (player.repeats ? 0 : 1);
    if (!settings.hasEntryGap) return startEntry(nextIndex);
    setStatus('stopped');
    setCurrentEntry(null);
    setTimer(() => {
      setStatus('playing');
      startEntry(nextIndex);
    }, ENTRY_GAP_MS);
  }

  function describeEntry({ song, resolvedAtMs }: ScriptedEntry): NativeEntry {
    const isTransient = clock.getNowMs() < resolvedAtMs;
    // A resolved entry reports the catalog's id, not the library's.
    return {
      songId: isTransient ? null : `catalog.${song.id}`,
      title: song.title,
      artist: song.artist,
      isTransient,
    };
  }

  const player: ScriptedPlayer = {
    entries: [],
    currentEntry: null,
    shuffles: false,
    repeats: false,
    startedSongIds: [],
    setStatus,
    seekTo,
    startEntry,
    getState: () => ({
      status,
      positionSec: getPositionSec(),
      entries: player.entries.map(describeEntry),
      currentEntry: player.currentEntry && describeEntry(player.currentEntry),
      currentIndex:
        settings.changesEntryIds || !player.currentEntry
          ? null
          : getCurrentIndex(),
      hasShuffleOrRepeat: player.shuffles || player.repeats,
    }),
    moveToNext() {
      if (player.currentEntry) startEntry(getCurrentIndex() + 1);
    },
    moveToPrevious() {
      const index = getCurrentIndex();
      if (getPositionSec() > RESTART_THRESHOLD_SEC || index < 1) seekTo(0);
      else startEntry(index - 1);
    },
    replaceQueue(entries) {
      player.entries = [...entries];
      setStatus('stopped');
      setCurrentEntry(null);
    },
  };
  return player;
}
