import { formatClock } from '../../formatting/formatClock';
import { formatCount } from '../../formatting/formatCount';
import { isOvertimeBlock } from '../../history/models/runBlocks';
import type { RunBlock } from '../../history/models/runRecord';
import type {
  IntervalProgress,
  RunProgress,
} from '../../playback/models/runProgress';
import { formatEnding } from '../../sessions/models/blockLabels';
import { formatRound } from '../../sessions/models/rounds';

/** What starts at a boundary: a block, the work or rest of an interval, or the time after the session. */
export interface Segment {
  /** Unique in a run's plan, and the same each time that the run reaches the segment. */
  id: string;
  /** Null after the run's last block. */
  blockIndex: number | null;
  /** The progress at the start of a work or rest phase; otherwise null. */
  interval: IntervalProgress | null;
  /** An Easy block counts as rest. Overtime counts as the end. */
  kind: 'work' | 'rest' | 'end';
  /** For example `Recover`. */
  title: string;
  /** For example `1:30 · Round 3 of 8`. */
  detail: string;
  /** For example `Recover, round 3 of 8, 1 minute 30 seconds`. */
  spokenText: string;
}

export const END_SEGMENT_ID = 'end';

/** `1 hour 5 minutes` or `20 seconds`. */
export function formatSpokenDuration(durationSec: number): string {
  const totalSec = Math.max(1, Math.round(durationSec));
  const countsByUnit = {
    hour: Math.floor(totalSec / 3600),
    minute: Math.floor(totalSec / 60) % 60,
    second: totalSec % 60,
  };
  return Object.entries(countsByUnit)
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => formatCount(count, unit))
    .join(' ');
}

const joinParts = (parts: (string | null)[], separator: string): string =>
  parts.filter(part => part !== null).join(separator);

/** For example `Hard, round 3 of 8`. */
function formatSpokenName({ name, round }: RunBlock): string {
  return joinParts([name, round && formatRound(round).toLowerCase()], ', ');
}

/** From 0: the work of the first interval, its rest, the work of the second, and so on. */
export function getPhaseIndex(interval: IntervalProgress | null): number {
  if (!interval) return 0;
  return (interval.number - 1) * 2 + (interval.phase === 'rest' ? 1 : 0);
}

export function createEndSegment(sessionName: string): Segment {
  return {
    id: END_SEGMENT_ID,
    blockIndex: null,
    interval: null,
    kind: 'end',
    title: 'Session complete',
    detail: sessionName,
    spokenText: 'Session complete',
  };
}

function describeEnding(block: RunBlock): { written: string; spoken: string } {
  if (block.endRule === 'duration') {
    return {
      written: formatClock(block.endValue),
      spoken: formatSpokenDuration(block.endValue),
    };
  }
  const text = formatEnding(block);
  return { written: text, spoken: text.toLowerCase() };
}

/** The segment of a block without an interval timer. */
export function createBlockSegment(
  block: RunBlock,
  blockIndex: number,
): Segment {
  const id = `${blockIndex}/0`;
  if (isOvertimeBlock(block)) {
    return {
      ...createEndSegment('The music keeps playing'),
      id,
      blockIndex,
      spokenText: 'Session complete. The music keeps playing',
    };
  }
  const ending = describeEnding(block);
  return {
    id,
    blockIndex,
    interval: null,
    kind: block.effort === 'easy' ? 'rest' : 'work',
    title: block.name,
    detail: joinParts(
      [ending.written, block.round && formatRound(block.round)],
      ' · ',
    ),
    spokenText: `${formatSpokenName(block)}, ${ending.spoken}`,
  };
}

/** `interval` is the progress at the start of the phase. The first phase also names the block. */
export function createIntervalSegment(
  block: RunBlock,
  blockIndex: number,
  interval: IntervalProgress,
): Segment {
  const { phase, number, count, remainingSec } = interval;
  const phaseIndex = getPhaseIndex(interval);
  const label = phase === 'work' ? 'Work' : 'Rest';
  const position = `${number} of ${count}`;
  return {
    id: `${blockIndex}/${phaseIndex}`,
    blockIndex,
    interval,
    kind: phase,
    title: phaseIndex === 0 ? `${block.name} · ${label}` : label,
    detail: `${formatClock(remainingSec)} · Interval ${position}`,
    spokenText: joinParts(
      [
        phaseIndex === 0 ? formatSpokenName(block) : null,
        joinParts(
          [
            label,
            phase === 'work' ? position : null,
            formatSpokenDuration(remainingSec),
          ],
          ', ',
        ),
      ],
      '. ',
    ),
  };
}

/** For a block that Undo returns to, such as `Back to Hard, round 3 of 8, 22 seconds left`. */
export function formatReturnText(
  block: RunBlock,
  { interval, blockRemainingSec }: RunProgress,
): string {
  const remainingSec = interval?.remainingSec ?? blockRemainingSec;
  return joinParts(
    [
      `Back to ${formatSpokenName(block)}`,
      interval && interval.phase,
      remainingSec ? `${formatSpokenDuration(remainingSec)} left` : null,
    ],
    ', ',
  );
}
