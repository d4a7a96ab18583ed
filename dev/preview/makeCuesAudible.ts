import type { Speech, Tones } from '../../src/services/cueServices';
import type { Preview } from './preview';

/** Repeats each sound of the fakes aloud. The app follows the fakes, which keep to the simulated clock. */
export function makeCuesAudible(
  { cueAudio, settingsStore }: Preview,
  { playTone, speakText, stopSpeaking }: Speech & Tones,
): void {
  cueAudio.tones.soundStore.subscribe(({ sounds }) => {
    const sound = sounds.at(-1);
    if (!sound || settingsStore.getState().mutesCues) return;
    const playback =
      sound.kind === 'tone'
        ? playTone(sound.name)
        : stopSpeaking().then(() => speakText(sound.text));
    // A browser refuses sound before the first click, and where it has no voice.
    playback.catch(() => undefined);
  });
}
