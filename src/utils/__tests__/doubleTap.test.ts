import fc from 'fast-check';

import { createTapFilter, type Tap } from '../doubleTap';

const firstTap = { x: 100, y: 100, timeMs: 1000, target: 'open' };

function acceptsSecondTap(changes: Partial<Tap>) {
  const acceptTap = createTapFilter();
  acceptTap(firstTap);
  return acceptTap({ ...firstTap, timeMs: 1200, target: 'delete', ...changes });
}

test.each([
  ['at the same position', {}],
  ['400 ms later', { timeMs: 1400 }],
  ['44 pt away', { x: 144 }],
])('ignores a tap on a changed target %s', (_, changes) => {
  expect(acceptsSecondTap(changes)).toBe(false);
});

test.each([
  ['401 ms later', { timeMs: 1401 }],
  ['45 pt away', { y: 145 }],
  ['32 pt away on both axes', { x: 132, y: 132 }],
])('accepts a tap on a changed target %s', (_, changes) => {
  expect(acceptsSecondTap(changes)).toBe(true);
});

test('accepts every repetition of one target', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(1000)), intervalsMs => {
      const acceptTap = createTapFilter();
      let timeMs = 0;
      return intervalsMs.every(intervalMs =>
        acceptTap({ ...firstTap, timeMs: (timeMs += intervalMs) }),
      );
    }),
    { seed: 1 },
  );
});

test('measures the interval from the last accepted tap', () => {
  const acceptTap = createTapFilter();
  acceptTap(firstTap);

  const results = [1150, 1300, 1450].map(timeMs =>
    acceptTap({ ...firstTap, timeMs, target: 'delete' }),
  );

  expect(results).toEqual([false, false, true]);
});
