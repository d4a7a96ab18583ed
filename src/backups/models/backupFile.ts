import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToUtf8, utf8ToBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';
import { z } from 'zod';

import { NewerVersionError } from '../../storage/recordFormat';
import { BackupError } from './backupError';
import { unpackVersion1Snapshot } from './migrations/snapshotVersion1';
import { parseSnapshot, type Snapshot } from './snapshot';
import { packSnapshot, unpackSnapshot } from './snapshotPacking';

export const NONCE_BYTE_COUNT = 24;

/** The version of the file's layout. Each list inside has a version of its own. */
const FILE_VERSION = 2;
const MAX_FILE_BYTE_COUNT = 32 * 1024 * 1024;
/** An upper bound for the tag, the nonce and the JSON around the ciphertext. */
const FILE_OVERHEAD_BYTE_COUNT = 128;

const versionSchema = z.object({ schemaVersion: z.int().positive() });
const fileSchema = z.object({ nonce: z.string(), ciphertext: z.string() });

/** The tag also authenticates `schemaVersion`. */
const createCipher = (
  key: Uint8Array,
  nonce: Uint8Array,
  schemaVersion: number,
) => xchacha20poly1305(key, nonce, utf8ToBytes(String(schemaVersion)));

/** The size of the file that holds `contentByteCount` bytes in base64. */
export function estimateFileByteCount(contentByteCount: number): number {
  return 4 * Math.ceil(contentByteCount / 3) + FILE_OVERHEAD_BYTE_COUNT;
}

/** Returns the JSON text `{ schemaVersion, nonce, ciphertext }` that the service stores. */
export function encodeBackupFile(
  snapshot: Snapshot,
  key: Uint8Array,
  nonce: Uint8Array,
): string {
  const plaintext = utf8ToBytes(JSON.stringify(packSnapshot(snapshot)));
  const fileByteCount = estimateFileByteCount(plaintext.length);
  if (fileByteCount > MAX_FILE_BYTE_COUNT) {
    throw new BackupError(
      'tooLarge',
      `fileByteCount must be at most ${MAX_FILE_BYTE_COUNT}, received ${fileByteCount}`,
    );
  }
  const ciphertext = createCipher(key, nonce, FILE_VERSION).encrypt(plaintext);
  return JSON.stringify({
    schemaVersion: FILE_VERSION,
    nonce: base64.encode(nonce),
    ciphertext: base64.encode(ciphertext),
  });
}

function decryptSnapshot(file: unknown, key: Uint8Array): Snapshot {
  const { schemaVersion } = versionSchema.parse(file);
  if (schemaVersion > FILE_VERSION) {
    throw new NewerVersionError(schemaVersion, FILE_VERSION);
  }
  const { nonce, ciphertext } = fileSchema.parse(file);
  const cipher = createCipher(key, base64.decode(nonce), schemaVersion);
  const plaintext = cipher.decrypt(base64.decode(ciphertext));
  const unpack = schemaVersion === 1 ? unpackVersion1Snapshot : unpackSnapshot;
  return parseSnapshot(unpack(JSON.parse(bytesToUtf8(plaintext))));
}

/** Authenticates, decrypts and validates `fileText`. Throws a `BackupError` unless all of it is intact. */
export function decodeBackupFile(fileText: string, key: Uint8Array): Snapshot {
  try {
    return decryptSnapshot(JSON.parse(fileText), key);
  } catch (cause) {
    if (cause instanceof BackupError) throw cause;
    const isNewer = cause instanceof NewerVersionError;
    throw new BackupError(isNewer ? 'newerVersion' : 'corrupted', cause);
  }
}
