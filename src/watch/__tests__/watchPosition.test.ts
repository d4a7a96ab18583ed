import fc from 'fast-check';

import type { TestBlockFields } from '../../../dev/testing/testData';
import {
  createDurationBlock,
  createManualBlock,
  createSongCountBlock,
} from '../../playback/__tests__/startTestRun';
import {
  lowerWristAndSuspend,
  raiseWrist,
  REQUEST_LIFETIME_MS,
  startRemote,
  type Remote,
} from './startPhone';

// The phone and the simulated watch together. Each test track lasts 4:00.

const createExactBlock = (endValue: number, fields: TestBlockFields = {}) =>
  createDurationBlock('ABCD', endValue, { isExact: true, ...fields });

const fourBlocks = [...'ABCD'].map(id => createSongCountBlock(id, 1));

function describeNumber({ watch }: Remote) {
  const { numberText, phase } = watch.getRemote().position!;
  const { blockName, roundText, intervalText, unitText } = phase;
  return [blockName, roundText, intervalText, numberText, unitText]
    .filter(text => text !== null)
    .join(' ');
}

describe('the large number, with the phone app suspended', () => {
  const tabata = {
    name: 'Tabata',
    intervalTimer: { workSec: 20, restSec: 10 },
  };

  test.each([
    ['Block 1 0:22 left', [createExactBlock(60)], 38],
    ['Block 2 1:20 left', [createExactBlock(60), createExactBlock(90)], 70],
    ['Tabata Work 3/8 0:15 left', [createExactBlock(240, tabata)], 65],
    ['Tabata Rest 3/8 0:04 left', [createExactBlock(240, tabata)], 86],
    [
      'Tabata Rest 1/8 0:05 left',
      [createExactBlock(60), createExactBlock(240, tabata)],
      85,
    ],
    ['Block 1 0:10 left', [createDurationBlock('A', 200)], 190],
    ['Block 1 0:30 last song', [createDurationBlock('A', 200)], 210],
    ['Block 1 2/3 songs done', [createSongCountBlock('ABC', 3)], 500],
    ['Block 2 0:38 so far', [createExactBlock(60), createManualBlock('E')], 98],
  ])('reads "%s"', async (expectedText, blocks, elapsedSec) => {
    const remote = await startRemote(blocks);
    await lowerWristAndSuspend(remote);

    await remote.clock.advanceBy(elapsedSec * 1000 - REQUEST_LIFETIME_MS);

    expect(describeNumber(remote)).toBe(expectedText);
  });

  test('names the round', async () => {
    const remote = await startRemote(
      [createExactBlock(60, { id: 'hard', name: 'Hard' })],
      {
        repeatGroups: [
          {
            id: 'group',
            blockIds: ['hard'],
            roundCount: 8,
            skipsLastBlock: false,
          },
        ],
      },
    );
    await lowerWristAndSuspend(remote);

    await remote.clock.advanceBy(158_000 - REQUEST_LIFETIME_MS);

    expect(describeNumber(remote)).toBe('Hard 3/8 0:22 left');
  });

  test('agrees with what the phone finds when it wakes', async () => {
    const blocks = fc.array(
      fc.oneof(
        fc
          .integer({ min: 1, max: 2 })
          .map(count => createSongCountBlock('ABC', count)),
        fc
          .tuple(fc.integer({ min: 60, max: 500 }), fc.boolean())
          .map(([endValue, isExact]) =>
            createDurationBlock('DEF', endValue, { isExact }),
          ),
      ),
      { minLength: 1, maxLength: 4 },
    );

    await fc.assert(
      fc.asyncProperty(blocks, fc.nat(900), async (timedBlocks, delaySec) => {
        const remote = await startRemote([
          ...timedBlocks,
          createManualBlock('GHIJK'),
        ]);
        await lowerWristAndSuspend(remote);
        await remote.clock.advanceBy(delaySec * 1000 + 500);
        const predictedText = describeNumber(remote);

        await raiseWrist(remote);

        expect(describeNumber(remote)).toBe(predictedText);
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});

describe('the large number', () => {
  test('includes an added minute', async () => {
    const remote = await startRemote([createExactBlock(60)]);

    await remote.modules.playback.sendCommand({
      action: 'addMinute',
      blockIndex: 0,
    });
    await remote.clock.advanceBy(0);

    expect(describeNumber(remote)).toBe('Block 1 2:00 left');
  });

  test('leaves out the time of a pause', async () => {
    const remote = await startRemote([createManualBlock('A')]);
    await remote.clock.advanceBy(40_000);
    remote.music.pressSystemPause();
    await remote.clock.advanceBy(30_000);

    remote.music.pressSystemPlay();
    await remote.clock.advanceBy(20_000);

    expect(describeNumber(remote)).toBe('Block 1 1:00 so far');
  });

  test("equals the phone's with a message delay of 1 s", async () => {
    const remote = await startRemote([createExactBlock(60)]);
    remote.watchBridge.configure({ messageDelayMs: 1000 });

    await remote.clock.advanceBy(38_000);

    expect(describeNumber(remote)).toBe('Block 1 0:22 left');
  });
});

describe('a suspended phone app', () => {
  test('stays suspended while the wrist is lowered', async () => {
    const remote = await startRemote(fourBlocks);
    await lowerWristAndSuspend(remote);

    await remote.clock.advanceBy(500_000);

    expect(remote.getRun()?.cursor.blockIndex).toBe(0);
  });

  test('learns of a changed watch status only when it wakes', async () => {
    const remote = await startRemote(fourBlocks);
    await lowerWristAndSuspend(remote);
    const listener = jest.fn();
    remote.watchBridge.subscribeToStatus(listener);

    remote.watchBridge.configure({ status: 'notPaired' });

    expect(listener).not.toHaveBeenCalled();
  });

  test('is woken by the request of a raised wrist', async () => {
    const remote = await startRemote(fourBlocks);
    await lowerWristAndSuspend(remote);
    await remote.clock.advanceBy(500_000);

    await raiseWrist(remote);

    expect(remote.watch.getRemote().position?.trackTitle).toBe('Song C');
  });

  test('is suspended again 15 s after the request', async () => {
    const remote = await startRemote(fourBlocks);
    await lowerWristAndSuspend(remote);
    await raiseWrist(remote);
    remote.watchBridge.configure({ isWristLowered: true });

    await remote.clock.advanceBy(REQUEST_LIFETIME_MS);

    expect(remote.clock.isSuspended()).toBe(true);
  });
});
