import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';

import { CardGap, ListScreen } from '../../components/ListScreen';
import { SectionTitle } from '../../components/SectionTitle';
import { useServices } from '../../contexts/ServicesContext';
import { useDeleteRuns } from '../hooks/useDeleteRuns';
import type { HistoryEntry } from '../models/historyEntry';
import { groupEntriesByMonth } from '../models/historyRows';
import { formatMonth } from '../models/runDates';
import { getWeekActivity } from '../models/weekActivity';
import { HistoryCard } from './HistoryCard';
import { WeekCard } from './WeekCard';

interface HistoryListProps {
  banner: ReactNode;
  entries: readonly HistoryEntry[];
}

export function HistoryList({
  banner,
  entries,
}: HistoryListProps): ReactElement {
  const navigation = useNavigation();
  const { clock } = useServices();
  const deleteRuns = useDeleteRuns();
  const rows = useMemo(() => groupEntriesByMonth(entries), [entries]);
  const openRun = useCallback(
    (runId: string) => navigation.navigate('Summary', { runId }),
    [navigation],
  );
  const deleteRun = useCallback(
    (runId: string) => void deleteRuns([runId]),
    [deleteRuns],
  );

  return (
    <ListScreen
      largeTitle="History"
      header={
        <>
          {banner}
          <WeekCard week={getWeekActivity(entries, clock.getNowMs())} />
        </>
      }
      list={{
        data: rows,
        getItemType: row => row.type,
        keyExtractor: row => row.key,
        ItemSeparatorComponent: CardGap,
        renderItem: ({ item: row }) =>
          row.type === 'month' ? (
            <SectionTitle title={formatMonth(row.monthStartMs)} />
          ) : (
            <HistoryCard
              entry={row.entry}
              onDelete={deleteRun}
              onOpen={openRun}
            />
          ),
      }}
    />
  );
}
