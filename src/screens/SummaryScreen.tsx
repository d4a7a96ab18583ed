import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BackButton } from '../components/BackButton';
import { DeferredMount } from '../components/DeferredMount';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { colors } from '../constants/theme';
import { RunSummaryList } from '../history/components/RunSummaryList';
import { SummarySkeleton } from '../history/components/SummarySkeleton';
import { useDeleteRuns } from '../history/hooks/useDeleteRuns';
import { useRunRecord } from '../history/hooks/useRunRecord';
import type { ScreenProps } from '../contexts/routes';
import { useStartRun } from '../playback/hooks/useStartRun';

export function SummaryScreen({
  navigation,
  route,
}: ScreenProps<'Summary'>): ReactElement {
  const { runId } = route.params;
  const { query, retryRead } = useRunRecord(runId);
  const { canRun, startReplay } = useStartRun();
  const deleteRuns = useDeleteRuns();
  const isOpenedFromHistory = useNavigationState(state =>
    state.routes.some(({ name }) => name === 'History'),
  );

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  async function deleteRun(): Promise<void> {
    if (await deleteRuns([runId])) closeScreen();
  }

  const deleteButton = query.status !== 'missing' && (
    <IconButton
      icon="trash-can-outline"
      label="Delete run"
      onPress={deleteRun}
    />
  );
  const doneButton = (
    <IconButton
      icon="check"
      label="Done"
      onPress={closeScreen}
      variant="primary"
    />
  );
  const headerButtons = isOpenedFromHistory
    ? { leading: <BackButton />, trailing: deleteButton }
    : { leading: null, trailing: doneButton };

  return (
    <DeferredMount isReady={query.status !== 'loading'}>
      {query.status === 'loaded' ? (
        <RunSummaryList
          key={query.run.id}
          {...headerButtons}
          canRun={canRun}
          onReplay={() => startReplay(runId)}
          run={query.run}
        />
      ) : (
        <Screen {...headerButtons}>
          {query.status === 'loading' && <SummarySkeleton />}
          {query.status === 'missing' && (
            <EmptyState
              icon="history"
              illustration="deletedRun"
              title="This run is no longer here"
              message="It was deleted, or replaced by a restored backup."
              action={{ label: 'Go back', onPress: closeScreen }}
            />
          )}
          {query.status === 'unreadable' && (
            <EmptyState
              icon="alert-outline"
              illustration="unreadableRun"
              tint={colors.warning}
              title="This run couldn’t be read"
              message="Your other runs aren’t affected. If it keeps happening, delete this run."
              action={{ label: 'Retry', icon: 'refresh', onPress: retryRead }}
            />
          )}
        </Screen>
      )}
    </DeferredMount>
  );
}
