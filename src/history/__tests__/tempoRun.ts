import { createTestTrack } from '../../../dev/testing/testData';
import {
  createSkippedPlay,
  createTestRun,
  createUnavailablePlay,
} from '../../../dev/testing/testRuns';

/** Has a completed, a skipped, an unavailable and an estimated PlayEvent. */
export const tempoRun = createTestRun([
  { name: 'Warm-up', endRule: 'songCount', endValue: 2, plays: ['A', 'B'] },
  {
    name: 'Tempo',
    endRule: 'duration',
    endValue: 600,
    plays: [
      createSkippedPlay('C', 42),
      createUnavailablePlay('D'),
      { track: createTestTrack('E'), estimated: true },
    ],
  },
]);
