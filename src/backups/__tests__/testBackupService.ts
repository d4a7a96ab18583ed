import { createFakeBackupService } from '../../../dev/backups/fakeBackupService';
import { createMemoryBackupStore } from '../../../dev/backups/memoryBackupStore';
import {
  startTestModules,
  type InitialData,
} from '../../../dev/testing/startTestModules';
import { TEST_START_MS } from '../../../dev/testing/testData';
import {
  createTestServices,
  type TestServiceOptions,
} from '../../../dev/testing/testServices';
import { waitUntil } from '../../../dev/testing/waitUntil';
import type { AppModules } from '../../appModules';
import type { HttpRequest, SendHttpRequest } from '../../services/http';

type Interceptor = (
  forwardRequest: () => ReturnType<SendHttpRequest>,
  request: HttpRequest,
) => ReturnType<SendHttpRequest>;

const rejectOnAbort = (signal: AbortSignal) =>
  new Promise<never>((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );

/** The real Fastify app on the memory store, reached without a socket. */
export function createTestBackupService() {
  let nowMs = TEST_START_MS;
  const store = createMemoryBackupStore(() => nowMs);
  const app = createFakeBackupService(store);
  const requests: HttpRequest[] = [];
  let intercept: Interceptor = forwardRequest => forwardRequest();

  const sendRequest: SendHttpRequest = request => {
    const { method, url, headers, body, signal } = request;
    requests.push(request);
    async function forwardRequest() {
      const response = await app.inject({ method, url, headers, body });
      return {
        status: response.statusCode,
        body: response.body,
        getHeader: (name: string) =>
          response.headers[name.toLowerCase()]?.toString() ?? null,
      };
    }
    return Promise.race([
      rejectOnAbort(signal),
      intercept(forwardRequest, request),
    ]);
  };
  const getUploads = () => requests.filter(({ method }) => method === 'PUT');

  return {
    requests,
    store,
    getUploads,
    countUploads: () => getUploads().length,
    setNowMs: (nextNowMs: number) => void (nowMs = nextNowMs),
    interceptRequests(interceptor: Interceptor) {
      intercept = interceptor;
    },
    /** As `interceptRequests`, for uploads and downloads only. */
    interceptTransfers(interceptor: Interceptor) {
      intercept = (forwardRequest, request) =>
        request.method === 'PUT' || !/[0-9a-f]{64}$/.test(request.url)
          ? interceptor(forwardRequest, request)
          : forwardRequest();
    },
    async setFailing(isFailing: boolean) {
      await app.inject({ method: 'PUT', url: '/failure', body: { isFailing } });
    },
    /** The services of a phone. Another `seed` gives it another secret. */
    createPhoneServices: (options?: TestServiceOptions) => ({
      ...createTestServices(options),
      backupEndpoint: { baseUrl: 'https://backups.test', sendRequest },
    }),
  };
}

export type TestBackupService = ReturnType<typeof createTestBackupService>;

/** Starts the app's modules with `initialData` and backups enabled. */
export async function startEnabledPhone(
  service: TestBackupService,
  initialData: InitialData = {},
  options?: TestServiceOptions,
) {
  const services = service.createPhoneServices(options);
  const modules = await startTestModules(services, initialData);
  await modules.backups.setBackupsEnabled(true);
  return { ...modules, services };
}

export type TestPhone = Awaited<ReturnType<typeof startEnabledPhone>>;

export async function relaunchPhone({
  services,
  stop,
}: TestPhone): Promise<TestPhone> {
  stop();
  const modules = await startTestModules(services);
  await waitForBackup({ ...modules, services });
  return { ...modules, services };
}

/** Resolves once a backup that a trigger has just started is over. */
export async function waitForBackup({ backups, services }: TestPhone) {
  await services.clock.advanceBy(0);
  await waitUntil(
    () => backups.store.getState().progressByKind.backup === null,
  );
  await services.clock.advanceBy(0);
}

/** Backs up, and resolves to the arguments that restore that backup. */
export async function createBackup({ backups }: Pick<AppModules, 'backups'>) {
  await backups.backUpNow();
  const secret = (await backups.getSecret())!;
  const [record] = await backups.listBackups(secret);
  return { secret, backupId: record!.id };
}

export const createPendingPromise = () => new Promise<never>(() => undefined);

export const getSettings = ({ backups }: Pick<AppModules, 'backups'>) =>
  backups.store.getState().settings;

export const getToast = ({ toasts }: Pick<AppModules, 'toasts'>) =>
  toasts.store.getState().toast;

export async function readUserData({ history, sessions }: AppModules) {
  return {
    sessions: await sessions.readAllSessions(),
    runs: await history.readAllRuns(),
  };
}

/**
 * Runs `task`, and terminates the app before its write number `writeIndex` to
 * the storage, the keychain or the files. Resolves to false if `task` ends first.
 */
export async function terminateAtWrite(
  { services }: TestPhone,
  writeIndex: number,
  task: () => Promise<unknown>,
) {
  const writeMethods = [
    [services.keyValueStore, 'setItem'],
    [services.keyValueStore, 'multiRemove'],
    [services.secretStore, 'setSecret'],
    [services.secretStore, 'deleteSecret'],
    [services.files, 'deleteAllFiles'],
  ] as unknown as [Record<string, (...args: unknown[]) => unknown>, string][];
  let writeCount = 0;
  let spies: jest.SpyInstance[] = [];
  const termination = new Promise<boolean>(resolve => {
    spies = writeMethods.map(([service, name]) => {
      const write = service[name]!;
      return jest.spyOn(service, name).mockImplementation((...args) => {
        if (writeCount++ < writeIndex) return write(...args);
        resolve(true);
        return createPendingPromise();
      });
    });
  });
  const isTerminated = await Promise.race([
    termination,
    task().then(() => false),
  ]);
  await services.clock.advanceBy(0);
  spies.forEach(spy => spy.mockRestore());
  return isTerminated;
}
