import {
  runBlockSchema,
  type PlayEvent,
  type RunRecord,
} from '../../src/history/models/runRecord';
import type { LibraryLookup } from '../../src/library/models/track';
import { previewBlock } from '../../src/playback/models/queuePlan';
import { createSessionPlan } from '../../src/playback/models/runPlan';
import { createSeededRandom } from '../../src/utils/seededRandom';
import type { Session } from '../../src/sessions/models/session';
import { defaultCatalog } from './defaultCatalog';
import { hashText } from './hashText';

const SKIP_PROBABILITY = 0.12;
const PLAY_COUNT_BEFORE_FAILURE = 4;
const UNPLAYABLE_COUNT_AT_FAILURE = 3;

const tracksById = new Map(
  defaultCatalog.tracks.map(track => [track.id, { ...track, playable: true }]),
);
const lookup: LibraryLookup = {
  getTrack: trackId => tracksById.get(trackId),
  getPlaylist: playlistId =>
    defaultCatalog.playlists.find(({ id }) => id === playlistId),
};

type Play = Omit<PlayEvent, 'startedAt'>;

/** Lays `plays` end to end from `startedAt`. */
function schedulePlays(
  plays: Play[],
  startedAt: number,
): Pick<
  RunRecord,
  'startedAt' | 'endedAt' | 'currentBlockIndex' | 'playEvents'
> {
  let endedAt = startedAt;
  const playEvents = plays.map(play => {
    const playEvent = { ...play, startedAt: endedAt };
    endedAt += play.playedSec * 1000;
    return playEvent;
  });
  const currentBlockIndex = plays.at(-1)?.blockIndex ?? 0;
  return { startedAt, endedAt, currentBlockIndex, playEvents };
}

/** A complete run of the songs that the app would plan, with a few of them skipped. */
export function createSampleRun(
  id: string,
  session: Session,
  startedAt: number,
): RunRecord {
  const random = createSeededRandom(hashText(id));
  const plan = createSessionPlan(session, lookup, hashText(id));
  const plays = plan.blocks.flatMap(({ endRule }, blockIndex) =>
    previewBlock(plan, blockIndex).map(({ track, endTimeSec }): Play => {
      // A skip would leave a Duration block short of its time.
      const skipped = endRule !== 'duration' && random() < SKIP_PROBABILITY;
      const fullSec = endTimeSec ?? track.durationSec;
      return {
        blockIndex,
        visitIndex: blockIndex,
        startSec: 0,
        track,
        playedSec: skipped
          ? Math.round(fullSec * (0.1 + random() / 2))
          : fullSec,
        skipped,
        unavailable: false,
        estimated: false,
      };
    }),
  );
  return {
    id,
    sessionId: session.id,
    sessionName: session.name,
    state: 'ended',
    failureReason: null,
    replayOfRunId: null,
    blocks: plan.blocks.map(block => runBlockSchema.parse(block)),
    isStarred: false,
    ...schedulePlays(plays, startedAt),
  };
}

export function createSampleReplay(
  id: string,
  source: RunRecord,
  startedAt: number,
): RunRecord {
  const plays = source.playEvents.map(play => ({
    ...play,
    playedSec: play.track.durationSec,
    skipped: false,
  }));
  return {
    ...source,
    id,
    replayOfRunId: source.id,
    ...schedulePlays(plays, startedAt),
  };
}

/** Cuts `run` short with three unplayable songs in a row. */
export function failSampleRun(run: RunRecord): RunRecord {
  const plays = run.playEvents
    .slice(0, PLAY_COUNT_BEFORE_FAILURE + UNPLAYABLE_COUNT_AT_FAILURE)
    .map((play, index) =>
      index < PLAY_COUNT_BEFORE_FAILURE
        ? play
        : { ...play, playedSec: 0, skipped: true, unavailable: true },
    );
  return {
    ...run,
    state: 'failed',
    failureReason: 'unplayableTracks',
    ...schedulePlays(plays, run.startedAt),
  };
}
