import { formatClock } from '../../src/formatting/formatClock';
import {
  extrapolateTimes,
  type WatchRun,
} from '../../src/watch/models/watchProtocol';
import type { StartFailure } from './watchState';

// Port of `targets/watch/Core/WatchDisplay.swift`.

interface BlockProgress {
  value: string;
  unit: string;
  fraction: number | null;
}

export function formatElapsedTime(run: WatchRun, nowMs: number): string {
  return formatClock(extrapolateTimes(run, nowMs).elapsedMs / 1000);
}

export function getBlockProgress(run: WatchRun, nowMs: number): BlockProgress {
  const { endRule, endValue, completedSongCount } = run;
  const blockElapsedSec = extrapolateTimes(run, nowMs).blockElapsedMs / 1000;
  if (endRule === 'songCount' && endValue !== null) {
    return {
      value: `${completedSongCount} of ${endValue}`,
      unit: endValue === 1 ? 'song' : 'songs',
      fraction: Math.min(1, completedSongCount / endValue),
    };
  }
  if (endRule === 'duration' && endValue !== null) {
    return {
      value: formatClock(Math.ceil(endValue - blockElapsedSec)),
      unit: 'left',
      fraction: Math.min(1, blockElapsedSec / endValue),
    };
  }
  return {
    value: formatClock(blockElapsedSec),
    unit: 'in block',
    fraction: null,
  };
}

export const startFailureTexts: Record<
  StartFailure,
  { title: string; remedy: string }
> = {
  phoneUnavailable: {
    title: 'Open the app on your phone',
    remedy: 'Keep it unlocked and nearby.',
  },
  noLibraryAccess: {
    title: 'No library access',
    remedy: 'Allow it in Splitbeat on your phone.',
  },
  noSubscription: {
    title: 'No subscription',
    remedy: 'Sessions need Apple Music to play.',
  },
  invalidSession: {
    title: 'Incomplete session',
    remedy: 'Fix its blocks on your phone.',
  },
  sessionNotFound: {
    title: 'Session deleted',
    remedy: 'It’s no longer on your phone.',
  },
};
