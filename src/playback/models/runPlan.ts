import {
  runBlockSchema,
  type PlayEvent,
  type RunBlock,
  type RunRecord,
} from '../../history/models/runRecord';
import type { LibraryLookup } from '../../library/models/track';
import type { Track } from '../../services/musicProvider';
import { getBlockTracks } from '../../sessions/models/blockTracks';
import { estimateBlock } from '../../sessions/models/estimate';
import type { Block, Ending, Session } from '../../sessions/models/session';

/** `shuffled` plays each track once a cycle; `independent` draws with repeats. */
export const drawModes = ['ordered', 'shuffled', 'independent'] as const;

export type PlanBlock = RunBlock & {
  drawMode: (typeof drawModes)[number];
  /** Never empty. */
  tracks: Track[];
  estimatedSec: number;
};

/** A run's own copy of what it plays, so that later edits do not affect it. */
export interface RunPlan {
  sessionId: string | null;
  sessionName: string;
  replayOfRunId: string | null;
  seed: number;
  /** Unplayable tracks that a replay's source run got past. They do not fail the replay. */
  toleratedTrackIds: string[];
  blocks: PlanBlock[];
}

export type { Ending };

function getDrawMode(block: Block): PlanBlock['drawMode'] {
  if (block.type === 'pool')
    return block.allowRepeats ? 'independent' : 'shuffled';
  return block.type === 'playlist' && block.shuffle ? 'shuffled' : 'ordered';
}

/** `session` must be valid. */
export function createSessionPlan(
  session: Session,
  lookup: LibraryLookup,
  seed: number,
): RunPlan {
  return {
    sessionId: session.id,
    sessionName: session.name,
    replayOfRunId: null,
    seed,
    toleratedTrackIds: [],
    blocks: session.blocks.map(block => ({
      ...runBlockSchema.parse({ ...block, round: null }),
      drawMode: getDrawMode(block),
      tracks: getBlockTracks(block, lookup),
      estimatedSec: estimateBlock(block, lookup).durationSec,
    })),
  };
}

/** One ordered block for each block of `source` in which a song was recorded. */
export function createReplayPlan(
  source: RunRecord,
  lookup: LibraryLookup,
): RunPlan {
  // After a restore on another phone, the library knows the song by another id.
  const resolveTrack = ({ track }: PlayEvent): Track =>
    lookup.getTrack(track.id) ?? track;
  const lastPlayedIndex = source.playEvents
    .map(({ unavailable }) => unavailable)
    .lastIndexOf(false);
  const blocks = source.blocks.map((block, blockIndex): PlanBlock => {
    const tracks = source.playEvents
      .filter(playEvent => playEvent.blockIndex === blockIndex)
      .map(resolveTrack);
    const estimatedSec = tracks.reduce(
      (sum, track) => sum + track.durationSec,
      0,
    );
    return { ...block, drawMode: 'ordered', tracks, estimatedSec };
  });
  return {
    sessionId: source.sessionId,
    sessionName: source.sessionName,
    replayOfRunId: source.id,
    seed: 0,
    toleratedTrackIds: source.playEvents
      .filter(
        ({ unavailable }, index) => unavailable && index < lastPlayedIndex,
      )
      .map(playEvent => resolveTrack(playEvent).id),
    blocks: blocks.filter(block => block.tracks.length > 0),
  };
}

export function getPlanBlock(plan: RunPlan, blockIndex: number): PlanBlock {
  const block = plan.blocks[blockIndex];
  if (!block) {
    throw new RangeError(
      `blockIndex must be below ${plan.blocks.length}, received ${blockIndex}`,
    );
  }
  return block;
}

/** The ending that applies. A replay keeps a block's `endRule` for display only. */
export function getEnding(plan: RunPlan, blockIndex: number): Ending {
  const block = getPlanBlock(plan, blockIndex);
  return plan.replayOfRunId === null
    ? block
    : { endRule: 'songCount', endValue: block.tracks.length };
}
