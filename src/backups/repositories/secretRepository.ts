import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import type { Services } from '../../services/services';
import type { GenerationStorage } from '../../storage/generationStorage';
import { createTaskQueue } from '../../utils/taskQueue';
import { rethrowWithReason } from '../models/backupError';
import { SECRET_BYTE_COUNT } from '../models/recoveryCode';

const SECRET_KEY = 'backupSecret';
const STAGED_KEY = 'stagedBackupSecret';

const stagedSecretSchema = z.object({
  generationId: z.string(),
  hex: z.string().nullable(),
});

/**
 * The secret in the keychain. The keychain and the storage share no
 * transaction, so a restore or deletion stages its secret for a generation of
 * the storage. The one write that makes that generation current changes both.
 */
export interface SecretRepository {
  /** Resolves to null only if this phone has no secret. */
  readSecret(): Promise<Uint8Array | null>;
  /** Resolves to false if a secret already exists. */
  createSecretIfMissing(): Promise<boolean>;
  /** `secret` applies once `generationId` is current. Null stages a deletion. */
  stageSecret(generationId: string, secret: Uint8Array | null): Promise<void>;
  /** Stores a staged secret that applies, and discards one that does not. */
  settleStagedSecret(): Promise<void>;
}

export function createSecretRepository(
  { random, secretStore }: Services,
  storage: GenerationStorage,
): SecretRepository {
  const enqueueTask = createTaskQueue();
  const enqueueAccess = <Result>(
    task: () => Promise<Result>,
  ): Promise<Result> => enqueueTask(task).catch(rethrowWithReason('keychain'));

  /** Resolves to null unless a secret is staged for the current generation. */
  async function readStagedSecret(): Promise<{ hex: string | null } | null> {
    const json = await secretStore.getSecret(STAGED_KEY);
    if (json === null) return null;
    const staged = stagedSecretSchema.parse(JSON.parse(json));
    const isCurrent = staged.generationId === (await storage.getGenerationId());
    return isCurrent ? staged : null;
  }

  async function readHex(): Promise<string | null> {
    const staged = await readStagedSecret();
    return staged ? staged.hex : secretStore.getSecret(SECRET_KEY);
  }

  async function settleStagedSecret(): Promise<void> {
    const staged = await readStagedSecret();
    if (staged?.hex) await secretStore.setSecret(SECRET_KEY, staged.hex);
    else if (staged) await secretStore.deleteSecret(SECRET_KEY);
    await secretStore.deleteSecret(STAGED_KEY);
  }

  return {
    readSecret: () =>
      enqueueAccess(async () => {
        const hex = await readHex();
        return hex === null ? null : hexToBytes(hex);
      }),

    createSecretIfMissing: () =>
      enqueueAccess(async () => {
        if ((await readHex()) !== null) return false;
        await settleStagedSecret();
        const secret = random.getRandomBytes(SECRET_BYTE_COUNT);
        await secretStore.setSecret(SECRET_KEY, bytesToHex(secret));
        return true;
      }),

    stageSecret: (generationId, secret) =>
      enqueueAccess(async () => {
        await settleStagedSecret();
        const hex = secret && bytesToHex(secret);
        await secretStore.setSecret(
          STAGED_KEY,
          JSON.stringify({ generationId, hex }),
        );
      }),

    settleStagedSecret: () => enqueueAccess(settleStagedSecret),
  };
}
