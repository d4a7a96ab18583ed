import fc from 'fast-check';

import {
  createSkippedPlay,
  createTestRounds,
  createTestRun,
  createTimedPlay,
  createUnavailablePlay,
  replaceVisits,
} from '../../../dev/testing/testRuns';
import { createHistoryEntry } from '../models/historyEntry';
import { OVERTIME_BLOCK_ID } from '../models/runBlocks';
import type { RunRecord } from '../models/runRecord';
import { summarizeRun } from '../models/runSummary';

const threeBlockRun = createTestRun([
  { name: 'Warm-up', effort: 'easy', plays: [] },
  { name: 'Tempo', effort: 'hard', plays: [] },
  { name: 'Sprint', effort: 'max', plays: [] },
]);

const roundsRun = createTestRun([
  { name: 'Warm-up', plays: ['A'] },
  ...createTestRounds(3, [{ name: 'Hard' }, { name: 'Recover' }], () => ['B']),
  { name: 'Cool-down', plays: ['C'] },
]);

const describeSections = (run: RunRecord) =>
  summarizeRun(run).sections.map(
    ({ block, group, outcome }) => `${group?.title ?? block.name}: ${outcome}`,
  );

describe('times', () => {
  const visitTimesSec = fc.array(
    fc.array(
      fc.integer({ min: 0, max: 4000 }).map(tenths => tenths / 10),
      { minLength: 1, maxLength: 5 },
    ),
    { minLength: 1, maxLength: 12 },
  );
  const createRun = (timesSec: number[][]) =>
    createTestRun(
      timesSec.map(playsSec => ({
        plays: playsSec.map(playedSec => createTimedPlay('A', playedSec)),
      })),
    );

  test('the rounded times add up to the rounded total', () => {
    fc.assert(
      fc.property(visitTimesSec, timesSec => {
        const totalSec = timesSec.flat().reduce((sum, sec) => sum + sec);

        expect(summarizeRun(createRun(timesSec)).durationSec).toBe(
          Math.round(totalSec),
        );
      }),
      { seed: 1 },
    );
  });

  test('rounding moves no track by a whole second', () => {
    fc.assert(
      fc.property(visitTimesSec, timesSec => {
        const plays = summarizeRun(createRun(timesSec))
          .sections.flatMap(section => section.visits)
          .flatMap(visit => visit.plays);

        for (const { durationSec, event } of plays) {
          expect(Math.abs(durationSec - event.playedSec)).toBeLessThan(1);
        }
      }),
      { seed: 1 },
    );
  });

  test('blocks that end within a tenth of a second of 1:00 show 1:00', () => {
    const { sections } = summarizeRun(createRun([[59.9], [60.1], [59.9]]));

    expect(sections.map(section => section.durationSec)).toEqual([60, 60, 60]);
  });
});

test('counts only the tracks that made sound', () => {
  const plays = [
    'A',
    createSkippedPlay('B', 5),
    createSkippedPlay('C', 0),
    createUnavailablePlay('D'),
  ];

  expect(summarizeRun(createTestRun([{ plays }])).playedTrackCount).toBe(2);
});

describe('visits', () => {
  const returningRun = replaceVisits(threeBlockRun, [
    [0, ['A']],
    [1, ['B']],
    [0, ['C']],
  ]);

  test('lists a block once for each visit, in playing order', () => {
    expect(describeSections(returningRun)).toEqual([
      'Warm-up: played',
      'Tempo: played',
      'Warm-up: played',
      'Sprint: notReached',
    ]);
  });

  test('draws the profile in the order of the visits', () => {
    const { segments } = createHistoryEntry(returningRun);

    expect(segments.map(({ effort }) => effort)).toEqual([
      'easy',
      'hard',
      'easy',
    ]);
  });

  test('keeps two consecutive visits of one block apart', () => {
    const run = replaceVisits(createTestRun(), [
      [0, ['A']],
      [0, ['B']],
    ]);

    expect(summarizeRun(run).sections).toHaveLength(2);
  });

  test('lists a block that was jumped over at its position', () => {
    const run = replaceVisits(threeBlockRun, [
      [0, ['A']],
      [2, ['B']],
    ]);

    expect(describeSections(run)).toEqual([
      'Warm-up: played',
      'Tempo: passed',
      'Sprint: played',
    ]);
  });

  test('leaves out an Overtime block that did not play', () => {
    const run = createTestRun([
      { plays: ['A'] },
      { id: OVERTIME_BLOCK_ID, plays: [] },
    ]);

    expect(describeSections(run)).toEqual(['Block 1: played']);
  });
});

describe('rounds', () => {
  test('folds the rounds of a group into one section', () => {
    expect(describeSections(roundsRun)).toEqual([
      'Warm-up: played',
      '3 rounds: played',
      'Cool-down: played',
    ]);
  });

  test('counts the rounds of a group that ended early', () => {
    const run = replaceVisits(
      roundsRun,
      [0, 1, 2, 3].map(index => [index, ['A']]),
    );

    expect(describeSections(run)).toContain('2 of 3 rounds: played');
  });

  test('lists a group that was not reached once', () => {
    expect(describeSections(replaceVisits(roundsRun, [[0, ['A']]]))).toEqual([
      'Warm-up: played',
      '3 rounds: notReached',
      'Cool-down: notReached',
    ]);
  });

  test('counts a round that was visited twice once, with the time of both visits', () => {
    const run = replaceVisits(
      roundsRun,
      [1, 2, 1].map(index => [index, ['A']]),
    );

    expect(summarizeRun(run).sections[1]?.group?.blockTotals).toMatchObject([
      { playedRoundCount: 1, durationSec: 480 },
      { playedRoundCount: 1, durationSec: 240 },
    ]);
  });

  test('keeps adjacent groups apart', () => {
    const run = createTestRun([
      ...createTestRounds(2, [{}], () => ['A'], 'first'),
      ...createTestRounds(3, [{}], () => ['A'], 'second'),
    ]);

    expect(describeSections(run)).toEqual([
      '2 rounds: played',
      '3 rounds: played',
    ]);
  });
});
