import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import {
  FloatingPanel,
  usePanelBottomInset,
} from '../../components/FloatingPanel';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { endRules } from '../../constants/endRules';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useAppModules } from '../../contexts/AppModulesContext';
import { formatClock } from '../../formatting/formatClock';
import { useRunProgress } from '../hooks/useRunProgress';
import type { RunView } from '../hooks/useRunView';
import type { RunStatus } from '../models/runState';
import { ProgressRing } from './ProgressRing';
import { PlayPauseButton, SongButton } from './TransportButtons';

/** On a short screen the transport buttons shrink to leave room for the cover. */
const COMPACT_SCALE = 0.82;

const statusLabels: Record<RunStatus, string> = {
  preparing: 'Preparing…',
  playing: 'Elapsed',
  paused: 'Paused',
  ended: 'Ended',
  failed: 'Stopped',
};

function ElapsedTime({ status }: { status: RunStatus }): ReactElement | null {
  const progress = useRunProgress();
  if (progress === null) return null;
  const elapsed = formatClock(progress.elapsedSec);
  return (
    <View style={styles.elapsedRow}>
      <AppText
        variant="secondary"
        maxFontSizeMultiplier={1.1}
        style={styles.side}
      >
        {statusLabels[status]}
      </AppText>
      <AppText
        role="timer"
        aria-label={`Elapsed time ${elapsed}`}
        variant="number"
        color={status === 'playing' ? colors.elapsedTime : colors.secondaryText}
        isTabular
        maxFontSizeMultiplier={1.2}
        style={styles.elapsed}
      >
        {elapsed}
      </AppText>
      <View style={[styles.side, styles.ring]}>
        <ProgressRing
          fraction={progress.blockFraction}
          label="Block progress"
        />
      </View>
    </View>
  );
}

export function ControlPanel({ run }: { run: RunView }): ReactElement {
  const { playback } = useAppModules();
  const marginBottom = usePanelBottomInset();
  const scale = useIsShortScreen() ? COMPACT_SCALE : 1;
  const songButtonSize = Math.round(sizes.transportButton * scale);
  const { blockIndex } = run;
  const canLeaveBlock = run.isActive && run.status !== 'preparing';

  return (
    <FloatingPanel style={[styles.panel, { marginBottom }]}>
      <ElapsedTime status={run.status} />
      <View style={styles.transportRow}>
        <SongButton action="previous" run={run} size={songButtonSize} />
        <PlayPauseButton
          run={run}
          size={Math.round(sizes.playButton * scale)}
        />
        <SongButton action="skip" run={run} size={songButtonSize} />
      </View>
      <View style={styles.blockRow}>
        <Button
          icon="chevron-double-right"
          isDisabled={!canLeaveBlock}
          label="Next block"
          meaning={blockIndex}
          onPress={() =>
            playback.sendCommand({ action: 'nextBlock', blockIndex })
          }
          style={styles.blockButton}
          variant="secondary"
        />
        <Button
          icon={endRules.finishSignal.icon}
          isDisabled={!canLeaveBlock || !run.canFinish}
          label="Finish"
          meaning={blockIndex}
          onPress={() => playback.sendCommand({ action: 'finish', blockIndex })}
          style={styles.blockButton}
          tint={endRules.finishSignal.color}
        />
      </View>
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: radii.controlPanel,
    marginHorizontal: spacing.cardInset,
    padding: 15,
    paddingTop: 13,
  },
  elapsedRow: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingHorizontal: 9,
  },
  side: { flex: 1 },
  elapsed: { fontSize: 36 },
  ring: { alignItems: 'flex-end' },
  transportRow: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 18,
  },
  blockButton: { flex: 1, paddingHorizontal: 6 },
  blockRow: { flexDirection: 'row', gap: 8, paddingTop: 2 },
});
