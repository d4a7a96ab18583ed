import { z } from 'zod';

import {
  effortSchema,
  intervalTimerSchema,
  type Effort,
  type Ending,
} from './session';

/** The width of an open-ended block that has not played yet. */
export const OPEN_ENDED_SEGMENT_SEC = 180;

/** One played block of an effort profile. */
export const profileSegmentSchema = z.object({
  effort: effortSchema,
  durationSec: z.number(),
  intervalTimer: intervalTimerSchema.nullable(),
});

export type ProfileSegment = z.infer<typeof profileSegmentSchema>;

type ProfileBlock = Ending & { effort: Effort };

export function createPlayedSegment(
  block: ProfileBlock,
  durationSec: number,
): ProfileSegment {
  return {
    effort: block.effort,
    durationSec: Math.round(durationSec),
    intervalTimer: block.endRule === 'duration' ? block.intervalTimer : null,
  };
}

export function createPlannedSegment(
  block: ProfileBlock,
  estimatedSec: number,
): ProfileSegment {
  return createPlayedSegment(
    block,
    block.endValue === null ? OPEN_ENDED_SEGMENT_SEC : estimatedSec,
  );
}
