import { z } from 'zod';

import { defineRecordFormat } from '../../storage/recordFormat';
import type { RecordStorage } from '../../storage/recordStorage';

const REVISION_KEY = 'watchRevision';
const revisionFormat = defineRecordFormat(z.int());

/** Resolves to 0 if no snapshot was ever published. */
export async function readRevision(storage: RecordStorage): Promise<number> {
  return (await storage.readRecord(REVISION_KEY, revisionFormat)) ?? 0;
}

export function writeRevision(
  storage: RecordStorage,
  revision: number,
): Promise<void> {
  return storage.writeRecord(REVISION_KEY, revisionFormat, revision);
}
