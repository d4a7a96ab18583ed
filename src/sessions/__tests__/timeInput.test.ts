import fc from 'fast-check';

import {
  formatTimeInput,
  formatTimeWithUnits,
  getNextTimeSec,
  parseTimeSec,
} from '../models/timeInput';

const options = { seed: 2, numRuns: 300 };
const timesSec = fc.integer({ min: 0, max: 240 * 60 });

test.each([
  ['90', 5400],
  ['1:30', 90],
  ['1.5', 90],
  ['1,5', 90],
  [' 1 : 30 ', 90],
  ['１：３０', 90],
  [':45', 45],
  ['2:', 120],
  ['1:05:00', 3900],
  ['90s', 90],
  ['1 MIN 30 sec', 90],
  ['1.5h', 5400],
])('"%s" in a field of minutes is %i s', (text, expectedSec) => {
  expect(parseTimeSec(text, 'minute')).toBe(expectedSec);
});

test.each([
  ['20', 20],
  ['1:30', 90],
  ['1.5', 90],
])('"%s" in a field of seconds is %i s', (text, expectedSec) => {
  expect(parseTimeSec(text, 'second')).toBe(expectedSec);
});

test.each([
  '',
  ':',
  'min',
  '-3',
  '1e2',
  '1:75',
  '1:300',
  '1 30',
  '1m30',
  '1.2.3 min',
  '9'.repeat(20),
])('"%s" is not read as a time', text => {
  expect(parseTimeSec(text, 'minute')).toBeNull();
});

test.each([formatTimeInput, formatTimeWithUnits])(
  'any result of %p reads back as the same time',
  formatTime => {
    const property = fc.property(timesSec, timeSec => {
      expect(parseTimeSec(formatTime(timeSec), 'minute')).toBe(timeSec);
    });
    fc.assert(property, options);
  },
);

test.each<[number, -1 | 1, number]>([
  [20, 1, 25],
  [60, 1, 75],
  [60, -1, 55],
  [97, 1, 105],
  [97, -1, 90],
  [300, -1, 270],
  [600, -1, 540],
])('from %i s, a step of %i gives %i s', (timeSec, direction, expectedSec) => {
  expect(getNextTimeSec(timeSec, direction)).toBe(expectedSec);
});
