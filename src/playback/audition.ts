import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ModuleDependencies } from '../moduleDependencies';
import type { Track } from '../services/musicProvider';
import type { Unsubscribe } from '../utils/emitter';
import { createTaskQueue } from '../utils/taskQueue';

/** Plays one track outside a run, so that the user can listen to it while planning. */
export interface Audition {
  /** The track that is loading or playing. */
  store: StoreApi<{ trackId: string | null }>;
  /** A run has the player. It changes only with the playback store. */
  isRunActive(): boolean;
  /** Has no effect during a run. Reports its own failure. */
  playTrack(track: Track, startSec?: number): Promise<void>;
  /** Has no effect unless a track is being auditioned. Never rejects. */
  stopTrack(): Promise<void>;
}

export function createAudition(
  {
    services: { music },
    reportError,
  }: Pick<ModuleDependencies, 'services' | 'reportError'>,
  isRunActive: () => boolean,
): Audition {
  const store: Audition['store'] = createStore(() => ({
    trackId: null as string | null,
  }));
  const enqueueTask = createTaskQueue();
  let unsubscribe: Unsubscribe | null = null;
  /** Identifies the latest request, so that an earlier one that is still loading stays silent. */
  let requestCount = 0;

  async function releasePlayer(): Promise<void> {
    if (!unsubscribe) return;
    unsubscribe();
    unsubscribe = null;
    await music.stopPlayback();
  }

  function stopTrack(): Promise<void> {
    requestCount += 1;
    store.setState({ trackId: null });
    return enqueueTask(releasePlayer).catch((error: unknown) =>
      reportError('The song couldn’t be stopped.', error, 'playback'),
    );
  }

  async function stopIfSilent(requestNumber: number): Promise<void> {
    if (requestNumber !== requestCount) return;
    const observation = await music.observePlayer().catch(() => null);
    const isPlaying =
      observation?.snapshot.kind === 'atEntry' &&
      observation.snapshot.isPlaying;
    if (!isPlaying && requestNumber === requestCount) void stopTrack();
  }

  async function startTrack(
    track: Track,
    positionSec: number,
    requestNumber: number,
  ): Promise<void> {
    if (requestNumber !== requestCount) return;
    unsubscribe?.();
    unsubscribe = music.subscribe(
      () => void enqueueTask(() => stopIfSilent(requestNumber)),
    );
    await music.loadQueue({
      precedingEntries: [],
      entries: [{ key: 'audition', track, startSec: 0, endSec: null }],
      positionSec,
    });
    if (requestNumber === requestCount) await music.resumePlayback();
  }

  return {
    store,
    isRunActive,
    stopTrack,
    async playTrack(track, startSec = 0) {
      if (isRunActive()) return;
      const requestNumber = ++requestCount;
      store.setState({ trackId: track.id });
      await enqueueTask(() => startTrack(track, startSec, requestNumber)).catch(
        (error: unknown) => {
          if (requestNumber !== requestCount) return;
          reportError('This song can’t play right now.', error, 'playback');
          return stopTrack();
        },
      );
    },
  };
}
