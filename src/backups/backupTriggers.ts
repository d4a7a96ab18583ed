import { isRunActive } from '../playback/models/runState';
import type { Unsubscribe } from '../utils/emitter';
import type { BackupDependencies } from './backupDependencies';

/**
 * Calls `listener` at launch, on each return to the foreground and at the end
 * of each run, unless the phone is offline or a run is active.
 */
export function subscribeToBackupTriggers(
  { playback, services }: BackupDependencies,
  listener: () => void,
): Unsubscribe {
  function notifyIfIdle(): void {
    const { run } = playback.store.getState();
    if (services.network.isOnline() && !isRunActive(run)) listener();
  }

  const unsubscribers = [
    services.lifecycle.subscribe(isForeground => {
      if (isForeground) notifyIfIdle();
    }),
    playback.store.subscribe(({ run }, previousState) => {
      // A null run was discarded by "Delete all data", not ended.
      if (run !== null && isRunActive(previousState.run)) notifyIfIdle();
    }),
  ];
  if (services.lifecycle.isForeground()) notifyIfIdle();
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
