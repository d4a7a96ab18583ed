import fc from 'fast-check';

import {
  createTestSession,
  createTestTrack,
  type TestBlockFields,
} from '../../../dev/testing/testData';
import { createTestRun } from '../../../dev/testing/testRuns';
import { effortSchema } from '../../sessions/models/session';

/** `fc.record` can otherwise generate objects without a prototype. */
const createRecordArbitrary = <Fields>(fields: {
  [Name in keyof Fields]: fc.Arbitrary<Fields[Name]>;
}) => fc.record(fields).map(record => ({ ...record }) as Fields);

const names = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({
    unit: fc.constantFrom('\n', '\u2028', '\ud83d', '\u0301', '🏃‍♀️', '"'),
  }),
);
const seconds = fc.double({ min: 0, max: 9999, noNaN: true });
const efforts = fc.constantFrom(...effortSchema.options);
const tracks = fc
  .tuple(fc.constantFrom('A', 'B'), fc.oneof(fc.constant('Title'), names))
  .map(([id, title]) => createTestTrack(id, { title }));

const endings = fc.oneof(
  fc.constant({ endRule: 'manual', endValue: null } as const),
  createRecordArbitrary({
    endRule: fc.constant('duration' as const),
    endValue: fc.integer({ min: 60, max: 600 }),
    isExact: fc.boolean(),
    intervalTimer: fc.option(
      createRecordArbitrary({ workSec: fc.nat(), restSec: fc.nat() }),
    ),
  }),
);

const blocks = fc
  .tuple(
    createRecordArbitrary({
      name: names,
      effort: efforts,
      skipsIntros: fc.boolean(),
      startSecByTrackId: createRecordArbitrary({ A: seconds }),
    }),
    endings,
  )
  .map(([fields, ending]): TestBlockFields => ({ ...fields, ...ending }));

export const sessionArbitrary = fc
  .tuple(
    fc.array(blocks, { maxLength: 3 }),
    createRecordArbitrary({
      name: names,
      cueMode: fc.constantFrom('voice' as const, 'tone' as const),
      continuesAfterEnd: fc.boolean(),
      isPinned: fc.boolean(),
      repeatGroups: fc.array(
        createRecordArbitrary({
          id: names,
          blockIds: fc.array(names, { maxLength: 2 }),
          roundCount: fc.integer({ min: 2, max: 30 }),
          skipsLastBlock: fc.boolean(),
        }),
        { maxLength: 2 },
      ),
    }),
  )
  .map(([sessionBlocks, fields]) => createTestSession(sessionBlocks, fields));

const plays = createRecordArbitrary({
  track: tracks,
  visitIndex: fc.nat(5),
  startSec: seconds,
  playedSec: seconds,
  skipped: fc.boolean(),
  unavailable: fc.boolean(),
  estimated: fc.boolean(),
});

const runBlocks = fc
  .tuple(
    createRecordArbitrary({
      name: names,
      effort: efforts,
      round: fc.option(
        createRecordArbitrary({
          groupId: names,
          number: fc.nat(30),
          count: fc.nat(30),
        }),
      ),
      plays: fc.array(plays, { maxLength: 4 }),
    }),
    endings,
  )
  .map(([fields, ending]) => ({ ...fields, ...ending }));

export const runArbitrary = fc
  .tuple(fc.array(runBlocks, { minLength: 1, maxLength: 3 }), fc.boolean())
  .map(([testBlocks, isStarred]) => createTestRun(testBlocks, { isStarred }));
