import { useStableCallback } from '../../components/useStableCallback';
import { useTrackMenu } from '../../hiddenTracks/hooks/useTrackMenu';
import { canReplaceEntry } from '../models/planning/replaceEntry';
import type { RunDraft, RunEntry } from '../models/planning/runDraft';
import { getPlanBlock } from '../models/planning/runPlan';

function getSwapRefusal(draft: RunDraft, entry: RunEntry): string | undefined {
  const { drawMode } = getPlanBlock(draft.plan, entry.blockIndex);
  if (draft.plan.replayOfRunId !== null)
    return 'A replay plays the same songs again.';
  if (drawMode === 'fixed') return 'A Fixed block plays the songs you picked.';
  if (drawMode === 'ordered') return 'This playlist plays in its own order.';
  return canReplaceEntry(draft, entry)
    ? undefined
    : 'This block has no other song left to draw.';
}

/** Shows the menu of an entry of `draft`. The function keeps its identity, so that a change renders only its rows. */
export function useEntryMenu(
  draft: RunDraft | null,
  onSwap: (entry: RunEntry) => unknown,
): (entry: RunEntry) => void {
  const { showTrackMenu } = useTrackMenu();
  // The menu stays open across renders, and Swap must act on the latest draft.
  const swapEntry = useStableCallback(onSwap);

  return useStableCallback(entry => {
    if (!draft) return;
    showTrackMenu(entry.track, [
      {
        icon: 'swap-horizontal',
        label: 'Swap',
        disabledReason: getSwapRefusal(draft, entry),
        onPress: () => swapEntry(entry),
      },
    ]);
  });
}
