import { format } from 'date-fns/format';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ArtworkMosaic } from '../../components/ArtworkMosaic';
import { EffortProfile } from '../../components/EffortProfile';
import { Card } from '../../components/Card';
import { PressableSurface } from '../../components/PressableSurface';
import { useIsLargeText } from '../../components/useIsLargeText';
import { colors } from '../../constants/theme';
import { formatClock } from '../../formatting/formatClock';
import type { HistoryEntry } from '../models/historyEntry';
import { RunBadges } from './RunBadges';

export const HISTORY_CARD_HEIGHT = 86;

const accessibilityActions = [{ name: 'delete', label: 'Delete' }];

interface HistoryCardProps {
  entry: HistoryEntry;
  onDelete: (runId: string) => void;
  onOpen: (runId: string) => void;
}

function describeEntry(entry: HistoryEntry): string {
  return [
    entry.sessionName,
    entry.isReplay && 'Replay',
    entry.isFailed && 'Failed',
    format(entry.startedAt, 'EEEE d MMMM'),
    formatClock(entry.durationSec),
  ]
    .filter(Boolean)
    .join(', ');
}

export const HistoryCard = memo(function HistoryCard({
  entry,
  onDelete,
  onOpen,
}: HistoryCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <PressableSurface
      aria-label={describeEntry(entry)}
      accessibilityActions={accessibilityActions}
      onAccessibilityAction={() => onDelete(entry.id)}
      onLongPress={() => onDelete(entry.id)}
      onPress={() => onOpen(entry.id)}
    >
      <Card style={styles.card}>
        {!isLargeText && <ArtworkMosaic size={56} tracks={entry.coverTracks} />}
        <View style={styles.details}>
          <View style={!isLargeText && styles.line}>
            <AppText
              variant="label"
              numberOfLines={2}
              style={!isLargeText && styles.name}
            >
              {entry.sessionName}
            </AppText>
            <AppText variant="secondary">
              {format(entry.startedAt, 'EEE d')}
            </AppText>
          </View>
          <View style={styles.durationLine}>
            <AppText
              variant="section"
              color={entry.isFailed ? colors.secondaryText : colors.accent}
            >
              {formatClock(entry.durationSec)}
            </AppText>
            <RunBadges isFailed={entry.isFailed} isReplay={entry.isReplay} />
          </View>
          {entry.segments.length > 0 && (
            <EffortProfile height={14} segments={entry.segments} />
          )}
        </View>
      </Card>
    </PressableSurface>
  );
});

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 14,
    minHeight: HISTORY_CARD_HEIGHT,
    paddingLeft: 15,
    paddingVertical: 13,
  },
  details: { flex: 1, gap: 3 },
  line: { alignItems: 'baseline', flexDirection: 'row', gap: 10 },
  name: { flex: 1 },
  durationLine: {
    alignItems: 'center',
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginBottom: 2,
  },
});
