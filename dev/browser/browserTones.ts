import { Asset } from 'expo-asset';

import { toneAssetIds } from '../../src/services/adapters/toneAssets';
import type { Tones } from '../../src/services/cueServices';

/** One element plays them all, so that tones do not pile up while the clock runs ahead. */
export function createBrowserTones(): Tones {
  const audio = new Audio();
  return {
    playTone(name) {
      audio.src = Asset.fromModule(toneAssetIds[name]).uri;
      return audio.play();
    },
  };
}
