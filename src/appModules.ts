import { createBackups, type Backups } from './backups/backups';
import { createToasts, type Toasts } from './components/toastStore';
import { createCues, type Cues } from './cues/cues';
import { createDiagnostics, type Diagnostics } from './diagnostics/diagnostics';
import type { ReportError } from './diagnostics/models/diagnosticEvent';
import {
  createHiddenTracks,
  type HiddenTracks,
} from './hiddenTracks/hiddenTracks';
import { createHistory, type History } from './history/history';
import { createLibrary, type Library } from './library/library';
import { createMusicAccess, type MusicAccess } from './library/musicAccess';
import { createPlayback, type Playback } from './playback/playback';
import { getErrorMessage } from './utils/getErrorMessage';
import type { Services } from './services/services';
import { createSessions, type Sessions } from './sessions/sessions';
import { createDataDeletion } from './settings/dataDeletion';
import { createGenerationStorage } from './storage/generationStorage';
import { createRecordStorage } from './storage/recordStorage';
import {
  createWatchController,
  type WatchController,
} from './watch/watchController';

export interface AppModules {
  services: Services;
  backups: Backups;
  cues: Cues;
  diagnostics: Diagnostics;
  hiddenTracks: HiddenTracks;
  history: History;
  library: Library;
  musicAccess: MusicAccess;
  playback: Playback;
  sessions: Sessions;
  toasts: Toasts;
  watch: WatchController;
  reportError: ReportError;
  /** Loads what the first screen needs. The rest continues in the background. */
  start(): Promise<void>;
  /** Removes every listener and timer, as the termination of the app would. */
  stop(): void;
  /** Rejects if any of the data remains. */
  deleteAllData(): Promise<void>;
}

/** Wires the feature modules together. None of them has an effect before `start`. */
export function createAppModules(services: Services): AppModules {
  const userStorage = createGenerationStorage(
    services.keyValueStore,
    services.random,
    loadUserData,
  );
  // Data that belongs to this phone, and that a restore therefore leaves alone.
  const libraryStorage = createRecordStorage(services.keyValueStore, 'library');
  const deviceStorage = createRecordStorage(services.keyValueStore, 'device');

  const toasts = createToasts();
  const diagnostics = createDiagnostics({
    services,
    storage: userStorage,
    toasts,
  });
  const { logEvent } = diagnostics;
  const reportError: ReportError = (
    userMessage,
    error,
    kind = 'error',
    action,
  ) => {
    toasts.showToast({ kind: 'error', text: userMessage, action });
    logEvent(kind, userMessage, { error: getErrorMessage(error) });
  };
  const common = { services, logEvent, reportError };

  const musicAccess = createMusicAccess(common);
  const library: Library = createLibrary({
    ...common,
    storage: libraryStorage,
    musicAccess,
    replaceReferences: changes => sessions.applyIdChanges(changes),
  });
  const sessions = createSessions({ ...common, storage: userStorage, library });
  const hiddenTracks = createHiddenTracks({ ...common, storage: userStorage });
  const history = createHistory({ ...common, storage: userStorage });
  const playback = createPlayback({
    ...common,
    storage: userStorage,
    hiddenTracks,
    history,
    library,
    musicAccess,
    sessions,
  });
  const cues = createCues({ ...common, storage: deviceStorage, playback });
  const watch = createWatchController({
    ...common,
    library,
    playback,
    sessions,
  });
  const backups = createBackups({
    ...common,
    storage: userStorage,
    diagnostics,
    hiddenTracks,
    history,
    library,
    playback,
    sessions,
    toasts,
  });
  const { deleteAllData, removeRemainingData } = createDataDeletion({
    backups,
    cues,
    library,
    playback,
    services,
    storage: userStorage,
  });

  async function loadUserData(): Promise<void> {
    await Promise.all([
      diagnostics.load(),
      sessions.load(),
      hiddenTracks.load(),
      history.load(),
      backups.load(),
    ]);
  }

  const listeningModules = [
    diagnostics,
    musicAccess,
    library,
    sessions,
    history,
    playback,
    cues,
    watch,
    backups,
  ];

  return {
    services,
    backups,
    cues,
    diagnostics,
    hiddenTracks,
    history,
    library,
    musicAccess,
    playback,
    sessions,
    toasts,
    watch,
    reportError,
    deleteAllData,

    async start() {
      await Promise.all([musicAccess.load(), cues.load(), loadUserData()]);
      await playback.load();
      listeningModules.forEach(listeningModule => listeningModule.start());
      removeRemainingData().catch((error: unknown) =>
        diagnostics.logError('Replaced data couldn’t be removed', error),
      );
    },

    stop() {
      listeningModules.forEach(listeningModule => listeningModule.stop());
    },
  };
}
