import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

import type { AudioSession } from '../services';
import { createTaskQueue } from '../../utils/taskQueue';

// Both modes are mixable. Activating a non-mixable session would interrupt
// the music, which another process renders.
function setAudioMode(
  interruptionMode: 'mixWithOthers' | 'duckOthers',
): Promise<void> {
  return setAudioModeAsync({
    interruptionMode,
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
}

async function startDucking(): Promise<void> {
  await setAudioMode('duckOthers');
  await setIsAudioActiveAsync(true);
}

async function stopDucking(): Promise<void> {
  try {
    await setIsAudioActiveAsync(false);
  } finally {
    // expo-audio activates the session after each call or alarm, which would
    // duck the music again if the mode remained `duckOthers`.
    await setAudioMode('mixWithOthers');
  }
}

export function createAudioSession(): AudioSession {
  const enqueueTask = createTaskQueue();
  void setAudioMode('mixWithOthers');
  return {
    setDucked: isDucked => enqueueTask(isDucked ? startDucking : stopDucking),
  };
}
