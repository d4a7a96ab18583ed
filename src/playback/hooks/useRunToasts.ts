import { useEffect } from 'react';

import type { ToastMessage } from '../../components/toastStore';
import { useAppModules } from '../../contexts/AppModulesContext';
import { quoteName } from '../../formatting/quoteName';
import { getPlanBlock } from '../models/planning/runPlan';
import { canUndo, UNDO_TIMEOUT_MS } from '../models/runProgress';
import type { RunState } from '../models/runState';

/** The toast takes its height from Now Playing, so a long name must not add lines. */
const MAX_NAME_CODE_POINTS = 16;

/** Null if `run` has passed over no block since `previousRun`, or has failed and so explains itself. */
function describePassedOverBlocks(
  run: RunState,
  previousRun: RunState | null,
): string | null {
  const knownCount =
    run.id === previousRun?.id ? previousRun.passedOverBlockIndexes.length : 0;
  const [firstIndex, ...otherIndexes] =
    run.passedOverBlockIndexes.slice(knownCount);
  if (firstIndex === undefined || run.status === 'failed') return null;
  return otherIndexes.length === 0
    ? `Skipped ${quoteName(getPlanBlock(run.plan, firstIndex).name, MAX_NAME_CODE_POINTS)}: no song can play.`
    : `Skipped ${otherIndexes.length + 1} blocks: no song can play.`;
}

/** Offers Undo after Next block or Finish, also from the watch, and names the blocks that were passed over. */
export function useRunToasts(): void {
  const { playback, services, toasts } = useAppModules();

  useEffect(() => {
    const undoAction: ToastMessage['action'] = {
      label: 'Undo',
      onPress: () => playback.sendCommand({ action: 'undo' }),
    };

    return playback.store.subscribe(({ run }, { run: previousRun }) => {
      const undoPoint =
        run && canUndo(run, services.clock.getNowMs()) ? run.undoPoint : null;
      if (!undoPoint && toasts.store.getState().toast?.action === undoAction)
        toasts.dismissToast();

      const notice = run && describePassedOverBlocks(run, previousRun);
      if (
        run &&
        undoPoint &&
        (notice || undoPoint !== previousRun?.undoPoint)
      ) {
        const { name } = getPlanBlock(
          run.plan,
          undoPoint.run.cursor.blockIndex,
        );
        toasts.showToast({
          kind: 'info',
          text: notice ?? `${quoteName(name, MAX_NAME_CODE_POINTS)} ended`,
          action: undoAction,
          durationMs:
            undoPoint.createdAtMs + UNDO_TIMEOUT_MS - services.clock.getNowMs(),
        });
      } else if (notice) toasts.showToast({ kind: 'error', text: notice });
    });
  }, [playback, services, toasts]);
}
