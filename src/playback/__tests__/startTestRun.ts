import { startTestModules } from '../../../dev/testing/startTestModules';
import {
  createTestSession,
  type TestBlockFields,
} from '../../../dev/testing/testData';
import {
  createTestServices,
  type TestServiceOptions,
  type TestServices,
} from '../../../dev/testing/testServices';
import type { AppModules } from '../../appModules';
import type { Session } from '../../sessions/models/session';
import { getCurrentEntry } from '../models/planning/runDraft';
import { getRunProgress } from '../models/runProgress';
import type { RunCommand } from '../models/runState';

interface TestRunOptions extends TestServiceOptions {
  /** Applied to the fake provider before the library is synced. */
  musicSettings?: Parameters<TestServices['music']['configure']>[0];
  session?: Partial<Session>;
}

function createRunDriver(services: TestServices, initialModules: AppModules) {
  const { clock, lifecycle, music } = services;
  const driver = {
    services,
    music,
    modules: initialModules,
    getRun: () => driver.modules.playback.store.getState().run!,
    getTrackId: () => getCurrentEntry(driver.getRun()).track.id,
    getBlockIndex: () => driver.getRun().cursor.blockIndex,
    getProgress: () => getRunProgress(driver.getRun(), clock.getNowMs()),
    getRecordedTrackIds: () =>
      driver.getRun().playEvents.map(({ track }) => track.id),
    getPlayedTrackIds: () => music.getPlayLog().map(({ trackId }) => trackId),
    getDiagnostics: () => driver.modules.diagnostics.readAllEvents(),
    advanceClock: (durationSec: number) => clock.advanceBy(durationSec * 1000),

    runToCompletion: clock.advanceUntilSettled,

    /** A `blockIndex` defaults to the block that is active. */
    sendCommand: (action: RunCommand['action'], fields = {}) =>
      driver.runToCompletion(
        driver.modules.playback.sendCommand({
          action,
          blockIndex: driver.getBlockIndex(),
          ...fields,
        }),
      ),

    /** Performs `operation` outside the app, and waits until the app has observed it. */
    async performExternally(operation: () => void) {
      operation();
      await driver.runToCompletion(driver.modules.playback.reconcileRun());
    },

    /** Locks the phone. No event or timer reaches the app until `unlockPhone`. */
    async suspendApp() {
      lifecycle.setForeground(false);
      await clock.advanceBy(0);
      clock.setSuspended(true);
    },

    unlockPhone: () =>
      driver.performExternally(() => {
        clock.setSuspended(false);
        lifecycle.setForeground(true);
      }),

    async suspendFor(durationSec: number) {
      await driver.suspendApp();
      await driver.advanceClock(durationSec);
      await driver.unlockPhone();
    },

    /** Terminates the app, which stops the player, and launches it again. */
    async relaunch(terminatedSec = 0) {
      await clock.advanceBy(0);
      driver.modules.stop();
      music.terminatePlayer();
      clock.setSuspended(false);
      await driver.advanceClock(terminatedSec);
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
  blocks: TestBlockFields[],
  { musicSettings = {}, session, ...options }: TestRunOptions = {},
) {
  const services = createTestServices(options);
  services.music.configure(musicSettings);
  // The fake's own seeds depend on how many ids the launch has used.
  services.random.createSeed = () => options.seed ?? 1;
  return createRunDriver(
    services,
    await startTestModules(services, {
      sessions: [createTestSession(blocks, session)],
    }),
  );
}

export async function startTestRun(
  blocks: TestBlockFields[],
  options: TestRunOptions = {},
) {
  const driver = await prepareTestRun(blocks, options);
  expect(await driver.modules.playback.startSession('session')).toBe('started');
  await driver.runToCompletion(driver.modules.playback.reconcileRun());
  return driver;
}

/** Block overrides. Each character of `trackIds` is one id. */
export const createSongCountBlock = (
  trackIds: string,
  endValue: number,
  overrides: TestBlockFields = {},
): TestBlockFields => ({
  trackIds: [...trackIds],
  endRule: 'songCount',
  endValue,
  ...overrides,
});

export const createDurationBlock = (
  trackIds: string,
  endValue: number,
  overrides: TestBlockFields = {},
): TestBlockFields => ({
  trackIds: [...trackIds],
  endRule: 'duration',
  endValue,
  ...overrides,
});

export const createManualBlock = (trackIds: string): TestBlockFields => ({
  trackIds: [...trackIds],
  endRule: 'manual',
});

export const createFinishSignalBlock = (trackIds: string): TestBlockFields => ({
  trackIds: [...trackIds],
  endRule: 'finishSignal',
});
