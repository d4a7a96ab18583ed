import { createTestTrack } from '../../../dev/testing/testData';
import {
  createDurationBlock,
  createManualBlock,
  createSongCountBlock,
  startTestRun,
  type RunDriver,
} from '../../playback/__tests__/startTestRun';
import { listBoundaries } from '../models/boundaries';
import { formatSpokenDuration } from '../models/segment';
import {
  createExactBlock,
  createGroup,
  createTabataBlock,
} from './cueSessions';

const getBoundaries = (driver: RunDriver, maxCount = 64) =>
  listBoundaries(driver.getRun(), driver.services.clock.getNowMs(), maxCount);

const getTimeline = (driver: RunDriver) =>
  getBoundaries(driver).map(
    ({ remainingSec, title }) => `${Math.round(remainingSec)} ${title}`,
  );

test('lists each block change and the end', async () => {
  const driver = await startTestRun([
    createSongCountBlock('AB', 2),
    createExactBlock('Hard', 60),
  ]);

  await driver.advanceClock(12);

  expect(getTimeline(driver)).toEqual(['468 Hard', '528 Session complete']);
});

test('names the round and the length of a block', async () => {
  const driver = await startTestRun(
    [
      createExactBlock('Hard', 60),
      createExactBlock('Recover', 90, { effort: 'easy' }),
    ],
    { session: { repeatGroups: [createGroup([1, 2], 8)] } },
  );

  expect(getBoundaries(driver).slice(3, 5)).toMatchObject([
    { kind: 'work', spokenText: 'Hard, round 3 of 8, 1 minute' },
    { kind: 'rest', title: 'Recover', detail: '1:30 · Round 3 of 8' },
  ]);
});

test('lists the work and rest of an interval timer', async () => {
  const driver = await startTestRun([
    createExactBlock('Warm-up', 60),
    createTabataBlock(2),
  ]);

  expect(
    getBoundaries(driver).map(
      ({ remainingSec, spokenText }) =>
        `${Math.round(remainingSec)} ${spokenText}`,
    ),
  ).toEqual([
    '60 Tabata. Work, 1 of 2, 20 seconds',
    '80 Rest, 10 seconds',
    '90 Work, 2 of 2, 20 seconds',
    '110 Rest, 10 seconds',
    '120 Session complete',
  ]);
});

test('adds the intervals of an added minute', async () => {
  const driver = await startTestRun([createTabataBlock(2)]);
  await driver.advanceClock(55);

  await driver.sendCommand('addMinute');

  expect(getTimeline(driver)).toEqual([
    '5 Work',
    '25 Rest',
    '35 Work',
    '55 Rest',
    '65 Session complete',
  ]);
});

test('ends a block that is not exact with its last track', async () => {
  const driver = await startTestRun([createDurationBlock('A', 200)]);

  expect(getBoundaries(driver)).toMatchObject([
    { remainingSec: expect.closeTo(240, 0), isExact: false },
  ]);
});

test('stops at the start of an open-ended block', async () => {
  const driver = await startTestRun([
    createExactBlock('Warm-up', 60),
    createManualBlock('E'),
    createExactBlock('Cool-down', 60),
  ]);

  expect(getTimeline(driver)).toEqual(['60 Block 2']);
});

test('predicts nothing after a track of unknown duration', async () => {
  const tracks = [createTestTrack('A', { durationSec: 0 })];
  const driver = await startTestRun([createSongCountBlock('A', 1)], {
    catalog: { tracks, playlists: [] },
  });

  expect(getBoundaries(driver)).toEqual([]);
});

test('treats the start of Overtime as the end', async () => {
  const driver = await startTestRun([createExactBlock('Hard', 60)], {
    session: { continuesAfterEnd: true },
  });

  expect(getBoundaries(driver)).toMatchObject([
    { kind: 'end', detail: 'The music keeps playing' },
  ]);
});

test('returns no more than maxCount boundaries', async () => {
  const driver = await startTestRun([createTabataBlock(100)]);

  expect(getBoundaries(driver, 5)).toHaveLength(5);
});

test.each([
  [1, '1 second'],
  [90, '1 minute 30 seconds'],
  [600, '10 minutes'],
  [3900, '1 hour 5 minutes'],
])('speaks %d s as "%s"', (durationSec, expectedText) => {
  expect(formatSpokenDuration(durationSec)).toBe(expectedText);
});
