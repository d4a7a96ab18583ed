import { z } from 'zod';

import { formatClock } from '../../formatting/formatClock';
import { formatDuration } from '../../formatting/formatDuration';
import type { LibraryLookup } from '../../library/models/track';
import { getShortenedDurationSec, getTrackTotals } from './blockTracks';
import { getPlayCount, type SessionStructure } from './rounds';
import type { Block } from './session';
import { validateBlock } from './validation';

const MAX_OPEN_ENDED_TRACK_COUNT = 20;

export const estimateSchema = z.object({
  /** Not rounded, so that a sum is rounded only once, for display. */
  durationSec: z.number(),
  trackCount: z.number(),
  isOpenEnded: z.boolean(),
});

export type Estimate = z.infer<typeof estimateSchema>;

/** The estimate of one round. An invalid block counts no time and no tracks. */
export function estimateBlock(block: Block, lookup: LibraryLookup): Estimate {
  const isOpenEnded = block.endValue === null;
  if (validateBlock(block, lookup) !== null) {
    return { durationSec: 0, trackCount: 0, isOpenEnded };
  }

  const sourceTrackCount = getTrackTotals(block, lookup).trackCount;
  const sourceSec = getShortenedDurationSec(block, lookup);
  if (block.endRule === 'duration') {
    // The library reports 0 s for a track whose duration it does not know.
    const trackCount =
      sourceSec === 0
        ? sourceTrackCount
        : Math.ceil((block.endValue * sourceTrackCount) / sourceSec);
    return { durationSec: block.endValue, trackCount, isOpenEnded };
  }

  const trackCount =
    block.endRule === 'songCount'
      ? block.endValue
      : Math.min(sourceTrackCount, MAX_OPEN_ENDED_TRACK_COUNT);
  const durationSec = (trackCount * sourceSec) / sourceTrackCount;
  return { durationSec, trackCount, isOpenEnded };
}

/** An open-ended block counts once in all, because its rounds share its tracks. */
export function estimateSession(
  { blocks, repeatGroups }: SessionStructure,
  lookup: LibraryLookup,
): Estimate {
  const estimates = blocks.map(block => {
    const estimate = estimateBlock(block, lookup);
    if (estimate.isOpenEnded) return estimate;
    const playCount = getPlayCount(repeatGroups, block.id);
    return {
      ...estimate,
      durationSec: estimate.durationSec * playCount,
      trackCount: estimate.trackCount * playCount,
    };
  });
  return {
    durationSec: estimates.reduce((sum, item) => sum + item.durationSec, 0),
    trackCount: estimates.reduce((sum, item) => sum + item.trackCount, 0),
    isOpenEnded: estimates.some(item => item.isOpenEnded),
  };
}

/** For example `≈ 30 min`, or `≈ 1 h 5 min+` when open-ended. */
export function formatEstimate({ durationSec, isOpenEnded }: Estimate): string {
  return `≈ ${formatDuration(durationSec)}${isOpenEnded ? '+' : ''}`;
}

/** For timed blocks the sum to the second, such as `18:30`, or `≈ 1:30` unless all are exact. */
export function formatPlannedTime(
  structure: SessionStructure,
  lookup: LibraryLookup,
): string {
  let totalSec = 0;
  let isExact = true;
  for (const block of structure.blocks) {
    if (block.endRule !== 'duration') {
      return formatEstimate(estimateSession(structure, lookup));
    }
    totalSec += block.endValue * getPlayCount(structure.repeatGroups, block.id);
    isExact &&= block.isExact;
  }
  if (isExact) return formatClock(totalSec);
  return `≈ ${totalSec % 60 === 0 ? formatDuration(totalSec) : formatClock(totalSec)}`;
}
