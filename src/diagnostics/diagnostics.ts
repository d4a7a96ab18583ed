import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Toasts } from '../components/toastStore';
import type { Unsubscribe } from '../utils/emitter';
import { getErrorMessage } from '../utils/getErrorMessage';
import type { Services } from '../services/services';
import type { RecordStorage } from '../storage/recordStorage';
import { createRevocableStorage } from '../storage/revocableStorage';
import type {
  DiagnosticContext,
  DiagnosticEvent,
  LogEvent,
} from './models/diagnosticEvent';
import { getExportFileName, serializeExport } from './models/diagnosticsExport';
import {
  countExpiredChunks,
  selectRetainedEvents,
  type EventChunk,
} from './models/retention';
import { sanitizeEvent } from './models/sanitizeEvent';
import {
  createChunkWriter,
  type ChunkWriter,
} from './repositories/chunkWriter';
import {
  createChunkKey,
  listChunkKeys,
  MAX_CHUNK_LENGTH,
  readChunk,
} from './repositories/diagnosticRepository';

interface DiagnosticsState {
  isLoaded: boolean;
  /** Oldest first. They never change, and can still hold expired events. */
  closedChunks: EventChunk[];
  /** The only chunk that an append copies and writes. Each launch starts one. */
  openChunk: EventChunk | null;
  hasReadFailure: boolean;
  hasWriteFailure: boolean;
}

export interface Diagnostics {
  store: StoreApi<DiagnosticsState>;
  /** Starts reading the log, without waiting for it. */
  load(): Promise<void>;
  start(): void;
  stop(): void;
  /** Usable before `load`. */
  logEvent: LogEvent;
  /** Logs an `error` event with the message and stack of `error`. */
  logError(message: string, error: unknown, context?: DiagnosticContext): void;
  /** The retained, readable events, oldest first. */
  readAllEvents(): Promise<DiagnosticEvent[]>;
  /** Writes the JSON file and opens the share sheet. Reports a failure itself. */
  exportEvents(): Promise<void>;
}

interface DiagnosticsDependencies {
  services: Services;
  storage: RecordStorage;
  toasts: Toasts;
}

const initialState: DiagnosticsState = {
  isLoaded: false,
  closedChunks: [],
  openChunk: null,
  hasReadFailure: false,
  hasWriteFailure: false,
};

export function getAllChunks(state: DiagnosticsState): EventChunk[] {
  return state.openChunk
    ? [...state.closedChunks, state.openChunk]
    : state.closedChunks;
}

export function createDiagnostics({
  services,
  storage,
  toasts,
}: DiagnosticsDependencies): Diagnostics {
  const { clock } = services;
  const store = createStore(() => initialState);
  let currentStorage = createRevocableStorage(storage);
  let writer = createWriter();
  let loadTask: Promise<void> | null = null;
  let chunkCount = 0;
  let unsubscribe: Unsubscribe | null = null;

  // Storage failures of the log appear on the Diagnostics screen. A toast would
  // replace the one about the user's own data, which fails at the same moment.
  function createWriter(): ChunkWriter {
    return createChunkWriter(currentStorage, {
      onSuccess() {
        if (!store.getState().hasWriteFailure) return;
        store.setState({ hasWriteFailure: false });
      },
      onFailure(error) {
        if (store.getState().hasWriteFailure) return;
        store.setState({ hasWriteFailure: true });
        logError('Diagnostics couldn’t be saved', error);
      },
    });
  }

  function setClosedChunks(chunks: EventChunk[]): void {
    const expiredCount = countExpiredChunks(chunks, clock.getNowMs());
    store.setState({ closedChunks: chunks.slice(expiredCount) });
    writer.scheduleRemoval(chunks.slice(0, expiredCount).map(({ key }) => key));
  }

  function appendEvent(event: DiagnosticEvent): void {
    const state = store.getState();
    const openChunk = state.openChunk ?? {
      key: createChunkKey(event, chunkCount++),
      events: [],
    };
    const chunk = { ...openChunk, events: [...openChunk.events, event] };
    const isFull = chunk.events.length === MAX_CHUNK_LENGTH;
    writer.scheduleWrite(chunk);
    store.setState({ openChunk: isFull ? null : chunk });
    if (isFull) setClosedChunks([...state.closedChunks, chunk]);
  }

  const logEvent: LogEvent = (kind, message, context = {}) => {
    const id = services.random.createId();
    const at = clock.getNowMs();
    appendEvent(sanitizeEvent({ id, at, kind, message, context }));
  };

  function logError(
    message: string,
    error: unknown,
    context: DiagnosticContext = {},
  ): void {
    logEvent('error', message, {
      error: getErrorMessage(error),
      stack: (error instanceof Error && error.stack) || null,
      ...context,
    });
  }

  async function loadStoredChunks(): Promise<void> {
    const logStorage = currentStorage;
    const errors: unknown[] = [];
    const storedChunks: EventChunk[] = [];
    try {
      for (const key of await listChunkKeys(logStorage)) {
        const chunk = await readChunk(logStorage, key).catch(error => {
          errors.push(error);
          return { key, events: [] };
        });
        storedChunks.push(chunk);
      }
    } catch (error) {
      errors.push(error);
    }
    if (logStorage.isRevoked()) return;

    // Chunks that this launch has already written are newer in memory.
    const state = store.getState();
    const ownKeys = new Set(getAllChunks(state).map(({ key }) => key));
    setClosedChunks([
      ...storedChunks.filter(({ key }) => !ownKeys.has(key)),
      ...state.closedChunks,
    ]);
    store.setState({ isLoaded: true, hasReadFailure: errors.length > 0 });
    if (errors.length > 0) {
      logError('Some diagnostics couldn’t be read', errors[0]);
    }
  }

  async function readAllEvents(): Promise<DiagnosticEvent[]> {
    await loadTask;
    const chunks = getAllChunks(store.getState());
    return selectRetainedEvents(chunks, clock.getNowMs());
  }

  return {
    store,
    logEvent,
    logError,
    readAllEvents,

    async load() {
      if (loadTask !== null) {
        currentStorage.revoke();
        currentStorage = createRevocableStorage(storage);
        writer = createWriter();
        store.setState(initialState);
      }
      loadTask = loadStoredChunks();
    },

    start() {
      unsubscribe = services.uncaughtErrors.subscribe(error =>
        logError('Uncaught error', error),
      );
    },

    stop() {
      unsubscribe?.();
    },

    async exportEvents() {
      try {
        const events = await readAllEvents();
        const exportedAt = clock.getNowMs();
        const { appVersion, files, shareSheet } = services;
        const json = serializeExport({ appVersion, exportedAt, events });
        await shareSheet.shareJsonFile(
          await files.writeTextFile(getExportFileName(exportedAt), json),
        );
      } catch (error) {
        toasts.showToast({
          kind: 'error',
          text: 'Diagnostics couldn’t be exported. Try again.',
        });
        logError('Diagnostics couldn’t be exported', error);
      }
    },
  };
}
