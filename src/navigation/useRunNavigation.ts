import {
  StackActions,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { useEffect, type RefObject } from 'react';

import type { OverlayHostRef } from '../components/OverlayHost';
import { useAppModules } from '../contexts/AppModulesContext';
import { hasRunRecord, isRunActive } from '../playback/models/runState';
import type { RootStackParamList } from '../contexts/routes';
import {
  createNowPlayingAction,
  createSummaryAction,
  isNowPlayingOpen,
} from '../screens/runNavigationActions';

/** Opens Now Playing for each new run, also one from the watch, and Summary at its end. */
export function useRunNavigation(
  navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>,
  overlayRef: RefObject<OverlayHostRef | null>,
): void {
  const { playback } = useAppModules();

  useEffect(() => {
    // A sheet is drawn above every screen, so it would cover the new one.
    const openScreen: typeof navigationRef.dispatch = action => {
      overlayRef.current?.dismissSheets();
      navigationRef.dispatch(action);
    };

    return playback.store.subscribe(({ run }, { run: previousRun }) => {
      if (run === null) return;
      if (run.id !== previousRun?.id) {
        openScreen(createNowPlayingAction());
      } else if (isRunActive(previousRun) && !isRunActive(run)) {
        const isOpen = isNowPlayingOpen(navigationRef.getRootState());
        if (!hasRunRecord(run)) {
          if (isOpen) openScreen(StackActions.pop());
        } else if (run.status !== 'failed' || !isOpen) {
          openScreen(createSummaryAction(run.id));
        }
      }
    });
  }, [navigationRef, overlayRef, playback]);
}
