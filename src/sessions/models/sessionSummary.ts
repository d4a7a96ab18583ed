import { z } from 'zod';

import { formatCount } from '../../formatting/formatCount';
import type { LibraryLookup } from '../../library/models/track';
import { coverTrackSchema, selectCoverTracks } from '../../utils/coverTracks';
import { getBlockStatus, type LibrarySnapshot } from './blockStatus';
import { getTrackTotals } from './blockTracks';
import {
  estimateBlock,
  estimateSchema,
  estimateSession,
  formatEstimate,
} from './estimate';
import {
  createPlannedSegment,
  profileSegmentSchema,
  type ProfileSegment,
} from './profile';
import { expandBlocks, type SessionStructure } from './rounds';
import { sessionSchema, type Session } from './session';
import { validateSessionStructure } from './validation';

/** What a list shows of a session, so that the list needs no record and no library. */
export const sessionSummarySchema = sessionSchema
  .pick({
    id: true,
    name: true,
    createdAt: true,
    updatedAt: true,
    lastRunAt: true,
    isPinned: true,
  })
  .extend({
    blockCount: z.number(),
    invalidBlockCount: z.number(),
    isValid: z.boolean(),
    estimate: estimateSchema,
    /** `estimate` lacks the blocks whose tracks have not loaded yet. */
    isEstimatePending: z.boolean(),
    segments: z.array(profileSegmentSchema),
    coverTracks: z.array(coverTrackSchema),
  });

export type SessionSummary = z.infer<typeof sessionSummarySchema>;

/** A Duration block has its width also while it lacks music. */
export function listPlannedSegments(
  session: SessionStructure,
  lookup: LibraryLookup,
): ProfileSegment[] {
  return expandBlocks(session).map(block =>
    createPlannedSegment(
      block,
      block.endRule === 'duration'
        ? block.endValue
        : estimateBlock(block, lookup).durationSec,
    ),
  );
}

export function summarizeSession(
  session: Session,
  library: LibrarySnapshot,
): SessionSummary {
  const { id, name, createdAt, updatedAt, lastRunAt, blocks } = session;
  const { lookup } = library;
  const statusKinds = blocks.map(block => getBlockStatus(block, library).kind);
  const invalidBlockCount = statusKinds.filter(
    kind => kind === 'invalid',
  ).length;
  const coversByBlock = blocks.map(
    block => getTrackTotals(block, lookup).coverTracks,
  );

  return {
    id,
    name,
    createdAt,
    updatedAt,
    lastRunAt,
    isPinned: session.isPinned,
    blockCount: blocks.length,
    invalidBlockCount,
    isValid:
      validateSessionStructure(session) === null && invalidBlockCount === 0,
    estimate: estimateSession(session, lookup),
    isEstimatePending: statusKinds.includes('pending'),
    segments: listPlannedSegments(session, lookup),
    // Each block's first cover takes precedence, so the mosaic spans the session.
    coverTracks: selectCoverTracks([
      ...coversByBlock.flatMap(covers => covers.slice(0, 1)),
      ...coversByBlock.flat(),
    ]),
  };
}

/** Null while the library loads, and for a session without tracks. */
export function formatKnownEstimate({
  estimate,
  isEstimatePending,
}: SessionSummary): string | null {
  return isEstimatePending || estimate.trackCount === 0
    ? null
    : formatEstimate(estimate);
}

/** For example `4 blocks · ≈ 48 min+`. Leaves out an estimate that is unknown. */
export function formatSessionSize(summary: SessionSummary): string {
  if (summary.blockCount === 0) return 'No blocks yet';
  const blocksText = formatCount(summary.blockCount, 'block');
  const estimateText = formatKnownEstimate(summary);
  return estimateText === null ? blocksText : `${blocksText} · ${estimateText}`;
}

/** For example `1 block to fix`, or null if no block is invalid. */
export function formatInvalidBlockCount({
  invalidBlockCount,
}: SessionSummary): string | null {
  if (invalidBlockCount === 0) return null;
  return `${formatCount(invalidBlockCount, 'block')} to fix`;
}
