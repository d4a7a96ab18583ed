import { act, screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestSession } from '../../../dev/testing/testData';
import { createTestRun } from '../../../dev/testing/testRuns';
import { formatRecoveryCode } from '../models/recoveryCode';
import {
  createTestBackupService,
  readUserData,
  startEnabledPhone,
  type TestBackupService,
} from './testBackupService';

const initialData = {
  sessions: [createTestSession([{ trackIds: ['A', 'B'] }])],
  runs: [createTestRun()],
};
const unusedCode = formatRecoveryCode(new Uint8Array(16));
let service: TestBackupService;

beforeEach(() => {
  service = createTestBackupService();
});

async function openBackups() {
  await pressButton('Settings');
  await pressButton(/^Backups/);
}

async function returnToSessions() {
  await pressButton('Back');
  await pressButton('Back');
}

const toggleBackups = async () =>
  userEvent.press(
    await screen.findByRole('switch', { name: 'Enable backups' }),
  );

async function renderEnabledBackups() {
  const services = service.createPhoneServices();
  const app = await renderApp({ services, ...initialData });
  await openBackups();
  await toggleBackups();
  await screen.findByText('No backups yet');
  return app;
}

async function submitCode(code: string) {
  await pressButton('Restore from another phone');
  await userEvent.paste(screen.getByLabelText(/phone’s recovery code/), code);
  await pressButton('Find backups');
}

async function backUpOtherPhone() {
  const { backups, stop } = await startEnabledPhone(service, initialData, {
    seed: 2,
  });
  await backups.backUpNow();
  stop();
  return (await backups.getRecoveryCode())!;
}

test('acceptance check 11: a deleted session reappears after a restore', async () => {
  await renderEnabledBackups();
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
  await renderEnabledBackups();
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
  await renderEnabledBackups();

  await pressButton('Back up now');

  expect(await screen.findByText(/^\d+ KB · Latest$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Last backup: Today, 06:42')).toBeOnTheScreen();
});

test('an upload without a response shows progress, then the timeout', async () => {
  const { advanceClock } = await renderEnabledBackups();
  service.interceptRequests(() => new Promise(() => undefined));

  await pressButton('Back up now');
  await screen.findByRole('progressbar', { name: 'Uploading…' });
  await advanceClock(15_000);

  expect(
    await screen.findByText(/^Backup failed.*within 15 seconds/),
  ).toBeOnTheScreen();
});

test('Save code shares the recovery code', async () => {
  const { services } = await renderEnabledBackups();

  await pressButton('Save code');

  const { backups } = await startTestModules(services);
  expect(services.shareSheet.sharedItems).toEqual([
    {
      kind: 'text',
      content: `Splitbeat recovery code: ${await backups.getRecoveryCode()}`,
    },
  ]);
});

test('the list returns with the connection', async () => {
  const { services } = await renderEnabledBackups();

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

test('a cancelled restore downloads nothing', async () => {
  await renderEnabledBackups();
  await pressButton('Back up now');
  await pressButton(/^Restore backup from/);
  service.fetch.mockClear();

  await pressButton('Cancel');

  expect(service.fetch).not.toHaveBeenCalled();
});

test('Restore during a run explains the refusal without a confirmation', async () => {
  await renderEnabledBackups();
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

describe('Restore from another phone', () => {
  test('a fresh install with only the recovery code restores equal data', async () => {
    const code = await backUpOtherPhone();
    const services = service.createPhoneServices();
    await renderApp({ services });
    await openBackups();

    await submitCode(code.toLowerCase().replaceAll('-', ' '));
    await pressButton(/^Restore backup from/);
    await pressButton('Replace and restore');
    await screen.findByText('Backup restored');

    screen.unmount();
    expect(await readUserData(await startTestModules(services))).toEqual(
      initialData,
    );
  });

  test('the confirmation shows the code that this phone gives up', async () => {
    const code = await backUpOtherPhone();
    await renderEnabledBackups();
    const ownCodeLabel =
      screen.getByLabelText(/^Recovery code:/).props['aria-label'];

    await submitCode(code);
    await pressButton(/^Restore backup from/);

    await screen.findByRole('heading', { name: 'Restore this backup?' });
    expect(screen.getByLabelText(ownCodeLabel)).toBeOnTheScreen();
  });

  test('a mistyped code is named as a typo and never sent', async () => {
    await renderApp({ services: service.createPhoneServices() });
    await openBackups();

    await submitCode(`X${unusedCode.slice(1)}`);

    expect(await screen.findByText(/has a typo/)).toBeOnTheScreen();
    expect(service.fetch).not.toHaveBeenCalled();
  });

  test('a valid code without backups says so', async () => {
    await renderApp({ services: service.createPhoneServices() });
    await openBackups();

    await submitCode(unusedCode);

    expect(await screen.findByText(/has no backups/)).toBeOnTheScreen();
  });
});
