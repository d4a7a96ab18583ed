import type { ToastMessage } from '../components/toastStore';
import { isRunActive } from '../playback/models/runState';
import { yieldToEventLoop } from '../utils/timeSlices';
import type { BackupDependencies } from './backupDependencies';
import { BackupError } from './models/backupError';

const notice: ToastMessage = { kind: 'info', text: 'Backing up your data…' };

/**
 * Runs `task`, which can block the JavaScript thread for seconds, behind a
 * toast. Rejects with the reason `runActive` if it would block a run.
 */
export async function runBlockingTask<Result>(
  { playback, toasts }: BackupDependencies,
  task: () => Result,
): Promise<Result> {
  async function assertNoRun(): Promise<void> {
    await playback.waitForStarts();
    if (isRunActive(playback.store.getState().run)) {
      throw new BackupError('runActive', 'a run is active');
    }
  }

  await assertNoRun();
  const previousToast = toasts.store.getState().toast;
  toasts.showToast(notice);
  try {
    // React renders the toast meanwhile, and a tap can start a run.
    await yieldToEventLoop();
    await assertNoRun();
    return task();
  } finally {
    if (toasts.store.getState().toast === notice) {
      toasts.store.setState({ toast: previousToast });
    }
  }
}
