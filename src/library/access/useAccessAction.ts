import { useStore } from 'zustand';

import type { PressHandler } from '../../components/PressableSurface';
import { useAppModules } from '../../contexts/AppModulesContext';
import { useOpenAppSettings } from './useOpenAppSettings';

interface AccessAction {
  label: string;
  onPress: PressHandler;
}

/** The action that leads to library access, or null if the app has it. */
export function useAccessAction(): AccessAction | null {
  const { musicAccess } = useAppModules();
  const authorization = useStore(
    musicAccess.store,
    state => state.authorization,
  );
  const openAppSettings = useOpenAppSettings();
  if (authorization === 'authorized') return null;
  // iOS does not prompt again after a refusal.
  return authorization === 'denied'
    ? { label: 'Open Settings', onPress: openAppSettings }
    : {
        label: 'Allow library access',
        onPress: musicAccess.requestAuthorization,
      };
}
