import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Stat } from '../../components/Stat';
import { colors, radii } from '../../constants/theme';
import { formatDuration } from '../../formatting/formatDuration';
import type { DayActivity, WeekActivity } from '../models/weekActivity';

const BAR_WIDTH = 13;
const MAX_BAR_HEIGHT = 38;
const EMPTY_BAR_HEIGHT = 4;

function describeDays(days: readonly DayActivity[]): string {
  const descriptions = days
    .filter(day => day.durationSec > 0)
    .map(
      day =>
        `${format(day.dayStartMs, 'EEEE')} ${formatDuration(day.durationSec)}`,
    );
  return descriptions.join(', ') || 'No runs this week';
}

function DayBar({
  day,
  maxDurationSec,
}: {
  day: DayActivity;
  maxDurationSec: number;
}): ReactElement {
  const fill = day.durationSec > 0 && {
    backgroundColor: colors.accent,
    height: Math.max(
      BAR_WIDTH,
      (MAX_BAR_HEIGHT * day.durationSec) / maxDurationSec,
    ),
  };
  return (
    <View style={styles.day}>
      <View style={styles.barArea}>
        <View style={[styles.bar, fill]} />
      </View>
      <AppText
        variant="caption"
        color={day.isToday ? colors.text : colors.secondaryText}
        maxFontSizeMultiplier={1.3}
        style={day.isToday && styles.today}
      >
        {format(day.dayStartMs, 'EEEEE')}
      </AppText>
    </View>
  );
}

export function WeekCard({ week }: { week: WeekActivity }): ReactElement {
  const maxDurationSec = Math.max(...week.days.map(day => day.durationSec));
  return (
    <Card style={styles.card}>
      <Stat
        color={colors.elapsedTime}
        label="This week"
        value={formatDuration(week.durationSec)}
      />
      <View
        accessible
        role="img"
        aria-label={describeDays(week.days)}
        style={styles.chart}
      >
        {week.days.map(day => (
          <DayBar
            key={day.dayStartMs}
            day={day}
            maxDurationSec={maxDurationSec}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    paddingVertical: 14,
  },
  chart: { flexDirection: 'row' },
  day: { alignItems: 'center', gap: 3, width: 20 },
  barArea: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end' },
  bar: {
    backgroundColor: colors.control,
    borderRadius: radii.full,
    height: EMPTY_BAR_HEIGHT,
    width: BAR_WIDTH,
  },
  today: { fontWeight: '700' },
});
