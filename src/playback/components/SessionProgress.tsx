import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useScreenStore } from '../../components/useScreenStore';
import { colors, spacing } from '../../constants/theme';
import { useAppModules } from '../../contexts/AppModulesContext';
import { formatClock } from '../../formatting/formatClock';
import { formatTimeOfDay } from '../../formatting/formatDate';
import { useDateConventions } from '../../formatting/useDateConventions';
import { useRunProgress } from '../hooks/useRunProgress';
import type { RunView } from '../hooks/useRunView';
import { getSessionRemainingSec } from '../models/runProgress';
import type { RunStatus } from '../models/runState';
import { formatBlocksToGo, formatCountdown } from './runLabels';
import { RunProfile } from './RunProfile';

const textProps = {
  color: colors.secondaryTextOnTint,
  isTabular: true,
  maxFontSizeMultiplier: 1.3,
  variant: 'secondary',
} as const;

function formatElapsedTime(status: RunStatus, elapsedSec: number): string {
  if (status === 'preparing') return 'Preparing…';
  const elapsed = formatClock(elapsedSec);
  return status === 'paused' ? `Paused at ${elapsed}` : `${elapsed} elapsed`;
}

/** The effort profile, the elapsed time, and the time or the blocks that remain. */
export function SessionProgress({
  run,
}: {
  run: RunView;
}): ReactElement | null {
  const { playback, services } = useAppModules();
  const { clock } = services;
  const runState = useScreenStore(playback.store, state => state.run);
  const conventions = useDateConventions();
  const progress = useRunProgress();
  if (progress === null || runState === null) return null;
  const { blockFraction, elapsedSec } = progress;
  const sessionRemainingSec = getSessionRemainingSec(
    runState,
    clock.getNowMs(),
  );

  function formatRemainingTime(remainingSec: number): string {
    const timeLeft = `${formatCountdown(remainingSec)} left`;
    // A pause postpones the end by an unknown time.
    if (run.status !== 'playing') return timeLeft;
    const endMs = clock.getNowMs() + remainingSec * 1000;
    return `${timeLeft} · ends ${formatTimeOfDay(endMs, conventions)}`;
  }

  return (
    <View style={styles.progress}>
      <RunProfile blockFraction={blockFraction} run={run} />
      <View style={styles.times}>
        <AppText {...textProps} role="timer">
          {formatElapsedTime(run.status, elapsedSec)}
        </AppText>
        <AppText {...textProps}>
          {sessionRemainingSec === null
            ? formatBlocksToGo(run.plan, run.blockIndex)
            : formatRemainingTime(sessionRemainingSec)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    gap: 6,
    paddingHorizontal: spacing.textInset - spacing.cardInset,
  },
  times: {
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
