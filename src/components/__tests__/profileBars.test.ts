import fc from 'fast-check';

import {
  getProgressWidth,
  layOutSegments,
  listBars,
  type EffortSegment,
} from '../profileBars';

const createSegment = (
  durationSec: number,
  intervalTimer: EffortSegment['intervalTimer'] = null,
): EffortSegment => ({ effort: 'hard', durationSec, intervalTimer });

const layOutBars = (segments: EffortSegment[], totalWidth = 300) =>
  layOutSegments(segments, totalWidth).flatMap(listBars);
const getWidths = (segments: EffortSegment[]) =>
  layOutBars(segments).map(bar => bar.width);

const periodSec = fc.integer({ min: 5, max: 600 });
const anySegments = fc.array(
  fc
    .tuple(
      fc.nat(14_400),
      fc.option(fc.record({ workSec: periodSec, restSec: periodSec })),
    )
    .map(([durationSec, timer]) => createSegment(durationSec, timer)),
  { minLength: 1, maxLength: 200, size: 'max' },
);

test('a bar is as wide as its share of the time', () => {
  expect(getWidths([createSegment(600), createSegment(300)])).toEqual([
    200, 100,
  ]);
});

test('a single segment fills the width', () => {
  expect(getWidths([createSegment(60)])).toEqual([300]);
});

test('segments without time share the width', () => {
  expect(getWidths([createSegment(0), createSegment(0)])).toEqual([150, 150]);
});

test('a minute beside four hours stays visible', () => {
  const [width] = getWidths([createSegment(60), createSegment(14_400)]);

  expect(width).toBeGreaterThan(10);
});

test('an interval timer alternates work bars and Easy rest bars', () => {
  const bars = layOutBars([createSegment(60, { workSec: 20, restSec: 10 })]);

  expect(bars).toEqual([
    { effort: 'hard', left: 0, width: 100 },
    { effort: 'easy', left: 100, width: 50 },
    { effort: 'hard', left: 150, width: 100 },
    { effort: 'easy', left: 250, width: 50 },
  ]);
});

test('5 s of work before 10 min of rest stays visible', () => {
  const [workWidth] = getWidths([
    createSegment(6050, { workSec: 5, restSec: 600 }),
  ]);

  expect(workWidth).toBe(7.5);
});

test('1,440 intervals are drawn as fewer bars of at least 2 pt', () => {
  const widths = getWidths([createSegment(14_400, { workSec: 5, restSec: 5 })]);

  expect(Math.min(...widths)).toBeGreaterThanOrEqual(2);
});

test('the bars fill the width without a gap or an overlap', () => {
  fc.assert(
    fc.property(anySegments, segments => {
      const bars = layOutBars(segments);
      const rightEdges = [0, ...bars.map(bar => bar.left + bar.width)];
      return [...bars.map(bar => bar.left), 300].every(
        (left, index) => Math.abs(left - rightEdges[index]) < 1e-6,
      );
    }),
    { seed: 1 },
  );
});

test.each([
  [-1, 100],
  [0.5, 125],
  [2, 150],
])('progress of %s stays within its segment', (fraction, expectedWidth) => {
  expect(getProgressWidth({ left: 100, width: 50 }, fraction)).toBe(
    expectedWidth,
  );
});
