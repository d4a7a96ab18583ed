import type { ToneName } from '../services/cueServices';
import { getErrorMessage } from '../utils/getErrorMessage';
import { waitForDelay } from '../utils/waitForDelay';
import { withTimeout } from '../utils/withTimeout';
import type { CueDependencies } from './cueDependencies';

const MAX_CUE_DELAY_MS = 3000;
const MAX_TICK_DELAY_MS = 500;
const TONE_TIMEOUT_MS = 2500;
const SPEECH_TIMEOUT_MS = 9000;
/** Longer than the time between two ticks, so that the music stays low until the cue after them. */
const TICK_DUCKING_MS = 1500;

export interface Cue {
  tone: ToneName;
  text: string;
  isSpoken: boolean;
  dueAtMs: number;
}

/** Plays sounds over the music. A failure is logged, and never affects the run. */
interface CuePlayer {
  /** Replaces a cue that is still playing. */
  playCue(cue: Cue): void;
  /** Leaves a cue that is still playing alone. */
  playTick(dueAtMs: number): void;
  stopCue(): void;
}

export function createCuePlayer({
  services: { clock, lifecycle, speech, tones },
  logEvent,
  playback: { ducking },
}: CueDependencies): CuePlayer {
  let currentCue: Cue | null = null;

  const isOnTime = (dueAtMs: number, maxDelayMs: number): boolean =>
    clock.getNowMs() - dueAtMs <= maxDelayMs;

  const playTone = (name: ToneName): Promise<void> =>
    withTimeout(clock, tones.playTone(name), TONE_TIMEOUT_MS);

  const logFailure = (error: unknown): void =>
    logEvent('playback', 'Cue failed', { error: getErrorMessage(error) });

  const logCue = (message: string, { text, dueAtMs }: Cue): void =>
    logEvent('playback', message, {
      text,
      delayMs: Math.round(clock.getNowMs() - dueAtMs),
      isForeground: lifecycle.isForeground(),
    });

  /** Logs a late cue. Call it before each sound, because a suspension can precede any of them. */
  function shouldContinueCue(cue: Cue): boolean {
    if (cue !== currentCue) return false;
    if (isOnTime(cue.dueAtMs, MAX_CUE_DELAY_MS)) return true;
    logCue('Cue dropped', cue);
    return false;
  }

  async function playToneAndSpeech(cue: Cue): Promise<void> {
    if (!shouldContinueCue(cue)) return;
    logCue('Cue played', cue);
    await playTone(cue.tone);
    if (!cue.isSpoken || !shouldContinueCue(cue)) return;
    try {
      await withTimeout(clock, speech.speakText(cue.text), SPEECH_TIMEOUT_MS);
    } catch (error) {
      // The session cannot be deactivated while the synthesizer holds it.
      if (cue === currentCue) await speech.stopSpeaking();
      throw error;
    }
  }

  function stopCue(): void {
    if (currentCue?.isSpoken) speech.stopSpeaking().catch(logFailure);
    currentCue = null;
  }

  return {
    stopCue,
    playCue(cue) {
      stopCue();
      currentCue = cue;
      if (shouldContinueCue(cue))
        ducking
          .runDucked('Cue', () => playToneAndSpeech(cue))
          .catch(logFailure);
    },
    playTick(dueAtMs) {
      if (!isOnTime(dueAtMs, MAX_TICK_DELAY_MS)) return;
      ducking
        .runDucked('Tick', async () => {
          if (!isOnTime(dueAtMs, MAX_TICK_DELAY_MS)) return;
          await Promise.all([
            playTone('tick'),
            waitForDelay(clock, TICK_DUCKING_MS),
          ]);
        })
        .catch(logFailure);
    },
  };
}
