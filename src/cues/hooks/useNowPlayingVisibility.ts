import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppModules } from '../../contexts/AppModulesContext';

/** For Now Playing. While it has the focus, the screen stays awake and no block alert covers it. */
export function useNowPlayingVisibility(): void {
  const { cues } = useAppModules();
  useFocusEffect(
    useCallback(() => {
      cues.setNowPlayingVisible(true);
      return () => cues.setNowPlayingVisible(false);
    }, [cues]),
  );
}
