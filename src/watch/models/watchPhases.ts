import { getProgressWidth } from '../../components/profileBars';
import {
  getCurrentSegment,
  listBoundaryTimes,
} from '../../cues/models/boundaries';
import { truncateText } from '../../formatting/truncateText';
import { findPlayableBlockIndex } from '../../playback/models/blockNeighbors';
import { getExpectedSec } from '../../playback/models/planning/blockTiming';
import { getBlockEntries } from '../../playback/models/planning/runDraft';
import { getPlanBlock } from '../../playback/models/planning/runPlan';
import {
  getRunProgress,
  type IntervalProgress,
  type RunProgress,
} from '../../playback/models/runProgress';
import type { RunState } from '../../playback/models/runState';
import type { RunProfile } from './watchProfile';
import type { Phase } from './watchProtocol';

/** The watch requests the state whenever it is looked at, so it needs only the near future. */
const MAX_PHASE_COUNT = 24;
const MAX_NAME_CODE_POINTS = 30;
/** A shorter overrun of a Duration block's last track gets no countdown of its own. */
const MIN_OVERRUN_SEC = 1;

/** The time between two boundaries. All times are values of the run's elapsed time. */
interface TimeRange {
  blockIndex: number;
  interval: IntervalProgress | null;
  blockStartSec: number;
  startSec: number;
  /** Null if no boundary is predictable. */
  endSec: number | null;
}

/** What one phase counts, and the part of its block that it covers, from 0 to 1. */
interface Counter extends Pick<TimeRange, 'startSec' | 'endSec'> {
  unitText: string;
  countText?: string;
  fractions: [start: number, end: number];
}

function listTimeRanges(run: RunState, progress: RunProgress): TimeRange[] {
  const { observedAtMs } = run.play;
  const { elapsedSec, blockElapsedSec } = progress;
  const segment = getCurrentSegment(run, observedAtMs);
  let range: TimeRange = {
    blockIndex: run.cursor.blockIndex,
    interval: segment.interval,
    blockStartSec: elapsedSec - blockElapsedSec,
    startSec: elapsedSec - segment.elapsedSec,
    endSec: null,
  };
  const ranges: TimeRange[] = [];
  for (const boundary of listBoundaryTimes(
    run,
    observedAtMs,
    MAX_PHASE_COUNT,
  )) {
    const { blockIndex, interval } = boundary;
    const startSec = elapsedSec + boundary.remainingSec;
    ranges.push({ ...range, endSec: startSec });
    if (blockIndex === null) return ranges;
    const blockStartSec =
      blockIndex === range.blockIndex ? range.blockStartSec : startSec;
    range = { blockIndex, interval, blockStartSec, startSec, endSec: null };
  }
  return [...ranges, range];
}

/** One counter for each track that the block has yet to complete. */
function listTrackCounters(
  run: RunState,
  progress: RunProgress,
  range: TimeRange,
  trackCount: number,
): Counter[] {
  const isCurrentBlock = range.blockIndex === run.cursor.blockIndex;
  const firstIndex = isCurrentBlock ? run.cursor.entryIndex : 0;
  const entries = getBlockEntries(run, range.blockIndex).slice(firstIndex);
  let endSec = isCurrentBlock
    ? progress.elapsedSec - progress.positionSec + (entries[0]?.startSec ?? 0)
    : range.startSec;
  const isPredictable = range.endSec !== null;

  return entries.slice(0, isPredictable ? MAX_PHASE_COUNT : 1).map(entry => {
    const { entryIndex } = entry;
    const startSec = endSec;
    endSec += getExpectedSec(run, entry);
    return {
      startSec,
      endSec: isPredictable ? endSec : null,
      countText: `${entryIndex}/${trackCount}`,
      unitText: 'songs done',
      fractions: [entryIndex / trackCount, (entryIndex + 1) / trackCount],
    };
  });
}

/** The countdown of a block or an interval, and then that of a last track which plays out. */
function listTimeCounters(range: TimeRange, targetSec: number): Counter[] {
  const { blockStartSec, startSec, endSec } = range;
  const targetEndSec = blockStartSec + targetSec;
  const createCountdown = (countdownEndSec: number): Counter => ({
    startSec,
    endSec: countdownEndSec,
    unitText: 'left',
    fractions: [
      (startSec - blockStartSec) / targetSec,
      (countdownEndSec - blockStartSec) / targetSec,
    ],
  });
  if (endSec !== null && endSec - targetEndSec <= MIN_OVERRUN_SEC)
    return [createCountdown(endSec)];
  return [
    createCountdown(targetEndSec),
    {
      startSec: targetEndSec,
      endSec,
      unitText: 'last song',
      fractions: [1, 1],
    },
  ];
}

function listCounters(
  run: RunState,
  progress: RunProgress,
  range: TimeRange,
): Counter[] {
  const { blockIndex, startSec } = range;
  const block = getPlanBlock(run.plan, blockIndex);
  if (block.endRule === 'songCount')
    return listTrackCounters(run, progress, range, block.endValue);
  if (block.endRule !== 'duration')
    return [{ startSec, endSec: null, unitText: 'so far', fractions: [0, 1] }];
  const extraSec =
    blockIndex === run.cursor.blockIndex ? run.visit.extraSec : 0;
  return listTimeCounters(range, block.endValue + extraSec);
}

function formatInterval({ phase, number, count }: IntervalProgress): string {
  return `${phase === 'work' ? 'Work' : 'Rest'} ${number}/${count}`;
}

/** The phases from the run's last observation on. */
export function listPhases(run: RunState, spans: RunProfile['spans']): Phase[] {
  const progress = getRunProgress(run, run.play.observedAtMs);

  function createPhase(range: TimeRange, counter: Counter): Phase {
    const { blockIndex, interval } = range;
    const { effort, endRule, name, round } = getPlanBlock(run.plan, blockIndex);
    const span = spans[blockIndex];
    // Overtime lies after the profile.
    const getProfilePosition = (fraction: number): number =>
      span ? Math.round(getProgressWidth(span, fraction) * 1000) / 1000 : 1;
    return {
      blockIndex,
      blockName: truncateText(name, MAX_NAME_CODE_POINTS),
      roundText: round && `${round.number}/${round.count}`,
      intervalText: interval && formatInterval(interval),
      effort: interval?.phase === 'rest' ? 'easy' : effort,
      canFinish: endRule === 'finishSignal',
      isLastBlock: findPlayableBlockIndex(run, blockIndex + 1) === null,
      startMs: Math.round(counter.startSec * 1000),
      endMs: counter.endSec === null ? null : Math.round(counter.endSec * 1000),
      countText: counter.countText ?? null,
      unitText: counter.unitText,
      profileStart: getProfilePosition(counter.fractions[0]),
      profileEnd: getProfilePosition(counter.fractions[1]),
    };
  }

  const isPast = (
    { endSec }: Counter,
    index: number,
    all: Counter[],
  ): boolean =>
    index < all.length - 1 && endSec !== null && endSec <= progress.elapsedSec;

  return listTimeRanges(run, progress)
    .flatMap(range =>
      listCounters(run, progress, range)
        .filter((counter, index, all) => !isPast(counter, index, all))
        .map(counter => ({ range, counter })),
    )
    .slice(0, MAX_PHASE_COUNT)
    .map(({ range, counter }) => createPhase(range, counter));
}
