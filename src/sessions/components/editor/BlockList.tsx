import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import type { SortableGridRenderItemInfo } from 'react-native-sortables';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { spacing } from '../../../constants/theme';
import { useBlockActions } from '../../hooks/useBlockActions';
import { useGroupActions } from '../../hooks/useGroupActions';
import { useLibrarySnapshot } from '../../hooks/useLibrarySnapshot';
import {
  getRowKey,
  listEditorRows,
  type EditorRow,
} from '../../models/editorRows';
import { isSkippedInLastRound } from '../../models/rounds';
import type { RepeatGroup, Session } from '../../models/session';
import { validateBlockAddition } from '../../models/validation';
import { SortableList } from '../SortableList';
import { BlockRow } from './BlockRow';
import { GROUP_INSET, GroupHeader } from './GroupHeader';
import { GroupSheet } from './GroupSheet';

interface BlockListProps {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  session: Session;
}

export const BlockList = memo(function BlockList({
  scrollRef,
  session,
}: BlockListProps): ReactElement {
  const [editedGroup, setEditedGroup] = useState<RepeatGroup | null>(null);
  const blockActions = useBlockActions(session.id, setEditedGroup);
  const groupActions = useGroupActions(session.id, setEditedGroup);
  const library = useLibrarySnapshot();
  const rows = useMemo(() => listEditorRows(session), [session]);
  const addAction = {
    icon: 'plus',
    label: 'Add Block',
    onPress: () => blockActions.openBlock(null),
  } as const;

  if (rows.length === 0) {
    return (
      <EmptyState
        action={addAction}
        icon="playlist-plus"
        illustration="noBlocks"
        message="A block is one part of your workout, with its own music and ending."
        title="Add your first block"
      />
    );
  }

  function renderRow({
    item: row,
    index,
  }: SortableGridRenderItemInfo<EditorRow>): ReactElement {
    if (row.kind === 'block') {
      const { block, group } = row;
      return (
        <View style={group ? styles.groupedBlock : styles.block}>
          <BlockRow
            actions={blockActions}
            block={block}
            index={index}
            isLast={index === rows.length - 1}
            isSkipped={group ? isSkippedInLastRound(group, block.id) : false}
            library={library}
          />
        </View>
      );
    }
    if (row.kind === 'groupEnd') return <View style={styles.groupEnd} />;
    return (
      <GroupHeader
        actions={groupActions}
        blocks={session.blocks}
        group={row.group}
        lookup={library.lookup}
      />
    );
  }

  const limitReason = validateBlockAddition(session);
  return (
    <View>
      <SortableList
        items={rows}
        keyExtractor={getRowKey}
        onMove={blockActions.moveBlock}
        renderItem={renderRow}
        scrollRef={scrollRef}
      />
      <Button
        {...addAction}
        isDisabled={limitReason !== null}
        variant="tinted"
      />
      {limitReason !== null && (
        <AppText variant="secondary" style={styles.note}>
          {`${limitReason}.`}
        </AppText>
      )}
      {editedGroup && (
        <GroupSheet
          initialGroup={editedGroup}
          onClose={() => setEditedGroup(null)}
          onSave={groupActions.saveGroup}
          session={session}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  block: { paddingBottom: spacing.cardGap },
  groupedBlock: { paddingBottom: GROUP_INSET, paddingHorizontal: GROUP_INSET },
  groupEnd: { height: spacing.cardGap },
  note: {
    paddingHorizontal: spacing.textInset,
    paddingTop: spacing.cardGap,
    textAlign: 'center',
  },
});
