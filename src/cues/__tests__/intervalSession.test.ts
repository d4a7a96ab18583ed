import fc from 'fast-check';

import { createSongCountBlock } from '../../playback/__tests__/startTestRun';
import { listBoundaries } from '../models/boundaries';
import {
  createExactBlock,
  createGroup,
  createTabataBlock,
} from './cueSessions';
import { startCuedRun, type CuedRunDriver } from './startCuedRun';

/** Played as Warm-up, Hard, Recover, Hard, Recover, Tabata. The phone is locked. */
async function startIntervalSession(options = {}) {
  const driver = await startCuedRun(
    [
      createSongCountBlock('EF', 2, { name: 'Warm-up', effort: 'easy' }),
      createExactBlock('Hard', 60),
      createExactBlock('Recover', 90, { effort: 'easy' }),
      createTabataBlock(2),
    ],
    { ...options, session: { repeatGroups: [createGroup([2, 3], 2)] } },
  );
  driver.services.lifecycle.setForeground(false);
  return driver;
}

/** Two skips, two pauses of 30 s, and a jump over the second Recover. */
async function playWithInterruptions(driver: CuedRunDriver) {
  const commands = [
    [10, 'skip'],
    [270, 'pause'],
    [300, 'play'],
    [360, 'skip'],
    [450, 'jumpToBlock', { blockIndex: 5 }],
    [475, 'pause'],
    [505, 'play'],
  ] as const;
  for (const [timeSec, action, fields] of commands) {
    await driver.advanceTo(timeSec);
    await driver.sendCommand(action, fields);
  }
  await driver.advanceTo(600);
  return driver;
}

describe('a whole interval session with pauses, skips and a jump', () => {
  let driver: CuedRunDriver;

  beforeEach(async () => {
    driver = await playWithInterruptions(await startIntervalSession());
  });

  test('speaks each cue once', () => {
    expect(driver.getSpokenTexts()).toEqual([
      'Warm-up, 2 songs',
      'Hard, round 1 of 2, 1 minute',
      'Recover, round 1 of 2, 1 minute 30 seconds',
      'Hard, round 2 of 2, 1 minute',
      'Tabata. Work, 1 of 2, 20 seconds',
      'Rest, 10 seconds',
      'Work, 2 of 2, 20 seconds',
      'Rest, 10 seconds',
      'Session complete',
    ]);
  });

  test('plays each tone on time', () => {
    const addTicks = (timeSec: number, name: string) => [
      ...[3, 2, 1].map(leadSec => `${timeSec - leadSec} tick`),
      `${timeSec} ${name}`,
    ];

    expect(driver.getTones()).toEqual([
      '0 rest',
      '250 work',
      ...addTicks(340, 'rest'),
      ...addTicks(430, 'work'),
      '450 work',
      ...addTicks(470, 'rest'),
      ...addTicks(510, 'work'),
      ...addTicks(530, 'rest'),
      ...addTicks(540, 'end'),
    ]);
  });

  test('delivers one alert at each boundary that it reaches by time', () => {
    expect(driver.getDeliveredAlerts()).toEqual([
      '250 Hard',
      '340 Recover',
      '430 Hard',
      '470 Rest',
      '510 Work',
      '530 Rest',
      '540 Session complete',
    ]);
  });

  test('leaves the music at its volume', () => {
    expect(driver.services.audioSession.isDucked).toBe(false);
  });
});

describe('after any steps', () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom(
      ...['skip', 'previous', 'pause', 'play', 'play', 'nextBlock', 'undo'],
      ...['addMinute', 'jumpToBlock', 'suspend'],
    ),
    blockIndex: fc.integer({ min: 0, max: 5 }),
    durationSec: fc.integer({ min: 0, max: 400 }).map(tenths => tenths / 10),
  });

  /** Calls `checkRun` after each step of each generated sequence. */
  const assertAfterSteps = (checkRun: (driver: CuedRunDriver) => unknown) =>
    fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 6, maxLength: 12 }),
        fc.boolean(),
        async (steps, ignoresEndTime) => {
          const driver = await startIntervalSession({
            musicSettings: { ignoresEndTime },
          });
          for (const { action, blockIndex, durationSec } of steps) {
            if (action === 'suspend') await driver.suspendFor(durationSec * 3);
            else
              await driver.sendCommand(
                action,
                action === 'jumpToBlock' ? { blockIndex } : {},
              );
            await driver.advanceClock(durationSec);
            await checkRun(driver);
          }
          driver.modules.stop();
        },
      ),
      { seed: 1, numRuns: 25 },
    );

  test('the pending alerts equal the remaining boundaries', () =>
    assertAfterSteps(driver => {
      const nowMs = driver.services.clock.getNowMs();
      const run = driver.getRun();
      const boundaries =
        run.status === 'playing' ? listBoundaries(run, nowMs, 64) : [];
      const remainingSecById = new Map(
        driver.services.notifications
          .listPending()
          .map(({ id, dueAtMs }) => [id, (dueAtMs - nowMs) / 1000]),
      );

      // An alert that is missing or extra counts as one that is due now.
      const errorsSec = [
        ...boundaries.map(({ id }) => id),
        ...remainingSecById.keys(),
      ].map(id =>
        Math.abs(
          (boundaries.find(boundary => boundary.id === id)?.remainingSec ?? 0) -
            (remainingSecById.get(id) ?? 0),
        ),
      );
      expect(Math.max(0, ...errorsSec)).toBeLessThanOrEqual(1.25);
    }));

  test('the music is not left lowered', () =>
    assertAfterSteps(async driver => {
      await driver.sendCommand('pause');
      await driver.advanceClock(5);

      expect(driver.services.audioSession.isDucked).toBe(false);
      await driver.sendCommand('play');
    }));

  test('no cue has been played more than 3 s late', () =>
    assertAfterSteps(async driver => {
      const contexts = await driver.getLoggedContexts('Cue played');

      expect(contexts.filter(({ delayMs }) => delayMs > 3000)).toEqual([]);
    }));
});
