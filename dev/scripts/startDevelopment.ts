import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';

import { getErrorMessage } from '../../src/utils/getErrorMessage';
import { startBackupService } from '../backups/startBackupService';
import { getDevelopmentPorts } from './developmentPorts';

/** Without this check, Expo would serve on another port than the printed one. */
async function assertPortIsFree(port: number, variable: string): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  } catch (cause) {
    throw new Error(
      `Cannot listen on port ${port}. Stop the process that uses it, or set ${variable}.`,
      { cause },
    );
  }
  await once(server.close(), 'close');
}

async function startDevelopment(): Promise<void> {
  const { previewPort, backupPort } = getDevelopmentPorts(process.env);
  await assertPortIsFree(previewPort, 'PORT');
  await assertPortIsFree(backupPort, 'BACKUP_PORT');

  const backupService = await startBackupService(backupPort);
  const backupUrl = `http://127.0.0.1:${backupPort}`;
  console.log(`Splitbeat preview: http://127.0.0.1:${previewPort}`);
  console.log(`Backup service:    ${backupUrl}\n`);

  const expo = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      '--offline',
      '--dev-client',
      `--port=${previewPort}`,
      path.dirname(__dirname),
    ],
    {
      stdio: 'inherit',
      env: {
        EXPO_PUBLIC_PREVIEW_BACKUP_URL: backupUrl,
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
  process.on('SIGINT', () => expo.kill('SIGINT'));
  process.on('SIGTERM', () => expo.kill('SIGTERM'));

  const [exitCode] = await once(expo, 'exit');
  await backupService.close();
  process.exitCode = exitCode ?? 0;
}

startDevelopment().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exit(1);
});
