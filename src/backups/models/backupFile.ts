import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { utf8ToBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';
import { z } from 'zod';

import type { SlicedTask } from '../../services/timeSlices';
import { BackupError } from './backupError';
import { encryptInSlices } from './slicedEncryption';
import { parseSnapshot } from './parseSnapshot';
import { serializeSnapshot } from './serializeSnapshot';
import { SNAPSHOT_SCHEMA_VERSION, type Snapshot } from './snapshot';

export const NONCE_BYTE_COUNT = 24;
// A multiple of 3, so that only the last chunk is padded.
const BASE64_CHUNK_BYTE_COUNT = 3 * 2048;

const versionSchema = z.object({ schemaVersion: z.number().int().positive() });
const contentSchema = z.object({ nonce: z.string(), ciphertext: z.string() });

function getAssociatedData(schemaVersion: number): Uint8Array {
  return utf8ToBytes(String(schemaVersion));
}

function* encodeBase64(bytes: Uint8Array): SlicedTask<string> {
  const chunks: string[] = [];
  for (let start = 0; start < bytes.length; start += BASE64_CHUNK_BYTE_COUNT) {
    const end = start + BASE64_CHUNK_BYTE_COUNT;
    chunks.push(base64.encode(bytes.subarray(start, end)));
    yield;
  }
  return chunks.join('');
}

/** Returns the JSON text `{ schemaVersion, nonce, ciphertext }` that the service stores. */
export function* encodeBackupFile(
  snapshot: Snapshot,
  key: Uint8Array,
  nonce: Uint8Array,
): SlicedTask<string> {
  const plaintext = yield* serializeSnapshot(snapshot);
  const associatedData = getAssociatedData(SNAPSHOT_SCHEMA_VERSION);
  const ciphertext = yield* encodeBase64(
    yield* encryptInSlices(plaintext, { key, nonce, associatedData }),
  );
  // Base64 needs no escaping, and JSON.stringify would scan all of it in one slice.
  return `{"schemaVersion":${SNAPSHOT_SCHEMA_VERSION},"nonce":"${base64.encode(nonce)}","ciphertext":"${ciphertext}"}`;
}

/** Authenticates, decrypts and validates `fileText`. Throws unless all of it is intact. */
export function* decodeBackupFile(
  fileText: string,
  key: Uint8Array,
): SlicedTask<Snapshot> {
  const file: unknown = JSON.parse(fileText);
  const { schemaVersion } = versionSchema.parse(file);
  if (schemaVersion > SNAPSHOT_SCHEMA_VERSION) {
    throw new BackupError(
      'newerVersion',
      `schemaVersion must be at most ${SNAPSHOT_SCHEMA_VERSION}, received ${schemaVersion}`,
    );
  }
  const { nonce, ciphertext } = contentSchema.parse(file);
  const encryptedBytes = base64.decode(ciphertext);
  yield;
  // The user waits for a restore, so the library's uninterruptible call serves here.
  const plaintext = xchacha20poly1305(
    key,
    base64.decode(nonce),
    getAssociatedData(schemaVersion),
  ).decrypt(encryptedBytes);
  yield;
  return yield* parseSnapshot(plaintext);
}
