import { MAX_PICKED_TRACK_COUNT } from '../../constants/limits';
import { formatDate } from '../../formatting/formatDate';
import type { DateConventions } from '../../services/locale';
import type { Track } from '../../services/musicProvider';
import { getTrackLengthSec } from '../../services/trackLength';
import {
  clampToRange,
  MAX_BLOCK_COUNT,
  SONG_COUNT_RANGE,
} from '../../sessions/models/limits';
import { shortenName } from '../../sessions/models/names';
import {
  endingSchema,
  type Block,
  type Ending,
  type RepeatGroup,
} from '../../sessions/models/session';
import type { SessionContent } from '../../sessions/models/sessionContent';
import { isAudible } from './playEvents';
import {
  getRoundNumber,
  isOvertimeBlock,
  listSectionBlocks,
  listSectionStarts,
} from './runBlocks';
import type { PlayEvent, RunBlock, RunRecord } from './runRecord';
import { countPlayedRounds } from './runSummary';
import { listVisits, type Visit } from './visits';

const TRACK_END_TOLERANCE_SEC = 2;

interface ConversionContext {
  conventions: DateConventions;
  createId(): string;
  /** The library's current version of a recorded `track`. */
  findLibraryTrack(track: Track): Track | undefined;
}

/** A block of the session, with what played in it over all its rounds. */
interface SourceBlock {
  block: RunBlock;
  visits: Visit[];
  events: PlayEvent[];
}

/**
 * Going back records one play as two events: Undo continues the track at the
 * position that was left, and a new visit starts an unfinished track again.
 */
function isSamePlay(previous: PlayEvent, event: PlayEvent): boolean {
  const leftAtSec = previous.startSec + previous.playedSec;
  return (
    event.track.id === previous.track.id &&
    event.blockIndex === previous.blockIndex &&
    leftAtSec < getTrackLengthSec(previous.track) - TRACK_END_TOLERANCE_SEC
  );
}

/** The events of `visits` that made sound and were not skipped. */
function listKeptEvents(visits: readonly Visit[]): PlayEvent[] {
  const events: PlayEvent[] = [];
  for (const { event } of visits.flatMap(visit => visit.plays)) {
    const previous = events.at(-1);
    if (previous && isSamePlay(previous, event)) {
      events[events.length - 1] = {
        ...previous,
        playedSec: previous.playedSec + event.playedSec,
        skipped: event.skipped,
      };
    } else events.push(event);
  }
  return events.filter(event => isAudible(event) && !event.skipped);
}

/** Gives each event the library's current track, and leaves out those that cannot play. */
function resolveEvents(
  events: readonly PlayEvent[],
  findLibraryTrack: ConversionContext['findLibraryTrack'],
): PlayEvent[] {
  return events.flatMap(event => {
    const track = findLibraryTrack(event.track);
    return track?.playable ? [{ ...event, track }] : [];
  });
}

/** Keeps the block's ending, unless the tracks would then repeat to fill it. */
function chooseEnding({ block, events, visits }: SourceBlock): Ending {
  const roundCount = countPlayedRounds(visits);
  const musicSec = events.reduce(
    (sum, event) => sum + getTrackLengthSec(event.track) - event.startSec,
    0,
  );
  const countsTracks =
    block.endRule === 'songCount' ||
    (block.endRule === 'duration' &&
      !block.isExact &&
      musicSec < block.endValue * roundCount);
  if (!countsTracks) return endingSchema.parse(block);
  const trackCount = Math.ceil(events.length / roundCount);
  return {
    endRule: 'songCount',
    endValue: clampToRange(trackCount, SONG_COUNT_RANGE),
  };
}

/** `overtimeEvents` follow the block's own tracks, and do not affect its ending. */
function createFixedBlock(
  id: string,
  source: SourceBlock,
  overtimeEvents: readonly PlayEvent[],
): Block {
  const events = [...source.events, ...overtimeEvents].slice(
    0,
    MAX_PICKED_TRACK_COUNT,
  );
  // A block has one start position for each track, so the first play decides.
  const startsSec = new Map(
    [...events].reverse().map(event => [event.track.id, event.startSec]),
  );
  return {
    id,
    name: source.block.name,
    type: 'fixed',
    effort: source.block.effort,
    shuffle: false,
    allowRepeats: false,
    playlistId: null,
    trackIds: events.map(event => event.track.id),
    skipsIntros: false,
    startSecByTrackId: Object.fromEntries(
      [...startsSec]
        .map(([trackId, startSec]) => [trackId, Math.floor(startSec)] as const)
        .filter(([, startSec]) => startSec > 0),
    ),
    ...chooseEnding(source),
  };
}

/** The rounds that played, or null if there was only one. */
function describeRounds(
  sources: readonly SourceBlock[],
): Pick<RepeatGroup, 'roundCount' | 'skipsLastBlock'> | null {
  const visits = sources.flatMap(source => source.visits);
  const roundCount = countPlayedRounds(visits);
  if (roundCount < 2) return null;
  const lastRoundNumber = Math.max(
    ...visits.map(visit => getRoundNumber(visit.block)),
  );
  const isLastRoundComplete = sources.every(source =>
    source.visits.some(
      ({ block }) => getRoundNumber(block) === lastRoundNumber,
    ),
  );
  return { roundCount, skipsLastBlock: !isLastRoundComplete };
}

/** `Tuesday Tempo, 5 Jan`. Shortens the session's name to keep the date. */
function createName(run: RunRecord, conventions: DateConventions): string {
  const date = formatDate(run.startedAt, 'day', conventions);
  return shortenName(run.sessionName, `, ${date}`);
}

export function countKeptTracks(run: RunRecord): number {
  return listKeptEvents(listVisits(run)).length;
}

/** The blocks that the run entered, and in which it kept no track. */
export function countSkippedBlocks(run: RunRecord): number {
  const visits = listVisits(run).filter(({ block }) => !isOvertimeBlock(block));
  const isSkipped = (blockId: string): boolean =>
    listKeptEvents(visits.filter(({ block }) => block.id === blockId))
      .length === 0;
  return [...new Set(visits.map(({ block }) => block.id))].filter(isSkipped)
    .length;
}

/**
 * Fixed blocks of the tracks that played and were not skipped, or null if the
 * library can play none of them. Rounds become a repeat group again, and
 * Overtime becomes `continuesAfterEnd`, which keeps the result within the
 * limits of the session that ran.
 */
export function createSessionContent(
  run: RunRecord,
  { conventions, createId, findLibraryTrack }: ConversionContext,
): SessionContent | null {
  const allVisits = listVisits(run);
  const selectEvents = (visits: readonly Visit[]): PlayEvent[] =>
    resolveEvents(listKeptEvents(visits), findLibraryTrack);
  const plannedVisits = allVisits.filter(
    ({ block }) => !isOvertimeBlock(block),
  );
  // Without another block to continue, Overtime stays an ordinary block.
  const blockVisits =
    selectEvents(plannedVisits).length > 0 ? plannedVisits : allVisits;
  const overtimeVisits = allVisits.filter(
    visit => !blockVisits.includes(visit),
  );
  const createSource = (block: RunBlock): SourceBlock => {
    const visits = blockVisits.filter(visit => visit.block.id === block.id);
    return { block, visits, events: selectEvents(visits) };
  };
  const sections = listSectionStarts(run)
    .map(start =>
      listSectionBlocks(run, start)
        .map(createSource)
        .filter(source => source.events.length > 0),
    )
    .filter(sources => sources.length > 0);
  const lastSource = sections.at(-1)?.at(-1);
  if (!lastSource) return null;

  const overtimeEvents = selectEvents(overtimeVisits);
  const blocks: Block[] = [];
  const repeatGroups: RepeatGroup[] = [];
  for (const sources of sections) {
    if (blocks.length + sources.length > MAX_BLOCK_COUNT) break;
    const sectionBlocks = sources.map(source =>
      createFixedBlock(
        createId(),
        source,
        source === lastSource ? overtimeEvents : [],
      ),
    );
    const blockIds = sectionBlocks.map(block => block.id);
    const rounds = describeRounds(sources);
    blocks.push(...sectionBlocks);
    if (rounds) repeatGroups.push({ id: createId(), blockIds, ...rounds });
  }
  return {
    name: createName(run, conventions),
    blocks,
    repeatGroups,
    continuesAfterEnd: overtimeVisits.length > 0,
  };
}
