import { AppState } from 'react-native';

import type { AppLifecycle } from '../services';

// `inactive` is brief: Control Center, the app switcher or a permission prompt.
const isForeground = (): boolean => AppState.currentState !== 'background';

export const appLifecycle: AppLifecycle = {
  isForeground,
  subscribe(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (wasForeground === isForeground()) return;
      wasForeground = isForeground();
      listener(wasForeground);
    });
    return () => subscription.remove();
  },
};
