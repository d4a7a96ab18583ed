import type { ModuleDependencies } from '../../moduleDependencies';
import type { Track } from '../../services/musicProvider';
import { createCoalescedTask } from '../../utils/coalescedTask';
import type { Unsubscribe } from '../../utils/emitter';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { runInSlices, type SlicedTask } from '../../utils/timeSlices';
import type { LibraryStore } from '../libraryStore';
import type { SyncProgress } from '../librarySync';
import type { LibraryCache } from '../repositories/cacheRepository';
import { buildIndexData } from './indexData';
import { loadIndexData, saveIndexData } from './indexRepository';
import {
  buildSearchIndex,
  openSearchIndex,
  type SearchIndex,
} from './searchIndex';
import { buildGroupIndexes } from './trackGroups';

/** During a sync, this keeps the total work of all rebuilds linear in the library's size. */
const REBUILD_GROWTH_FACTOR = 2;

/** Updates the indexes in `store` whenever `cache` changes, until the returned function is called. */
export function startSearchIndexer(
  { services: { clock }, storage, logEvent }: ModuleDependencies,
  store: LibraryStore,
  cache: LibraryCache,
): Unsubscribe {
  let indexedTracks: {
    fingerprint: string;
    entryCount: number;
    syncPhase: SyncProgress['phase'];
  } | null = null;
  let indexedPlaylistRevision: number | null = null;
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

  const isCurrentFingerprint = (fingerprint: string): boolean =>
    cache.tracks.getFingerprint() === fingerprint;

  function shouldUpdateTrackIndex(): boolean {
    if (indexedTracks === null) return true;
    if (isCurrentFingerprint(indexedTracks.fingerprint)) return false;
    const { syncStatus, syncProgress } = store.getState();
    return (
      syncStatus !== 'syncing' ||
      syncProgress.phase !== indexedTracks.syncPhase ||
      cache.tracks.getEntryCount() >=
        indexedTracks.entryCount * REBUILD_GROWTH_FACTOR
    );
  }

  async function buildTrackIndex(
    tracks: readonly Track[],
    fingerprint: string,
  ): Promise<void> {
    const startMs = clock.getNowMs();
    const data = await runTask(buildIndexData(tracks));
    await publishTrackIndex(
      tracks,
      await runTask(openSearchIndex(tracks, data)),
    );
    if (tracks.length === 0 || !isCurrentFingerprint(fingerprint)) return;
    logEvent('sync', 'Search index built', {
      trackCount: tracks.length,
      durationMs: clock.getNowMs() - startMs,
    });
    await saveIndexData(cache.writeDerivedRecord, fingerprint, data);
  }

  async function publishTrackIndex(
    tracks: readonly Track[],
    trackIndex: SearchIndex<Track>,
  ): Promise<void> {
    store.setState({ trackIndex });
    store.setState({ groupIndexes: await runTask(buildGroupIndexes(tracks)) });
  }

  async function updateTrackIndexes(): Promise<void> {
    if (!shouldUpdateTrackIndex()) return;
    const fingerprint = cache.tracks.getFingerprint();
    const entryCount = cache.tracks.getEntryCount();
    const syncPhase = store.getState().syncProgress.phase;
    const tracks = await runTask(cache.tracks.listTracks());

    // A saved index that is absent, outdated or invalid is built again.
    const savedIndex =
      indexedTracks === null && isCurrentFingerprint(fingerprint)
        ? await loadIndexData(storage, fingerprint)
            .then(data => runTask(openSearchIndex(tracks, data)))
            .catch(() => null)
        : null;
    indexedTracks = { fingerprint, entryCount, syncPhase };
    if (savedIndex) await publishTrackIndex(tracks, savedIndex);
    else await buildTrackIndex(tracks, fingerprint);
  }

  const requestUpdate = createCoalescedTask(async () => {
    if (isStopped) return;
    const { hasSynced } = store.getState();
    store.setState({ isIndexing: true });
    try {
      await updatePlaylistIndex();
      await updateTrackIndexes();
    } catch (error) {
      if (isStopped) return;
      logEvent('sync', 'Search index update failed', {
        error: getErrorMessage(error),
      });
    }
    if (isStopped) return;
    store.setState({ isIndexing: false, isIndexComplete: hasSynced });
  });

  const unsubscribe = store.subscribe((state, previousState) => {
    if (
      state.lookup !== previousState.lookup ||
      state.syncStatus !== previousState.syncStatus
    ) {
      void requestUpdate();
    }
  });
  void requestUpdate();

  return () => {
    isStopped = true;
    unsubscribe();
  };
}
