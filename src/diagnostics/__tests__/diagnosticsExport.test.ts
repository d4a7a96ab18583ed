import fc from 'fast-check';

import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestServices } from '../../../dev/testing/testServices';
import { deriveBackupKeys } from '../../backups/models/backupKeys';
import { runInSlices } from '../../utils/timeSlices';
import { diagnosticKinds } from '../models/diagnosticEvent';
import { serializeExport } from '../models/diagnosticsExport';

it('is valid JSON that preserves any events', async () => {
  const event = fc.record(
    {
      id: fc.string(),
      at: fc.nat(),
      kind: fc.constantFrom(...diagnosticKinds),
      message: fc.string({ unit: 'binary' }),
      context: fc.dictionary(fc.constantFrom('a', '"b"'), fc.string()),
    },
    { noNullPrototype: true },
  );
  await fc.assert(
    fc.asyncProperty(fc.array(event), async events => {
      const json = await runInSlices(
        serializeExport({ appVersion: '1.0.0', exportedAt: 0, events }),
      );

      const parseTime = (key: string, value: string) =>
        key === 'at' ? Date.parse(value) : value;
      expect(JSON.parse(json, parseTime).events).toEqual(events);
    }),
    { seed: 5, numRuns: 50 },
  );
});

it('contains no backup secret, even if an error quotes the request', async () => {
  const services = createTestServices();
  const failWithRequest: typeof fetch = (url, request) =>
    Promise.reject(new Error(`${url} ${JSON.stringify(request?.headers)}`));
  const { backups, diagnostics } = await startTestModules({
    ...services,
    backupEndpoint: { baseUrl: 'http://127.0.0.1', fetch: failWithRequest },
  });
  await backups.setBackupsEnabled(true);
  await backups.backUpNow();

  await diagnostics.exportEvents();

  const keys = deriveBackupKeys((await backups.getSecret())!);
  const secrets = [
    keys.accessToken,
    keys.deviceBackupId,
    await backups.getRecoveryCode(),
    ...services.secretStore.secretsByKey.values(),
  ];
  const [{ content }] = services.shareSheet.sharedItems;
  expect(content).toContain('Bearer [redacted]');
  secrets.forEach(secret => expect(content).not.toContain(secret));
});
