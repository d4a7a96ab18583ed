import { createTestTrack } from '../../../dev/testing/testData';
// Installed apps have stored this format. A change needs a migration, not a new fixture.
import fixture from '../__fixtures__/backup-v1.json';
import { decodeBackupFile } from '../models/backupFile';
import { deriveBackupKeys } from '../models/backupKeys';
import { parseRecoveryCode } from '../models/recoveryCode';

test('a version 1 backup opens with its recovery code', () => {
  const code = parseRecoveryCode(fixture.recoveryCode);
  if (!code.isValid) throw new Error(code.userMessage);
  const { encryptionKey } = deriveBackupKeys(code.secret);

  const snapshot = decodeBackupFile(
    JSON.stringify(fixture.file),
    encryptionKey,
  );

  expect(snapshot).toMatchObject({
    settings: [{ backupsEnabled: true }],
    tracks: [...'ABCDEF'].map(id => createTestTrack(id)),
    playlists: [{ name: 'Cadence', trackIds: ['E', 'F'] }],
    sessions: [{ name: 'Tuesday Tempo', blocks: { length: 4 } }],
    runs: [
      {
        playEvents: [
          { track: { id: 'A' }, blockIndex: 0, playedSec: 240, skipped: false },
          { track: { id: 'B' }, playedSec: 42, skipped: true },
          { track: { id: 'C' }, blockIndex: 1, unavailable: true },
          { track: { id: 'D' }, estimated: true },
        ],
      },
    ],
    diagnosticEvents: expect.arrayContaining([
      expect.objectContaining({ kind: 'backup', message: 'Backups turned on' }),
    ]),
  });
});
