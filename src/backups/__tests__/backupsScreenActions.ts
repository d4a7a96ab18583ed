import { screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { createTestSession } from '../../../dev/testing/testData';
import { createTestRun } from '../../../dev/testing/testRuns';
import type { TestBackupService } from './testBackupService';

export const initialData = {
  sessions: [createTestSession([{ trackIds: ['A', 'B'] }])],
  runs: [createTestRun()],
};

export async function openBackups() {
  await pressButton('Settings');
  await pressButton(/^Backups/);
}

export async function returnToSessions() {
  await pressButton('Back');
  await pressButton('Back');
}

export const toggleBackups = async () =>
  userEvent.press(
    await screen.findByRole('switch', { name: 'Enable backups' }),
  );

export async function renderEnabledBackups(service: TestBackupService) {
  const services = service.createPhoneServices();
  const app = await renderApp({ services, ...initialData });
  await openBackups();
  await toggleBackups();
  await screen.findByText('No backups yet');
  return app;
}
