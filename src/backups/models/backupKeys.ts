import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const KEY_BYTE_COUNT = 32;

export interface BackupKeys {
  /** Never leaves the phone. */
  encryptionKey: Uint8Array;
  /** Lowercase hex. */
  accessToken: string;
  deviceBackupId: string;
}

/** The HKDF labels are part of the protocol: changing one orphans every stored backup. */
export function deriveBackupKeys(secret: Uint8Array): BackupKeys {
  const deriveKey = (label: string): Uint8Array =>
    hkdf(sha256, secret, undefined, utf8ToBytes(label), KEY_BYTE_COUNT);
  const tokenBytes = deriveKey('splitbeat/backup/access-token');
  return {
    encryptionKey: deriveKey('splitbeat/backup/encryption-key'),
    accessToken: bytesToHex(tokenBytes),
    deviceBackupId: bytesToHex(sha256(tokenBytes)),
  };
}
