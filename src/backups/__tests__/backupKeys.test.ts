import { createHash, hkdfSync } from 'node:crypto';

import { deriveBackupKeys } from '../models/backupKeys';

const secret = Uint8Array.from({ length: 16 }, (_, index) => index);

const deriveWithNode = (label: string) =>
  Buffer.from(hkdfSync('sha256', secret, '', label, 32));

test("the keys equal those of Node's HKDF for the documented labels", () => {
  const token = deriveWithNode('splitbeat/backup/access-token');
  const encryptionKey = deriveWithNode('splitbeat/backup/encryption-key');

  expect(deriveBackupKeys(secret)).toEqual({
    encryptionKey: Uint8Array.from(encryptionKey),
    accessToken: token.toString('hex'),
    deviceBackupId: createHash('sha256').update(token).digest('hex'),
  });
});
