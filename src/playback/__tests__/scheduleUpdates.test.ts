import fc from 'fast-check';

import { getTrackIdentity } from '../../library/models/trackIdentity';
import { applyCommand } from '../models/applyCommand';
import { updateSchedule } from '../models/planning/schedule';
import { listQueueEntries } from '../models/runQueue';
import {
  createRunState,
  isRunActive,
  type RunCommand,
  type RunState,
} from '../models/runState';
import { addPlayedTime } from '../models/runTransitions';
import {
  createRange,
  createVariedTracks,
  draftBlocks,
  endAfterTracks,
  endingArbitrary,
  listIds,
  listPlannedTracks,
  orderedSource,
  repeatBlocks,
  shuffledSource,
} from './songOrderScenario';

const tracks = createVariedTracks(1, 40, 5);

const startRun = (...args: Parameters<typeof draftBlocks>) =>
  createRunState('run', draftBlocks(...args), 0)!;
const sendCommand = (run: RunState, command: RunCommand) =>
  applyCommand(addPlayedTime(run, 20), command, 0);
const getLastQueued = (run: RunState) => listQueueEntries(run).at(-1)!;

const commandFactories: ((run: RunState) => RunCommand)[] = [
  () => ({ action: 'skip' }),
  ({ cursor }) => ({ action: 'nextBlock', blockIndex: cursor.blockIndex }),
  ({ cursor }) => ({ action: 'addMinute', blockIndex: cursor.blockIndex }),
  () => ({ action: 'jumpToBlock', blockIndex: 0 }),
  () => ({ action: 'jumpToBlock', blockIndex: 2 }),
  () => ({ action: 'undo' }),
  run => ({ ...getLastQueued(run), action: 'swap', seed: 1 }),
  run => ({
    action: 'setHiddenTracks',
    identities: new Set([getLastQueued(run).identity]),
  }),
];

const blockArbitrary = fc
  .tuple(
    fc.constantFrom(shuffledSource, orderedSource, { trackIds: ['0', '1'] }),
    endingArbitrary,
  )
  .map(([source, ending]) => ({ ...source, ...ending }));

test('after a command, a check of every block finds nothing to change', () => {
  fc.assert(
    fc.property(
      fc.array(blockArbitrary, { minLength: 1, maxLength: 4 }),
      fc.array(fc.constantFrom(...commandFactories), { maxLength: 6 }),
      fc.nat(),
      (blocks, factories, seed) => {
        const session = repeatBlocks(blocks.length, 3);
        const run = factories.reduce(
          (current, createCommand) =>
            sendCommand(current, createCommand(current)),
          startRun(blocks, tracks, seed, { session }),
        );
        fc.pre(isRunActive(run));

        expect(listIds(listPlannedTracks(updateSchedule(run)))).toEqual(
          listIds(listPlannedTracks(run)),
        );
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

test('a skip leaves the entries of distant blocks untouched', () => {
  const blocks = createRange(4).map(() => ({
    ...orderedSource,
    ...endAfterTracks(3),
  }));
  const run = startRun(blocks, tracks, 1);

  expect(sendCommand(run, { action: 'skip' }).schedule[3]).toBe(
    run.schedule[3],
  );
});

test('a song that is no longer hidden returns to a later ordered block', () => {
  const blocks = [
    { trackIds: ['9'], ...endAfterTracks(1) },
    { ...orderedSource, ...endAfterTracks(3) },
  ];
  const hiddenIdentities = new Set([getTrackIdentity(tracks[1]!)]);
  const run = startRun(blocks, tracks, 1, { hiddenIdentities });

  const updated = sendCommand(run, {
    action: 'setHiddenTracks',
    identities: new Set(),
  });

  expect(listIds(listPlannedTracks(updated))).toEqual(['9', '0', '1', '2']);
});
