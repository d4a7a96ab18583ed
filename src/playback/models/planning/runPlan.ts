import { OVERTIME_BLOCK_ID } from '../../../history/models/runBlocks';
import {
  runBlockSchema,
  type RunBlock,
  type RunRecord,
} from '../../../history/models/runRecord';
import type { LibraryLookup } from '../../../library/models/track';
import { getTrackIdentity } from '../../../library/models/trackIdentity';
import type { Track } from '../../../services/musicProvider';
import { getBlockTracks } from '../../../sessions/models/blockTracks';
import { estimateBlock } from '../../../sessions/models/estimate';
import { expandBlocks } from '../../../sessions/models/rounds';
import type { Block, CueMode, Session } from '../../../sessions/models/session';
import {
  getTrackStartSec,
  resolveStartSettings,
} from '../../../sessions/models/trackStart';
import type { SlicedTask } from '../../../utils/timeSlices';
import {
  createPlanTracks,
  getPlanTrackLengthSec,
  restorePlanTracks,
  type PlanTrack,
} from './planTrack';

/** How many earlier runs a draw avoids. */
export const RECENT_RUN_COUNT = 3;

/**
 * `fixed` and `ordered` play in order, and only `ordered` leaves out hidden
 * tracks. `shuffled` plays each track once a cycle. `independent` repeats.
 */
export const drawModes = [
  'fixed',
  'ordered',
  'shuffled',
  'independent',
] as const;

interface TrackSource {
  /** Blocks with the same `sourceId` continue one sequence: rounds, and blocks on one ordered playlist. */
  sourceId: string;
  drawMode: (typeof drawModes)[number];
  /** Never empty. Blocks with equal tracks share one array. */
  tracks: PlanTrack[];
  estimatedSec: number;
}

export type PlanBlock = RunBlock & TrackSource;

/** A run's own copy of what it plays, so that later edits do not affect it. */
export interface RunPlan {
  sessionId: string | null;
  sessionName: string;
  replayOfRunId: string | null;
  cueMode: CueMode;
  seed: number;
  /** The identities of the tracks of each recent run, newest run first. */
  recentIdentities: string[][];
  /** Unplayable tracks that a replay's source run got past. They do not fail the replay. */
  toleratedTrackIds: string[];
  /** In playing order, with groups expanded. */
  blocks: PlanBlock[];
}

function getDrawMode({
  type,
  allowRepeats,
  shuffle,
}: Block): TrackSource['drawMode'] {
  if (type === 'fixed') return 'fixed';
  if (type === 'pool') return allowRepeats ? 'independent' : 'shuffled';
  return shuffle ? 'shuffled' : 'ordered';
}

/** Equal for blocks whose `tracks` are equal. */
function getTrackListKey(block: Block): string {
  const { playlistId, skipsIntros, startSecByTrackId, trackIds, type } = block;
  const source = type === 'playlist' ? playlistId : trackIds;
  return JSON.stringify([type, source, skipsIntros, startSecByTrackId]);
}

function* createPlanBlock(
  block: Block,
  lookup: LibraryLookup,
  tracksByKey: Map<string, PlanTrack[]>,
): SlicedTask<PlanBlock> {
  const drawMode = getDrawMode(block);
  const startSettings = resolveStartSettings(block, lookup);
  const key = getTrackListKey(block);
  const tracks =
    tracksByKey.get(key) ??
    (yield* createPlanTracks(getBlockTracks(block, lookup), track =>
      getTrackStartSec(startSettings, track),
    ));
  tracksByKey.set(key, tracks);
  return {
    ...runBlockSchema.parse({ ...block, round: null }),
    sourceId:
      drawMode === 'ordered' ? `playlist/${block.playlistId}` : block.id,
    drawMode,
    tracks,
    estimatedSec: estimateBlock(block, lookup).durationSec,
  };
}

function createOvertimeBlock({
  sourceId,
  drawMode,
  tracks,
  effort,
}: PlanBlock): PlanBlock {
  return {
    id: OVERTIME_BLOCK_ID,
    name: 'Overtime',
    effort,
    round: null,
    endRule: 'manual',
    endValue: null,
    sourceId,
    drawMode,
    tracks,
    estimatedSec: 0,
  };
}

/** `session` must be valid. `recentRuns` has the newest first. */
export function* createSessionPlan(
  session: Session,
  lookup: LibraryLookup,
  seed: number,
  recentRuns: readonly Pick<RunRecord, 'playEvents'>[] = [],
): SlicedTask<RunPlan> {
  const tracksByKey = new Map<string, PlanTrack[]>();
  const planBlocksById = new Map<string, PlanBlock>();
  const blocks: PlanBlock[] = [];
  for (const block of expandBlocks(session)) {
    const planBlock =
      planBlocksById.get(block.id) ??
      (yield* createPlanBlock(block, lookup, tracksByKey));
    planBlocksById.set(block.id, planBlock);
    blocks.push({ ...planBlock, round: block.round });
    yield;
  }
  const lastBlock = blocks.at(-1);
  if (session.continuesAfterEnd && lastBlock)
    blocks.push(createOvertimeBlock(lastBlock));

  return {
    sessionId: session.id,
    sessionName: session.name,
    replayOfRunId: null,
    cueMode: session.cueMode,
    seed,
    recentIdentities: recentRuns.map(({ playEvents }) =>
      playEvents
        .filter(({ unavailable }) => !unavailable)
        .map(({ track }) => getTrackIdentity(track)),
    ),
    toleratedTrackIds: [],
    blocks,
  };
}

/** One Song Count block for each visit of `source`. `resolveTrack` finds a recorded track in today's library. */
export function createReplayPlan(
  source: RunRecord,
  resolveTrack: (track: Track) => Track,
): RunPlan {
  const playEvents = source.playEvents.map(event => ({
    ...event,
    track: resolveTrack(event.track),
  }));
  const lastPlayedIndex = playEvents.findLastIndex(
    ({ unavailable }) => !unavailable,
  );
  const blockIndexesByVisit = new Map(
    playEvents.map(event => [event.visitIndex, event.blockIndex]),
  );

  const blocks = [...blockIndexesByVisit].flatMap(
    ([visitIndex, blockIndex]): PlanBlock[] => {
      const block = source.blocks[blockIndex];
      if (!block) return [];
      const { id, name, effort, round } = block;
      const tracks = restorePlanTracks(
        playEvents.filter(event => event.visitIndex === visitIndex),
      );
      return [
        {
          id,
          name,
          effort,
          round,
          endRule: 'songCount',
          endValue: tracks.length,
          sourceId: `visit/${visitIndex}`,
          drawMode: 'fixed',
          tracks,
          estimatedSec: tracks.reduce(
            (sum, track) => sum + getPlanTrackLengthSec(track),
            0,
          ),
        },
      ];
    },
  );
  return {
    sessionId: source.sessionId,
    sessionName: source.sessionName,
    replayOfRunId: source.id,
    cueMode: 'off',
    seed: 0,
    recentIdentities: [],
    toleratedTrackIds: playEvents
      .filter(
        ({ unavailable }, index) => unavailable && index < lastPlayedIndex,
      )
      .map(({ track }) => track.id),
    blocks,
  };
}

export function getPlanBlock(plan: RunPlan, blockIndex: number): PlanBlock {
  const block = plan.blocks[blockIndex];
  if (!block)
    throw new RangeError(
      `blockIndex must be below ${plan.blocks.length}, received ${blockIndex}`,
    );
  return block;
}

export function isRandomBlock({ drawMode }: PlanBlock): boolean {
  return drawMode === 'shuffled' || drawMode === 'independent';
}
