import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ListScreen } from '../../components/ListScreen';
import type { ScreenFrameProps } from '../../components/ScreenFrame';
import { useAppModules } from '../../contexts/AppModulesContext';
import { formatRecentDate } from '../../formatting/formatDate';
import { useDateConventions } from '../../formatting/useDateConventions';
import { useTrackMenu } from '../../hiddenTracks/hooks/useTrackMenu';
import { MusicAccessBanner } from '../../library/access/MusicAccessBanner';
import { createHistoryEntry } from '../models/historyEntry';
import type { RunRecord } from '../models/runRecord';
import { summarizeRun } from '../models/runSummary';
import { countSkipsAtLastPlays } from '../models/skipCounts';
import { createSummaryRows } from '../models/summaryRows';
import { KeepActions } from './KeepActions';
import { SummaryActions } from './SummaryActions';
import { SummaryHeader } from './SummaryHeader';
import { SummaryListRow } from './SummaryListRow';

interface RunSummaryListProps extends Pick<
  ScreenFrameProps,
  'leading' | 'trailing'
> {
  canRun: boolean;
  onReplay: () => void;
  run: RunRecord;
}

export function RunSummaryList({
  canRun,
  onReplay,
  run,
  ...headerButtons
}: RunSummaryListProps): ReactElement {
  const { history, services } = useAppModules();
  const trackMenu = useTrackMenu();
  const conventions = useDateConventions();
  const [expandedIndexes, setExpandedIndexes] = useState<number[]>([]);
  const entry = useMemo(() => createHistoryEntry(run), [run]);
  const summary = useMemo(() => summarizeRun(run), [run]);
  const rows = useMemo(
    () => createSummaryRows(summary.sections, expandedIndexes),
    [expandedIndexes, summary],
  );
  const historyEntries = useStore(history.store, state => state.entries);
  const skipCountsByEvent = useMemo(
    () => countSkipsAtLastPlays(historyEntries, run.playEvents),
    [historyEntries, run],
  );
  const toggleSection = useCallback(
    (sectionIndex: number) =>
      setExpandedIndexes(indexes =>
        indexes.includes(sectionIndex)
          ? indexes.filter(index => index !== sectionIndex)
          : [...indexes, sectionIndex],
      ),
    [],
  );

  return (
    <ListScreen
      {...headerButtons}
      title={formatRecentDate(
        run.startedAt,
        'short',
        services.clock.getNowMs(),
        conventions,
      )}
      footer={<SummaryActions canRun={canRun} onReplay={onReplay} run={run} />}
      header={
        <>
          <SummaryHeader
            entry={entry}
            playedTrackCount={summary.playedTrackCount}
            run={run}
          />
          {summary.playedTrackCount > 0 && <KeepActions run={run} />}
          {!canRun && <MusicAccessBanner />}
          {run.playEvents.length === 0 && (
            <Banner
              icon="music-note-off"
              title="No songs played"
              message="This run ended before its first song, so there is nothing to replay."
            />
          )}
        </>
      }
      list={{
        data: rows,
        getItemType: row => row.type,
        keyExtractor: row => row.key,
        renderItem: ({ item }) => (
          <SummaryListRow
            onToggleSection={toggleSection}
            row={item}
            skipCount={
              item.type === 'track'
                ? (skipCountsByEvent.get(item.play.event) ?? 0)
                : 0
            }
            trackMenu={trackMenu}
          />
        ),
        ListFooterComponent: summary.isEstimated ? (
          <View style={styles.note}>
            <AppText variant="secondary">
              ≈ marks an estimate. Splitbeat couldn’t follow the music while it
              was in the background, so these songs may have played for more or
              less time.
            </AppText>
          </View>
        ) : null,
      }}
    />
  );
}

const styles = StyleSheet.create({
  note: { paddingBottom: 8, paddingHorizontal: 16 },
});
