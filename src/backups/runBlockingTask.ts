import type { ToastMessage } from '../components/toastStore';
import { yieldToEventLoop } from '../utils/timeSlices';
import { assertNoActiveRun } from './assertNoActiveRun';
import type { BackupDependencies } from './backupDependencies';

const notice: ToastMessage = { kind: 'info', text: 'Backing up your data…' };

/**
 * Runs `task`, which can block the JavaScript thread for seconds, behind a
 * toast. Rejects with the reason `runActive` if it would block a run.
 */
export async function runBlockingTask<Result>(
  { playback, toasts }: BackupDependencies,
  task: () => Result,
): Promise<Result> {
  await playback.waitForStarts();
  assertNoActiveRun(playback);
  const previousToast = toasts.store.getState().toast;
  toasts.showToast(notice);
  try {
    // React renders the toast meanwhile, and a tap can start a run.
    await yieldToEventLoop();
    await playback.waitForStarts();
    assertNoActiveRun(playback);
    return task();
  } finally {
    if (toasts.store.getState().toast === notice) {
      toasts.store.setState({ toast: previousToast });
    }
  }
}
