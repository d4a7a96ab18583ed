import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Library } from '../library/library';
import type { IdChanges } from '../library/models/idChanges';
import type { ModuleDependencies } from '../moduleDependencies';
import { createCoalescedTask } from '../utils/coalescedTask';
import type { UnreadableRecordHandler } from '../storage/readRecords';
import type { Unsubscribe } from '../utils/emitter';
import { selectLibrarySnapshot } from './librarySnapshot';
import { replaceLibraryIds } from './models/libraryIds';
import type { Session } from './models/session';
import {
  createSessionFromContent,
  type SessionContent,
} from './models/sessionContent';
import {
  copySession,
  createEmptySession,
  type CreationContext,
  type SessionEdit,
} from './models/sessionEdits';
import {
  removeSessionFromState,
  hasSummary,
  initialSessionsState,
  putSession,
  putSummaries,
  type SessionsState,
} from './models/sessionsState';
import { summarizeSession, type SessionSummary } from './models/sessionSummary';
import { refreshSummaries } from './refreshSummaries';
import {
  createSessionPersistence,
  type SessionPersistence,
} from './sessionPersistence';

/** Only `readAllSessions` and `applyIdChanges` reject. Every other method reports its own errors. */
export interface Sessions {
  store: StoreApi<SessionsState>;
  /** Discards the state and reads the index. */
  load(): Promise<void>;
  start(): void;
  stop(): void;
  /** Resolves to null for an unknown id or an unreadable record. */
  getSession(sessionId: string): Promise<Session | null>;
  /** An unreadable record goes to `onUnreadable`, and otherwise rejects. */
  readAllSessions(onUnreadable?: UnreadableRecordHandler): Promise<Session[]>;
  /** Returns the id of an empty session that is listed and stored from its first edit. */
  createDraft(): string;
  /** Forgets the session if it is a draft that was never edited. */
  discardDraft(sessionId: string): void;
  /** Lists and saves a new session at once. A name that is in use gets a number. */
  addSession(content: SessionContent): Session;
  /** The store has the session at once. Resolves after the write. */
  saveSession(session: Session): Promise<void>;
  /** Applies `edit` at once to a session that is in the store, and saves it. */
  editSession(sessionId: string, edit: SessionEdit): void;
  /** Resolves to the copy, or to null if the source is unreadable. */
  duplicateSession(sessionId: string): Promise<Session | null>;
  /** Resolves to false if the session was not deleted. */
  deleteSession(sessionId: string): Promise<boolean>;
  setLastRunAt(sessionId: string, lastRunAt: number): Promise<void>;
  setPinned(sessionId: string, isPinned: boolean): Promise<void>;
  /** Replaces the changed library ids in every session. Rejects if a write fails. */
  applyIdChanges(changes: IdChanges): Promise<void>;
  /** Repeats the writes that failed. */
  retryWrites(): Promise<void>;
}

export function createSessions(
  dependencies: ModuleDependencies & { library: Library },
): Sessions {
  const { library, services } = dependencies;
  const store = createStore(() => initialSessionsState);
  let unsubscribers: Unsubscribe[] = [];

  const createSummary = (session: Session): SessionSummary =>
    summarizeSession(session, selectLibrarySnapshot(library.store.getState()));
  const createPersistence = (): SessionPersistence =>
    createSessionPersistence(dependencies, store, createSummary);
  let persistence = createPersistence();

  const requestRefresh = createCoalescedTask(async () => {
    const isStarted = unsubscribers.length > 0;
    if (isStarted && library.store.getState().isCacheLoaded) {
      await refreshSummaries(store, persistence, createSummary);
    }
  });

  function saveSession(session: Session): Promise<void> {
    persistence.addChangedId(session.id);
    store.setState(state =>
      putSummaries(putSession(state, session), [createSummary(session)]),
    );
    return persistence.writeChanges();
  }

  async function updateFields(
    sessionId: string,
    fields: Partial<Session>,
  ): Promise<void> {
    await persistence.getSession(sessionId);
    // Read after the wait, so that an edit made meanwhile is not reverted.
    const session = store.getState().sessionsById[sessionId];
    if (session) await saveSession({ ...session, ...fields });
  }

  const getCreationContext = (): CreationContext => ({
    existingNames: store.getState().summaries.map(({ name }) => name),
    nowMs: services.clock.getNowMs(),
    createId: () => services.random.createId(),
  });

  return {
    store,
    saveSession,
    getSession: sessionId => persistence.getSession(sessionId),
    readAllSessions: onUnreadable => persistence.readAllSessions(onUnreadable),
    deleteSession: sessionId => persistence.removeSession(sessionId),
    retryWrites: () => persistence.writeChanges(),
    setLastRunAt: (sessionId, lastRunAt) =>
      updateFields(sessionId, { lastRunAt }),
    setPinned: (sessionId, isPinned) =>
      updateFields(sessionId, {
        isPinned,
        updatedAt: services.clock.getNowMs(),
      }),

    async load() {
      persistence.revokeAccess();
      persistence = createPersistence();
      store.setState(initialSessionsState);
      await persistence.loadSummaries();
      void requestRefresh();
    },

    start() {
      unsubscribers = [
        library.store.subscribe((state, previousState) => {
          const next = selectLibrarySnapshot(state);
          const previous = selectLibrarySnapshot(previousState);
          const hasChanged =
            next.lookup !== previous.lookup ||
            next.isComplete !== previous.isComplete;
          if (hasChanged) void requestRefresh();
        }),
        // Repeats a failed write, because iOS can terminate an app in the background.
        services.lifecycle.subscribe(() => void persistence.writeChanges()),
      ];
      void requestRefresh();
    },

    stop() {
      unsubscribers.splice(0).forEach(unsubscribe => unsubscribe());
    },

    async applyIdChanges(changes) {
      await persistence.loadSessions();
      for (const session of Object.values(store.getState().sessionsById)) {
        const nextSession = replaceLibraryIds(session, changes);
        if (nextSession !== session) void saveSession(nextSession);
      }
      await persistence.writeChanges();
      if (store.getState().hasFailedWrite) {
        throw new Error('A session with changed library ids was not written');
      }
    },

    createDraft() {
      const draft = createEmptySession(getCreationContext());
      store.setState(state => putSession(state, draft));
      return draft.id;
    },

    discardDraft(sessionId) {
      const state = store.getState();
      if (state.sessionsById[sessionId] && !hasSummary(state, sessionId)) {
        store.setState(removeSessionFromState(state, sessionId));
      }
    },

    addSession(content) {
      const session = createSessionFromContent(content, getCreationContext());
      void saveSession(session);
      return session;
    },

    editSession(sessionId, edit) {
      const session = store.getState().sessionsById[sessionId];
      if (!session) return;
      const editedSession = edit(session);
      if (editedSession === session) return;
      const updatedAt = services.clock.getNowMs();
      void saveSession({ ...editedSession, updatedAt });
    },

    async duplicateSession(sessionId) {
      const source = await persistence.getSession(sessionId);
      if (!source) return null;
      const copy = copySession(source, getCreationContext());
      void saveSession(copy);
      return copy;
    },
  };
}
