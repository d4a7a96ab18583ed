import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import type { SortableGridRenderItem } from 'react-native-sortables';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { spacing } from '../../../constants/theme';
import { useBlockActions } from '../../hooks/useBlockActions';
import { useLibrarySnapshot } from '../../hooks/useLibrarySnapshot';
import { MAX_BLOCK_COUNT } from '../../models/limits';
import type { Block } from '../../models/session';
import { canAddBlock } from '../../models/sessionEdits';
import { SortableList } from '../SortableList';
import { BlockRow } from './BlockRow';

interface BlockListProps {
  blocks: Block[];
  scrollRef: AnimatedRef<Animated.ScrollView>;
  sessionId: string;
}

const getBlockKey = (block: Block): string => block.id;

export const BlockList = memo(function BlockList({
  blocks,
  scrollRef,
  sessionId,
}: BlockListProps): ReactElement {
  const actions = useBlockActions(sessionId);
  const library = useLibrarySnapshot();
  const lastIndex = blocks.length - 1;
  const renderBlock = useCallback<SortableGridRenderItem<Block>>(
    ({ item, index }) => (
      <BlockRow
        actions={actions}
        block={item}
        index={index}
        isLast={index === lastIndex}
        library={library}
      />
    ),
    [actions, lastIndex, library],
  );
  const addAction = {
    icon: 'plus',
    label: 'Add Block',
    onPress: () => actions.openBlock(null),
  } as const;

  if (blocks.length === 0) {
    return (
      <EmptyState
        action={addAction}
        icon="playlist-plus"
        illustration="blocks"
        message="A block is one part of your workout, with its own music and ending."
        title="Add your first block"
      />
    );
  }

  const isFull = !canAddBlock({ blocks });
  return (
    <>
      <SortableList
        items={blocks}
        keyExtractor={getBlockKey}
        onMove={actions.moveBlock}
        renderItem={renderBlock}
        rowGap={spacing.cardGap}
        scrollRef={scrollRef}
      />
      <Button {...addAction} isDisabled={isFull} variant="tinted" />
      {isFull && (
        <AppText variant="secondary" style={styles.note}>
          {`A session holds up to ${MAX_BLOCK_COUNT} blocks. Delete one to add another.`}
        </AppText>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.textInset, textAlign: 'center' },
});
