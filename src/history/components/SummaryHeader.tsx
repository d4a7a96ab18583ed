import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ArtworkMosaic } from '../../components/ArtworkMosaic';
import { Banner } from '../../components/Banner';
import { EffortProfile } from '../../components/EffortProfile';
import { Card } from '../../components/Card';
import { Stat } from '../../components/Stat';
import { useIsLargeText } from '../../components/useIsLargeText';
import { colors } from '../../constants/theme';
import { useDateConventions } from '../../formatting/useDateConventions';
import type { HistoryEntry } from '../models/historyEntry';
import { formatPlayedTime } from '../models/playedTime';
import { formatRunTimes } from '../models/runDates';
import { describeFailure } from '../models/runFailure';
import type { RunRecord } from '../models/runRecord';
import { RunBadges } from './RunBadges';

export const COVER_SIZE = 84;

interface SummaryHeaderProps {
  entry: HistoryEntry;
  playedTrackCount: number;
  run: RunRecord;
}

export const SummaryHeader = memo(function SummaryHeader({
  entry,
  playedTrackCount,
  run,
}: SummaryHeaderProps): ReactElement {
  const isLargeText = useIsLargeText();
  const conventions = useDateConventions();
  const failure =
    run.failureReason && describeFailure(run.failureReason, entry.isReplay);
  return (
    <>
      <View style={styles.heading}>
        {!isLargeText && (
          <ArtworkMosaic size={COVER_SIZE} tracks={entry.coverTracks} />
        )}
        <View style={styles.headingText}>
          <AppText role="heading" variant="title">
            {run.sessionName}
          </AppText>
          <View style={styles.timeLine}>
            <AppText color={colors.secondaryText} style={styles.times}>
              {formatRunTimes(run, conventions)}
            </AppText>
            <RunBadges isFailed={entry.isFailed} isReplay={entry.isReplay} />
          </View>
        </View>
      </View>
      {failure && (
        <Banner
          icon="alert-circle-outline"
          tone="error"
          title={failure.title}
          message={failure.remedy}
        />
      )}
      <Card style={styles.totals}>
        <View style={styles.stats}>
          <Stat
            color={colors.elapsedTime}
            label="Total time"
            value={formatPlayedTime(entry)}
          />
          <Stat
            color={colors.trackCount}
            label="Tracks played"
            value={String(playedTrackCount)}
          />
        </View>
        {entry.segments.length > 0 && (
          <EffortProfile height={32} segments={entry.segments} />
        )}
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: 16, padding: 5 },
  headingText: { flex: 1, gap: 2 },
  timeLine: {
    alignItems: 'center',
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 4,
  },
  times: { flexShrink: 1 },
  totals: { gap: 10, paddingTop: 15 },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
