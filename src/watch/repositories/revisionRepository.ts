import { z } from 'zod';

import type { RecordStorage } from '../../storage/recordStorage';

const REVISION_KEY = 'watchRevision';

/** Resolves to 0 if no snapshot was ever published. */
export async function readRevision(storage: RecordStorage): Promise<number> {
  return (await storage.readRecord(REVISION_KEY, z.int())) ?? 0;
}

export function writeRevision(
  storage: RecordStorage,
  revision: number,
): Promise<void> {
  return storage.writeRecord(REVISION_KEY, revision);
}
