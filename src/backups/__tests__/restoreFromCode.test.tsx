import { screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { startTestModules } from '../../../dev/testing/startTestModules';
import { formatRecoveryCode } from '../models/recoveryCode';
import {
  initialData,
  openBackups,
  renderEnabledBackups,
} from './backupsScreenActions';
import {
  createTestBackupService,
  readUserData,
  startEnabledPhone,
  type TestBackupService,
} from './testBackupService';

const unusedCode = formatRecoveryCode(new Uint8Array(16));
let service: TestBackupService;

beforeEach(() => {
  service = createTestBackupService();
});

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
  return formatRecoveryCode((await backups.getSecret())!);
}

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
    await renderEnabledBackups(service);
    const ownCodeLabel =
      screen.getByLabelText(/^Recovery code:/).props['aria-label'];

    await submitCode(code);
    await pressButton(/^Restore backup from/);

    await pressButton('Continue');

    await screen.findByRole('heading', { name: 'Save your code' });
    expect(screen.getByLabelText(ownCodeLabel)).toBeOnTheScreen();
  });

  test('a mistyped code is named as a typo and never sent', async () => {
    await renderApp({ services: service.createPhoneServices() });
    await openBackups();

    await submitCode(`X${unusedCode.slice(1)}`);

    expect(await screen.findByText(/has a typo/)).toBeOnTheScreen();
    expect(service.requests).toEqual([]);
  });

  test('a valid code without backups says so', async () => {
    await renderApp({ services: service.createPhoneServices() });
    await openBackups();

    await submitCode(unusedCode);

    expect(await screen.findByText(/has no backups/)).toBeOnTheScreen();
  });

  test('a found backup that no longer exists loses its row', async () => {
    const code = await backUpOtherPhone();
    await renderApp({ services: service.createPhoneServices() });
    await openBackups();
    await submitCode(code);
    await pressButton(/^Restore backup from/);
    service.interceptRequests(async () => ({ status: 200, body: '[]' }));

    await pressButton('Replace and restore');

    expect(await screen.findByText(/has no backups/)).toBeOnTheScreen();
  });
});
