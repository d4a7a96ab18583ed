import { createFakeBackupService } from '../../../dev/backups/fakeBackupService';
import { createMemoryBackupStore } from '../../../dev/backups/memoryBackupStore';
import type { Catalog } from '../../../dev/catalog';
import {
  startTestModules,
  type InitialData,
} from '../../../dev/testing/startTestModules';
import { TEST_START_MS } from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import type { AppModules } from '../../appModules';

type SendRequest = () => Promise<Response>;

/** The real Fastify app on the memory store, reached through `fetch` without a socket. */
export function createTestBackupService() {
  const store = createMemoryBackupStore(() => TEST_START_MS);
  const app = createFakeBackupService(store);
  let intercept = (sendRequest: SendRequest) => sendRequest();

  const fetch = jest.fn((url: string, request: RequestInit) =>
    intercept(async () => {
      const { body, statusCode } = await app.inject({
        url,
        method: request.method as 'GET' | 'PUT',
        headers: request.headers as Record<string, string>,
        body: request.body as string | undefined,
      });
      return new Response(body, { status: statusCode });
    }),
  );

  return {
    fetch,
    store,
    countUploads: () =>
      fetch.mock.calls.filter(([, { method }]) => method === 'PUT').length,
    interceptRequests(interceptor: typeof intercept) {
      intercept = interceptor;
    },
    async setFailing(isFailing: boolean) {
      await app.inject({ method: 'PUT', url: '/failure', body: { isFailing } });
    },
    /** The services of a phone. Another `seed` gives it another secret. */
    createPhoneServices: (options?: { seed?: number; catalog?: Catalog }) => ({
      ...createTestServices(options),
      backupEndpoint: {
        baseUrl: 'https://backups.test',
        fetch: fetch as unknown as typeof globalThis.fetch,
      },
    }),
  };
}

export type TestBackupService = ReturnType<typeof createTestBackupService>;

/** Starts the app's modules with `initialData` and backups enabled. */
export async function startEnabledPhone(
  service: TestBackupService,
  initialData: InitialData = {},
  options?: { seed?: number; catalog?: Catalog },
) {
  const services = service.createPhoneServices(options);
  const modules = await startTestModules(services, initialData);
  await modules.backups.setBackupsEnabled(true);
  return { ...modules, services };
}

/** Backs up, and resolves to the arguments that restore that backup. */
export async function createBackup({ backups }: Pick<AppModules, 'backups'>) {
  await backups.backUpNow();
  const secret = (await backups.getSecret())!;
  const [record] = await backups.listBackups(secret);
  return { secret, backupId: record!.id };
}

export const getToast = ({ toasts }: Pick<AppModules, 'toasts'>) =>
  toasts.store.getState().toast;

export async function readUserData({ history, sessions }: AppModules) {
  return {
    sessions: await sessions.readAllSessions(),
    runs: await history.readAllRuns(),
  };
}
