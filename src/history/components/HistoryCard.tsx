import { format } from 'date-fns/format';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ArtworkMosaic } from '../../components/ArtworkMosaic';
import { EffortProfile } from '../../components/EffortProfile';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PressableSurface } from '../../components/PressableSurface';
import { useIsLargeText } from '../../components/useIsLargeText';
import { colors } from '../../constants/theme';
import { formatDate, formatTimeOfDay } from '../../formatting/formatDate';
import { useDateConventions } from '../../formatting/useDateConventions';
import type { HistoryEntry } from '../models/historyEntry';
import { formatPlayedTime } from '../models/playedTime';
import { RunBadges } from './RunBadges';

export const HISTORY_CARD_HEIGHT = 94;

const accessibilityActions = [{ name: 'delete', label: 'Delete' }];

interface HistoryCardProps {
  entry: HistoryEntry;
  isUnreadable: boolean;
  onDelete: (runId: string) => void;
  onOpen: (runId: string) => void;
}

export const HistoryCard = memo(function HistoryCard({
  entry,
  isUnreadable,
  onDelete,
  onOpen,
}: HistoryCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const conventions = useDateConventions();
  const { isFailed, isReplay, isStarred, startedAt } = entry;
  const dayText = format(startedAt, 'EEE d');
  const timeText = formatTimeOfDay(startedAt, conventions);
  const durationText = formatPlayedTime(entry);
  const labelParts = [
    entry.sessionName,
    isStarred && 'Starred',
    isReplay && 'Replay',
    isFailed && 'Failed',
    isUnreadable && 'Unreadable',
    `${formatDate(startedAt, 'long', conventions)} at ${timeText}`,
    durationText,
  ];
  return (
    <PressableSurface
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={accessibilityActions}
      onAccessibilityAction={() => onDelete(entry.id)}
      onLongPress={() => onDelete(entry.id)}
      onPress={() => onOpen(entry.id)}
    >
      <Card style={styles.card}>
        {!isLargeText && <ArtworkMosaic size={56} tracks={entry.coverTracks} />}
        <View style={styles.details}>
          <View style={!isLargeText && styles.columns}>
            <View style={!isLargeText && styles.mainColumn}>
              <AppText variant="label" numberOfLines={2}>
                {entry.sessionName}
              </AppText>
              <View style={styles.durationLine}>
                <AppText
                  variant="section"
                  color={isFailed ? colors.secondaryText : colors.accent}
                >
                  {durationText}
                </AppText>
                {isStarred && (
                  <Icon name="star" size={18} color={colors.elapsedTime} />
                )}
                <RunBadges
                  isFailed={isFailed}
                  isReplay={isReplay}
                  isUnreadable={isUnreadable}
                />
              </View>
            </View>
            <AppText variant="secondary" style={!isLargeText && styles.start}>
              {[dayText, timeText].join(isLargeText ? ', ' : '\n')}
            </AppText>
          </View>
          {entry.segments.length > 0 && (
            <EffortProfile height={18} segments={entry.segments} />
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
  details: { flex: 1, gap: 5 },
  columns: { flexDirection: 'row', gap: 10 },
  mainColumn: { flex: 1 },
  start: { lineHeight: 21, textAlign: 'right' },
  durationLine: {
    alignItems: 'center',
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: 2,
    rowGap: 3,
  },
});
