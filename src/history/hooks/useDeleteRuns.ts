import { useCallback } from 'react';

import { useConfirmation } from '../../components/useConfirmation';
import { useAppModules } from '../../contexts/AppModulesContext';
import { formatCount } from '../../formatting/formatCount';

/** Asks first, and resolves to whether every run was deleted. */
export function useDeleteRuns(): (runIds: string[]) => Promise<boolean> {
  const { history, toasts } = useAppModules();
  const requestConfirmation = useConfirmation();

  return useCallback(
    async runIds => {
      const isSingle = runIds.length === 1;
      const runCount = formatCount(runIds.length, 'run');
      const isConfirmed = await requestConfirmation({
        title: isSingle ? 'Delete this run?' : `Delete ${runCount}?`,
        message: 'This can’t be undone. Your sessions stay as they are.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      for (const runId of runIds) {
        if (!(await history.deleteRun(runId))) return false;
      }
      toasts.showToast({
        kind: 'success',
        text: `${isSingle ? 'Run' : runCount} deleted`,
      });
      return true;
    },
    [history, requestConfirmation, toasts],
  );
}
