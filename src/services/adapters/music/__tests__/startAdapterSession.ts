import type { ScriptedSettings } from '../../../../../dev/scriptedMusicModule';
import { startTestModules } from '../../../../../dev/testing/startTestModules';
import {
  createTestSession,
  createTestTrack,
} from '../../../../../dev/testing/testData';
import { createTestServices } from '../../../../../dev/testing/testServices';
import type { RunCommand } from '../../../../playback/models/runState';
import type { Block } from '../../../../sessions/models/session';
import { catalog, createAdapterHarness } from './musicHarness';

const library = {
  ...catalog,
  tracks: [
    ...catalog.tracks,
    createTestTrack('L', { durationSec: 300 }),
    createTestTrack('S', { durationSec: 17.483 }),
    createTestTrack('U', { durationSec: 200 }),
  ],
};

export const createCountBlock = (...trackIds: string[]): Partial<Block> => ({
  endRule: 'songCount',
  endValue: trackIds.length,
  trackIds,
});

/** Runs a session through the whole app, on the adapter and the scripted native module. */
export async function startAdapterSession(
  blocks: Partial<Block>[],
  settings?: Partial<ScriptedSettings>,
) {
  const harness = createAdapterHarness(
    { unknownDurationTrackIds: ['U'], ...settings },
    library,
  );
  const { music, appClock, network, runToCompletion } = harness;
  const session = createTestSession(blocks);
  const services = { ...createTestServices(), music, network, clock: appClock };
  const { playback } = await startTestModules(services, {
    sessions: [session],
  });
  const setQueue = jest.spyOn(harness.nativeModule, 'setQueue');
  const reconcileRun = () => runToCompletion(playback.reconcileRun());
  await playback.startSession(session.id);
  await reconcileRun();

  const getRun = () => playback.store.getState().run!;
  return {
    ...harness,
    audioSession: services.audioSession,
    playback,
    getRun,
    reconcileRun,
    getLoadCount: () => setQueue.mock.calls.length,
    listRecordedIds: () => getRun().playEvents.map(({ track }) => track.id),
    sendCommand: (command: RunCommand) =>
      runToCompletion(playback.sendCommand(command)),
    async suspendForSec(durationSec: number) {
      harness.system.setSuspended(true);
      await harness.advanceSec(durationSec);
      harness.system.setSuspended(false);
      await reconcileRun();
    },
  };
}
