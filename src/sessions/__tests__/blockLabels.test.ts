import {
  createTestBlock,
  type TestBlockFields,
} from '../../../dev/testing/testData';
import { formatBlockSource, formatEnding } from '../models/blockLabels';
import { createTestLookup } from './testLookup';

test.each<[string, TestBlockFields]>([
  ['10 min', { endValue: 600 }],
  ['1:30', { endValue: 90 }],
  ['Exactly 1:00', { endValue: 60, isExact: true }],
  [
    '8 × 0:20/0:10',
    {
      endValue: 240,
      isExact: true,
      intervalTimer: { workSec: 20, restSec: 10 },
    },
  ],
])('a Duration block reads "%s"', (expectedText, fields) => {
  const block = createTestBlock({ endRule: 'duration', ...fields });

  expect(formatEnding(block)).toBe(expectedText);
});

test('a block of one track shows its title', () => {
  expect(formatBlockSource(createTestBlock(), createTestLookup())).toBe(
    'Fixed · Song A',
  );
});
