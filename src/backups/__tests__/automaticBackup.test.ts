import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { createTestSession } from '../../../dev/testing/testData';
import { createTestRun } from '../../../dev/testing/testRuns';
import {
  createTestBackupService,
  getSettings,
  getToast,
  relaunchPhone,
  startEnabledPhone,
  waitForBackup,
  type TestBackupService,
  type TestPhone,
} from './testBackupService';

let service: TestBackupService;
let phone: TestPhone;

beforeEach(async () => {
  service = createTestBackupService();
  phone = await startEnabledPhone(service, {
    sessions: [createTestSession([{ trackIds: ['A', 'B'] }])],
    runs: [createTestRun()],
  });
});

async function returnToForeground(delayMs = 0) {
  await phone.services.clock.advanceBy(delayMs);
  phone.services.lifecycle.setForeground(false);
  phone.services.lifecycle.setForeground(true);
  await waitForBackup(phone);
}

async function backUpAndEdit() {
  await phone.backups.backUpNow();
  await phone.services.clock.advanceBy(1000);
  phone.sessions.editSession('session', session => ({ ...session, name: 'B' }));
}

test('starts when the app returns to the foreground', async () => {
  await returnToForeground();

  expect(service.countUploads()).toBe(1);
});

test('starts at launch', async () => {
  await relaunchPhone(phone);

  expect(service.countUploads()).toBe(1);
});

test('uploads inside a background task', async () => {
  const steps: string[] = [];
  phone.services.backgroundTasks.runTask = (name, operation) => {
    steps.push(`Begin ${name}`);
    return operation().finally(() => steps.push(`End ${name}`));
  };
  service.interceptTransfers(forwardRequest => {
    steps.push('Upload');
    return forwardRequest();
  });

  await returnToForeground();

  expect(steps.filter(step => /Backup|Upload/.test(step))).toEqual([
    'Begin Backup',
    'Upload',
    'End Backup',
  ]);
});

test('does not start while backups are off', async () => {
  await phone.backups.setBackupsEnabled(false);

  await returnToForeground();

  expect(service.requests).toEqual([]);
});

test('does not start during a run', async () => {
  await phone.playback.startSession('session');

  await returnToForeground(10_000);

  expect(service.requests).toEqual([]);
});

describe('with a run that starts while it is prepared', () => {
  /** Calls `listener` once, right after the backup has begun `step`. */
  function onStep(step: string, listener: () => unknown) {
    const unsubscribe = phone.backups.store.subscribe(({ progressByKind }) => {
      if (progressByKind.backup?.step !== step) return;
      unsubscribe();
      listener();
    });
  }

  const startRun = () => phone.playback.startSession('session');

  test.each(['connecting', 'reading', 'encrypting'])(
    'is not encrypted after a start during the step %s',
    async step => {
      onStep(step, startRun);

      await returnToForeground();

      expect(service.countUploads()).toBe(0);
    },
  );

  test('is not encrypted after a start while its toast appears', async () => {
    const unsubscribe = phone.toasts.store.subscribe(() => {
      unsubscribe();
      void startRun();
    });

    await returnToForeground();

    expect(service.countUploads()).toBe(0);
  });

  test('waits for a start that is still reading the library', async () => {
    let finishReading;
    phone.library.waitForCache = () =>
      new Promise(resolve => (finishReading = resolve));
    onStep('encrypting', () => setTimeout(() => finishReading(), 20));
    void startRun();

    await returnToForeground();

    expect(service.countUploads()).toBe(0);
  });

  test('reports no failure', async () => {
    onStep('reading', startRun);

    await returnToForeground();

    expect(getToast(phone)).toBeNull();
    expect(getSettings(phone).failure).toBeNull();
  });

  test('follows the end of that run', async () => {
    onStep('reading', startRun);
    await returnToForeground();

    await phone.playback.sendCommand({ action: 'end' });
    await waitForBackup(phone);

    expect(service.countUploads()).toBe(1);
  });
});

test('shows a toast only while it encrypts', async () => {
  const changes: unknown[] = [];
  phone.toasts.store.subscribe(({ toast }) => {
    const step = phone.backups.store.getState().progressByKind.backup?.step;
    changes.push([step, toast?.text]);
  });

  await returnToForeground();

  expect(changes).toEqual([
    ['encrypting', 'Backing up your data…'],
    ['encrypting', undefined],
  ]);
});

test('shows the toast that it interrupted again', async () => {
  phone.toasts.showToast({ kind: 'info', text: 'Block deleted' });

  await returnToForeground();

  expect(getToast(phone)?.text).toBe('Block deleted');
});

describe('after a run', () => {
  beforeEach(async () => {
    await phone.playback.startSession('session');
    await phone.services.clock.advanceBy(10_000);
    await phone.playback.sendCommand({ action: 'end' });
    await waitForBackup(phone);
  });

  test('starts', () => {
    expect(service.countUploads()).toBe(1);
  });

  test('includes that run, so the next day needs no backup', async () => {
    await returnToForeground(millisecondsInDay);

    expect(service.countUploads()).toBe(1);
  });
});

test('does not follow an edit within a day', async () => {
  await backUpAndEdit();

  await returnToForeground();

  expect(service.countUploads()).toBe(1);
});

test('follows an edit once a day has passed', async () => {
  await backUpAndEdit();

  await returnToForeground(millisecondsInDay);

  expect(service.countUploads()).toBe(2);
});

test('is skipped if nothing changed', async () => {
  await phone.backups.backUpNow();

  await returnToForeground(millisecondsInDay);

  expect(service.countUploads()).toBe(1);
});

test('is not repeated for a run that stays unreadable', async () => {
  phone.services.keyValueStore.failReads(key => key.endsWith('runs/run'));
  await phone.backups.backUpNow();

  await returnToForeground(millisecondsInDay);

  expect(service.countUploads()).toBe(1);
});

test('is skipped without an error while offline', async () => {
  phone.services.network.setOnline(false);

  await returnToForeground();

  expect(getToast(phone)).toBeNull();
});

describe('after a failure', () => {
  beforeEach(async () => {
    await service.setFailing(true);
    await returnToForeground();
    await service.setFailing(false);
  });

  test('is not repeated at once', async () => {
    await returnToForeground();

    expect(service.countUploads()).toBe(0);
  });

  test('is repeated an hour later', async () => {
    await returnToForeground(millisecondsInHour);

    expect(service.countUploads()).toBe(1);
  });
});
