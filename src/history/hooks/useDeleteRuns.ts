import { useCallback } from 'react';

import { useConfirmation } from '../../components/useConfirmation';
import { useAppModules } from '../../contexts/AppModulesContext';
import { formatCount } from '../../formatting/formatCount';
import { formatRecentDate } from '../../formatting/formatDate';

/** Asks first, and resolves to whether every run was deleted. */
export function useDeleteRuns(): (runIds: string[]) => Promise<boolean> {
  const { history, services, toasts } = useAppModules();
  const requestConfirmation = useConfirmation();

  return useCallback(
    async runIds => {
      const isSingle = runIds.length === 1;
      const runCount = formatCount(runIds.length, 'run');
      const entry = history.store
        .getState()
        .entries.find(({ id }) => id === runIds[0]);
      const subject =
        isSingle && entry
          ? `“${entry.sessionName}” from ${formatRecentDate(entry.startedAt, 'short', services.clock.getNowMs(), services.locale.getDateConventions())}`
          : runCount;
      const isConfirmed = await requestConfirmation({
        title: isSingle ? 'Delete this run?' : `Delete ${runCount}?`,
        message: `${subject} will be removed from History. This can’t be undone.`,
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
    [history, requestConfirmation, services, toasts],
  );
}
