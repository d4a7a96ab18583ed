import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { PressableSurface } from '../../../components/PressableSurface';
import { efforts } from '../../../constants/efforts';
import { sizes } from '../../../constants/theme';
import { formatEnding } from '../../../sessions/models/blockLabels';
import { formatRound } from '../../../sessions/models/rounds';
import type { PlanBlock } from '../../models/planning/runPlan';
import { BlockLine, formatBlockLine } from './BlockLine';

interface BlockButtonProps {
  block: PlanBlock;
  blockIndex: number;
  currentBlockIndex: number;
  onPress: () => unknown;
}

/** A block of Up Next. A press starts it afresh. */
export function BlockButton({
  block,
  blockIndex,
  currentBlockIndex,
  onPress,
}: BlockButtonProps): ReactElement {
  const { card, color } = efforts[block.effort];
  const isReached = blockIndex <= currentBlockIndex;
  const isCurrent = blockIndex === currentBlockIndex;
  const ending = block.endValue === null ? 'Open-ended' : formatEnding(block);
  const line = {
    block,
    detail: block.round && formatRound(block.round),
    time: isCurrent ? 'Now' : ending,
  };
  return (
    <PressableSurface
      aria-label={`${isReached ? 'Restart' : 'Jump to'} ${formatBlockLine(line)}`}
      haptic="impact"
      meaning={blockIndex}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: card, borderColor: isCurrent ? color : card },
      ]}
    >
      <BlockLine {...line} />
      <Icon name={isReached ? 'replay' : 'play'} size={20} color={color} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderCurve: 'continuous',
    borderRadius: 16,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 8,
    marginBottom: 2,
    marginTop: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 10,
    paddingVertical: 10,
  },
});
