import type { ModuleDependencies } from '../../moduleDependencies';
import type { Unsubscribe } from '../../utils/emitter';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { runInSlices, type SlicedTask } from '../../utils/timeSlices';
import type { LibraryStore } from '../libraryStore';
import type { SyncProgress } from '../librarySync';
import { buildIndexData } from './indexData';
import { buildSearchIndex, openSearchIndex } from './searchIndex';
import type { LibraryCache } from '../repositories/cacheRepository';
import { loadIndexData, saveIndexData } from './indexRepository';

/** During a sync, this keeps the total work of all rebuilds linear in the library's size. */
const REBUILD_GROWTH_FACTOR = 2;

/** Keeps the store's indexes in step with `cache`, until the result is called. */
export function startSearchIndexer(
  { services: { clock }, storage, logEvent }: ModuleDependencies,
  store: LibraryStore,
  cache: LibraryCache,
): Unsubscribe {
  let indexedSongs: {
    fingerprint: string;
    entryCount: number;
    syncPhase: SyncProgress['phase'];
  } | null = null;
  let indexedPlaylistRevision: number | null = null;
  let isUpdating = false;
  let isUpdateRequested = false;
  let isStopped = false;

  function* abortOnStop<Result>(task: SlicedTask<Result>): SlicedTask<Result> {
    for (let step = task.next(); ; step = task.next()) {
      if (isStopped) throw new Error('The search indexer was stopped');
      if (step.done) return step.value;
      yield;
    }
  }
  const runTask = <Result>(task: SlicedTask<Result>): Promise<Result> =>
    runInSlices(abortOnStop(task));

  async function updatePlaylistIndex(): Promise<void> {
    const revision = cache.playlists.getRevision();
    if (revision === indexedPlaylistRevision) return;
    const playlists = cache.playlists.listPlaylists().map(({ id, name }) => ({
      id,
      name,
      title: name,
      artist: '',
      album: '',
    }));
    const playlistIndex = await runTask(buildSearchIndex(playlists));
    indexedPlaylistRevision = revision;
    store.setState({ playlistIndex });
  }

  function isSongIndexDue(): boolean {
    if (indexedSongs === null) return true;
    if (indexedSongs.fingerprint === cache.tracks.getFingerprint())
      return false;
    const { syncStatus, syncProgress } = store.getState();
    return (
      syncStatus !== 'syncing' ||
      syncProgress.phase !== indexedSongs.syncPhase ||
      cache.tracks.getEntryCount() >=
        indexedSongs.entryCount * REBUILD_GROWTH_FACTOR
    );
  }

  async function updateSongIndex(): Promise<void> {
    if (!isSongIndexDue()) return;
    const fingerprint = cache.tracks.getFingerprint();
    const entryCount = cache.tracks.getEntryCount();
    const syncPhase = store.getState().syncProgress.phase;
    const isCurrent = (): boolean =>
      cache.tracks.getFingerprint() === fingerprint;
    const tracks = await runTask(cache.tracks.listTracks());

    // A saved index that is absent, outdated or invalid is simply built again.
    const savedIndex =
      indexedSongs === null && isCurrent()
        ? await loadIndexData(storage, fingerprint)
            .then(data => runTask(openSearchIndex(tracks, data)))
            .catch(() => null)
        : null;
    indexedSongs = { fingerprint, entryCount, syncPhase };
    if (savedIndex) return store.setState({ songIndex: savedIndex });

    const startMs = clock.getNowMs();
    const data = await runTask(buildIndexData(tracks));
    store.setState({ songIndex: await runTask(openSearchIndex(tracks, data)) });
    if (tracks.length > 0 && isCurrent()) {
      logEvent('sync', 'Search index built', {
        trackCount: tracks.length,
        durationMs: clock.getNowMs() - startMs,
      });
      await saveIndexData(cache.writeDerivedRecord, fingerprint, data);
    }
  }

  async function updateIndexes(): Promise<void> {
    isUpdateRequested = true;
    if (isUpdating) return;
    isUpdating = true;
    store.setState({ isIndexing: true });
    while (isUpdateRequested && !isStopped) {
      isUpdateRequested = false;
      await updatePlaylistIndex()
        .then(updateSongIndex)
        .catch((error: unknown) => {
          if (isStopped) return;
          logEvent('sync', 'Search index update failed', {
            error: getErrorMessage(error),
          });
        });
    }
    isUpdating = false;
    if (!isStopped) store.setState({ isIndexing: false });
  }

  const unsubscribe = store.subscribe((state, previousState) => {
    if (
      state.lookup !== previousState.lookup ||
      state.syncStatus !== previousState.syncStatus
    ) {
      void updateIndexes();
    }
  });
  void updateIndexes();

  return () => {
    isStopped = true;
    unsubscribe();
  };
}
