import fc from 'fast-check';

import { formatClock } from '../formatClock';
import { formatCount } from '../formatCount';
import { formatDuration } from '../formatDuration';
import { preventUnitBreaks } from '../preventUnitBreaks';
import { quoteName } from '../quoteName';

describe('formatClock', () => {
  test('shows 4,080 s as 1:08:00', () => {
    expect(formatClock(4080)).toBe('1:08:00');
  });

  test('shows 59.6 s as 0:59', () => {
    expect(formatClock(59.6)).toBe('0:59');
  });

  test('shows a negative duration as 0:00', () => {
    expect(formatClock(-0.4)).toBe('0:00');
  });

  test('never shows 60 minutes or seconds', () => {
    fc.assert(
      fc.property(fc.double({ min: 0, max: 720_000, noNaN: true }), seconds => {
        expect(formatClock(seconds)).toMatch(
          /^(\d+:[0-5]\d|[1-5]?\d):[0-5]\d$/,
        );
      }),
      { seed: 1 },
    );
  });
});

describe('formatDuration', () => {
  test.each([
    [0, '0 min'],
    [10, '1 min'],
    [2880, '48 min'],
    [3590, '1 h'],
    [8340, '2 h 19 min'],
  ])('shows %d s as %s', (durationSec, expectedText) => {
    expect(formatDuration(durationSec)).toBe(expectedText);
  });

  test('shows 50 blocks of 240 min as 200 h', () => {
    expect(formatDuration(50 * 240 * 60)).toBe('200 h');
  });
});

test.each([
  [0, '0 songs'],
  [1, '1 song'],
  [21_502, '21,502 songs'],
])('formatCount shows %d as %s', (count, expectedText) => {
  expect(formatCount(count, 'song')).toBe(expectedText);
});

describe('preventUnitBreaks', () => {
  test.each([
    ['11 blocks · ≈ 4 h 33 min+', ['11', 'blocks', '·', '≈ 4 h 33 min+']],
    ['12 min of music', ['12 min', 'of', 'music']],
    ['07:17 · 1.1 MB', ['07:17', '·', '1.1 MB']],
    ['5 hills', ['5', 'hills']],
  ])('lets %s wrap only between %j', (text, expectedParts) => {
    const parts = preventUnitBreaks(text).split(' ');
    expect(parts.map(part => part.replaceAll('\u00A0', ' '))).toEqual(
      expectedParts,
    );
  });
});

describe('quoteName', () => {
  test.each([
    ['Track Night copy', '“Track Night copy”'],
    ['Wednesday morning threshold intervals', '“Wednesday morning thres…”'],
  ])('shows %s as %s', (name, expectedText) => {
    expect(quoteName(name)).toBe(expectedText);
  });
});
