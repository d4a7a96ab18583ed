import type { DiagnosticEvent } from '../../src/diagnostics/models/diagnosticEvent';
import { writeAllEvents } from '../../src/diagnostics/repositories/diagnosticRepository';
import type { RunRecord } from '../../src/history/models/runRecord';
import { writeAllRuns } from '../../src/history/repositories/runRepository';
import type { Services } from '../../src/services/services';
import type { Session } from '../../src/sessions/models/session';
import { writeAllSessions } from '../../src/sessions/repositories/sessionRepository';
import { createGenerationStorage } from '../../src/storage/generationStorage';
import type { Catalog } from '../catalog';
import type { PreviewSettings } from './previewSettings';

/** The state of a newly set up phone. Omitted data is empty. */
export interface Scenario {
  /** Defaults to the built-in catalog. */
  catalog?: Catalog;
  sessions?: Session[];
  runs?: RunRecord[];
  /** Oldest first. */
  events?: DiagnosticEvent[];
  settings?: Partial<PreviewSettings>;
  /** The time on the phone. Defaults to the real time. */
  nowMs?: number;
}

/** Stores the scenario's data through the app's repositories, as a restore does. */
export function writeScenarioData(
  { keyValueStore, random }: Services,
  { sessions = [], runs = [], events = [] }: Scenario,
): Promise<void> {
  // The app is not running, so no module has to reload.
  const onReplaced = (): Promise<void> => Promise.resolve();
  const storage = createGenerationStorage(keyValueStore, random, onReplaced);
  return storage.replaceAllRecords(async staging => {
    await writeAllSessions(staging, sessions);
    await writeAllRuns(staging, runs);
    await writeAllEvents(staging, events);
  });
}
