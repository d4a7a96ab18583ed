import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArtworkMosaic } from '../../../components/ArtworkMosaic';
import { IconButton } from '../../../components/IconButton';
import { PressableSurface } from '../../../components/PressableSurface';
import { efforts } from '../../../constants/efforts';
import { colors, sizes } from '../../../constants/theme';
import type { BlockActions } from '../../hooks/useBlockActions';
import { formatBlockSource, formatEnding } from '../../models/blockLabels';
import { getBlockStatus, type LibrarySnapshot } from '../../models/blockStatus';
import { getTrackTotals } from '../../models/blockTracks';
import type { Block } from '../../models/session';
import { BlockCard } from '../BlockCard';
import { createMoveAccessibilityProps } from '../moveActions';
import { DragHandle } from '../SortableList';

interface BlockRowProps {
  actions: BlockActions;
  block: Block;
  /** In `listEditorRows`. */
  index: number;
  isLast: boolean;
  /** The last round of the block's group leaves it out. */
  isSkipped: boolean;
  library: LibrarySnapshot;
}

export const BlockRow = memo(function BlockRow({
  actions,
  block,
  index,
  isLast,
  isSkipped,
  library,
}: BlockRowProps): ReactElement {
  const status = getBlockStatus(block, library);
  const invalidReason = status.kind === 'invalid' ? status.reason : null;
  const detail = isSkipped
    ? 'Skipped in the last round'
    : formatBlockSource(block, library.lookup);
  const { coverTracks } = getTrackTotals(block, library.lookup);

  return (
    <View>
      <PressableSurface
        aria-label={`${block.name}, ${formatEnding(block)}, ${invalidReason ?? detail}`}
        accessibilityHint={`${efforts[block.effort].label} effort. Edits the block`}
        onPress={() => actions.openBlock(block.id)}
        {...createMoveAccessibilityProps(index, isLast, actions.moveBlock)}
      >
        <BlockCard
          block={block}
          detail={detail}
          invalidReason={invalidReason}
          style={styles.card}
          trailing={
            invalidReason === null && (
              <ArtworkMosaic size={44} tracks={coverTracks} />
            )
          }
        />
      </PressableSurface>
      <View style={styles.controls}>
        <IconButton
          icon="dots-horizontal"
          label={`Options for ${block.name}`}
          onPress={() => actions.showBlockMenu(block)}
          size={sizes.touchTarget}
          tint={colors.secondaryText}
          variant="plain"
        />
        <DragHandle />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    minHeight: 2 * sizes.touchTarget,
    justifyContent: 'center',
    paddingRight: sizes.touchTarget + 6,
  },
  controls: {
    bottom: 0,
    justifyContent: 'center',
    position: 'absolute',
    right: 5,
    top: 0,
  },
});
