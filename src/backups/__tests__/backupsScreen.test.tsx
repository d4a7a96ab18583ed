import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { startTestModules } from '../../../dev/testing/startTestModules';
import { formatRecoveryCode } from '../models/recoveryCode';
import {
  openBackups,
  renderEnabledBackups,
  returnToSessions,
  toggleBackups,
} from './backupsScreenActions';
import {
  createPendingPromise,
  createTestBackupService,
  type TestBackupService,
} from './testBackupService';

let service: TestBackupService;

beforeEach(() => {
  service = createTestBackupService();
});

test('acceptance check 11: a deleted session reappears after a restore', async () => {
  await renderEnabledBackups(service);
  await pressButton('Back up now');
  await screen.findByText('Backup complete');
  await returnToSessions();
  await pressButton('Options for Tuesday Tempo');
  await pressButton('Delete');
  await pressButton(/^Delete session$/i);
  await screen.findByText('No sessions yet');

  await openBackups();
  await pressButton(/^Restore backup from/);
  await pressButton('Replace and restore');
  await screen.findByText('Backup restored');
  await returnToSessions();

  expect(await screen.findByText('Tuesday Tempo')).toBeOnTheScreen();
});

test('acceptance check 12: a failed backup shows a toast and logs a backup error event', async () => {
  const expectedText =
    'Backup failed. The backup service is unavailable. Try again later.';
  await renderEnabledBackups(service);
  await service.setFailing(true);

  await pressButton('Back up now');

  await userEvent.press(
    await screen.findByRole('alert', { name: expectedText }),
  );
  await pressButton('Back');
  await pressButton('Diagnostics');
  expect(
    await screen.findByRole('button', { name: /^Backup failed.*, Backup, / }),
  ).toBeOnTheScreen();
});

test('backups are off at first', async () => {
  await renderApp({ services: service.createPhoneServices() });

  await openBackups();

  expect(
    screen.getByRole('switch', { name: 'Enable backups' }),
  ).not.toBeChecked();
});

test('a build without a service says that backups are unavailable', async () => {
  await renderApp();

  await openBackups();

  expect(screen.getByText('Backups aren’t available')).toBeOnTheScreen();
});

test('a backup appears as the last backup and in the list', async () => {
  await renderEnabledBackups(service);

  await pressButton('Back up now');

  expect(await screen.findByText(/^\d+ KB · Latest$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Last backup: Today, 06:42')).toBeOnTheScreen();
});

test('an upload without a response ends in the timeout', async () => {
  const { advanceClock } = await renderEnabledBackups(service);
  service.interceptTransfers(createPendingPromise);

  await pressButton('Back up now');
  await waitFor(() => expect(service.countUploads()).toBe(1));
  await advanceClock(15_000);

  expect(
    await screen.findByText(/^Backup failed.*within 15 seconds/),
  ).toBeOnTheScreen();
});

test('Save code shares the recovery code', async () => {
  const { services } = await renderEnabledBackups(service);

  await pressButton('Save code');

  const { backups } = await startTestModules(services);
  expect(services.shareSheet.sharedItems).toEqual([
    {
      kind: 'text',
      content: `Splitbeat recovery code: ${formatRecoveryCode((await backups.getSecret())!)}`,
    },
  ]);
});

test('the list returns with the connection', async () => {
  const { services } = await renderEnabledBackups(service);

  await act(async () => services.network.setOnline(false));
  expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
  await act(async () => services.network.setOnline(true));

  expect(await screen.findByText('No backups yet')).toBeOnTheScreen();
});

test('Retry loads a list that failed', async () => {
  await renderApp({ services: service.createPhoneServices() });
  await service.setFailing(true);
  await openBackups();
  await toggleBackups();
  await screen.findByText('Couldn’t load backups');
  await service.setFailing(false);

  await pressButton('Retry');

  expect(await screen.findByText('No backups yet')).toBeOnTheScreen();
});

test('a cancelled confirmation downloads nothing', async () => {
  await renderEnabledBackups(service);
  await pressButton('Back up now');
  await pressButton(/^Restore backup from/);
  service.requests.length = 0;

  await pressButton('Cancel');

  expect(service.requests).toEqual([]);
});

test('Restore during a run explains the refusal without a confirmation', async () => {
  await renderEnabledBackups(service);
  await pressButton('Back up now');
  await screen.findByText('Backup complete');
  await returnToSessions();
  await pressButton('Run Tuesday Tempo');
  await pressButton('Minimize');
  await openBackups();

  await pressButton(/^Restore backup from/);

  expect(screen.getByText(/^End your run/)).toBeOnTheScreen();
  expect(screen.queryByText('Restore this backup?')).toBeNull();
});

test('an upload shows how much is sent', async () => {
  await renderEnabledBackups(service);
  service.interceptTransfers((_forwardRequest, { body, onProgress }) => {
    onProgress(body!.length / 2);
    return createPendingPromise();
  });

  await pressButton('Back up now');

  expect(
    await screen.findByRole('progressbar', { name: 'Uploading… 50%' }),
  ).toBeOnTheScreen();
});

test('a backup names the run that it left out', async () => {
  const { services } = await renderEnabledBackups(service);
  services.keyValueStore.failReads(key => key.endsWith('runs/run'));

  await pressButton('Back up now');

  expect(
    await screen.findByText('Run “Tuesday Tempo” of 5 Jan 2027'),
  ).toBeOnTheScreen();
});

test('no banner outlasts the reconnection after an attempt while offline', async () => {
  const { services } = await renderEnabledBackups(service);
  await act(async () => services.network.setOnline(false));
  await pressButton('Back up now');
  await screen.findByText(/^Backup failed. You’re offline/);

  await act(async () => services.network.setOnline(true));

  expect(
    screen.queryByText(/^(You’re offline|The last backup failed)$/),
  ).toBeNull();
});

describe('with a stored backup', () => {
  beforeEach(async () => {
    await renderEnabledBackups(service);
    await pressButton('Back up now');
    await screen.findByText(/Latest$/);
  });

  test('a restore that waits can be cancelled', async () => {
    service.interceptRequests(createPendingPromise);
    await pressButton(/^Restore backup from/);
    await pressButton('Replace and restore');

    await pressButton('Cancel restore');

    expect(
      screen.queryByRole('heading', { name: 'Restoring your backup' }),
    ).toBeNull();
  });

  test('a backup that no longer exists loses its row', async () => {
    service.interceptRequests(async () => ({ status: 200, body: '[]' }));

    await pressButton(/^Restore backup from/);
    await pressButton('Replace and restore');

    expect(await screen.findByText('No backups yet')).toBeOnTheScreen();
  });

  test('it can be listed while backups are off', async () => {
    await toggleBackups();

    await pressButton('Show stored backups');

    expect(await screen.findByText(/Latest$/)).toBeOnTheScreen();
  });

  test('Delete stored backups removes it', async () => {
    await pressButton('Delete stored backups');
    await pressButton('Delete backups');

    await pressButton('Show stored backups');
    expect(await screen.findByText('No stored backups')).toBeOnTheScreen();
  });
});
