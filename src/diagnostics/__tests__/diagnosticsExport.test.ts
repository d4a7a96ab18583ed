import fc from 'fast-check';

import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestServices } from '../../../dev/testing/testServices';
import { deriveBackupKeys } from '../../backups/models/backupKeys';
import { formatRecoveryCode } from '../../backups/models/recoveryCode';
import type { SendHttpRequest } from '../../services/http';
import { diagnosticKinds } from '../models/diagnosticEvent';
import { serializeExport } from '../models/diagnosticsExport';

test('is valid JSON that preserves any events', () => {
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
  fc.assert(
    fc.property(fc.array(event), events => {
      const json = serializeExport({
        appVersion: '1.0.0',
        exportedAt: 0,
        events,
      });

      const parseTime = (key: string, value: string) =>
        key === 'at' ? Date.parse(value) : value;
      expect(JSON.parse(json, parseTime).events).toEqual(events);
    }),
    { seed: 5, numRuns: 50 },
  );
});

test('contains no backup secret, even if an error quotes the request', async () => {
  const services = createTestServices();
  const failWithRequest: SendHttpRequest = ({ url, headers }) =>
    Promise.reject(new Error(`${url} ${JSON.stringify(headers)}`));
  const { backups, diagnostics } = await startTestModules({
    ...services,
    backupEndpoint: {
      baseUrl: 'https://backups.test',
      sendRequest: failWithRequest,
    },
  });
  await backups.setBackupsEnabled(true);
  await backups.backUpNow();

  await diagnostics.exportEvents();

  const backupSecret = (await backups.getSecret())!;
  const keys = deriveBackupKeys(backupSecret);
  const secrets = [
    keys.accessToken,
    keys.deviceBackupId,
    formatRecoveryCode(backupSecret),
    ...services.secretStore.secretsByKey.values(),
  ];
  const [{ content }] = services.shareSheet.sharedItems;
  expect(content).toContain('Bearer [redacted]');
  secrets.forEach(secret => expect(content).not.toContain(secret));
});
