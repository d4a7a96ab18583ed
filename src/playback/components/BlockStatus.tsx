import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { efforts } from '../../constants/efforts';
import { colors, sizes, spacing } from '../../constants/theme';
import { useAppModules } from '../../contexts/AppModulesContext';
import { useRunProgress } from '../hooks/useRunProgress';
import type { RunView } from '../hooks/useRunView';
import {
  formatBlockPosition,
  formatBlockProgress,
  getCurrentEffort,
  phaseLabels,
} from './runLabels';

const MAX_SHORT_NAME_LENGTH = 16;
/** An upper bound of the average width of the counter's characters, as a share of its font size. */
const CHARACTER_WIDTH_RATIO = 0.58;

function BlockTitle({
  position,
  title,
}: {
  position: string;
  title: string;
}): ReactElement {
  const isLongTitle = title.length > MAX_SHORT_NAME_LENGTH;
  return (
    <View>
      <AppText
        variant="label"
        color={colors.secondaryTextOnTint}
        maxFontSizeMultiplier={1.3}
        style={styles.centered}
      >
        {position}
      </AppText>
      <AppText
        role="heading"
        variant={isLongTitle ? 'section' : 'largeTitle'}
        maxFontSizeMultiplier={1.2}
        style={styles.centered}
      >
        {title}
      </AppText>
    </View>
  );
}

/** With an interval timer, Work or Rest is the title. */
function IntervalTitle({ run }: { run: RunView }): ReactElement | null {
  const interval = useRunProgress()?.interval;
  if (!interval) return null;
  return (
    <BlockTitle
      position={`${run.block.name} · ${formatBlockPosition(run.plan, run.blockIndex)}`}
      title={phaseLabels[interval.phase]}
    />
  );
}

/** The counter's largest font size. It leaves room for a notice, and on a short screen for the track. */
function useCounterHeight({ pauseReason }: RunView): number {
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  if (pauseReason !== null) return isShortScreen && isLargeText ? 40 : 56;
  if (!isShortScreen) return 124;
  return isLargeText ? 76 : 100;
}

function BlockCounter({ run }: { run: RunView }): ReactElement | null {
  const progress = useRunProgress();
  const availableWidth = useSafeAreaFrame().width - 2 * spacing.textInset;
  const lineHeight = useCounterHeight(run);
  if (progress === null) return null;
  const { value } = formatBlockProgress(run.block, progress);
  const fontSize = Math.min(
    lineHeight,
    Math.floor(availableWidth / (value.length * CHARACTER_WIDTH_RATIO)),
  );
  return (
    <AppText
      // The caption's label includes the value.
      aria-hidden
      variant="display"
      adjustsFontSizeToFit={false}
      color={
        run.status === 'playing'
          ? efforts[getCurrentEffort(run.block, progress)].color
          : colors.secondaryText
      }
      isTabular
      maxFontSizeMultiplier={1}
      style={[styles.counter, { fontSize, lineHeight }]}
    >
      {value}
    </AppText>
  );
}

function CounterCaption({ run }: { run: RunView }): ReactElement | null {
  const progress = useRunProgress();
  if (progress === null) return null;
  const { block, canFinish, nextBlock } = run;
  const { value, caption } = formatBlockProgress(block, progress);
  const finishResult = nextBlock
    ? `then ${nextBlock.name}`
    : 'Finish ends the session';
  // In every other block, the wide button names what follows.
  const text = canFinish ? `${caption} · ${finishResult}` : caption;
  return (
    <AppText
      aria-label={`${value} ${text}`}
      color={colors.secondaryTextOnTint}
      maxFontSizeMultiplier={1.3}
      style={styles.caption}
    >
      {text}
    </AppText>
  );
}

/** The active block: its position in the run, its name and the way to its ending. */
export function BlockStatus({ run }: { run: RunView }): ReactElement {
  const { playback } = useAppModules();
  const { block, blockIndex, plan } = run;
  return (
    <View style={styles.status}>
      {block.endRule === 'duration' && block.intervalTimer ? (
        <IntervalTitle run={run} />
      ) : (
        <BlockTitle
          position={formatBlockPosition(plan, blockIndex)}
          title={block.name}
        />
      )}
      <BlockCounter run={run} />
      <View style={styles.captionRow}>
        <CounterCaption run={run} />
        {block.endRule === 'duration' && (
          <Button
            isCompact
            isDisabled={!run.isActive}
            label="+1 min"
            meaning={blockIndex}
            onPress={() =>
              void playback.sendCommand({ action: 'addMinute', blockIndex })
            }
            variant="glass"
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.textInset - spacing.cardInset,
  },
  centered: { textAlign: 'center' },
  counter: { letterSpacing: -3, textAlign: 'center' },
  captionRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 10,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  caption: { flexShrink: 1, textAlign: 'center' },
});
