import { formatCount } from '../../formatting/formatCount';
import { sumPlayedTimes, type PlayedTime } from './playedTime';
import { isAudible } from './playEvents';
import {
  getRoundNumber,
  getSectionId,
  isOvertimeBlock,
  listSectionBlocks,
  listSectionStarts,
} from './runBlocks';
import type { RunBlock, RunRecord } from './runRecord';
import { listVisits, type Visit } from './visits';

/** One block of a repeat group, over its rounds. */
export interface BlockTotal extends PlayedTime {
  block: RunBlock;
  playedRoundCount: number;
}

/** One visit of a block, or consecutive visits within a repeat group. */
export interface SummarySection extends PlayedTime {
  /** The first block of the section. */
  block: RunBlock;
  /** `passed` and `notReached` have no visits. */
  outcome: 'played' | 'passed' | 'notReached';
  visits: Visit[];
  /** Null outside a repeat group. */
  group: { title: string; blockTotals: BlockTotal[] } | null;
}

interface RunSummary extends PlayedTime {
  /** Tracks that made sound, skipped ones included. */
  playedTrackCount: number;
  /** In playing order. */
  sections: SummarySection[];
}

export function countPlayedRounds(visits: readonly Visit[]): number {
  return new Set(visits.map(visit => getRoundNumber(visit.block))).size;
}

/** `8 rounds`, or `5 of 8 rounds` for a part of them. */
function formatGroupTitle(playedCount: number, plannedCount: number): string {
  const plannedText = formatCount(plannedCount, 'round');
  return playedCount > 0 && playedCount < plannedCount
    ? `${playedCount} of ${plannedText}`
    : plannedText;
}

function createSection(
  run: RunRecord,
  block: RunBlock,
  visits: Visit[],
  outcome: SummarySection['outcome'],
): SummarySection {
  const createBlockTotal = (groupBlock: RunBlock): BlockTotal => {
    const blockVisits = visits.filter(
      ({ block }) => block.id === groupBlock.id,
    );
    return {
      block: groupBlock,
      playedRoundCount: countPlayedRounds(blockVisits),
      ...sumPlayedTimes(blockVisits),
    };
  };
  const group = block.round && {
    title: formatGroupTitle(countPlayedRounds(visits), block.round.count),
    blockTotals: listSectionBlocks(run, block).map(createBlockTotal),
  };
  return { block, outcome, visits, group, ...sumPlayedTimes(visits) };
}

function listPlayedSections(run: RunRecord, visits: Visit[]): SummarySection[] {
  const sections: { block: RunBlock; visits: Visit[] }[] = [];
  for (const visit of visits) {
    const groupId = visit.block.round?.groupId;
    const lastSection = sections.at(-1);
    if (groupId !== undefined && lastSection?.block.round?.groupId === groupId)
      lastSection.visits.push(visit);
    else sections.push({ block: visit.block, visits: [visit] });
  }
  return sections.map(section =>
    createSection(run, section.block, section.visits, 'played'),
  );
}

/** Inserts each block or group without a visit where the run first went past it. */
function listSections(run: RunRecord, visits: Visit[]): SummarySection[] {
  const sections = listPlayedSections(run, visits);
  const visitedIds = new Set(visits.map(visit => getSectionId(visit.block)));
  for (const block of listSectionStarts(run)) {
    if (visitedIds.has(getSectionId(block)) || isOvertimeBlock(block)) continue;
    const blockIndex = run.blocks.indexOf(block);
    const nextIndex = sections.findIndex(section =>
      section.visits.some(visit => visit.blockIndex > blockIndex),
    );
    const isPassed = nextIndex !== -1 || blockIndex <= run.currentBlockIndex;
    sections.splice(
      nextIndex === -1 ? sections.length : nextIndex,
      0,
      createSection(run, block, [], isPassed ? 'passed' : 'notReached'),
    );
  }
  return sections;
}

export function summarizeRun(run: RunRecord): RunSummary {
  const visits = listVisits(run);
  return {
    ...sumPlayedTimes(visits),
    playedTrackCount: run.playEvents.filter(isAudible).length,
    sections: listSections(run, visits),
  };
}
