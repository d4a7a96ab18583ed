import type { RunRecord } from '../src/history/models/runRecord';
import type { LibraryLookup } from '../src/library/models/track';
import type { RunDraft } from '../src/playback/models/planning/runDraft';
import { createSessionPlan } from '../src/playback/models/planning/runPlan';
import { createRunDraft } from '../src/playback/models/planning/schedule';
import type { Session } from '../src/sessions/models/session';
import { runToCompletion } from '../src/utils/timeSlices';
import type { Catalog } from './catalog';

/** A library in which every track of `catalog` is playable, unless it says otherwise. */
export function createCatalogLookup({
  tracks,
  playlists,
}: Catalog): LibraryLookup {
  const tracksById = new Map(
    tracks.map(track => [track.id, { playable: true, ...track }]),
  );
  return {
    getTrack: trackId => tracksById.get(trackId),
    getPlaylist: playlistId => playlists.find(({ id }) => id === playlistId),
  };
}

interface DraftOptions {
  recentRuns?: Pick<RunRecord, 'playEvents'>[];
  hiddenIdentities?: ReadonlySet<string>;
}

/** Draws the tracks of `session` as the app does, synchronously. */
export function draftSession(
  session: Session,
  lookup: LibraryLookup,
  seed: number,
  { recentRuns, hiddenIdentities }: DraftOptions = {},
): RunDraft {
  const plan = runToCompletion(
    createSessionPlan(session, lookup, seed, recentRuns),
  );
  return runToCompletion(createRunDraft(plan, hiddenIdentities));
}
