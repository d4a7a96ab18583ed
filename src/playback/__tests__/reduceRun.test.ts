import { createCatalogLookup, draftSession } from '../../../dev/draftSession';
import { createTestSession, testTracks } from '../../../dev/testing/testData';
import { getCurrentEntry } from '../models/planning/runDraft';
import { getPlayerEffect } from '../models/playerEffect';
import { reduceRun } from '../models/reduceRun';
import { createRunState } from '../models/runState';
import {
  createDurationBlock,
  createFinishSignalBlock,
  createSongCountBlock,
} from './startTestRun';

/** Two tracks, then 5:00, then a Finish Signal block. Every track lasts 4:00. */
const session = createTestSession([
  createSongCountBlock('AB', 2),
  createDurationBlock('CDE', 300),
  createFinishSignalBlock('Z'),
]);
const draft = draftSession(
  session,
  createCatalogLookup({ tracks: testTracks, playlists: [] }),
  1,
);

// Each step is a function from the run to an event.
const command =
  (action, fields = {}) =>
  run => ({
    type: 'commandReceived',
    command: { action, blockIndex: run.cursor.blockIndex, ...fields },
  });

const findKey = (run, trackId) =>
  run.queue.entries.find(({ track }) => track.id === trackId).key;

/** `passed` reads like `A completed 240`, and `snapshot` like `B 10` or `queueEnded`. */
const observe =
  (passed: string[], snapshot: string, fields = {}) =>
  run => {
    const [kindOrTrackId, positionSec, status] = snapshot.split(' ');
    return {
      type: 'playerObserved',
      passedEntries: passed
        .map(text => text.split(' '))
        .map(([trackId, cause, addedSec]) => ({
          key: findKey(run, trackId),
          cause,
          addedSec: Number(addedSec),
        })),
      snapshot: positionSec
        ? {
            kind: 'atEntry',
            key: findKey(run, kindOrTrackId),
            positionSec: Number(positionSec),
            addedSec: Number(positionSec),
            isPlaying: status !== 'paused',
          }
        : { kind: kindOrTrackId },
      isAfterSuspension: passed.some(text => text.includes('estimated')),
      isOnline: true,
      ...fields,
    };
  };

const failToPlay = () => ({
  type: 'effectFailed',
  effect: { type: 'resumePlayback' },
  isUnplayable: true,
  isOnline: true,
});

const inSecondTrack = observe(['A completed 240'], 'B 2');
const inDurationBlock = observe(['A estimated 240', 'B estimated 240'], 'C 10');
const offlineAtSecondTrack = observe(
  ['A completed 240', 'B unplayable 0'],
  'queueEnded',
  { isOnline: false },
);

/** Applies every effect that `run` needs, and lists their types. */
function settlePlayer(run) {
  const effectTypes = [];
  for (
    let effect = getPlayerEffect(run);
    effect;
    effect = getPlayerEffect(run)
  ) {
    effectTypes.push(effect.type);
    run = reduceRun(run, { type: 'effectSucceeded', effect, nowMs: 0 });
  }
  return { run, effectTypes };
}

/** The run's state after `steps`, and the effects of the last one. */
function describeOutcome(steps) {
  let outcome = settlePlayer(createRunState('run', draft, 0));
  for (const createEvent of [observe([], 'A 0'), ...steps])
    outcome = settlePlayer(
      reduceRun(outcome.run, { nowMs: 0, ...createEvent(outcome.run) }),
    );
  const { run, effectTypes } = outcome;
  const recordedIds = run.playEvents.map(({ track }) => track.id).join('');
  const state = run.failureReason ?? run.pauseReason ?? run.status;
  return [
    `${state} at ${getCurrentEntry(run).track.id}`,
    `recorded "${recordedIds}"`,
    ...effectTypes,
  ].join(', ');
}

describe('a command', () => {
  // prettier-ignore
  test.each([
    ['pause pauses the player', [command('pause')], 'paused at A, recorded "", pausePlayback'],
    ['play resumes it', [command('pause'), command('play')], 'playing at A, recorded "", resumePlayback'],
    ['skip moves within the queue', [command('skip')], 'playing at B, recorded "A", skipEntry'],
    ['skip while paused also plays', [command('pause'), command('skip')], 'playing at B, recorded "A", skipEntry, resumePlayback'],
    ['skip of a track that is over does nothing', [inSecondTrack, command('skip', { playId: '0/0/0' })], 'playing at B, recorded "A"'],
    ['previous in the first 3 s goes back', [inSecondTrack, command('previous')], 'playing at A, recorded "AB", loadQueue, resumePlayback'],
    ['previous after them restarts', [observe([], 'A 4'), command('previous')], 'playing at A, recorded "", loadQueue, resumePlayback'],
    ['nextBlock leaves any block', [command('nextBlock')], 'playing at C, recorded "A", loadQueue, resumePlayback'],
    ['nextBlock for another block does nothing', [command('nextBlock', { blockIndex: 1 })], 'playing at A, recorded ""'],
    ['finish outside a Finish Signal block does nothing', [command('finish')], 'playing at A, recorded ""'],
    ['finish in the last block ends the run', [command('jumpToBlock', { blockIndex: 2 }), observe([], 'Z 5'), command('finish')], 'ended at Z, recorded "AZ", stopPlayback'],
    ['undo takes back nextBlock', [command('nextBlock'), command('undo')], 'playing at A, recorded "", loadQueue, resumePlayback'],
    ['undo without nextBlock does nothing', [command('undo')], 'playing at A, recorded ""'],
    ['addMinute moves the cut', [inDurationBlock, command('addMinute')], 'playing at C, recorded "AB", replaceUpcomingEntries'],
    ['addMinute outside a Duration block does nothing', [command('addMinute')], 'playing at A, recorded ""'],
    ['end records the current track', [command('end')], 'ended at A, recorded "A", stopPlayback'],
    ['nothing changes an ended run', [command('end'), command('play')], 'ended at A, recorded "A"'],
  ])('%s', (_rule, steps, expectedOutcome) => {
    expect(describeOutcome(steps)).toBe(expectedOutcome);
  });
});

describe('an observation', () => {
  const queueEndedUnobserved = observe(
    ['A estimated 240', 'B unplayable 0'],
    'queueEnded',
  );

  // prettier-ignore
  test.each([
    ['a completed track is recorded', [inSecondTrack], 'playing at B, recorded "A"'],
    ['a system pause is mirrored', [observe([], 'A 5 paused')], 'paused at A, recorded ""'],
    ['a system previous stays in the queue', [inSecondTrack, observe(['B skipped 0'], 'A 0')], 'playing at A, recorded "AB"'],
    ['a system previous never leaves the block', [inDurationBlock, observe(['C skipped 0'], 'B 0')], 'playing at C, recorded "AB", loadQueue, resumePlayback'],
    ['a seen skip does not end a Duration block early', [inDurationBlock, observe(['C skipped 0'], 'D 0')], 'playing at D, recorded "ABC", loadQueue, resumePlayback'],
    ['an unseen skip leaves it finished', [inDurationBlock, observe(['C estimated 5', 'D estimated 63'], 'Z 9')], 'playing at Z, recorded "ABCD"'],
    ['a track past its end position is cut', [inDurationBlock, observe(['C completed 230'], 'D 0'), observe([], 'D 64')], 'playing at Z, recorded "ABCD", skipEntry'],
    ['an unplayable track is recorded', [observe(['A completed 240', 'B unplayable 0'], 'C 0')], 'playing at C, recorded "AB"'],
    ['three unplayable tracks fail the run', [observe(['A completed 240', 'B unplayable 0', 'C unplayable 0'], 'D 0'), failToPlay], 'unplayableTracks at D, recorded "ABCD", stopPlayback'],
    ['offline, it pauses the run instead', [offlineAtSecondTrack], 'offline at B, recorded "A"'],
    ['the returning connection continues the run', [offlineAtSecondTrack, observe([], 'stopped')], 'playing at B, recorded "A", loadQueue, resumePlayback'],
    ['but not over other audio', [offlineAtSecondTrack, observe([], 'externalChange')], 'offline at B, recorded "A"'],
    ['nor after a suspension', [offlineAtSecondTrack, observe([], 'stopped', { isAfterSuspension: true })], 'offline at B, recorded "A"'],
    ['nor after Pause', [offlineAtSecondTrack, command('pause'), observe([], 'stopped')], 'paused at B, recorded "A"'],
    ['a track that failed unobserved is loaded silently', [queueEndedUnobserved], 'stoppedInBackground at B, recorded "A", loadQueue'],
    ['a foreign track pauses the run and is left alone', [observe([], 'externalChange')], 'externalTrack at A, recorded ""'],
    ['a stopped player pauses the run', [observe([], 'stopped')], 'playerError at A, recorded ""'],
    ['an unknown position asks the user', [observe([], 'unknown')], 'unknownStop at A, recorded ""'],
    ['a lost subscription fails the run', [() => ({ type: 'subscriptionLost' })], 'subscriptionLost at A, recorded "A", stopPlayback'],
  ])('%s', (_rule, steps, expectedOutcome) => {
    expect(describeOutcome(steps)).toBe(expectedOutcome);
  });
});
