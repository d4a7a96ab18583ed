import type { TestBlockFields } from '../../../dev/testing/testData';
import { createDurationBlock } from '../../playback/__tests__/startTestRun';

export const createExactBlock = (
  name: string,
  durationSec: number,
  overrides: TestBlockFields = {},
) =>
  createDurationBlock('ABCD', durationSec, {
    name,
    isExact: true,
    ...overrides,
  });

/** `intervalCount` times 20 s of work and 10 s of rest. */
export const createTabataBlock = (intervalCount: number) =>
  createExactBlock('Tabata', intervalCount * 30, {
    intervalTimer: { workSec: 20, restSec: 10 },
  });

/** Repeats the blocks with these numbers, which count from 1. */
export const createGroup = (blockNumbers: number[], roundCount: number) => ({
  id: 'group',
  blockIds: blockNumbers.map(number => `session-block-${number}`),
  roundCount,
  skipsLastBlock: false,
});
