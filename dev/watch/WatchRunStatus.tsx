import { useEffect, useReducer, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Icon } from '../../src/components/Icon';
import { ProgressBar } from '../../src/components/ProgressBar';
import { endRules } from '../../src/constants/endRules';
import { colors } from '../../src/constants/theme';
import type { Clock } from '../../src/utils/clock';
import {
  extrapolateTimes,
  type WatchRun,
} from '../../src/watch/models/watchProtocol';
import { formatElapsedTime, getBlockProgress } from './watchDisplay';

interface WatchRunStatusProps {
  run: WatchRun;
  isReconnecting: boolean;
  clock: Clock;
}

/** Renders again whenever the run's elapsed time reaches a whole second. */
function useNowMs(run: WatchRun, clock: Clock): number {
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  const nowMs = clock.getNowMs();
  useEffect(() => {
    if (!run.isCounting) return;
    const { elapsedMs } = extrapolateTimes(run, nowMs);
    const dueAtMs = nowMs + 1000 - (elapsedMs % 1000);
    return clock.setTimeout(requestRender, dueAtMs - clock.getNowMs());
  });
  return nowMs;
}

export function WatchRunStatus({
  run,
  isReconnecting,
  clock,
}: WatchRunStatusProps): ReactElement {
  const nowMs = useNowMs(run, clock);
  const progress = getBlockProgress(run, nowMs);
  const elapsedTime = formatElapsedTime(run, nowMs);
  const endRule = endRules[run.endRule];
  const blockColor = isReconnecting ? colors.secondaryText : endRule.color;
  const isTimeDimmed = isReconnecting || run.status === 'paused';
  const offlineWarning = run.isOffline ? 'Phone is offline' : null;
  const warning = isReconnecting ? 'Reconnecting' : offlineWarning;

  return (
    <View style={styles.status}>
      <View style={styles.row}>
        <Icon name={endRule.icon} color={blockColor} size={15} />
        <AppText
          role="heading"
          variant="secondary"
          color={blockColor}
          numberOfLines={1}
          style={[styles.flexible, styles.bold]}
        >
          {run.blockName}
        </AppText>
        <AppText variant="caption">
          {run.blockIndex + 1}/{run.blockCount}
        </AppText>
      </View>
      <View style={styles.row}>
        <AppText
          role="timer"
          aria-label={`Elapsed time ${elapsedTime}`}
          variant="number"
          color={isTimeDimmed ? colors.secondaryText : colors.elapsedTime}
          isTabular
          style={[
            styles.flexible,
            elapsedTime.length > 5 ? styles.longTime : styles.time,
          ]}
        >
          {elapsedTime}
        </AppText>
        <View style={styles.progressLabel}>
          <AppText
            variant="caption"
            color={blockColor}
            isTabular
            style={styles.bold}
          >
            {progress.value}
          </AppText>
          <AppText variant="caption" style={styles.unit}>
            {progress.unit}
          </AppText>
        </View>
      </View>
      <AppText
        variant="secondary"
        color={warning ? colors.warning : colors.text}
        numberOfLines={1}
      >
        {warning ?? run.songTitle}
      </AppText>
      {progress.fraction !== null && (
        <View style={styles.progressBar}>
          <ProgressBar
            fraction={progress.fraction}
            color={blockColor}
            height={3}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingBottom: 2, paddingHorizontal: 6 },
  row: { alignItems: 'center', flexDirection: 'row', gap: 4 },
  flexible: { flex: 1 },
  bold: { fontWeight: '600' },
  time: { fontSize: 36, lineHeight: 44 },
  longTime: { fontSize: 26, lineHeight: 44 },
  progressLabel: { alignItems: 'flex-end' },
  unit: { fontSize: 11 },
  progressBar: { marginTop: 5 },
});
