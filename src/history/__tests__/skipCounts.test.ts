import { createTestTrack } from '../../../dev/testing/testData';
import {
  createSkippedPlay,
  createTestRun,
  createTimedPlay,
  createUnavailablePlay,
} from '../../../dev/testing/testRuns';
import { createHistoryEntry } from '../models/historyEntry';
import type { RunRecord } from '../models/runRecord';
import { countSkipsByTrackId } from '../models/skipCounts';

const countSkips = (runs: RunRecord[], trackIds: string[]) =>
  Object.fromEntries(
    countSkipsByTrackId(
      runs.map(createHistoryEntry),
      trackIds.map(trackId => createTestTrack(trackId)),
    ),
  );

test('counts the skips of each track over all runs', () => {
  const run = createTestRun([{ plays: [createSkippedPlay('A', 5), 'B'] }]);

  expect(countSkips([run, run, run], ['A', 'B'])).toEqual({ A: 3, B: 0 });
});

test.each([
  [
    'an estimated skip',
    createTimedPlay('A', 5, { skipped: true, estimated: true }),
  ],
  ['an unavailable track', createUnavailablePlay('A')],
  ['a track that was skipped before it loaded', createSkippedPlay('A', 0)],
])('does not count %s', (_, play) => {
  expect(countSkips([createTestRun([{ plays: [play] }])], ['A'])).toEqual({
    A: 0,
  });
});

test('counts a skip that another phone recorded under another id', () => {
  const track = createTestTrack('old-id', {
    title: 'song a ',
    artist: 'ARTIST A',
  });
  const run = createTestRun([{ plays: [{ track, skipped: true }] }]);

  expect(countSkips([run], ['A'])).toEqual({ A: 1 });
});
