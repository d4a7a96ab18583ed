import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { useMenu } from '../../components/useMenu';
import { useAppModules } from '../../contexts/AppModulesContext';
import { formatCount } from '../../formatting/formatCount';
import { useDeleteRuns } from '../hooks/useDeleteRuns';

/** An unreadable run may have no card, so the banner offers to retry or delete them. */
export function UnreadableRunsBanner(): ReactElement | null {
  const { history } = useAppModules();
  const runIds = useStore(history.store, state => state.unreadableRunIds);
  const deleteRuns = useDeleteRuns();
  const showMenu = useMenu();
  if (runIds.length === 0) return null;

  const title = `${formatCount(runIds.length, 'run')} couldn’t be read`;
  const showOptions = (): void =>
    showMenu({
      title,
      items: [
        { icon: 'refresh', label: 'Retry', onPress: history.retryLoad },
        {
          icon: 'trash-can-outline',
          label: `Delete ${formatCount(runIds.length, 'run')}`,
          isDestructive: true,
          onPress: () => deleteRuns(runIds),
        },
      ],
    });

  return (
    <Banner
      icon="alert-outline"
      title={title}
      message="Backups leave out what can’t be read. Other runs aren’t affected."
      action={{ label: 'Options', onPress: showOptions }}
    />
  );
}
