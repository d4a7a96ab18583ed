import type { TestBlockFields } from '../../../dev/testing/testData';
import { prepareTestRun } from '../../playback/__tests__/startTestRun';

type RunOptions = Parameters<typeof prepareTestRun>[1];

/** Starts a session with voice cues and block alerts. Times are seconds since its start. */
export async function startCuedRun(
  blocks: TestBlockFields[],
  options: RunOptions = {},
) {
  const driver = await prepareTestRun(blocks, {
    ...options,
    session: { cueMode: 'voice', ...options.session },
  });
  const { clock, notifications, tones } = driver.services;
  await driver.modules.cues.setBlockAlertsEnabled(true);
  const startMs = clock.getNowMs();
  expect(await driver.modules.playback.startSession('session')).toBe('started');
  await driver.runToCompletion(driver.modules.playback.reconcileRun());

  const getSec = (timeMs: number) => Math.round((timeMs - startMs) / 1000);
  const getSounds = () => tones.soundStore.getState().sounds;
  const describeAlert = ({ dueAtMs, title }) => `${getSec(dueAtMs)} ${title}`;

  return Object.assign(driver, {
    advanceTo: (timeSec: number) =>
      clock.advanceBy(startMs + timeSec * 1000 - clock.getNowMs()),
    getTones: () =>
      getSounds()
        .filter(({ kind }) => kind === 'tone')
        .map(({ atMs, name }) => `${getSec(atMs)} ${name}`),
    getSpokenTexts: () =>
      getSounds()
        .filter(({ kind }) => kind === 'speech')
        .map(({ text }) => text),
    getPendingAlerts: () => notifications.listPending().map(describeAlert),
    getDeliveredAlerts: () =>
      notifications.deliveredStore.getState().delivered.map(describeAlert),
    getLoggedContexts: async (expectedMessage: string) =>
      (await driver.getDiagnostics())
        .filter(({ message }) => message === expectedMessage)
        .map(({ context }) => context),
  });
}

export type CuedRunDriver = Awaited<ReturnType<typeof startCuedRun>>;
