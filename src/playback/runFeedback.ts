import type { ModuleDependencies } from '../moduleDependencies';
import { getErrorMessage } from '../utils/getErrorMessage';
import { getSecondsUntilFade } from './models/runProgress';
import type { RunState } from './models/runState';

/** Returns a function to call with each state of the run. It fades the music, and marks a block change with a haptic. */
export function createRunFeedback({
  services: { audioSession, haptics, lifecycle },
  logEvent,
}: Pick<ModuleDependencies, 'services' | 'logEvent'>): (
  run: RunState | null,
) => void {
  let previousRun: RunState | null = null;
  let isFading = false;

  return run => {
    const hasChangedBlock =
      run !== null &&
      run.id === previousRun?.id &&
      run.visit.index !== previousRun.visit.index;
    previousRun = run;
    if (hasChangedBlock && lifecycle.isForeground())
      haptics.triggerHaptic('success');

    const shouldFade =
      run !== null && (getSecondsUntilFade(run) ?? Infinity) <= 0;
    if (shouldFade === isFading) return;
    isFading = shouldFade;
    logEvent('playback', isFading ? 'Fade started' : 'Fade ended');
    audioSession
      .setDucked(isFading)
      .catch((error: unknown) =>
        logEvent('playback', 'Fade failed', { error: getErrorMessage(error) }),
      );
  };
}
