import { useEffect } from 'react';

import { announceText } from '../../components/announceText';
import { useAppModules } from '../../contexts/AppModulesContext';
import { formatBlockPosition } from '../components/runLabels';
import { getPlanBlock } from '../models/planning/runPlan';

/** Tells VoiceOver of each block change, on whichever screen is open. */
export function useBlockAnnouncements(): void {
  const { playback } = useAppModules();

  useEffect(
    () =>
      playback.store.subscribe(({ run }, { run: previousRun }) => {
        if (run === null || run.id !== previousRun?.id) return;
        const { blockIndex } = run.cursor;
        if (blockIndex === previousRun.cursor.blockIndex) return;
        const { name } = getPlanBlock(run.plan, blockIndex);
        announceText(`${name}, ${formatBlockPosition(run.plan, blockIndex)}`);
      }),
    [playback],
  );
}
