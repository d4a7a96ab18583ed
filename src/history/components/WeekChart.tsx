import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { efforts } from '../../constants/efforts';
import { colors } from '../../constants/theme';
import { formatDuration } from '../../formatting/formatDuration';
import { effortSchema } from '../../sessions/models/session';
import type { DayActivity } from '../models/weekActivity';

const MAX_BAR_HEIGHT = 52;
const MIN_BAR_HEIGHT = 8;
const EMPTY_BAR_HEIGHT = 4;
const WEEKDAY_HEIGHT = 24;

function describeDay({ dayStartMs, minuteCount }: DayActivity): string {
  const duration =
    minuteCount > 0 ? formatDuration(minuteCount * 60) : 'under 1 min';
  return `${format(dayStartMs, 'EEEE')} ${duration}`;
}

function DayBar({
  day,
  maxDurationSec,
}: {
  day: DayActivity;
  maxDurationSec: number;
}): ReactElement {
  const { durationSec, isToday, secByEffort } = day;
  const height =
    durationSec > 0
      ? Math.max(
          MIN_BAR_HEIGHT,
          (MAX_BAR_HEIGHT * durationSec) / maxDurationSec,
        )
      : EMPTY_BAR_HEIGHT;
  return (
    <View style={styles.day}>
      <View style={[styles.bar, { height }]}>
        {effortSchema.options
          .filter(effort => secByEffort[effort] > 0)
          .map(effort => (
            <View
              key={effort}
              style={{
                backgroundColor: efforts[effort].color,
                flex: secByEffort[effort],
              }}
            />
          ))}
      </View>
      <AppText
        variant="caption"
        color={isToday ? colors.text : colors.secondaryText}
        maxFontSizeMultiplier={1.3}
        style={[styles.weekday, isToday && styles.today]}
      >
        {format(day.dayStartMs, 'EEE')}
      </AppText>
    </View>
  );
}

/** One bar per day, as high as its time and divided by effort from Easy upward. */
export function WeekChart({
  days,
}: {
  days: readonly DayActivity[];
}): ReactElement {
  const maxDurationSec = Math.max(...days.map(day => day.durationSec));
  const activeDays = days.filter(day => day.durationSec > 0);
  return (
    <View
      accessible
      role="img"
      aria-label={activeDays.map(describeDay).join(', ') || 'No runs'}
      style={styles.chart}
    >
      {days.map((day, dayIndex) => (
        <DayBar key={dayIndex} day={day} maxDurationSec={maxDurationSec} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    gap: 8,
    height: MAX_BAR_HEIGHT + WEEKDAY_HEIGHT,
  },
  day: { flex: 1 },
  bar: {
    backgroundColor: colors.control,
    borderCurve: 'continuous',
    borderRadius: 8,
    flexDirection: 'column-reverse',
    overflow: 'hidden',
  },
  weekday: { height: WEEKDAY_HEIGHT, paddingTop: 4, textAlign: 'center' },
  today: { fontWeight: '700' },
});
