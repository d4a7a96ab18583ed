import { readRecords } from '../../storage/readRecords';
import type { RecordStorage } from '../../storage/recordStorage';
import { createHistoryEntry } from '../models/historyEntry';
import { runRecordFormat, type RunRecord } from '../models/runRecord';
import { openRunIndex, type RunIndex } from './runIndexRepository';

const KEY_PREFIX = 'runs/';

export function readRun(
  storage: RecordStorage,
  runId: string,
): Promise<RunRecord | null> {
  return storage.readRecord(KEY_PREFIX + runId, runRecordFormat);
}

export function writeRun(
  storage: RecordStorage,
  run: RunRecord,
): Promise<void> {
  return storage.writeRecord(KEY_PREFIX + run.id, runRecordFormat, run);
}

export function removeRun(
  storage: RecordStorage,
  runId: string,
): Promise<void> {
  return storage.removeRecords([KEY_PREFIX + runId]);
}

export async function listRunIds(storage: RecordStorage): Promise<string[]> {
  const keys = await storage.listKeys(KEY_PREFIX);
  return keys.map(key => key.slice(KEY_PREFIX.length));
}

interface RepairedIndex {
  index: RunIndex;
  errorsByRunId: Map<string, unknown>;
}

/**
 * Opens the index and matches it to the run keys, which are the authority.
 * Only a run that the index lacks is read. The caller saves the changes.
 */
export async function openRepairedIndex(
  storage: RecordStorage,
  onUnreadableChunk: (error: unknown) => void,
): Promise<RepairedIndex> {
  const runIds = await listRunIds(storage);
  const index = await openRunIndex(storage, new Set(runIds), onUnreadableChunk);
  const errorsByRunId = new Map<string, unknown>();
  const missingEntries = await readRecords(
    runIds.filter(runId => !index.hasEntry(runId)),
    runId =>
      readRun(storage, runId).then(run => run && createHistoryEntry(run)),
    (runId, error) => errorsByRunId.set(runId, error),
  );
  missingEntries.forEach(index.putEntry);
  return { index, errorsByRunId };
}

/** Writes `runs` and their index into an empty `storage`. */
export async function writeAllRuns(
  storage: RecordStorage,
  runs: readonly RunRecord[],
): Promise<void> {
  const index = await openRunIndex(storage, new Set(), error => {
    throw error;
  });
  for (const run of runs) {
    await writeRun(storage, run);
    index.putEntry(createHistoryEntry(run));
  }
  await index.saveChanges();
}
