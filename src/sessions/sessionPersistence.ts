import type { StoreApi } from 'zustand/vanilla';

import { quoteName } from '../formatting/quoteName';
import type { ModuleDependencies } from '../moduleDependencies';
import { getErrorMessage } from '../utils/getErrorMessage';
import { createTaskQueue } from '../utils/taskQueue';
import {
  readRecords,
  type UnreadableRecordHandler,
} from '../storage/readRecords';
import { createRevocableStorage } from '../storage/revocableStorage';
import type { Session } from './models/session';
import {
  removeSessionFromState,
  hasSummary,
  addUnreadableId,
  putSession,
  putSummaries,
  type SessionsState,
} from './models/sessionsState';
import type { SessionSummary } from './models/sessionSummary';
import { createSessionRepository } from './repositories/sessionRepository';

/** Moves sessions between the store and the storage. Only `readAllSessions` rejects. */
export interface SessionPersistence {
  loadSummaries(): Promise<void>;
  getSession(sessionId: string): Promise<Session | null>;
  /** Puts each listed session into the store, unless its last read failed. */
  loadSessions(): Promise<void>;
  readAllSessions(onUnreadable?: UnreadableRecordHandler): Promise<Session[]>;
  addChangedId(sessionId: string): void;
  /** Writes each changed session as it is by then, and the index. */
  writeChanges(): Promise<void>;
  removeSession(sessionId: string): Promise<boolean>;
  /** Stops work in progress from changing the store or the storage. */
  revokeAccess(): void;
}

export function createSessionPersistence(
  { storage, logEvent, reportError }: ModuleDependencies,
  store: StoreApi<SessionsState>,
  createSummary: (session: Session) => SessionSummary,
): SessionPersistence {
  const revocableStorage = createRevocableStorage(storage);
  const repository = createSessionRepository(revocableStorage);
  const enqueueTask = createTaskQueue();
  const changedIds = new Set<string>();
  let indexedSummaries: SessionSummary[] | null = null;

  function updateState(update: (state: SessionsState) => SessionsState): void {
    if (!revocableStorage.isRevoked()) store.setState(update);
  }

  // The records hold everything that the index does, so users are not told.
  function logIndexError(error: unknown): void {
    logEvent('error', 'The session index needs to be rebuilt', {
      error: getErrorMessage(error),
    });
  }

  /** An edit made during the read is newer than the record, and is kept. */
  function cacheSession(state: SessionsState, session: Session): SessionsState {
    if (state.sessionsById[session.id]) return state;
    const nextState = putSession(state, session);
    return hasSummary(state, session.id)
      ? nextState
      : putSummaries(nextState, [createSummary(session)]);
  }

  async function getSession(sessionId: string): Promise<Session | null> {
    if (!store.getState().sessionsById[sessionId]) {
      try {
        const session = await repository.readSession(sessionId);
        updateState(state => (session ? cacheSession(state, session) : state));
      } catch (error) {
        updateState(state => addUnreadableId(state, sessionId));
        reportError('A session couldn’t be read.', error);
      }
    }
    return store.getState().sessionsById[sessionId] ?? null;
  }

  async function readSummaries(): Promise<void> {
    const [sessionIds, index] = await Promise.all([
      repository.listSessionIds(),
      repository.readIndex().catch((error: unknown) => {
        logIndexError(error);
        return [];
      }),
    ]);
    const summaries = index.filter(({ id }) => sessionIds.includes(id));
    updateState(state =>
      putSummaries({ ...state, summaries }, state.summaries),
    );

    const unindexedIds = sessionIds.filter(
      sessionId => !hasSummary(store.getState(), sessionId),
    );
    if (unindexedIds.length === 0 && changedIds.size === 0) {
      indexedSummaries = store.getState().summaries;
    }
    // One read at a time, so that touches are handled between two sessions.
    for (const sessionId of unindexedIds) await getSession(sessionId);
  }

  async function writeSession(sessionId: string): Promise<boolean> {
    const session = store.getState().sessionsById[sessionId];
    if (!session) return true;
    try {
      await repository.writeSession(session);
    } catch (error) {
      // The toast can cover the banner that has the same action.
      reportError(
        `${quoteName(session.name)} couldn’t be saved.`,
        error,
        'error',
        { label: 'Retry', onPress: writeChanges },
      );
      return false;
    }
    if (store.getState().sessionsById[sessionId] === session) {
      changedIds.delete(sessionId);
    }
    return true;
  }

  async function writeIndex(): Promise<void> {
    const { summaries } = store.getState();
    // The index must not describe an edit that its record lacks.
    if (changedIds.size > 0 || summaries === indexedSummaries) return;
    indexedSummaries = summaries;
    await repository.writeIndex(summaries).catch(logIndexError);
  }

  function writeChanges(): Promise<void> {
    return enqueueTask(async () => {
      let hasFailedWrite = false;
      for (const sessionId of [...changedIds]) {
        if (!(await writeSession(sessionId))) hasFailedWrite = true;
      }
      updateState(state =>
        state.hasFailedWrite === hasFailedWrite
          ? state
          : { ...state, hasFailedWrite },
      );
      await writeIndex();
    });
  }

  return {
    getSession,
    writeChanges,
    addChangedId: sessionId => void changedIds.add(sessionId),
    revokeAccess: revocableStorage.revoke,

    async loadSessions() {
      for (const { id } of store.getState().summaries) {
        if (!store.getState().unreadableIds.includes(id)) await getSession(id);
      }
    },

    loadSummaries: () =>
      enqueueTask(async () => {
        try {
          await readSummaries();
          updateState(state => ({ ...state, status: 'loaded' }));
          void writeChanges();
        } catch (error) {
          updateState(state => ({ ...state, status: 'failed' }));
          reportError('Your sessions couldn’t be loaded.', error);
        }
      }),

    readAllSessions: async onUnreadable =>
      readRecords(
        new Set([...(await repository.listSessionIds()), ...changedIds]),
        async sessionId =>
          store.getState().sessionsById[sessionId] ??
          repository.readSession(sessionId),
        onUnreadable,
      ),

    removeSession: sessionId =>
      enqueueTask(async () => {
        try {
          await repository.removeSession(sessionId);
        } catch (error) {
          reportError('The session couldn’t be deleted. Try again.', error);
          return false;
        }
        changedIds.delete(sessionId);
        updateState(state => removeSessionFromState(state, sessionId));
        void writeChanges();
        return true;
      }),
  };
}
