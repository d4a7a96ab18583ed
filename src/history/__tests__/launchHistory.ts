import { createTestRun } from '../../../dev/testing/testRuns';
import {
  createTestServices,
  type TestServices,
} from '../../../dev/testing/testServices';
import { createRecordStorage } from '../../storage/recordStorage';
import { createHistory, type History } from '../history';
import { writeAllRuns } from '../repositories/runRepository';

export const isIndexKey = (key: string) => key.includes('/runIndex/');
export const isRunKey = (key: string) => key.includes('/runs/');

export const createRun = (runNumber: number) =>
  createTestRun(undefined, { id: `run-${runNumber}`, startedAt: runNumber });

export const getEntryIds = (history: History) =>
  history.store.getState().entries.map(entry => entry.id);

export async function createServicesWithRuns(runCount: number) {
  const services = createTestServices();
  await writeAllRuns(
    createRecordStorage(services.keyValueStore, 'test'),
    Array.from({ length: runCount }, (_, index) => createRun(index + 1)),
  );
  return services;
}

export function createTestHistory(services: TestServices) {
  const reportError = jest.fn();
  const logEvent = jest.fn();
  const storage = createRecordStorage(services.keyValueStore, 'test');
  const history = createHistory({ services, storage, logEvent, reportError });
  return { ...history, reportError, logEvent };
}

export async function launchHistory(services: TestServices) {
  const history = createTestHistory(services);
  await history.load();
  history.start();
  await history.waitForIndex();
  return history;
}
