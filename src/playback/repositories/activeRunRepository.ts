import { z } from 'zod';

import {
  migratePlayEventToVersion2,
  migrateRunBlockToVersion2,
} from '../../history/models/migrations/runVersion2';
import {
  failureReasonSchema,
  playEventSchema,
  runBlockSchema,
} from '../../history/models/runRecord';
import { trackSchema } from '../../library/models/track';
import type { Track } from '../../services/musicProvider';
import { createTaskQueue } from '../../utils/taskQueue';
import {
  defineRecordFormat,
  type RecordFormat,
} from '../../storage/recordFormat';
import type { RecordStorage } from '../../storage/recordStorage';
import { drawModes, getPlanBlock, type PlanBlock } from '../models/runPlan';
import {
  createSongState,
  isRunActive,
  type RunState,
} from '../models/runState';

const KEY_PREFIX = 'activeRun/';
const PROGRESS_KEY_SUFFIX = '/progress';

const progressSchema = z.object({
  startedAt: z.number(),
  status: z.enum(['paused', 'ended', 'failed']),
  failureReason: failureReasonSchema.nullable(),
  plan: z.object({
    sessionId: z.string().nullable(),
    sessionName: z.string(),
    replayOfRunId: z.string().nullable(),
    seed: z.number(),
    toleratedTrackIds: z.array(z.string()),
    blocks: z.array(
      runBlockSchema.and(
        z.object({ drawMode: z.enum(drawModes), estimatedSec: z.number() }),
      ),
    ),
  }),
  cursor: z.object({
    blockIndex: z.number().int(),
    trackIds: z.array(z.string()),
    cycleStartIndex: z.number().int(),
    songIndex: z.number().int(),
    elapsedSec: z.number(),
  }),
  song: z.object({
    startedAt: z.number().nullable(),
    observedAtMs: z.number(),
    positionSec: z.number(),
    playedSec: z.number(),
  }),
  playEvents: z.array(playEventSchema),
  unavailableTrackIds: z.array(z.string()),
  loadCount: z.number().int(),
});
const progressFormat = defineRecordFormat(progressSchema, [
  data => {
    const progress = z
      .looseObject({
        plan: z.looseObject({ blocks: z.array(z.unknown()) }),
        playEvents: z.array(z.unknown()),
      })
      .parse(data);
    return {
      ...progress,
      plan: {
        ...progress.plan,
        blocks: progress.plan.blocks.map(migrateRunBlockToVersion2),
      },
      playEvents: progress.playEvents.map(migratePlayEventToVersion2),
    };
  },
]);
const tracksFormat = defineRecordFormat(z.array(trackSchema).min(1));

/** Holds each run from its start until History has it. Operations run in call order. */
interface ActiveRunRepository {
  listRunIds(): Promise<string[]>;
  /** An unfinished run comes back paused, with `pauseReason` `terminated`. */
  readRun(runId: string): Promise<RunState>;
  /** Writes the plan's tracks on the first call for a run, and its progress on every call. */
  saveRun(run: RunState): Promise<void>;
  removeRun(runId: string): Promise<void>;
}

function toProgressRecord(run: RunState): z.infer<typeof progressSchema> {
  const { order, ...cursor } = run.cursor;
  const { startedAt, observedAtMs, positionSec, playedSec } = run.song;
  return {
    startedAt: run.startedAt,
    status:
      run.status === 'ended' || run.status === 'failed' ? run.status : 'paused',
    failureReason: run.failureReason,
    plan: {
      ...run.plan,
      blocks: run.plan.blocks.map(({ tracks, ...block }) => block),
    },
    cursor: { ...cursor, trackIds: order.map(({ id }) => id) },
    song: { startedAt, observedAtMs, positionSec, playedSec },
    playEvents: run.playEvents,
    unavailableTrackIds: [...run.unavailableTrackIds],
    loadCount: run.loadCount,
  };
}

function resolveTracks(trackIds: string[], block: PlanBlock): Track[] {
  const tracksById = new Map(block.tracks.map(track => [track.id, track]));
  return trackIds.map(trackId => {
    const track = tracksById.get(trackId);
    if (!track)
      throw new Error(`trackId "${trackId}" is not in block "${block.id}"`);
    return track;
  });
}

export function createActiveRunRepository(
  storage: RecordStorage,
): ActiveRunRepository {
  const enqueue = createTaskQueue();
  const runIdsWithStoredTracks = new Set<string>();
  const getProgressKey = (runId: string): string =>
    `${KEY_PREFIX}${runId}${PROGRESS_KEY_SUFFIX}`;
  // A plan can hold megabytes of tracks, so each block's are a record that is written once.
  const getTracksKey = (runId: string, blockIndex: number): string =>
    `${KEY_PREFIX}${runId}/tracks/${blockIndex}`;

  async function readRequiredRecord<Data>(
    key: string,
    format: RecordFormat<Data>,
  ): Promise<Data> {
    const data = await storage.readRecord(key, format);
    if (data === null) throw new Error(`Record "${key}" does not exist`);
    return data;
  }

  async function readRun(runId: string): Promise<RunState> {
    const record = await readRequiredRecord(
      getProgressKey(runId),
      progressFormat,
    );
    const blocks: PlanBlock[] = [];
    for (const [blockIndex, block] of record.plan.blocks.entries()) {
      blocks.push({
        ...block,
        tracks: await readRequiredRecord(
          getTracksKey(runId, blockIndex),
          tracksFormat,
        ),
      });
    }
    runIdsWithStoredTracks.add(runId);
    const plan = { ...record.plan, blocks };
    const { trackIds, ...cursor } = record.cursor;
    const run: RunState = {
      ...record,
      id: runId,
      plan,
      cursor: {
        ...cursor,
        order: resolveTracks(trackIds, getPlanBlock(plan, cursor.blockIndex)),
      },
      song: { ...createSongState(record.song.observedAtMs), ...record.song },
      pauseReason: null,
      queue: null,
    };
    return isRunActive(run) ? { ...run, pauseReason: 'terminated' } : run;
  }

  async function saveRun(run: RunState): Promise<void> {
    if (!runIdsWithStoredTracks.has(run.id)) {
      for (const [blockIndex, { tracks }] of run.plan.blocks.entries()) {
        await storage.writeRecord(
          getTracksKey(run.id, blockIndex),
          tracksFormat,
          tracks,
        );
      }
      runIdsWithStoredTracks.add(run.id);
    }
    await storage.writeRecord(
      getProgressKey(run.id),
      progressFormat,
      toProgressRecord(run),
    );
  }

  async function removeRun(runId: string): Promise<void> {
    // The progress goes first, so that an interrupted removal leaves no run without its tracks.
    await storage.removeRecords([getProgressKey(runId)]);
    runIdsWithStoredTracks.delete(runId);
    const remainingRunIds = await listRunIds();
    const keys = await storage.listKeys(KEY_PREFIX);
    await storage.removeRecords(
      keys.filter(
        key =>
          !remainingRunIds.some(id => key.startsWith(`${KEY_PREFIX}${id}/`)),
      ),
    );
  }

  async function listRunIds(): Promise<string[]> {
    const keys = await storage.listKeys(KEY_PREFIX);
    return keys
      .filter(key => key.endsWith(PROGRESS_KEY_SUFFIX))
      .map(key => key.slice(KEY_PREFIX.length, -PROGRESS_KEY_SUFFIX.length));
  }

  return {
    listRunIds: () => enqueue(listRunIds),
    readRun: runId => enqueue(() => readRun(runId)),
    saveRun: run => enqueue(() => saveRun(run)),
    removeRun: runId => enqueue(() => removeRun(runId)),
  };
}
