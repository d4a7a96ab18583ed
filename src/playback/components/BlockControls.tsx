import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { efforts } from '../../constants/efforts';
import { endRules } from '../../constants/endRules';
import { sizes } from '../../constants/theme';
import { useAppModules } from '../../contexts/AppModulesContext';
import { useEndRun } from '../hooks/useEndRun';
import type { RunView } from '../hooks/useRunView';

const ICON_SIZE = 26;
/** A longer label needs the whole wide button on a small phone. */
const MAX_LABEL_LENGTH_WITH_ICON = 16;

/** Previous block, Next block and Finish. The one that usually ends the block is the wide button. */
export function BlockControls({ run }: { run: RunView }): ReactElement {
  const { playback } = useAppModules();
  const endRun = useEndRun(run);
  const { blockIndex, canFinish, nextBlock, previousBlockIndex } = run;
  const canLeaveBlock = run.isActive && run.status !== 'preparing';

  const finishControl = {
    icon: endRules.finishSignal.icon,
    isDisabled: !canLeaveBlock || !canFinish,
    label: 'Finish',
    onPress: () => void playback.sendCommand({ action: 'finish', blockIndex }),
  };
  const nextControl = nextBlock
    ? {
        icon: 'chevron-double-right' as const,
        isDisabled: !canLeaveBlock,
        label: `Next: ${nextBlock.name}`,
        onPress: () =>
          void playback.sendCommand({ action: 'nextBlock', blockIndex }),
      }
    : {
        icon: 'stop' as const,
        isDisabled: !run.isActive,
        label: 'End session',
        onPress: endRun,
      };
  const wideControl = canFinish ? finishControl : nextControl;
  const roundButtonProps = {
    iconSize: ICON_SIZE,
    meaning: blockIndex,
    size: sizes.button,
    variant: 'secondary',
  } as const;

  function startPreviousBlock(): void {
    if (previousBlockIndex === null) return;
    void playback.sendCommand({
      action: 'jumpToBlock',
      blockIndex: previousBlockIndex,
    });
  }

  return (
    <View style={styles.row}>
      <IconButton
        {...roundButtonProps}
        icon="chevron-double-left"
        isDisabled={!canLeaveBlock || previousBlockIndex === null}
        label="Previous block"
        onPress={startPreviousBlock}
      />
      <Button
        {...wideControl}
        icon={
          wideControl.label.length > MAX_LABEL_LENGTH_WITH_ICON
            ? undefined
            : wideControl.icon
        }
        maxFontSizeMultiplier={1.2}
        meaning={blockIndex}
        numberOfLines={2}
        style={styles.wideButton}
        tint={efforts[run.block.effort].color}
      />
      <IconButton
        {...roundButtonProps}
        {...(canFinish ? nextControl : finishControl)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 8 },
  wideButton: { flex: 1, paddingHorizontal: 14 },
});
