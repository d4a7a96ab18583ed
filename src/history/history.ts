import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ModuleDependencies } from '../moduleDependencies';
import { getErrorMessage } from '../utils/getErrorMessage';
import { createTaskQueue } from '../utils/taskQueue';
import {
  readRecords,
  type UnreadableRecordHandler,
} from '../storage/readRecords';
import { createRevocableStorage } from '../storage/revocableStorage';
import {
  createHistoryEntry,
  insertEntry,
  sortNewestFirst,
  type HistoryEntry,
} from './models/historyEntry';
import type { RunRecord } from './models/runRecord';
import type { RunIndex } from './repositories/runIndexRepository';
import {
  listRunIds,
  openRepairedIndex,
  readRun,
} from './repositories/runRepository';
import { createRunWriter } from './repositories/runWriter';

interface HistoryState {
  status: 'loading' | 'loaded' | 'failed';
  /** Newest first. Until `status` is `loaded`, only the runs saved since `load`. */
  entries: HistoryEntry[];
  /** Runs whose last read failed. Such a run has an entry only if the index still has it. */
  unreadableRunIds: string[];
}

export interface History {
  store: StoreApi<HistoryState>;
  /** Discards the state and starts reading the index, without waiting for it. */
  load(): Promise<void>;
  start(): void;
  stop(): void;
  /** Resolves once the index is read and every change so far is written. */
  waitForIndex(): Promise<void>;
  /** Reads the index again after a failure, and keeps the unsaved runs. */
  retryLoad(): void;
  /**
   * Idempotent by id. `getRun` and the store have the run at once. Resolves to
   * false, after reporting the error, if the record could not be written. The
   * write is then repeated until it succeeds.
   */
  saveRun(run: RunRecord): Promise<boolean>;
  /** Resolves to null for an unknown id. Rejects if the record is unreadable. */
  getRun(runId: string): Promise<RunRecord | null>;
  /** Reads the run once after each `load`, which brings its state in the store up to date. */
  verifyRun(runId: string): void;
  /** Resolves to false, after reporting the error, if the run was not deleted. */
  deleteRun(runId: string): Promise<boolean>;
  /** The newest `runCount` runs, newest first, without the unreadable ones. Never rejects. */
  readRecentRuns(runCount: number): Promise<RunRecord[]>;
  /** Oldest first. An unreadable record goes to `onUnreadable`, and otherwise rejects. */
  readAllRuns(onUnreadable?: UnreadableRecordHandler): Promise<RunRecord[]>;
}

const initialState: HistoryState = {
  status: 'loading',
  entries: [],
  unreadableRunIds: [],
};

export function createHistory({
  services,
  storage,
  logEvent,
  reportError,
}: ModuleDependencies): History {
  const store = createStore(() => initialState);
  const writer = createRunWriter({ services, storage }, run =>
    updateIndex(runIndex => runIndex.putEntry(createHistoryEntry(run))),
  );
  const { unsavedRuns } = writer;
  const verifiedRunIds = new Set<string>();
  const enqueueIndexTask = createTaskQueue();
  let currentStorage = createRevocableStorage(storage);
  let index: RunIndex | null = null;

  // The next load repairs the index from the records, so users are not told.
  const logIndexError = (error: unknown): void =>
    logEvent('error', 'The History index needs repair', {
      error: getErrorMessage(error),
    });

  /** Queues `task`, and drops it if a later `load` replaces the data first. */
  function enqueueUnlessReplaced(task: () => Promise<void>): Promise<void> {
    const taskStorage = currentStorage;
    return enqueueIndexTask(async () => {
      if (!taskStorage.isRevoked()) await task();
    });
  }

  function publishIndex(
    entries: HistoryEntry[],
    unreadableRunIds: string[],
  ): void {
    const sortedEntries = sortNewestFirst(entries);
    store.setState(state => ({
      status: 'loaded',
      entries: state.entries.reduceRight(insertEntry, sortedEntries),
      unreadableRunIds,
    }));
  }

  async function loadIndex(): Promise<void> {
    const indexStorage = currentStorage;
    try {
      const repaired = await openRepairedIndex(indexStorage, logIndexError);
      if (indexStorage.isRevoked()) return;
      const { errorsByRunId } = repaired;
      index = repaired.index;
      publishIndex(index.getEntries(), [...errorsByRunId.keys()]);
      // While reads fail, a stored chunk may be intact, so it is not replaced.
      if (errorsByRunId.size === 0) {
        await index.saveChanges().catch(logIndexError);
      } else {
        const [firstError] = errorsByRunId.values();
        reportError('Some of your past runs couldn’t be read.', firstError);
      }
    } catch (error) {
      if (indexStorage.isRevoked()) return;
      store.setState({ status: 'failed' });
      reportError('Your history couldn’t be loaded.', error);
    }
  }

  function updateIndex(change: (index: RunIndex) => void): void {
    void enqueueUnlessReplaced(async () => {
      if (index === null) return;
      change(index);
      await index.saveChanges().catch(logIndexError);
    });
  }

  const waitForIndex = (): Promise<void> =>
    enqueueIndexTask(() => Promise.resolve());

  function setIsUnreadable(runId: string, isUnreadable: boolean): void {
    const { unreadableRunIds } = store.getState();
    if (unreadableRunIds.includes(runId) === isUnreadable) return;
    store.setState({
      unreadableRunIds: isUnreadable
        ? [...unreadableRunIds, runId]
        : unreadableRunIds.filter(id => id !== runId),
    });
  }

  async function getRun(runId: string): Promise<RunRecord | null> {
    try {
      const run = unsavedRuns.get(runId) ?? (await readRun(storage, runId));
      if (index?.hasEntry(runId)) setIsUnreadable(runId, false);
      return run;
    } catch (error) {
      setIsUnreadable(runId, true);
      throw error;
    }
  }

  /** After a termination between the writes of a record and its index, `isStarred` can differ. */
  function repairEntry(run: RunRecord | null): void {
    if (!run || unsavedRuns.has(run.id)) return;
    const { entries } = store.getState();
    const listedEntry = entries.find(({ id }) => id === run.id);
    if (!listedEntry || listedEntry.isStarred === run.isStarred) return;
    const entry = createHistoryEntry(run);
    store.setState({ entries: insertEntry(entries, entry) });
    updateIndex(runIndex => runIndex.putEntry(entry));
  }

  function verifyRun(runId: string): void {
    if (verifiedRunIds.has(runId)) return;
    verifiedRunIds.add(runId);
    getRun(runId).then(repairEntry, (error: unknown) =>
      logEvent('error', 'A run couldn’t be read', {
        runId,
        error: getErrorMessage(error),
      }),
    );
  }

  return {
    store,
    waitForIndex,
    getRun,
    verifyRun,
    start: writer.start,
    stop: writer.stop,

    async load() {
      currentStorage.revoke();
      currentStorage = createRevocableStorage(storage);
      index = null;
      writer.discardUnsavedRuns();
      verifiedRunIds.clear();
      store.setState(initialState);
      void enqueueUnlessReplaced(loadIndex);
    },

    retryLoad() {
      const { status, unreadableRunIds } = store.getState();
      if (status === 'loading') return;
      verifiedRunIds.clear();
      store.setState({
        ...initialState,
        entries: [...unsavedRuns.values()]
          .map(createHistoryEntry)
          .reduce(insertEntry, []),
      });
      void enqueueUnlessReplaced(async () => {
        await loadIndex();
        unreadableRunIds.forEach(verifyRun);
      });
    },

    async saveRun(run) {
      const entry = createHistoryEntry(run);
      store.setState(state => ({ entries: insertEntry(state.entries, entry) }));
      try {
        await writer.saveRun(run);
      } catch (error) {
        reportError('This run couldn’t be saved to your history.', error);
        return false;
      }
      return true;
    },

    async deleteRun(runId) {
      // An index that is still loading would bring the entry back.
      await waitForIndex();
      try {
        await writer.deleteRun(runId);
      } catch (error) {
        reportError('The run couldn’t be deleted. Try again.', error);
        return false;
      }
      store.setState(state => ({
        entries: state.entries.filter(entry => entry.id !== runId),
        unreadableRunIds: state.unreadableRunIds.filter(id => id !== runId),
      }));
      updateIndex(runIndex => runIndex.removeEntry(runId));
      return true;
    },

    async readRecentRuns(runCount) {
      if (store.getState().status === 'loading') await waitForIndex();
      const runs = await Promise.all(
        store
          .getState()
          .entries.slice(0, runCount)
          .map(entry => getRun(entry.id).catch(() => null)),
      );
      return runs.filter(run => run !== null);
    },

    async readAllRuns(onUnreadable) {
      const runIds = new Set([
        ...unsavedRuns.keys(),
        ...(await listRunIds(storage)),
      ]);
      const runs = await readRecords(runIds, getRun, onUnreadable);
      return runs.sort((first, second) => first.startedAt - second.startedAt);
    },
  };
}
