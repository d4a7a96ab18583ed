import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import type { SecretStore, Services } from '../../services/services';
import { rethrowAs } from '../models/backupError';
import { SECRET_BYTE_COUNT } from '../models/recoveryCode';

const SECRET_KEY = 'backupSecret';

/** Resolves to null only if the keychain holds no secret. */
export function readSecret(
  secretStore: SecretStore,
): Promise<Uint8Array | null> {
  return secretStore
    .getSecret(SECRET_KEY)
    .then(hex => (hex === null ? null : hexToBytes(hex)))
    .catch(rethrowAs('keychain'));
}

/** A null `secret` deletes the stored one. */
export function writeSecret(
  secretStore: SecretStore,
  secret: Uint8Array | null,
): Promise<void> {
  const write =
    secret === null
      ? secretStore.deleteSecret(SECRET_KEY)
      : secretStore.setSecret(SECRET_KEY, bytesToHex(secret));
  return write.catch(rethrowAs('keychain'));
}

export async function readOrCreateSecret({
  random,
  secretStore,
}: Services): Promise<Uint8Array> {
  const storedSecret = await readSecret(secretStore);
  if (storedSecret !== null) return storedSecret;
  const secret = random.getRandomBytes(SECRET_BYTE_COUNT);
  await writeSecret(secretStore, secret);
  return secret;
}
