import type {
  NativeEntry,
  NativePlaybackStatus,
  NativePlayerState,
} from '../../modules/splitbeat-music';
import type { CancelTimeout, Clock } from '../../src/utils/clock';
import type { CatalogTrack } from '../catalog';
import type { ScriptedSettings } from './scriptedSettings';

const RESTART_THRESHOLD_SEC = 3;
const ENTRY_GAP_MS = 100;
const REWIND_PAUSE_DELAY_MS = 200;

export interface ScriptedEntry {
  track: CatalogTrack;
  startTimeSec: number | null;
  endTimeSec: number | null;
  /** The entry is transient until this time. */
  resolvedAtMs: number;
}

/** One stretch of sound from one entry. A pause does not divide it. */
export interface PlayLogEntry {
  trackId: string;
  /** The position at which the sound began. */
  startSec: number;
  playedSec: number;
}

/** The playback process. It continues while the app is suspended. */
export interface ScriptedPlayer {
  entries: ScriptedEntry[];
  currentEntry: ScriptedEntry | null;
  shuffles: boolean;
  repeats: boolean;
  getState(): NativePlayerState;
  /** Every entry that was played, in order. The last one can still be playing. */
  getPlayLog(): PlayLogEntry[];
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
  settings: ScriptedSettings;
  canPlay(track: CatalogTrack): boolean;
  onChange(): void;
}

export function createForeignEntry(title: string): ScriptedEntry {
  return {
    track: {
      id: title,
      title,
      artist: 'Other artist',
      album: '',
      durationSec: 3600,
    },
    startTimeSec: null,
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
  const playLog: PlayLogEntry[] = [];
  let loggedPlay: PlayLogEntry | null = null;
  let status: NativePlaybackStatus = 'stopped';
  let positionSec = 0;
  /** The time up to which the state is computed. */
  let stateAtMs = clock.getNowMs();
  let nextStep: { atMs: number; run: () => void } | null = null;
  let cancelTimer: CancelTimeout | undefined;

  const getCurrentIndex = (): number =>
    player.entries.findIndex(entry => entry === player.currentEntry);
  const getStartSec = (entry: ScriptedEntry | null): number =>
    settings.ignoresStartTime ? 0 : (entry?.startTimeSec ?? 0);

  function playUntil(atMs: number): void {
    const playedSec = status === 'playing' ? (atMs - stateAtMs) / 1000 : 0;
    positionSec += playedSec;
    if (loggedPlay) loggedPlay.playedSec += playedSec;
    stateAtMs = atMs;
  }

  /** Runs each due step at its own time, so that a late timer or a jump of the clock changes nothing. */
  function catchUp(): void {
    while (nextStep && nextStep.atMs <= clock.getNowMs()) {
      const { atMs, run } = nextStep;
      nextStep = null;
      playUntil(atMs);
      run();
    }
    playUntil(clock.getNowMs());
  }

  function scheduleStep(run: () => void, delayMs: number): void {
    nextStep = { atMs: stateAtMs + Math.max(0, delayMs), run };
    cancelTimer?.();
    cancelTimer = clock.setTimeout(
      catchUp,
      Math.ceil(nextStep.atMs - clock.getNowMs()),
    );
  }

  function seekTo(nextPositionSec: number): void {
    const entry = player.currentEntry;
    positionSec = nextPositionSec;
    nextStep = null;
    if (!entry || status !== 'playing') return;
    const endSec = settings.ignoresEndTime ? null : entry.endTimeSec;
    scheduleStep(
      finishEntry,
      (Math.min(endSec ?? Infinity, entry.track.durationSec) - positionSec) *
        1000,
    );
  }

  function logPlay(): void {
    if (status !== 'playing' || loggedPlay || !player.currentEntry) return;
    loggedPlay = {
      trackId: player.currentEntry.track.id,
      startSec: positionSec,
      playedSec: 0,
    };
    playLog.push(loggedPlay);
  }

  function setStatus(nextStatus: NativePlaybackStatus): void {
    status = nextStatus;
    seekTo(positionSec);
    onChange();
  }

  function setCurrentEntry(entry: ScriptedEntry | null): void {
    player.currentEntry = entry;
    loggedPlay = null;
    seekTo(getStartSec(entry));
    onChange();
  }

  function pauseAtFirstEntry(): void {
    setStatus('paused');
    setCurrentEntry(player.entries[0] ?? null);
  }

  function endQueue(): void {
    if (settings.queueEnd === 'autoplay') {
      const entry = createForeignEntry('Autoplay');
      player.entries.push(entry);
      setCurrentEntry(entry);
    } else if (settings.queueEnd !== 'rewind') {
      setStatus('stopped');
      setCurrentEntry(
        settings.queueEnd === 'stopped'
          ? (player.entries.at(-1) ?? null)
          : null,
      );
    } else if (settings.hasLatency) {
      setCurrentEntry(player.entries[0] ?? null);
      scheduleStep(pauseAtFirstEntry, REWIND_PAUSE_DELAY_MS);
    } else pauseAtFirstEntry();
  }

  function startEntry(index: number): void {
    const entry = player.entries[index];
    if (!entry) return endQueue();
    if (!canPlay(entry.track)) {
      player.entries.splice(index, 1);
      return startEntry(index);
    }
    setCurrentEntry(entry);
    logPlay();
  }

  function finishEntry(): void {
    const nextIndex = getCurrentIndex() + (player.repeats ? 0 : 1);
    if (!settings.hasEntryGap) return startEntry(nextIndex);
    setStatus('stopped');
    setCurrentEntry(null);
    scheduleStep(() => {
      setStatus('playing');
      startEntry(nextIndex);
    }, ENTRY_GAP_MS);
  }

  function describeEntry({ track, resolvedAtMs }: ScriptedEntry): NativeEntry {
    const isTransient = stateAtMs < resolvedAtMs;
    // A resolved entry reports the catalog's id, not the library's.
    return {
      songId: isTransient ? null : `catalog.${track.id}`,
      title: track.title,
      artist: track.artist,
      isTransient,
    };
  }

  /** Makes `operation` act on the state at the clock's current time. */
  function withCurrentState<Args extends unknown[], Result>(
    operation: (...args: Args) => Result,
  ): (...args: Args) => Result {
    return (...args) => {
      catchUp();
      return operation(...args);
    };
  }

  const player: ScriptedPlayer = {
    entries: [],
    currentEntry: null,
    shuffles: false,
    repeats: false,
    seekTo: withCurrentState(seekTo),
    startEntry: withCurrentState(startEntry),
    setStatus: withCurrentState(nextStatus => {
      // A press during the gap between two entries has no entry to act on.
      if (nextStep && !player.currentEntry) return;
      setStatus(nextStatus);
      logPlay();
    }),
    getPlayLog: withCurrentState(() => playLog.map(play => ({ ...play }))),
    getState: withCurrentState(() => ({
      status,
      positionSec,
      entries: player.entries.map(describeEntry),
      currentEntry: player.currentEntry && describeEntry(player.currentEntry),
      currentIndex:
        settings.changesEntryIds || !player.currentEntry
          ? null
          : getCurrentIndex(),
      hasShuffleOrRepeat: player.shuffles || player.repeats,
    })),
    moveToNext: withCurrentState(() => {
      if (player.currentEntry) startEntry(getCurrentIndex() + 1);
    }),
    moveToPrevious: withCurrentState(() => {
      const index = getCurrentIndex();
      const startSec = getStartSec(player.currentEntry);
      if (index < 0) return;
      if (positionSec - startSec > RESTART_THRESHOLD_SEC || index === 0)
        seekTo(startSec);
      else startEntry(index - 1);
    }),
    replaceQueue: withCurrentState(entries => {
      player.entries = [...entries];
      setStatus('stopped');
      setCurrentEntry(null);
    }),
  };
  return player;
}
