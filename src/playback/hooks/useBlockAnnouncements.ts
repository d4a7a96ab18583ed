import { useEffect } from 'react';

import { announceText } from '../../components/announceText';
import { useAppModules } from '../../contexts/AppModulesContext';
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
        announceText(
          `${name}, block ${blockIndex + 1} of ${run.plan.blocks.length}`,
        );
      }),
    [playback],
  );
}
