import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestTrack } from '../../../dev/testing/testData';
import { expectedVersion1Session } from '../../../dev/testing/version1Session';
import type { AppModules } from '../../appModules';
// Installed apps have stored this format. A change needs a migration, not a new fixture.
import fixture from '../__fixtures__/backup-v1.json';
import { deriveBackupKeys } from '../models/backupKeys';
import { parseRecoveryCode } from '../models/recoveryCode';
import { createTestBackupService, getSettings } from './testBackupService';

describe('a restored version 1 backup', () => {
  let phone: AppModules;

  beforeEach(async () => {
    const code = parseRecoveryCode(fixture.recoveryCode);
    if (!code.isValid) throw new Error(code.userMessage);
    const { schemaVersion, nonce, ciphertext } = fixture.file;
    const service = createTestBackupService();
    const { id } = await service.store.insertBackup(
      deriveBackupKeys(code.secret).deviceBackupId,
      {
        schemaVersion,
        nonce: Buffer.from(nonce, 'base64'),
        ciphertext: Buffer.from(ciphertext, 'base64'),
      },
    );
    // An empty library, so that every cached entry comes from the backup.
    const catalog = { tracks: [], playlists: [] };
    phone = await startTestModules(service.createPhoneServices({ catalog }));
    await phone.backups.restoreBackup(code.secret, id);
  });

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
