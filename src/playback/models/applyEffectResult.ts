import { getCurrentEntry } from './planning/runDraft';
import type { PlayerEffect } from './playerEffect';
import { isRunActive, type PlayerQueue, type RunState } from './runState';
import { pauseRun } from './runTransitions';
import { handleUnplayableEntry } from './unplayableEntry';

export interface EffectFailure {
  effect: PlayerEffect;
  isUnplayable: boolean;
  isOnline: boolean;
  nowMs: number;
}

function updateQueue(
  queue: PlayerQueue | null,
  effect: PlayerEffect,
): PlayerQueue | null {
  if (effect.type === 'loadQueue') {
    const { precedingEntries, entries, seekCount } = effect;
    return {
      entries: [...precedingEntries, ...entries],
      currentIndex: precedingEntries.length,
      isPlaying: false,
      seekCount,
      isEditRefused: false,
    };
  }
  if (!queue) return null;
  switch (effect.type) {
    case 'replaceUpcomingEntries':
      return {
        ...queue,
        entries: [
          ...queue.entries.slice(0, queue.currentIndex + 1),
          ...effect.entries,
        ],
      };
    case 'skipEntry':
      return {
        ...queue,
        currentIndex: queue.currentIndex + 1,
        isEditRefused: false,
      };
    case 'pausePlayback':
    case 'resumePlayback':
      return { ...queue, isPlaying: effect.type === 'resumePlayback' };
    case 'stopPlayback':
      return null;
  }
}

export function applyEffectSuccess(
  run: RunState,
  effect: PlayerEffect,
  nowMs: number,
): RunState {
  const isReloaded = isRunActive(run) && effect.type === 'loadQueue';
  return {
    ...run,
    queue: updateQueue(run.queue, effect),
    play: isReloaded
      ? { ...run.play, observedAtMs: nowMs, isAdvancing: false }
      : run.play,
  };
}

export function applyEffectFailure(
  run: RunState,
  { effect, isUnplayable, isOnline, nowMs }: EffectFailure,
): RunState {
  const { queue } = run;
  // The music continues. The next entry tries the edit again, or loads a new queue.
  if (effect.type === 'replaceUpcomingEntries')
    return { ...run, queue: queue && { ...queue, isEditRefused: true } };
  if (effect.type === 'skipEntry')
    return { ...run, seekCount: run.seekCount + 1 };

  const failedEntry =
    effect.type === 'loadQueue'
      ? effect.entries[0]
      : queue?.entries[queue.currentIndex];
  const isQueueLost =
    effect.type === 'loadQueue' || effect.type === 'stopPlayback';
  const updated = isQueueLost ? { ...run, queue: null } : run;
  // A command can have moved or ended the run while the effect was in progress.
  const isObsolete =
    !isRunActive(run) ||
    effect.type === 'stopPlayback' ||
    failedEntry?.key !== getCurrentEntry(run).key;
  if (isObsolete) return updated;

  const failed = { ...updated, play: { ...run.play, observedAtMs: nowMs } };
  if (isUnplayable && (isOnline || run.status !== 'paused'))
    return handleUnplayableEntry(failed, isOnline);
  // A run that nobody has asked to play does not wait for the connection.
  return {
    ...pauseRun(failed, isOnline ? 'playerError' : 'offline'),
    isAwaitingConnection: !isOnline && run.status !== 'paused',
  };
}
