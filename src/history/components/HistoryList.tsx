import { useNavigation } from '@react-navigation/native';
import type { ViewToken } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { CardGap, ListScreen } from '../../components/ListScreen';
import { SectionTitle } from '../../components/SectionTitle';
import { useScreenStore } from '../../components/useScreenStore';
import { useAppModules } from '../../contexts/AppModulesContext';
import { useDeleteRuns } from '../hooks/useDeleteRuns';
import { emptyFilter, filterEntries } from '../models/historyFilter';
import { groupEntriesByMonth, type HistoryRow } from '../models/historyRows';
import { formatMonth } from '../models/runDates';
import { HistoryCard } from './HistoryCard';
import { HistoryFilterBar } from './HistoryFilterBar';
import { UnreadableRunsBanner } from './UnreadableRunsBanner';
import { WeekCard } from './WeekCard';

export function HistoryList(): ReactElement {
  const navigation = useNavigation();
  const { history } = useAppModules();
  const { entries, unreadableRunIds } = useScreenStore(
    history.store,
    state => state,
  );
  const deleteRuns = useDeleteRuns();
  const [filter, setFilter] = useState(emptyFilter);
  const matches = useMemo(
    () => filterEntries(entries, filter),
    [entries, filter],
  );
  // Another filter starts the chart at the current week again.
  const filterKey = `${filter.isStarredOnly}:${filter.sessionName}`;
  const rows = useMemo(() => groupEntriesByMonth(matches), [matches]);
  const openRun = useCallback(
    (runId: string) => navigation.navigate('Summary', { runId }),
    [navigation],
  );
  const deleteRun = useCallback(
    (runId: string) => void deleteRuns([runId]),
    [deleteRuns],
  );

  // The index outlives a damaged record, so only a read can find one.
  // FlashList reports after a delay, by which time an `item` can be gone.
  function verifyRuns({
    viewableItems,
  }: {
    viewableItems: ViewToken<HistoryRow | undefined>[];
  }): void {
    for (const { item } of viewableItems) {
      if (item?.type === 'run') history.verifyRun(item.entry.id);
    }
  }

  return (
    <ListScreen
      largeTitle="History"
      header={
        <>
          <UnreadableRunsBanner />
          <HistoryFilterBar
            entries={entries}
            filter={filter}
            onChange={setFilter}
          />
          {matches.length > 0 && <WeekCard key={filterKey} entries={matches} />}
        </>
      }
      list={{
        data: rows,
        getItemType: row => row.type,
        keyExtractor: row => row.key,
        ItemSeparatorComponent: CardGap,
        onViewableItemsChanged: verifyRuns,
        renderItem: ({ item: row }) =>
          row.type === 'month' ? (
            <SectionTitle title={formatMonth(row.monthStartMs)} />
          ) : (
            <HistoryCard
              entry={row.entry}
              isUnreadable={unreadableRunIds.includes(row.entry.id)}
              onDelete={deleteRun}
              onOpen={openRun}
            />
          ),
        ListEmptyComponent: (
          <EmptyState
            {...(filter.isStarredOnly
              ? {
                  icon: 'star',
                  illustration: 'noStarredRuns',
                  title: 'No starred runs',
                  message: 'Open a run and tap Star to find it here.',
                }
              : {
                  icon: 'filter-variant',
                  illustration: 'noMatchingRuns',
                  title: 'No runs of this session',
                  message: 'Your other runs are still here.',
                })}
            action={{
              label: 'Show all runs',
              onPress: () => setFilter(emptyFilter),
            }}
          />
        ),
      }}
    />
  );
}
