import {
  layOutSegments,
  listBars,
  type EffortSegment,
} from '../../components/profileBars';

/** About the width of the profile on the watch, in points. */
const COLUMN_COUNT = 160;
const MIN_SEPARATED_COLUMN_COUNT = 3;

/**
 * One character for each column: the first letter of its effort, or a space
 * between two bars. The size of a message thus does not depend on the bar count.
 */
export function encodeProfile(segments: readonly EffortSegment[]): string {
  const columns = new Array<string>(COLUMN_COUNT).fill(' ');
  for (const bar of layOutSegments(segments, COLUMN_COUNT).flatMap(listBars)) {
    const gap = bar.width >= MIN_SEPARATED_COLUMN_COUNT ? 1 : 0;
    columns.fill(
      bar.effort.charAt(0),
      Math.round(bar.left),
      Math.round(bar.left + bar.width) - gap,
    );
  }
  return columns.join('');
}
