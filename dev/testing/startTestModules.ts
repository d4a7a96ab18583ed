import { createAppModules, type AppModules } from '../../src/appModules';
import type { RunRecord } from '../../src/history/models/runRecord';
import type { Services } from '../../src/services/services';
import type { Session } from '../../src/sessions/models/session';

export interface InitialData {
  sessions?: Session[];
  runs?: RunRecord[];
}

const startedModules: AppModules[] = [];

afterEach(() => startedModules.splice(0).forEach(modules => modules.stop()));

/** Launches the app without its screens, syncs the library and stores `InitialData`. */
export async function startTestModules(
  services: Services,
  { sessions = [], runs = [] }: InitialData = {},
) {
  const modules = createAppModules(services);
  startedModules.push(modules);
  await modules.start();
  await modules.library.syncLibrary();
  for (const session of sessions) await modules.sessions.saveSession(session);
  for (const run of runs) await modules.history.saveRun(run);
  return modules;
}
