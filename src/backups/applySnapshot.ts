import { writeAllEvents } from '../diagnostics/repositories/diagnosticRepository';
import { writeAllRuns } from '../history/repositories/runRepository';
import { replaceLibraryIds } from '../sessions/models/libraryIds';
import { writeAllSessions } from '../sessions/repositories/sessionRepository';
import type { BackupDependencies } from './backupDependencies';
import { rethrowAs } from './models/backupError';
import type { Snapshot } from './models/snapshot';
import { readSecret, writeSecret } from './repositories/secretRepository';
import { writeSettings } from './repositories/settingsRepository';

interface ApplyOptions {
  snapshot: Snapshot;
  /** Becomes this phone's secret together with the data. */
  secret: Uint8Array;
  /** Runs directly before the switch to the new data. Throwing cancels the switch. */
  assertCanSwitch(): void;
}

async function switchToSnapshot(
  { services, storage }: BackupDependencies,
  { snapshot, secret, assertCanSwitch }: ApplyOptions,
): Promise<void> {
  let replacedSecret: Uint8Array | null | undefined;
  try {
    await storage.replaceAllRecords(async staging => {
      await writeAllSessions(staging, snapshot.sessions);
      await writeAllRuns(staging, snapshot.runs);
      await writeAllEvents(staging, snapshot.diagnosticEvents);
      await writeSettings(staging, snapshot.settings);
      assertCanSwitch();
      // The keychain write precedes the switch, because only it can be undone.
      const previousSecret = await readSecret(services.secretStore);
      await writeSecret(services.secretStore, secret);
      replacedSecret = previousSecret;
      assertCanSwitch();
    });
  } catch (error) {
    if (replacedSecret !== undefined) {
      await writeSecret(services.secretStore, replacedSecret);
    }
    throw error;
  }
}

/** Replaces the user's data and the secret. If it rejects, both are unchanged. */
export async function applySnapshot(
  dependencies: BackupDependencies,
  { snapshot, ...options }: ApplyOptions,
): Promise<void> {
  // The import only adds to a cache, so a failed restore need not undo it.
  const importCounts = await dependencies.library
    .importEntries(snapshot, idChanges => {
      const sessions = snapshot.sessions.map(session =>
        replaceLibraryIds(session, idChanges),
      );
      return switchToSnapshot(dependencies, {
        ...options,
        snapshot: { ...snapshot, sessions },
      });
    })
    .catch(rethrowAs('unwritableData'));
  // The switch replaces the timeline, so the event has to follow it.
  dependencies.logEvent('sync', 'Restored songs matched', importCounts);
}
