import { formatCount } from '../../formatting/formatCount';
import { roundParts } from '../../formatting/roundParts';
import type { LibraryLookup } from '../../library/models/track';
import {
  estimateBlock,
  estimateSession,
  formatEstimate,
  formatPlannedTime,
  type Estimate,
} from '../../sessions/models/estimate';
import {
  createPlannedSegment,
  type ProfileSegment,
} from '../../sessions/models/profile';
import {
  expandBlocks,
  formatRound,
  type ExpandedBlock,
} from '../../sessions/models/rounds';
import type { Session } from '../../sessions/models/session';

export interface BlockLabels {
  detail: string;
  time: string;
}

export interface PreviewEstimates {
  total: Estimate;
  segments: ProfileSegment[];
  /** By the index of the block in the plan. */
  blockLabels: BlockLabels[];
}

const OPEN_ENDED_TEXT = 'Open-ended';
const overtimeLabels = { detail: 'After the end', time: OPEN_ENDED_TEXT };

/** The first round of an open-ended block has the estimate of all its rounds. */
const isCounted = ({ endValue, round }: ExpandedBlock): boolean =>
  endValue !== null || round === null || round.number === 1;

function formatDetail(block: ExpandedBlock, estimate: Estimate): string {
  const hasTrackCount =
    isCounted(block) && (block.round === null || estimate.trackCount > 1);
  const countText = formatCount(estimate.trackCount, 'track');
  // The draw for a Duration block can list more or fewer tracks than the estimate.
  const countPrefix = block.endRule === 'duration' ? '≈ ' : '';
  return [
    block.round && formatRound(block.round),
    hasTrackCount && `${countPrefix}${countText}`,
    isCounted(block) && estimate.isOpenEnded && OPEN_ENDED_TEXT.toLowerCase(),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The estimates of a valid `session`. Those in whole minutes are rounded so that they add up to the total. */
export function createPreviewEstimates(
  session: Session,
  lookup: LibraryLookup,
): PreviewEstimates {
  const total = estimateSession(session, lookup);
  const rows = expandBlocks(session).map(block => ({
    block,
    estimate: estimateBlock(block, lookup),
  }));
  const exactMinutes = rows.map(({ block, estimate }) =>
    block.endRule !== 'duration' && isCounted(block)
      ? estimate.durationSec / 60
      : 0,
  );
  const timedSec = rows.reduce(
    (sum, { block }) =>
      sum + (block.endRule === 'duration' ? block.endValue : 0),
    0,
  );
  const roundedMinutes = roundParts(
    exactMinutes,
    Math.round(total.durationSec / 60) - Math.round(timedSec / 60),
  );

  const blockLabels = rows.map(({ block, estimate }, index) => {
    const durationSec = 60 * Math.max(1, roundedMinutes[index] ?? 0);
    const time =
      block.endRule === 'duration'
        ? formatPlannedTime({ blocks: [block], repeatGroups: [] }, lookup)
        : formatEstimate({ ...estimate, durationSec });
    return {
      detail: formatDetail(block, estimate),
      time: isCounted(block) ? time : OPEN_ENDED_TEXT,
    };
  });
  if (session.continuesAfterEnd) blockLabels.push(overtimeLabels);

  const segments = rows.map(({ block, estimate }) =>
    createPlannedSegment(block, estimate.durationSec),
  );
  return { total, segments, blockLabels };
}
