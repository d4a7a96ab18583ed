import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestSession } from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import { createSimulatedWatch } from '../../../dev/watch/simulatedWatch';
import type { AppModules } from '../../appModules';
import { phoneMessageSchema } from '../models/watchProtocol';

export const testSession = createTestSession([
  { name: 'Sprint', endRule: 'finishSignal', trackIds: ['A', 'B'] },
  { name: 'Hill', endRule: 'finishSignal', trackIds: ['C', 'D'] },
  {
    name: 'Cool-down',
    endRule: 'songCount',
    endValue: 2,
    trackIds: ['E', 'F'],
  },
]);

export async function readWatchLog(modules: AppModules): Promise<string[]> {
  const events = await modules.diagnostics.readAllEvents();
  return events
    .filter(({ kind }) => kind === 'watch')
    .map(({ message }) => message);
}

/** Launches the phone app without screens, and returns the watch's view of it. */
export async function startPhone({
  sessions = [testSession],
  services = createTestServices(),
} = {}) {
  const modules = await startTestModules(services, { sessions });
  const { clock, watchBridge } = services;
  await clock.advanceBy(0);
  const getRun = () => modules.playback.store.getState().run;
  let commandCount = 0;

  async function sendJson(json: string) {
    const reply = await watchBridge.phoneConnection.sendRequest(json);
    return phoneMessageSchema.parse(JSON.parse(reply ?? 'null'));
  }

  return {
    services,
    modules,
    getRun,
    sendJson,

    /** Sends a command for the current run and block, unless `fields` names others. */
    async sendCommand(fields: { action: string; [name: string]: unknown }) {
      commandCount += 1;
      const message = await sendJson(
        JSON.stringify({
          version: 1,
          commandId: `command-${commandCount}`,
          expiresAtMs: clock.getNowMs() + 10_000,
          knownRevision: 0,
          sessionId: testSession.id,
          runId: getRun()?.id,
          blockIndex: getRun()?.cursor.blockIndex,
          ...fields,
        }),
      );
      return { result: message.reply?.result, snapshot: message.snapshot };
    },

    getPublishedSnapshot: () =>
      phoneMessageSchema.parse(
        JSON.parse(watchBridge.publishedStates.at(-1) ?? 'null'),
      ).snapshot,

    async startRun() {
      await modules.playback.startSession(sessions[0].id);
      await clock.advanceBy(0);
    },

    async launchWatch() {
      const watch = createSimulatedWatch(watchBridge.phoneConnection, clock);
      watch.launch();
      await clock.advanceBy(0);
      return watch;
    },
  };
}
