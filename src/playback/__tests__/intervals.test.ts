import { createTestTrack } from '../../../dev/testing/testData';
import { summarizeRun } from '../../history/models/runSummary';
import { createSeededRandom } from '../../utils/seededRandom';
import {
  createDurationBlock,
  createFinishSignalBlock,
  createManualBlock,
  startTestRun,
  type RunDriver,
} from './startTestRun';

const random = createSeededRandom(1);
const tracks = Array.from({ length: 60 }, (_, index) =>
  createTestTrack(`t${index}`, {
    durationSec: 150 + Math.floor(random() * 180),
  }),
);
const createPlaylist = (id: string, firstIndex: number) => ({
  id,
  name: id,
  trackIds: tracks.slice(firstIndex, firstIndex + 30).map(track => track.id),
});
const catalog = {
  tracks,
  playlists: [createPlaylist('easy', 0), createPlaylist('hard', 30)],
};

const createExactBlock = (
  playlistId: string,
  durationSec: number,
  overrides = {},
) =>
  createDurationBlock('', durationSec, {
    type: 'playlist',
    playlistId,
    shuffle: true,
    isExact: true,
    ...overrides,
  });

/** Groups the blocks with these 1-based numbers. */
const createGroup = (
  blockNumbers: number[],
  roundCount: number,
  skipsLastBlock = false,
) => ({
  repeatGroups: [
    {
      id: 'group',
      blockIds: blockNumbers.map(number => `session-block-${number}`),
      roundCount,
      skipsLastBlock,
    },
  ],
});

const sumHeardSec = ({ music }: RunDriver) =>
  music.getPlayLog().reduce((sum, { playedSec }) => sum + playedSec, 0);

async function readSummary(driver: RunDriver) {
  return summarizeRun(await driver.modules.history.getRun(driver.getRun().id));
}

describe.each([
  ['awake', 'advanceClock', {}],
  ['suspended', 'suspendFor', {}],
  [
    'awake, on a player that ignores both positions',
    'advanceClock',
    { ignoresEndTime: true, ignoresStartTime: true },
  ],
] as const)(
  '10:00, 8 × (1:00, 1:30) without the last recovery, and 10:00, %s',
  (_name, passTime, musicSettings) => {
    let driver: RunDriver;
    beforeAll(async () => {
      driver = await startTestRun(
        [
          createExactBlock('easy', 600),
          createExactBlock('hard', 60, { skipsIntros: true }),
          createExactBlock('easy', 90),
          createExactBlock('easy', 600),
        ],
        {
          catalog,
          session: createGroup([2, 3], 8, true),
          musicSettings: { hasLatency: true, ...musicSettings },
        },
      );
      await driver[passTime](40 * 60);
    });

    test('plays 17 blocks', () => {
      expect(
        new Set(driver.getRun().playEvents.map(({ blockIndex }) => blockIndex))
          .size,
      ).toBe(17);
    });

    test('lasts 38:30 within 2 s', () => {
      expect(Math.abs(sumHeardSec(driver) - 2310)).toBeLessThanOrEqual(2);
      expect(
        Math.abs(driver.getProgress().elapsedSec - 2310),
      ).toBeLessThanOrEqual(2);
    });

    test('plays no track twice', () => {
      expect(new Set(driver.getRecordedTrackIds()).size).toBe(
        driver.getRecordedTrackIds().length,
      );
    });
  },
);

test('a class of nine exact blocks ends at 45:00 after two skips and a pause', async () => {
  const driver = await startTestRun(
    Array.from({ length: 9 }, (_, index) =>
      createExactBlock(index % 2 ? 'hard' : 'easy', 300),
    ),
    { catalog, musicSettings: { hasLatency: true } },
  );
  await driver.advanceClock(77.3);
  await driver.sendCommand('skip');
  await driver.advanceClock(700.6);
  await driver.performExternally(driver.music.pressSystemNext);
  await driver.advanceClock(40);
  await driver.sendCommand('pause');
  await driver.advanceClock(95);
  await driver.sendCommand('play');

  await driver.suspendFor(45 * 60);

  expect((await readSummary(driver)).durationSec).toBe(2700);
});

test('an exact block fades in its last 3 s', async () => {
  const driver = await startTestRun([
    createDurationBlock('A', 200, { isExact: true }),
    createManualBlock('Z'),
  ]);
  const duckedStates = [];

  for (const stepSec of [196.9, 0.2, 2.8, 0.2]) {
    await driver.advanceClock(stepSec);
    duckedStates.push(driver.services.audioSession.isDucked);
  }

  expect(duckedStates).toEqual([false, true, true, false]);
});

describe.each([false, true])(
  'five rounds of a set and a rest, with ignoresStartTime %s',
  ignoresStartTime => {
    async function playRounds() {
      const driver = await startTestRun(
        [
          { ...createFinishSignalBlock('A'), startSecByTrackId: { A: 48 } },
          createManualBlock('BCDEFGH'),
        ],
        {
          session: createGroup([1, 2], 5),
          musicSettings: { ignoresStartTime },
        },
      );
      for (let round = 1; round <= 5; round += 1) {
        await driver.advanceClock(30);
        await driver.sendCommand('finish');
        await driver.advanceClock(round === 2 ? 250 : 90);
        await driver.sendCommand('nextBlock');
      }
      return driver.music.getPlayLog();
    }

    test('start each set at 0:48', async () => {
      const sets = (await playRounds()).filter(
        ({ trackId }) => trackId === 'A',
      );

      expect(sets.map(({ startSec }) => startSec)).toEqual([
        48, 48, 48, 48, 48,
      ]);
    });

    test('move the rest music on from round to round', async () => {
      const rests = (await playRounds()).filter(
        ({ trackId }) => trackId !== 'A',
      );

      expect(rests.map(({ trackId }) => trackId)).toEqual([...'BCDEFG']);
    });
  },
);

test('Resume keeps the round, the start position and the exact time', async () => {
  const driver = await startTestRun(
    [createExactBlock('hard', 60, { skipsIntros: true })],
    {
      catalog,
      session: createGroup([1], 4),
    },
  );
  await driver.advanceClock(140);
  await driver.relaunch(600);

  await driver.sendCommand('play');
  await driver.advanceClock(101);

  expect(await driver.modules.history.getRun(driver.getRun().id)).toMatchObject(
    {
      blocks: [1, 2, 3, 4].map(number => ({ round: { number, count: 4 } })),
      playEvents: Array(4).fill({ startSec: 30, playedSec: 60 }),
    },
  );
});

test.each([
  [0, { phase: 'work', number: 1, count: 8, remainingSec: 20 }],
  [25, { phase: 'rest', number: 1, count: 8, remainingSec: 5 }],
  [30, { phase: 'work', number: 2, count: 8, remainingSec: 20 }],
  [239, { phase: 'rest', number: 8, count: 8, remainingSec: 1 }],
])(
  'an interval timer of 8 × 0:20/0:10 is, after %d s, at %j',
  async (elapsedSec, expectedInterval) => {
    const driver = await startTestRun([
      createDurationBlock('A', 240, {
        isExact: true,
        intervalTimer: { workSec: 20, restSec: 10 },
      }),
    ]);

    await driver.advanceClock(elapsedSec);

    expect(driver.getProgress().interval).toEqual(expectedInterval);
  },
);
