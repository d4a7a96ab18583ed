import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Stat } from '../../components/Stat';
import { useIsLargeText } from '../../components/useIsLargeText';
import { colors, sizes } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { formatDuration } from '../../formatting/formatDuration';
import { useDateConventions } from '../../formatting/useDateConventions';
import type { HistoryEntry } from '../models/historyEntry';
import { getWeekActivity } from '../models/weekActivity';
import { WeekChart } from './WeekChart';

export const WEEK_CARD_HEIGHT = 168;

/** Goes back as far as the oldest of the newest-first `entries`. */
export function WeekCard({
  entries,
}: {
  entries: readonly HistoryEntry[];
}): ReactElement {
  const { clock } = useServices();
  const conventions = useDateConventions();
  const isLargeText = useIsLargeText();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const week = getWeekActivity(
    entries,
    weeksAgo,
    clock.getNowMs(),
    conventions,
  );
  const weekButtons = (
    <View style={styles.buttons}>
      <IconButton
        icon="chevron-left"
        isDisabled={!week.hasEarlierRuns}
        label="Previous week"
        onPress={() => setWeeksAgo(weeksAgo + 1)}
        size={sizes.touchTarget}
      />
      <IconButton
        icon="chevron-right"
        isDisabled={weeksAgo === 0}
        label="Next week"
        onPress={() => setWeeksAgo(weeksAgo - 1)}
        size={sizes.touchTarget}
      />
    </View>
  );

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Stat
          color={colors.elapsedTime}
          label={week.title}
          value={formatDuration(week.minuteCount * 60)}
        />
        {!isLargeText && weekButtons}
      </View>
      <WeekChart days={week.days} />
      {isLargeText && weekButtons}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingBottom: 10, paddingTop: 15 },
  heading: { flexDirection: 'row', gap: 8 },
  buttons: { flexDirection: 'row', gap: 8, justifyContent: 'space-between' },
});
