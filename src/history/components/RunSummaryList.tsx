import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ListScreen } from '../../components/ListScreen';
import type { ScreenFrameProps } from '../../components/ScreenFrame';
import { useServices } from '../../contexts/ServicesContext';
import { MusicAccessBanner } from '../../library/access/MusicAccessBanner';
import { createHistoryEntry } from '../models/historyEntry';
import { formatRunDate } from '../models/runDates';
import type { RunRecord } from '../models/runRecord';
import { summarizeRun } from '../models/runSummary';
import { createSummaryRows } from '../models/summaryRows';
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
  const { clock } = useServices();
  const entry = useMemo(() => createHistoryEntry(run), [run]);
  const summary = useMemo(() => summarizeRun(run), [run]);
  const rows = useMemo(() => createSummaryRows(summary.blocks), [summary]);

  return (
    <ListScreen
      {...headerButtons}
      title={formatRunDate(run.startedAt, clock.getNowMs())}
      footer={<SummaryActions canRun={canRun} onReplay={onReplay} run={run} />}
      header={
        <>
          <SummaryHeader
            entry={entry}
            playedTrackCount={summary.playedTrackCount}
            run={run}
          />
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
        renderItem: ({ item }) => <SummaryListRow row={item} />,
        ListFooterComponent: run.playEvents.some(event => event.estimated) ? (
          <View style={styles.note}>
            <AppText variant="secondary">
              ≈ marks an estimate: the song played while Splitbeat was in the
              background, and counts in full.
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
