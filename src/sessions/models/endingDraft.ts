import { clampToRange, SONG_COUNT_RANGE } from './limits';
import { countIntervals } from './rounds';
import type { Block, BlockType, Ending, EndRule } from './session';
import { formatTimeInput, parseCount, parseTimeSec } from './timeInput';

const DEFAULT_SONG_COUNT = 3;

/** The inputs of every ending, as typed. */
export interface EndingDraft {
  endRule: EndRule;
  /** Null while the count follows `getDefaultSongCount`. */
  songCountText: string | null;
  durationText: string;
  isExact: boolean;
  hasIntervalTimer: boolean;
  workText: string;
  restText: string;
  intervalCountText: string;
}

export const defaultEndingDraft: EndingDraft = {
  endRule: 'songCount',
  songCountText: null,
  durationText: '10:00',
  isExact: false,
  hasIntervalTimer: false,
  workText: '0:20',
  restText: '0:10',
  intervalCountText: '8',
};

/** A Fixed block plays each of its tracks once. */
export function getDefaultSongCount(
  type: BlockType,
  pickCount: number,
): number {
  return type === 'fixed' && pickCount > 0
    ? clampToRange(pickCount, SONG_COUNT_RANGE)
    : DEFAULT_SONG_COUNT;
}

/** A saved count that equals the default follows the tracks again. */
export function createEndingDraft(block: Block): EndingDraft {
  const draft = { ...defaultEndingDraft, endRule: block.endRule };
  if (block.endRule === 'songCount') {
    const defaultCount = getDefaultSongCount(block.type, block.trackIds.length);
    return block.endValue === defaultCount
      ? draft
      : { ...draft, songCountText: String(block.endValue) };
  }
  if (block.endRule !== 'duration') return draft;

  const { endValue, intervalTimer, isExact } = block;
  return {
    ...draft,
    durationText: formatTimeInput(endValue),
    isExact,
    ...(intervalTimer && {
      hasIntervalTimer: true,
      workText: formatTimeInput(intervalTimer.workSec),
      restText: formatTimeInput(intervalTimer.restSec),
      intervalCountText: String(countIntervals(intervalTimer, endValue)),
    }),
  };
}

function convertDraftToDurationEnding(draft: EndingDraft): Ending {
  if (!draft.hasIntervalTimer) {
    return {
      endRule: 'duration',
      endValue: parseTimeSec(draft.durationText, 'minute') ?? 0,
      isExact: draft.isExact,
      intervalTimer: null,
    };
  }
  const workSec = parseTimeSec(draft.workText, 'second') ?? 0;
  const restSec = parseTimeSec(draft.restText, 'second') ?? 0;
  const intervalCount = parseCount(draft.intervalCountText) ?? 0;
  return {
    endRule: 'duration',
    endValue: intervalCount * (workSec + restSec),
    isExact: true,
    intervalTimer: { workSec, restSec },
  };
}

/** An unreadable input becomes 0, which `validateEnding` refuses. */
export function convertDraftToEnding(
  draft: EndingDraft,
  defaultSongCount: number,
): Ending {
  const { endRule, songCountText } = draft;
  if (endRule === 'duration') return convertDraftToDurationEnding(draft);
  if (endRule !== 'songCount') return { endRule, endValue: null };
  return songCountText === null
    ? { endRule, endValue: defaultSongCount }
    : { endRule, endValue: parseCount(songCountText) ?? 0 };
}
