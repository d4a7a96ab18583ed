import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Speech, ToneName, Tones } from '../src/services/cueServices';
import type { Clock } from '../src/utils/clock';
import { waitForDelay } from '../src/utils/waitForDelay';

const TONE_DURATION_MS = 400;
const SPEECH_MS_PER_CHARACTER = 65;

export type CueSound = { atMs: number } & (
  { kind: 'tone'; name: ToneName } | { kind: 'speech'; text: string }
);

export interface FakeCueAudio {
  speech: Speech;
  tones: Tones & {
    /** Every tone and spoken text that has started, oldest first. */
    soundStore: StoreApi<{ sounds: CueSound[] }>;
  };
}

/** Silent sounds that take about as long on `clock` as the real ones. */
export function createFakeCueAudio(clock: Clock): FakeCueAudio {
  const soundStore = createStore(() => ({ sounds: [] as CueSound[] }));
  const addSound = (sound: CueSound): void =>
    soundStore.setState(({ sounds }) => ({ sounds: [...sounds, sound] }));
  let endSpeech: (() => void) | undefined;

  return {
    speech: {
      speakText: text =>
        new Promise(resolve => {
          addSound({ kind: 'speech', text, atMs: clock.getNowMs() });
          endSpeech = resolve;
          clock.setTimeout(resolve, text.length * SPEECH_MS_PER_CHARACTER);
        }),
      stopSpeaking: async () => endSpeech?.(),
    },
    tones: {
      soundStore,
      playTone(name) {
        addSound({ kind: 'tone', name, atMs: clock.getNowMs() });
        return waitForDelay(clock, TONE_DURATION_MS);
      },
    },
  };
}
