import { z } from 'zod';

import { formatDuration } from '../../formatting/formatDuration';
import type { LibraryLookup } from '../../library/models/track';
import { getTrackTotals } from './blockTracks';
import type { Block, Session } from './session';
import { validateBlock } from './validation';

const MAX_OPEN_ENDED_TRACK_COUNT = 20;

export const estimateSchema = z.object({
  /** Not rounded, so that a sum is rounded only once, for display. */
  durationSec: z.number(),
  trackCount: z.number(),
  isOpenEnded: z.boolean(),
});

type Estimate = z.infer<typeof estimateSchema>;

/** An invalid block counts no time and no tracks. */
export function estimateBlock(block: Block, lookup: LibraryLookup): Estimate {
  const isOpenEnded =
    block.endRule === 'manual' || block.endRule === 'finishSignal';
  if (validateBlock(block, lookup) !== null) {
    return { durationSec: 0, trackCount: 0, isOpenEnded };
  }

  const totals = getTrackTotals(block, lookup);
  const endValue = block.endValue ?? 0;
  if (block.endRule === 'duration') {
    // The library reports 0 s for a track whose duration it does not know.
    const trackCount =
      totals.durationSec === 0
        ? totals.trackCount
        : Math.ceil((endValue * totals.trackCount) / totals.durationSec);
    return { durationSec: endValue, trackCount, isOpenEnded };
  }

  const trackCount = isOpenEnded
    ? Math.min(totals.trackCount, MAX_OPEN_ENDED_TRACK_COUNT)
    : endValue;
  const durationSec = (trackCount * totals.durationSec) / totals.trackCount;
  return { durationSec, trackCount, isOpenEnded };
}

export function estimateSession(
  session: Pick<Session, 'blocks'>,
  lookup: LibraryLookup,
): Estimate {
  const estimates = session.blocks.map(block => estimateBlock(block, lookup));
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
