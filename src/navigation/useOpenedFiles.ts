import {
  StackActions,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { useEffect, type RefObject } from 'react';

import type { OverlayHostRef } from '../components/OverlayHost';
import type { RootStackParamList } from '../contexts/routes';
import { useServices } from '../contexts/ServicesContext';

/** Opens Import, above the current screen, for each file that the system hands to the app. */
export function useOpenedFiles(
  navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>,
  overlayRef: RefObject<OverlayHostRef | null>,
): void {
  const { files } = useServices();

  useEffect(
    () =>
      files.subscribeToOpenedFiles(fileUri => {
        overlayRef.current?.dismissSheets();
        // Onboarding is removed once access is allowed, which would leave no screen below Import.
        if (navigationRef.getCurrentRoute()?.name === 'Onboarding') {
          navigationRef.dispatch(StackActions.replace('Sessions'));
        }
        navigationRef.dispatch(StackActions.push('Import', { fileUri }));
      }),
    [files, navigationRef, overlayRef],
  );
}
