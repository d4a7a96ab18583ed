import { screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { createTestSession } from '../../../dev/testing/testData';
import {
  createBackup,
  createTestBackupService,
  startEnabledPhone,
} from '../../backups/__tests__/testBackupService';
import { formatRecoveryCode } from '../../backups/models/recoveryCode';

const SESSION_NAME = 'Tuesday Tempo';
const initialData = {
  sessions: [createTestSession([{}], { name: SESSION_NAME })],
};

const getStoredText = ({ items }: { items: Map<string, string> }) =>
  [...items.values()].join('');

async function openConfirmation() {
  await pressButton('Settings');
  await pressButton('Delete all data');
}

test('returns to an empty Sessions screen', async () => {
  await renderApp(initialData);
  await openConfirmation();

  await pressButton('Delete everything');

  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
});

test('deletes nothing when the confirmation is cancelled', async () => {
  const { services } = await renderApp(initialData);
  await openConfirmation();

  await pressButton('Cancel');

  expect(getStoredText(services.keyValueStore)).toContain(SESSION_NAME);
});

test('shows an error and keeps the data when storage refuses the write', async () => {
  const { services } = await renderApp(initialData);
  await openConfirmation();
  services.keyValueStore.failWrites(() => true);

  await pressButton('Delete everything');

  expect(
    await screen.findByText('Not all data could be deleted. Try again.'),
  ).toBeOnTheScreen();
  expect(getStoredText(services.keyValueStore)).toContain(SESSION_NAME);
});

test('offers nothing about backups on a phone that never had any', async () => {
  await renderApp(initialData);

  await openConfirmation();

  expect(screen.getByText('Delete all data?')).toBeOnTheScreen();
  expect(screen.queryByText(/stored backups/)).toBeNull();
});

describe('with a backup', () => {
  async function openConfirmationWithBackup() {
    const service = createTestBackupService();
    const phone = await startEnabledPhone(service, initialData);
    const { secret } = await createBackup(phone);
    phone.stop();
    await renderApp({ services: phone.services });
    await openConfirmation();
    return { phone, secret, service };
  }

  const includeBackups = () =>
    userEvent.press(
      screen.getByRole('switch', { name: 'Delete stored backups too' }),
    );

  test('shows the recovery code before the deletion', async () => {
    const { secret } = await openConfirmationWithBackup();

    await pressButton('Continue');

    expect(screen.getByLabelText(/^Recovery code/)).toHaveTextContent(
      formatRecoveryCode(secret).replaceAll('-', ''),
    );
  });

  test('keeps the stored backups by default', async () => {
    const { phone, secret } = await openConfirmationWithBackup();

    await pressButton('Continue');
    await pressButton('Delete everything');

    await screen.findByText('All data deleted');
    expect(await phone.backups.listBackups(secret)).toHaveLength(1);
  });

  test('deletes the stored backups on request', async () => {
    const { phone, secret } = await openConfirmationWithBackup();

    await includeBackups();
    await pressButton('Delete everything');

    await screen.findByText('All data deleted');
    expect(await phone.backups.listBackups(secret)).toEqual([]);
  });

  test('keeps the recovery code if the stored backups cannot be deleted', async () => {
    const { phone, secret, service } = await openConfirmationWithBackup();
    await service.setFailing(true);

    await includeBackups();
    await pressButton('Delete everything');

    await screen.findByText(/^Your backups weren’t deleted/);
    expect(await phone.backups.getSecret()).toEqual(secret);
  });
});
