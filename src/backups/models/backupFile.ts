import { utf8ToBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';
import { z } from 'zod';

import type { SlicedTask } from '../../utils/timeSlices';
import { BackupError } from './backupError';
import { parseSnapshot } from './parseSnapshot';
import { serializeSnapshot } from './serializeSnapshot';
import { decodeBase64, encodeBase64 } from './slicedEncoding';
import { decryptInSlices, encryptInSlices } from './slicedEncryption';
import { SNAPSHOT_SCHEMA_VERSION, type Snapshot } from './snapshot';

export const NONCE_BYTE_COUNT = 24;

const versionSchema = z.object({ schemaVersion: z.number().int().positive() });
const contentSchema = z.object({ nonce: z.string(), ciphertext: z.string() });

function getAssociatedData(schemaVersion: number): Uint8Array {
  return utf8ToBytes(String(schemaVersion));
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
  yield;
  const plaintext = yield* decryptInSlices(yield* decodeBase64(ciphertext), {
    key,
    nonce: base64.decode(nonce),
    associatedData: getAssociatedData(schemaVersion),
  });
  return yield* parseSnapshot(plaintext, schemaVersion);
}
