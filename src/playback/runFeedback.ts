import type { ModuleDependencies } from '../moduleDependencies';
import { getErrorMessage } from '../utils/getErrorMessage';
import type { Ducking } from './ducking';
import { getSecondsUntilFade } from './models/runProgress';
import type { RunState } from './models/runState';

/** Returns a function to call with each state of the run. It fades the music, and marks a block change with a haptic. */
export function createRunFeedback(
  {
    services: { haptics, lifecycle },
    logEvent,
  }: Pick<ModuleDependencies, 'services' | 'logEvent'>,
  ducking: Ducking,
): (run: RunState | null) => void {
  let previousRun: RunState | null = null;
  /** Null outside a fade. */
  let resolveFade: (() => void) | null = null;

  function startFade(): void {
    logEvent('playback', 'Fade started');
    const fadeEnded = new Promise<void>(resolve => (resolveFade = resolve));
    ducking
      .runDucked('Fade', () => fadeEnded)
      .catch((error: unknown) =>
        logEvent('playback', 'Fade failed', { error: getErrorMessage(error) }),
      );
  }

  function endFade(): void {
    logEvent('playback', 'Fade ended');
    resolveFade?.();
    resolveFade = null;
  }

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
    if (shouldFade && !resolveFade) startFade();
    else if (!shouldFade && resolveFade) endFade();
  };
}
