import { createTestSession, testTracks } from '../../../dev/testing/testData';
import {
  createSkippedPlay,
  createTestRun,
  createUnavailablePlay,
} from '../../../dev/testing/testRuns';
import {
  createBackup,
  createTestBackupService,
  startEnabledPhone,
} from './testBackupService';

const catalog = {
  tracks: testTracks,
  playlists: [{ id: 'playlist', name: 'Cadence', trackIds: ['C', 'D'] }],
};

export const backedUpData = {
  sessions: [
    createTestSession([
      { trackIds: ['A', 'B'] },
      { type: 'playlist', playlistId: 'playlist', trackIds: [] },
    ]),
  ],
  runs: [
    createTestRun([
      { plays: ['A', createSkippedPlay('B', 12.5)] },
      { plays: [createUnavailablePlay('C'), 'D'] },
    ]),
  ],
};

export const localData = {
  sessions: [createTestSession([{}], { id: 'local', name: 'Leg Day' })],
  runs: [createTestRun(undefined, { id: 'local-run' })],
};

/** A service that holds one backup of `backedUpData`, which `sourcePhone` made. */
export async function createRestoreScenario() {
  const service = createTestBackupService();
  const sourcePhone = await startEnabledPhone(service, backedUpData, {
    catalog,
  });
  return {
    ...(await createBackup(sourcePhone)),
    service,
    sourcePhone,
    /** Another phone, with `localData`, its own secret, and no playlist. */
    startTargetPhone: () => startEnabledPhone(service, localData, { seed: 2 }),
  };
}

export type RestoreScenario = Awaited<ReturnType<typeof createRestoreScenario>>;
