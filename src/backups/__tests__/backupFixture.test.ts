import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestTrack } from '../../../dev/testing/testData';
import { expectedVersion1Session } from '../../../dev/testing/version1Session';
import {
  expectedVersion2Run,
  expectedVersion2Session,
} from '../../../dev/testing/version2Data';
import type { AppModules } from '../../appModules';
// Installed apps have stored these formats. A change needs a migration, not a new fixture.
import version1Backup from '../__fixtures__/backup-v1.json';
import version2Backup from '../__fixtures__/backup-v2.json';
import { deriveBackupKeys } from '../models/backupKeys';
import { parseRecoveryCode } from '../models/recoveryCode';
import { createTestBackupService, getSettings } from './testBackupService';

let phone: AppModules;

async function restoreOnNewPhone({ file, recoveryCode }) {
  const code = parseRecoveryCode(recoveryCode);
  if (!code.isValid) throw new Error(code.userMessage);
  const service = createTestBackupService();
  const { id } = await service.store.insertBackup(
    deriveBackupKeys(code.secret).deviceBackupId,
    {
      schemaVersion: file.schemaVersion,
      nonce: Buffer.from(file.nonce, 'base64'),
      ciphertext: Buffer.from(file.ciphertext, 'base64'),
    },
    0,
  );
  // An empty library, so that every cached entry comes from the backup.
  const catalog = { tracks: [], playlists: [] };
  phone = await startTestModules(service.createPhoneServices({ catalog }));
  await phone.backups.restoreBackup(code.secret, id);
}

describe('a restored version 1 backup', () => {
  beforeEach(() => restoreOnNewPhone(version1Backup));

  test('has the music and the ending of each block', async () => {
    expect(await phone.sessions.readAllSessions()).toMatchObject([
      expectedVersion1Session,
    ]);
  });

  test('has Steady blocks and cues Off', async () => {
    const steadyBlock = { effort: 'steady' };

    expect(await phone.sessions.readAllSessions()).toMatchObject([
      { cueMode: 'off', blocks: Array(4).fill(steadyBlock) },
    ]);
    expect(await phone.history.readAllRuns()).toMatchObject([
      { blocks: Array(2).fill(steadyBlock) },
    ]);
  });

  test('has each PlayEvent of its run', async () => {
    expect(await phone.history.readAllRuns()).toMatchObject([
      {
        playEvents: [
          { track: { id: 'A' }, blockIndex: 0, playedSec: 240, skipped: false },
          { track: { id: 'B' }, playedSec: 42, skipped: true },
          { track: { id: 'C' }, blockIndex: 1, unavailable: true },
          { track: { id: 'D' }, estimated: true },
        ],
      },
    ]);
  });

  test('has its library entries', async () => {
    const { getPlaylist, getTrack } = await phone.library.getBackupLookup();

    expect([...'ABCDEF'].map(getTrack)).toEqual(
      [...'ABCDEF'].map(id => createTestTrack(id, { playable: false })),
    );
    expect(getPlaylist('playlist')).toMatchObject({
      name: 'Cadence',
      trackIds: ['E', 'F'],
    });
  });

  test('has its settings', () => {
    expect(getSettings(phone).backupsEnabled).toBe(true);
  });

  test('has its diagnostics', async () => {
    expect(await phone.diagnostics.readAllEvents()).toContainEqual(
      expect.objectContaining({ kind: 'backup', message: 'Backups turned on' }),
    );
  });
});

describe('a restored version 2 backup', () => {
  beforeEach(() => restoreOnNewPhone(version2Backup));

  test('has its session with every option', async () => {
    expect(await phone.sessions.readAllSessions()).toMatchObject([
      expectedVersion2Session,
    ]);
  });

  test('has its run with rounds and start positions', async () => {
    expect(await phone.history.readAllRuns()).toMatchObject([
      expectedVersion2Run,
    ]);
  });

  test('has its library entries', async () => {
    const { getPlaylist, getTrack } = await phone.library.getBackupLookup();

    expect([...'ABCDE'].map(getTrack)).toEqual(
      [...'ABCDE'].map(id => createTestTrack(id, { playable: false })),
    );
    expect(getPlaylist('playlist')?.trackIds).toEqual(['D', 'E']);
  });

  test('has its hidden track', () => {
    expect(phone.hiddenTracks.store.getState().records).toMatchObject([
      { track: createTestTrack('F') },
    ]);
  });

  test('has its settings', () => {
    expect(getSettings(phone).backupsEnabled).toBe(true);
  });

  test('has its diagnostics', async () => {
    expect(await phone.diagnostics.readAllEvents()).toContainEqual(
      expect.objectContaining({ kind: 'playback', message: 'Run started' }),
    );
  });
});
