import { z } from 'zod';

import {
  failureReasonSchema,
  playEventSchema,
  runBlockSchema,
} from '../../history/models/runRecord';
import { trackSchema } from '../../library/models/track';
import {
  getArtistIdentity,
  getTrackIdentity,
} from '../../library/models/trackIdentity';
import { cueModeSchema } from '../../sessions/models/session';
import { defineRecordFormat } from '../../storage/recordFormat';
import { timeEntries } from '../models/planning/blockTiming';
import type { PlanTrack } from '../models/planning/planTrack';
import type { RunDraft, RunEntry } from '../models/planning/runDraft';
import {
  drawModes,
  type PlanBlock,
  type RunPlan,
} from '../models/planning/runPlan';
import { updateSchedule } from '../models/planning/schedule';
import { pauseReasons, runStatuses, type RunState } from '../models/runState';
import {
  migrateProgressToVersion2,
  migrateTracksToVersion2,
} from './migrations/activeRunVersion2';

const positionSchema = z.object({
  play: z.object({
    startedAt: z.number().nullable(),
    observedAtMs: z.number(),
    positionSec: z.number(),
    playedSec: z.number(),
    isEstimated: z.boolean(),
  }),
  /** The player held the run and the app was in the background, so the music can have gone on. */
  canPlayUnobserved: z.boolean(),
});

const planBlockSchema = runBlockSchema.and(
  z.object({
    sourceId: z.string(),
    drawMode: z.enum(drawModes),
    estimatedSec: z.number(),
    /** Names the record of the block's tracks, which blocks with the same tracks share. */
    tracksIndex: z.number().int(),
  }),
);

/** The fields of a run that are stored as they are. */
const statusSchema = z.object({
  startedAt: z.number(),
  status: z.enum(runStatuses),
  pauseReason: z.enum(pauseReasons).nullable(),
  failureReason: failureReasonSchema.nullable(),
  unobservedStop: z
    .object({ elapsedSec: z.number(), wasPlaying: z.boolean() })
    .nullable(),
  visit: z.object({
    index: z.number().int(),
    carriedSec: z.number(),
    extraSec: z.number(),
  }),
});

const progressSchema = statusSchema.extend({
  /** A position record applies to the progress record with the same revision. */
  revision: z.number(),
  plan: z.object({
    sessionId: z.string().nullable(),
    sessionName: z.string(),
    replayOfRunId: z.string().nullable(),
    cueMode: cueModeSchema,
    seed: z.number(),
    recentIdentities: z.array(z.array(z.string())),
    toleratedTrackIds: z.array(z.string()),
    blocks: z.array(planBlockSchema),
  }),
  /** The `[trackId, sourceIndex]` of each entry, by block. */
  schedule: z.array(z.array(z.tuple([z.string(), z.number().int()]))),
  cursor: z.object({
    blockIndex: z.number().int(),
    entryIndex: z.number().int(),
    elapsedSec: z.number(),
  }),
  playEvents: z.array(playEventSchema),
  hiddenIdentities: z.array(z.string()),
  unavailableTrackIds: z.array(z.string()),
  position: positionSchema,
});

/** Written once for each distinct list of tracks. */
export const tracksFormat = defineRecordFormat(
  z.array(z.object({ track: trackSchema, startSec: z.number() })).min(1),
  [migrateTracksToVersion2],
);
/** Written when the track, the block or the status changes. */
export const progressFormat = defineRecordFormat(progressSchema, [
  migrateProgressToVersion2,
]);
/** Written every few seconds. */
export const positionFormat = defineRecordFormat(
  positionSchema.extend({ revision: z.number() }),
);

type ProgressRecord = z.infer<typeof progressSchema>;

export type PlanRecord = ProgressRecord['plan'];

/** Blocks that share their `tracks` get the index of the first one as `tracksIndex`. */
export function createPlanRecord(plan: RunPlan): PlanRecord {
  const trackLists = plan.blocks.map(({ tracks }) => tracks);
  return {
    ...plan,
    blocks: plan.blocks.map(({ tracks, ...block }) => ({
      ...block,
      tracksIndex: trackLists.indexOf(tracks),
    })),
  };
}

export const listTracksIndexes = ({ blocks }: PlanRecord): number[] => [
  ...new Set(blocks.map(({ tracksIndex }) => tracksIndex)),
];

export function createProgressRecord(
  run: RunState,
  plan: PlanRecord,
): Omit<ProgressRecord, 'position' | 'revision'> {
  return {
    ...statusSchema.parse(run),
    plan,
    schedule: run.schedule.map(entries =>
      entries.map(({ track, sourceIndex }) => [track.id, sourceIndex]),
    ),
    cursor: run.cursor,
    playEvents: run.playEvents,
    hiddenIdentities: [...run.hiddenIdentities],
    unavailableTrackIds: [...run.unavailableTrackIds],
  };
}

function findPlanTrack(
  { id, tracks }: PlanBlock,
  [trackId, sourceIndex]: [string, number],
): PlanTrack {
  const indexedTrack = tracks[sourceIndex];
  const planTrack =
    indexedTrack?.track.id === trackId
      ? indexedTrack
      : tracks.find(({ track }) => track.id === trackId);
  if (!planTrack)
    throw new Error(`trackId "${trackId}" is not in block "${id}"`);
  return planTrack;
}

function restoreDraft(record: ProgressRecord, blocks: PlanBlock[]): RunDraft {
  const { cursor, playEvents, unavailableTrackIds } = record;
  const draft: RunDraft = {
    plan: { ...record.plan, blocks },
    schedule: blocks.map((block, blockIndex) =>
      (record.schedule[blockIndex] ?? []).map((item, entryIndex): RunEntry => ({
        ...findPlanTrack(block, item),
        blockIndex,
        entryIndex,
        endSec: null,
        key: `${blockIndex}/${entryIndex}`,
      })),
    ),
    cursor,
    playedTracks: playEvents.map(({ blockIndex, track }) => ({
      blockIndex,
      identity: getTrackIdentity(track),
      artistIdentity: getArtistIdentity(track),
    })),
    hiddenIdentities: new Set(record.hiddenIdentities),
    unavailableTrackIds,
  };
  // The end positions follow from the cursor.
  const schedule = draft.schedule.map((entries, blockIndex) =>
    blockIndex < cursor.blockIndex
      ? entries
      : timeEntries(draft, blockIndex, entries).entries,
  );
  return updateSchedule({ ...draft, schedule });
}

export function restoreRun(
  id: string,
  record: ProgressRecord,
  tracksByIndex: ReadonlyMap<number, PlanTrack[]>,
): RunState {
  const blocks = record.plan.blocks.map(
    ({ tracksIndex, ...block }): PlanBlock => {
      const tracks = tracksByIndex.get(tracksIndex) ?? [];
      // A replay ends each block after its recorded tracks. Version 1 stored the original ending.
      return record.plan.replayOfRunId === null
        ? { ...block, tracks }
        : { ...block, tracks, endRule: 'songCount', endValue: tracks.length };
    },
  );
  return {
    ...restoreDraft(record, blocks),
    ...statusSchema.parse(record),
    id,
    playEvents: record.playEvents,
    play: { ...record.position.play, isAdvancing: false },
    queue: null,
    seekCount: 0,
    undoPoint: null,
    isAwaitingConnection: false,
    passedOverBlockIndexes: [],
  };
}
