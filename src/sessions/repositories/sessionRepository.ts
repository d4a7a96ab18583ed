import { z } from 'zod';

import { defineRecordFormat } from '../../storage/recordFormat';
import type { RecordStorage } from '../../storage/recordStorage';
import { sessionFormat, type Session } from '../models/session';
import {
  sessionSummarySchema,
  type SessionSummary,
} from '../models/sessionSummary';

const SESSION_KEY_PREFIX = 'sessions/';
const INDEX_KEY = 'sessionIndex';

// The index is derived, so one of an earlier version is emptied and rebuilt.
const indexFormat = defineRecordFormat(z.array(sessionSummarySchema), [
  () => [],
]);
const getSessionKey = (id: string): string => SESSION_KEY_PREFIX + id;

/**
 * One record per session, and an index of summaries. A stored index never
 * contradicts a record: `writeSession` removes the index first, so an
 * interruption before the next `writeIndex` leaves it missing, not stale.
 */
interface SessionRepository {
  listSessionIds(): Promise<string[]>;
  readSession(id: string): Promise<Session | null>;
  writeSession(session: Session): Promise<void>;
  removeSession(id: string): Promise<void>;
  /** Can include summaries of removed sessions, and lack those of stored ones. */
  readIndex(): Promise<SessionSummary[]>;
  writeIndex(summaries: SessionSummary[]): Promise<void>;
}

export function createSessionRepository(
  storage: RecordStorage,
): SessionRepository {
  return {
    async listSessionIds() {
      const keys = await storage.listKeys(SESSION_KEY_PREFIX);
      return keys.map(key => key.slice(SESSION_KEY_PREFIX.length));
    },
    readSession: id => storage.readRecord(getSessionKey(id), sessionFormat),
    async writeSession(session) {
      await storage.removeRecords([INDEX_KEY]);
      await storage.writeRecord(
        getSessionKey(session.id),
        sessionFormat,
        session,
      );
    },
    removeSession: id => storage.removeRecords([getSessionKey(id)]),
    readIndex: async () =>
      (await storage.readRecord(INDEX_KEY, indexFormat)) ?? [],
    writeIndex: summaries =>
      storage.writeRecord(INDEX_KEY, indexFormat, summaries),
  };
}

/** Fills an empty `storage`. The next load builds the index from these records. */
export async function writeAllSessions(
  storage: RecordStorage,
  sessions: readonly Session[],
): Promise<void> {
  for (const session of sessions) {
    await storage.writeRecord(
      getSessionKey(session.id),
      sessionFormat,
      session,
    );
  }
}
