import {
  runBlockSchema,
  type PlayEvent,
  type RunRecord,
} from '../../src/history/models/runRecord';
import { listPlannedEntries } from '../../src/playback/models/planning/runDraft';
import { getEntryLengthSec } from '../../src/services/trackLength';
import { createSeededRandom } from '../../src/utils/seededRandom';
import type { Session } from '../../src/sessions/models/session';
import { createCatalogLookup, draftSession } from '../draftSession';
import { defaultCatalog } from './defaultCatalog';
import { hashText } from './hashText';

const SKIP_PROBABILITY = 0.12;
const PLAY_COUNT_BEFORE_FAILURE = 4;
const UNPLAYABLE_COUNT_AT_FAILURE = 3;

const lookup = createCatalogLookup(defaultCatalog);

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

/** A complete run of the tracks that the app would plan, with a few of them skipped. */
export function createSampleRun(
  id: string,
  session: Session,
  startedAt: number,
): RunRecord {
  const random = createSeededRandom(hashText(id));
  const draft = draftSession(session, lookup, hashText(id));
  const { plan } = draft;
  const plays = plan.blocks.flatMap(({ endRule }, blockIndex) =>
    listPlannedEntries(draft, blockIndex).map((entry): Play => {
      const { startSec, track } = entry;
      // A skip would leave a Duration block short of its time.
      const skipped = endRule !== 'duration' && random() < SKIP_PROBABILITY;
      const fullSec = getEntryLengthSec(entry);
      return {
        blockIndex,
        visitIndex: blockIndex,
        startSec,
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
    playedSec: play.track.durationSec - play.startSec,
    skipped: false,
  }));
  return {
    ...source,
    id,
    replayOfRunId: source.id,
    ...schedulePlays(plays, startedAt),
  };
}

/** Cuts `run` short with three unplayable tracks in a row. */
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
