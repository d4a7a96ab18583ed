import type { RecordFormat } from '../../storage/recordFormat';
import type { RecordStorage } from '../../storage/recordStorage';
import { createTaskQueue } from '../../utils/taskQueue';
import {
  restorePlanTracks,
  type PlanTrack,
} from '../models/planning/planTrack';
import { getPlanBlock } from '../models/planning/runPlan';
import { hasStructureChanged } from '../models/runChanges';
import type { RunState } from '../models/runState';
import {
  createPlanRecord,
  createProgressRecord,
  listTracksIndexes,
  positionFormat,
  progressFormat,
  restoreRun,
  tracksFormat,
  type PlanRecord,
} from './activeRunRecords';

const KEY_PREFIX = 'activeRun/';
const PROGRESS_KEY_SUFFIX = '/progress';

export interface StoredRun {
  run: RunState;
  /** The player held the run and the app was in the background, so the music can have gone on. */
  canPlayUnobserved: boolean;
}

interface SavedProgress {
  /** Null until this launch has written the run's progress. */
  run: RunState | null;
  revision: number;
  plan: PlanRecord;
}

/** Holds each run from its start until History has it. Operations run in call order. */
interface ActiveRunRepository {
  listRunIds(): Promise<string[]>;
  readRun(runId: string): Promise<StoredRun>;
  /** Writes only the records that differ from the last call's. */
  saveRun(storedRun: StoredRun): Promise<void>;
  removeRun(runId: string): Promise<void>;
}

const getProgressKey = (runId: string): string =>
  `${KEY_PREFIX}${runId}${PROGRESS_KEY_SUFFIX}`;
const getPositionKey = (runId: string): string =>
  `${KEY_PREFIX}${runId}/position`;
const getTracksKey = (runId: string, tracksIndex: number): string =>
  `${KEY_PREFIX}${runId}/tracks/${tracksIndex}`;

export function createActiveRunRepository(
  storage: RecordStorage,
): ActiveRunRepository {
  const enqueueTask = createTaskQueue();
  /** The stored progress of each run whose tracks are stored. */
  const progressByRunId = new Map<string, SavedProgress>();

  async function readRequiredRecord<Data>(
    key: string,
    format: RecordFormat<Data>,
  ): Promise<Data> {
    const data = await storage.readRecord(key, format);
    if (data === null) throw new Error(`Record "${key}" does not exist`);
    return data;
  }

  async function readRun(runId: string): Promise<StoredRun> {
    const progress = await readRequiredRecord(
      getProgressKey(runId),
      progressFormat,
    );
    // The progress has a position of its own, which is only some minutes older.
    const latestPosition = await storage
      .readRecord(getPositionKey(runId), positionFormat)
      .catch(() => null);
    const position =
      latestPosition?.revision === progress.revision
        ? latestPosition
        : progress.position;
    const tracksByIndex = new Map<number, PlanTrack[]>();
    for (const index of listTracksIndexes(progress.plan))
      tracksByIndex.set(
        index,
        restorePlanTracks(
          await readRequiredRecord(getTracksKey(runId, index), tracksFormat),
        ),
      );

    const run = restoreRun(runId, { ...progress, position }, tracksByIndex);
    progressByRunId.set(runId, {
      run: null,
      revision: progress.revision,
      plan: progress.plan,
    });
    return { run, canPlayUnobserved: position.canPlayUnobserved };
  }

  async function writeTracks({ id, plan }: RunState): Promise<SavedProgress> {
    const planRecord = createPlanRecord(plan);
    for (const index of listTracksIndexes(planRecord)) {
      const items = getPlanBlock(plan, index).tracks.map(
        ({ track, startSec }) => ({ track, startSec }),
      );
      await storage.writeRecord(getTracksKey(id, index), tracksFormat, items);
    }
    const saved = { run: null, revision: 0, plan: planRecord };
    progressByRunId.set(id, saved);
    return saved;
  }

  async function saveRun({ run, canPlayUnobserved }: StoredRun): Promise<void> {
    const {
      run: savedRun,
      revision,
      plan,
    } = progressByRunId.get(run.id) ?? (await writeTracks(run));
    const position = { play: run.play, canPlayUnobserved };
    if (savedRun && !hasStructureChanged(savedRun, run))
      return storage.writeRecord(getPositionKey(run.id), positionFormat, {
        ...position,
        revision,
      });

    await storage.writeRecord(getProgressKey(run.id), progressFormat, {
      ...createProgressRecord(run, plan),
      position,
      revision: revision + 1,
    });
    progressByRunId.set(run.id, { run, revision: revision + 1, plan });
  }

  async function removeRun(runId: string): Promise<void> {
    // The progress goes first, so that an interrupted removal leaves no run without its tracks.
    await storage.removeRecords([getProgressKey(runId)]);
    progressByRunId.delete(runId);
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
    listRunIds: () => enqueueTask(listRunIds),
    readRun: runId => enqueueTask(() => readRun(runId)),
    saveRun: storedRun => enqueueTask(() => saveRun(storedRun)),
    removeRun: runId => enqueueTask(() => removeRun(runId)),
  };
}
