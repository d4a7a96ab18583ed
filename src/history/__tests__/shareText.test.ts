import { dateConventionsByRegion } from '../../../dev/fakeLocale';
import { createTestTrack } from '../../../dev/testing/testData';
import {
  createTestRounds,
  createTestRun,
  createTimedPlay,
} from '../../../dev/testing/testRuns';
import type { RunRecord } from '../models/runRecord';
import { formatShareText } from '../models/shareText';
import { tempoRun } from './tempoRun';

const { GB, US } = dateConventionsByRegion;

const getLines = (run: RunRecord) => formatShareText(run, GB).split('\n');

test('has the name, date, total, blocks and tracks', () => {
  const expectedLines = [
    'Tuesday Tempo',
    'Tuesday 5 January 2027, 06:42–06:54',
    '≈ 12:42 · 4 songs',
    '',
    'Warm-up · 8:00',
    '1. Song A – Artist A',
    '2. Song B – Artist B',
    '',
    'Tempo · ≈ 4:42',
    '1. Song C – Artist C (skipped)',
    '2. Song D – Artist D (unavailable)',
    '3. Song E – Artist E',
    '',
    'Played with Splitbeat',
  ];

  expect(getLines(tempoRun)).toEqual(expectedLines);
});

test('a track with line breaks in its names takes one line', () => {
  const track = createTestTrack('A', {
    title: 'Run 🏃‍♀️\nHome',
    artist: 'Beyonce\u0301\r\n',
  });

  const lines = getLines(createTestRun([{ plays: [{ track }] }]));

  expect(lines).toContain('1. Run 🏃‍♀️ Home – Beyonce\u0301');
});

test('four blocks of 61.3 s add up to the total', () => {
  const run = createTestRun(
    [...'ABCD'].map(trackId => ({ plays: [createTimedPlay(trackId, 61.3)] })),
  );

  expect(getLines(run).filter(line => line.includes(' · '))).toEqual([
    '4:05 · 4 songs',
    'Block 1 · 1:02',
    'Block 2 · 1:01',
    'Block 3 · 1:01',
    'Block 4 · 1:01',
  ]);
});

test('the rounds of a group share one paragraph', () => {
  const rounds = createTestRounds(
    2,
    [{ name: 'Hard' }, { name: 'Recover' }],
    playedIndex => [createTimedPlay('ABCD'[playedIndex]!, 60)],
  );

  const text = formatShareText(createTestRun(rounds.slice(0, -1)), GB);

  expect(text.split('\n\n')[1]?.split('\n')).toEqual([
    '2 rounds · 3:00',
    '• Hard × 2 · 2:00',
    '• Recover × 1 · 1:00',
    '1. Song A – Artist A',
    '2. Song B – Artist B',
    '3. Song C – Artist C',
  ]);
});

test('a failed run says that it failed', () => {
  const run = createTestRun(undefined, {
    state: 'failed',
    failureReason: 'unplayableTracks',
  });

  expect(getLines(run)).toContain('Failed: songs couldn’t be played');
});

test('a run that ends the next day has both dates', () => {
  const endedAt = new Date(2027, 0, 6, 5, 55).getTime();

  expect(getLines(createTestRun(undefined, { endedAt }))).toContain(
    'Tuesday 5 January 2027, 06:42 – Wednesday 6 January 2027, 05:55',
  );
});

test('the date and times follow US conventions', () => {
  expect(formatShareText(createTestRun(), US)).toContain(
    'Tuesday, January 5, 2027, 6:42 AM–6:46 AM',
  );
});
