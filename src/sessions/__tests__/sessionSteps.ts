import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestSession } from '../../../dev/testing/testData';
import {
  createTestServices,
  type TestServices,
} from '../../../dev/testing/testServices';
import { createAppModules, type AppModules } from '../../appModules';
import type { Session } from '../models/session';
import { renameSession } from '../models/sessionEdits';
import type { Sessions } from '../sessions';

export const tempo = createTestSession([{}, {}], {
  id: 'tempo',
  name: 'Tempo',
  createdAt: 2,
});
export const spin = createTestSession([{}], {
  id: 'spin',
  name: 'Spin',
  createdAt: 1,
});

export const isIndexKey = (key: string) => key.endsWith('/sessionIndex');
export const isRecordKey = (key: string) => key.includes('/sessions/');
export const findKey = ({ keyValueStore }: TestServices, suffix: string) =>
  [...keyValueStore.items.keys()].find(key => key.endsWith(suffix)) ?? '';
export const getNames = (sessions: Sessions) =>
  sessions.store.getState().summaries.map(({ name }) => name);
export const getToastText = ({ toasts }: AppModules) =>
  toasts.store.getState().toast?.text;

export async function startSessions(
  initialSessions: Session[] = [tempo, spin],
  services = createTestServices(),
) {
  const modules = await startTestModules(services, {
    sessions: initialSessions,
  });
  return { ...modules, services };
}

/** The state that a relaunch shows first, before any background work. */
export async function reloadSessions(
  services: TestServices,
): Promise<AppModules> {
  const modules = createAppModules(services);
  await modules.sessions.load();
  return modules;
}

export function renameTempo(sessions: Sessions, name: string): Promise<void> {
  sessions.editSession('tempo', session => renameSession(session, name));
  return sessions.retryWrites();
}
