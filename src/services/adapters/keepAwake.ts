import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../cueServices';

const TAG = 'run';

export const keepAwake: KeepAwake = {
  setScreenKeptAwake: isKeptAwake =>
    isKeptAwake ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG),
};
