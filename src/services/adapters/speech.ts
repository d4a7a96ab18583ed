import { speak, stop } from 'expo-speech';

import type { Speech } from '../cueServices';

export const speech: Speech = {
  speakText: text =>
    new Promise((resolve, reject) =>
      speak(text, {
        // The texts are English, whatever the phone's language is.
        language: 'en-US',
        useApplicationAudioSession: true,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      }),
    ),
  stopSpeaking: stop,
};
