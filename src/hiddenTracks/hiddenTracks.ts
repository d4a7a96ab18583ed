import { createStore, type StoreApi } from 'zustand/vanilla';

import { getTrackIdentity } from '../library/models/trackIdentity';
import type { ModuleDependencies } from '../moduleDependencies';
import type { Track } from '../services/musicProvider';
import { getErrorMessage } from '../utils/getErrorMessage';
import type { HiddenTrack } from './models/hiddenTrack';
import {
  readHiddenTracks,
  removeHiddenTrack,
  writeHiddenTracks,
} from './repositories/hiddenTrackRepository';

interface HiddenTracksState {
  /** Newest first. */
  records: HiddenTrack[];
  /** The `getTrackIdentity` of each record. */
  identities: ReadonlySet<string>;
}

/** The tracks that random draws and playlist blocks leave out. */
export interface HiddenTracks {
  store: StoreApi<HiddenTracksState>;
  load(): Promise<void>;
  /** Each of the two resolves to false, after reporting the error, if the change was not stored. */
  hideTrack(track: Track): Promise<boolean>;
  unhideTrack(track: Track): Promise<boolean>;
}

function createState(records: HiddenTrack[]): HiddenTracksState {
  return {
    records: [...records].sort(
      (first, second) => second.hiddenAt - first.hiddenAt,
    ),
    identities: new Set(records.map(({ track }) => getTrackIdentity(track))),
  };
}

export function createHiddenTracks({
  services,
  storage,
  logEvent,
  reportError,
}: ModuleDependencies): HiddenTracks {
  const store = createStore(() => createState([]));

  function listOtherRecords(track: Track): HiddenTrack[] {
    const identity = getTrackIdentity(track);
    return store
      .getState()
      .records.filter(record => getTrackIdentity(record.track) !== identity);
  }

  return {
    store,

    async load() {
      const records = await readHiddenTracks(storage, (_, error) =>
        logEvent('error', 'A hidden song couldn’t be read', {
          error: getErrorMessage(error),
        }),
      ).catch((error: unknown) =>
        reportError('Couldn’t read your hidden songs.', error),
      );
      store.setState(createState(records ?? []));
    },

    async hideTrack(track) {
      const record = { track, hiddenAt: services.clock.getNowMs() };
      try {
        await writeHiddenTracks(storage, [record]);
      } catch (error) {
        reportError('Couldn’t hide this song. Try again.', error);
        return false;
      }
      store.setState(createState([record, ...listOtherRecords(track)]));
      return true;
    },

    async unhideTrack(track) {
      try {
        await removeHiddenTrack(storage, track);
      } catch (error) {
        reportError('Couldn’t bring this song back. Try again.', error);
        return false;
      }
      store.setState(createState(listOtherRecords(track)));
      return true;
    },
  };
}
