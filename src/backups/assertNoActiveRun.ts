import { isRunActive } from '../playback/models/runState';
import type { Playback } from '../playback/playback';
import { BackupError } from './models/backupError';

export function assertNoActiveRun(playback: Playback): void {
  if (isRunActive(playback.store.getState().run)) {
    throw new BackupError('runActive', 'a run is active');
  }
}
