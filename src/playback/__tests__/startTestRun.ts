import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestSession } from '../../../dev/testing/testData';
import {
  createTestServices,
  type TestServiceOptions,
  type TestServices,
} from '../../../dev/testing/testServices';
import type { AppModules } from '../../appModules';
import type { Block } from '../../sessions/models/session';
import { getCursorTrack } from '../models/cursor';
import { getRunProgress } from '../models/runProgress';
import type { RunCommand } from '../models/runState';

interface TestRunOptions extends TestServiceOptions {
  /** Applied to the fake provider before the library is synced. */
  musicSettings?: Parameters<TestServices['music']['configure']>[0];
}

export function createRunDriver(
  services: TestServices,
  initialModules: AppModules,
) {
  const { clock, lifecycle, music } = services;
  const driver = {
    services,
    music,
    modules: initialModules,
    getRun: () => driver.modules.playback.store.getState().run!,
    getTrackId: () => getCursorTrack(driver.getRun().cursor).id,
    getBlockIndex: () => driver.getRun().cursor.blockIndex,
    getProgress: () => getRunProgress(driver.getRun(), clock.getNowMs()),
    getRecordedTrackIds: () =>
      driver.getRun().playEvents.map(({ track }) => track.id),
    getDiagnostics: () => driver.modules.diagnostics.readAllEvents(),
    advanceClock: (durationSec: number) => clock.advanceBy(durationSec * 1000),

    /** `nextBlock` and `finish` refer to the block that is active. */
    async sendCommand(action: RunCommand['action']) {
      await driver.modules.playback.sendCommand({
        action,
        blockIndex: driver.getBlockIndex(),
      });
      await clock.advanceBy(0);
    },

    /** Performs `operation` outside the app, and lets the app react. */
    async performExternally(operation: () => void) {
      operation();
      await clock.advanceBy(0);
    },

    /** No event or timer reaches the app while `operation` runs. */
    async suspendDuring(operation: () => void) {
      lifecycle.setForeground(false);
      await clock.advanceBy(0);
      music.setSuspended(true);
      operation();
      music.setSuspended(false);
      lifecycle.setForeground(true);
      await clock.advanceBy(0);
    },

    suspendFor: (durationSec: number) =>
      driver.suspendDuring(() => clock.jumpBy(durationSec * 1000)),

    /** Terminates the app, which stops the player, and launches it again. */
    async relaunch(terminatedSec = 0) {
      lifecycle.setForeground(false);
      await clock.advanceBy(0);
      driver.modules.stop();
      await music.stopPlayback();
      clock.jumpBy(terminatedSec * 1000);
      lifecycle.setForeground(true);
      driver.modules = await startTestModules(services);
      await clock.advanceBy(0);
    },
  };
  return driver;
}

export type RunDriver = ReturnType<typeof createRunDriver>;

/** Stores a session of `blocks`, with the id `session`, without starting it. */
export async function prepareTestRun(
  blocks: Partial<Block>[],
  { musicSettings = {}, ...options }: TestRunOptions = {},
) {
  const services = createTestServices(options);
  services.music.configure(musicSettings);
  return createRunDriver(
    services,
    await startTestModules(services, { sessions: [createTestSession(blocks)] }),
  );
}

export async function startTestRun(
  blocks: Partial<Block>[],
  options: TestRunOptions = {},
) {
  const driver = await prepareTestRun(blocks, options);
  expect(
    await driver.modules.playback.startSession('session', options.seed),
  ).toBe('started');
  await driver.advanceClock(0);
  return driver;
}

/** Block overrides. Each character of `trackIds` is one id. */
export const createSongCountBlock = (
  trackIds: string,
  endValue: number,
  overrides: Partial<Block> = {},
): Partial<Block> => ({
  trackIds: [...trackIds],
  endRule: 'songCount',
  endValue,
  ...overrides,
});

export const createDurationBlock = (
  trackIds: string,
  endValue: number,
  overrides: Partial<Block> = {},
): Partial<Block> => ({
  trackIds: [...trackIds],
  endRule: 'duration',
  endValue,
  ...overrides,
});

export const createManualBlock = (trackIds: string): Partial<Block> => ({
  trackIds: [...trackIds],
  endRule: 'manual',
});

export const createFinishSignalBlock = (trackIds: string): Partial<Block> => ({
  trackIds: [...trackIds],
  endRule: 'finishSignal',
});
