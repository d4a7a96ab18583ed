import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppModules } from '../contexts/AppModulesContext';
import { isRunActive } from '../playback/models/runState';
import type { RootStackParamList } from './routes';
import {
  createNowPlayingAction,
  createSummaryAction,
  isNowPlayingOpen,
} from './runActions';

/** Opens Now Playing for each new run, also one from the watch, and Summary at its end. */
export function useRunNavigation(
  navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>,
): void {
  const { playback } = useAppModules();

  useEffect(
    () =>
      playback.store.subscribe(({ run }, { run: previousRun }) => {
        if (run === null) return;
        if (run.id !== previousRun?.id) {
          navigationRef.dispatch(createNowPlayingAction());
        } else if (isRunActive(previousRun) && !isRunActive(run)) {
          const showsFailure =
            run.status === 'failed' &&
            isNowPlayingOpen(navigationRef.getRootState());
          if (!showsFailure)
            navigationRef.dispatch(createSummaryAction(run.id));
        }
      }),
    [navigationRef, playback],
  );
}
