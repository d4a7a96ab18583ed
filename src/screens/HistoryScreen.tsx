import type { ReactElement } from 'react';

import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { useScreenStore } from '../components/useScreenStore';
import { colors } from '../constants/theme';
import { useAppModules } from '../contexts/AppModulesContext';
import { HistoryList } from '../history/components/HistoryList';
import { HistorySkeleton } from '../history/components/HistorySkeleton';
import { UnreadableRunsBanner } from '../history/components/UnreadableRunsBanner';
import type { ScreenProps } from '../contexts/routes';

export function HistoryScreen({
  navigation,
}: ScreenProps<'History'>): ReactElement {
  const { history } = useAppModules();
  const { entries, status } = useScreenStore(history.store, state => state);

  if (status === 'loaded' && entries.length > 0) {
    return <HistoryList />;
  }
  return (
    <Screen largeTitle="History">
      <UnreadableRunsBanner />
      {status === 'loading' && <HistorySkeleton />}
      {status === 'failed' && (
        <EmptyState
          icon="alert-outline"
          illustration="runsNotLoaded"
          tint={colors.warning}
          title="History couldn’t be loaded"
          message="Your runs are still on this iPhone."
          action={{
            label: 'Retry',
            icon: 'refresh',
            onPress: history.retryLoad,
          }}
        />
      )}
      {status === 'loaded' && (
        <EmptyState
          icon="history"
          illustration="noRuns"
          title="Run a session to see it here"
          message="Every run keeps its times and songs, ready to share or replay."
          action={{
            label: 'Go to sessions',
            onPress: () => navigation.popTo('Sessions'),
          }}
        />
      )}
    </Screen>
  );
}
