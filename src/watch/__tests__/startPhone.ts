import { startTestModules } from '../../../dev/testing/startTestModules';
import {
  createTestSession,
  TEST_START_MS,
  type TestBlockFields,
} from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import { getRemoteDisplay } from '../../../dev/watch/core/remoteDisplay';
import { getScreen } from '../../../dev/watch/core/watchState';
import { createSimulatedWatch } from '../../../dev/watch/simulatedWatch';
import type { AppModules } from '../../appModules';
import { getPlayId } from '../../playback/models/runState';
import type { Session } from '../../sessions/models/session';
import {
  decodePhoneMessage,
  PROTOCOL_VERSION,
  type ControlAction,
} from '../models/watchProtocol';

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
    return decodePhoneMessage('json' in reply ? reply.json : reply.failure);
  }

  return {
    services,
    modules,
    getRun,
    sendJson,

    /** Sends a command for the current run, block and track, unless `fields` names others. */
    async sendCommand(fields: { action: string; [name: string]: unknown }) {
      commandCount += 1;
      const run = getRun();
      const lifetimeMs = fields.action === 'startSession' ? 10_000 : 5000;
      const message = await sendJson(
        JSON.stringify({
          version: PROTOCOL_VERSION,
          commandId: `command-${commandCount}`,
          watchTimeMs: 0,
          expiresAtMs: clock.getNowMs() + lifetimeMs,
          knownRevision: 0,
          sessionId: testSession.id,
          runId: run?.id,
          blockIndex: run?.cursor.blockIndex,
          playId: run && getPlayId(run),
          ...fields,
        }),
      );
      return { ...message.reply, snapshot: message.snapshot };
    },

    getPublishedSnapshot: () =>
      decodePhoneMessage(watchBridge.publishedStates.at(-1) ?? '').snapshot,

    async startRun() {
      await modules.playback.startSession(sessions[0].id);
      await clock.advanceBy(0);
    },

    /** The watch's clock is unrelated to the phone's, and `shiftDateBy` does not move it. */
    async launchWatch() {
      const watchClock = {
        ...clock.systemClock,
        getNowMs: () => clock.systemClock.getNowMs() - TEST_START_MS + 60_000,
      };
      const watch = createSimulatedWatch(
        watchBridge.phoneConnection,
        watchClock,
      );
      watch.launch();
      await clock.advanceBy(0);
      const getState = () => watch.store.getState().state;
      return {
        store: watch.store,
        getScreen: () => getScreen(getState()),
        getRemote() {
          const screen = getScreen(getState());
          if (screen.kind !== 'remote')
            throw new Error(
              `screen.kind must be "remote", received "${screen.kind}"`,
            );
          return getRemoteDisplay(
            getState(),
            screen.run,
            watchClock.getNowMs(),
          );
        },
        async pressControl(action: ControlAction) {
          watch.sendEvent({
            type: 'pressed',
            press: { kind: 'control', action },
          });
          await clock.advanceBy(0);
        },
        async pressSession() {
          watch.sendEvent({
            type: 'pressed',
            press: { kind: 'session', sessionId: sessions[0].id },
          });
          await clock.advanceBy(0);
        },
      };
    },
  };
}

/** Starts a run of `blocks` and opens its Remote. */
export async function startRemote(
  blocks: TestBlockFields[] = testSession.blocks,
  sessionFields: Partial<Session> = {},
) {
  const phone = await startPhone({
    sessions: [createTestSession(blocks, sessionFields)],
  });
  await phone.startRun();
  return { ...phone, ...phone.services, watch: await phone.launchWatch() };
}

export type Remote = Awaited<ReturnType<typeof startRemote>>;

/** The last request of the watch keeps the phone app awake for this long. */
export const REQUEST_LIFETIME_MS = 15_000;

export async function lowerWristAndSuspend({
  clock,
  lifecycle,
  watchBridge,
}: Remote) {
  watchBridge.configure({ isWristLowered: true, isPhoneLocked: true });
  lifecycle.setForeground(false);
  clock.setSuspended(true);
  await clock.advanceBy(REQUEST_LIFETIME_MS);
}

export async function raiseWrist({ clock, watchBridge }: Remote) {
  watchBridge.configure({ isWristLowered: false });
  await clock.advanceBy(0);
}
