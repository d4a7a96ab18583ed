import type { efforts } from '../constants/efforts';

type Effort = keyof typeof efforts;

/** No segment is narrower than this share of the average segment. */
const MIN_RELATIVE_WIDTH = 0.25;
/** Narrower intervals would blur, so a segment draws fewer and wider ones. */
const MIN_INTERVAL_WIDTH = 5;

/** Work and rest each take at least this share of an interval, so that both are visible. */
const MIN_PERIOD_SHARE = 0.25;

export interface EffortSegment {
  effort: Effort;
  durationSec: number;
  intervalTimer: { workSec: number; restSec: number } | null;
}

/** A horizontal range, in points. */
interface Span {
  left: number;
  width: number;
}

export interface ProfileBar extends Span {
  effort: Effort;
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Divides `totalWidth` among `segments` by their time. */
export function layOutSegments(
  segments: readonly EffortSegment[],
  totalWidth: number,
): (EffortSegment & Span)[] {
  const totalSec = segments.reduce((sum, item) => sum + item.durationSec, 0);
  const minSec = Math.max(1, (totalSec / segments.length) * MIN_RELATIVE_WIDTH);
  const getWeight = ({ durationSec }: EffortSegment): number =>
    Math.max(durationSec, minSec);
  const totalWeight = segments.reduce((sum, item) => sum + getWeight(item), 0);
  let right = 0;
  return segments.map(segment => {
    const width = (totalWidth * getWeight(segment)) / totalWeight;
    right += width;
    return { ...segment, left: right - width, width };
  });
}

/** One bar, or with an interval timer a bar for each work and each rest period. */
export function listBars(segment: EffortSegment & Span): ProfileBar[] {
  const { effort, durationSec, intervalTimer, left, width } = segment;
  if (!intervalTimer) return [{ effort, left, width }];

  const intervalSec = intervalTimer.workSec + intervalTimer.restSec;
  const intervalCount = Math.max(
    1,
    Math.min(
      Math.round(durationSec / intervalSec),
      Math.floor(width / MIN_INTERVAL_WIDTH),
    ),
  );
  const intervalWidth = width / intervalCount;
  const workWidth =
    intervalWidth *
    clamp(
      intervalTimer.workSec / intervalSec,
      MIN_PERIOD_SHARE,
      1 - MIN_PERIOD_SHARE,
    );
  return Array.from({ length: intervalCount }, (_, index): ProfileBar[] => {
    const workLeft = left + index * intervalWidth;
    return [
      { effort, left: workLeft, width: workWidth },
      {
        effort: 'easy',
        left: workLeft + workWidth,
        width: intervalWidth - workWidth,
      },
    ];
  }).flat();
}

/** The width from the left edge to `fraction` of `span`. */
export function getProgressWidth(span: Span, fraction: number): number {
  return span.left + span.width * clamp(fraction, 0, 1);
}
