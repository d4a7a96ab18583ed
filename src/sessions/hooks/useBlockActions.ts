import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useConfirmation } from '../../components/useConfirmation';
import { useMenu, type MenuItem } from '../../components/useMenu';
import { useAppModules } from '../../contexts/AppModulesContext';
import { listEditorRows, type EditorRow } from '../models/editorRows';
import { createGroup } from '../models/groupEdits';
import { findGroupOfBlock } from '../models/rounds';
import type { Block, RepeatGroup } from '../models/session';
import { duplicateBlock, moveBlock, removeBlock } from '../models/sessionEdits';
import { useSessionEdit } from './useSessionEdit';

export interface BlockActions {
  /** A null `blockId` adds a block. */
  openBlock(blockId: string | null): void;
  /** Takes indexes of `listEditorRows`. Returns false if a limit refuses the move. */
  moveBlock(fromIndex: number, toIndex: number): boolean;
  showBlockMenu(block: Block): void;
}

const moves = [
  { offset: -1, icon: 'arrow-up', label: 'Move up', endText: 'Already first' },
  {
    offset: 1,
    icon: 'arrow-down',
    label: 'Move down',
    endText: 'Already last',
  },
] as const;

function formatMoveLabel(
  label: string,
  passedRow: EditorRow,
  isGrouped: boolean,
): string {
  if (passedRow.kind === 'block') return label;
  return `${label}, ${isGrouped ? 'out of' : 'into'} the group`;
}

/** The result keeps its identity across edits, so unchanged rows do not render again. */
export function useBlockActions(
  sessionId: string,
  openGroupSheet: (group: RepeatGroup) => void,
): BlockActions {
  const navigation = useNavigation();
  const { random } = useAppModules().services;
  const { applyEdit, createMenuAction, getSession } = useSessionEdit(sessionId);
  const requestConfirmation = useConfirmation();
  const showMenu = useMenu();

  return useMemo(() => {
    function createMoveItems(rows: EditorRow[], block: Block): MenuItem[] {
      const index = rows.findIndex(
        row => row.kind === 'block' && row.block.id === block.id,
      );
      const isGrouped = rows[index]?.group !== undefined;
      return moves.map(({ offset, icon, label, endText }) => {
        const passedRow = rows[index + offset];
        const action = createMenuAction(session =>
          moveBlock(session, index, index + offset),
        );
        return passedRow
          ? {
              ...action,
              icon,
              label: formatMoveLabel(label, passedRow, isGrouped),
            }
          : { ...action, icon, label, disabledReason: endText };
      });
    }

    async function confirmRemoval(block: Block): Promise<void> {
      const isConfirmed = await requestConfirmation({
        title: `Delete “${block.name}”?`,
        message: 'This removes the block from the session.',
        confirmLabel: 'Delete block',
        isDestructive: true,
      });
      if (isConfirmed) applyEdit(session => removeBlock(session, block.id));
    }

    return {
      moveBlock: (fromIndex, toIndex) =>
        applyEdit(session => moveBlock(session, fromIndex, toIndex)),

      openBlock(blockId) {
        navigation.navigate('BlockEditor', { sessionId, blockId });
      },

      showBlockMenu(block) {
        const session = getSession();
        if (!session) return;
        showMenu({
          title: block.name,
          items: [
            {
              icon: 'repeat',
              label: 'Repeat…',
              onPress: () =>
                openGroupSheet(
                  findGroupOfBlock(session.repeatGroups, block.id) ??
                    createGroup(session, block.id, random.createId()),
                ),
            },
            {
              icon: 'content-copy',
              label: 'Duplicate',
              ...createMenuAction(current =>
                duplicateBlock(current, block, () => random.createId()),
              ),
            },
            ...createMoveItems(listEditorRows(session), block),
            {
              icon: 'trash-can-outline',
              label: 'Delete',
              isDestructive: true,
              onPress: () => confirmRemoval(block),
            },
          ],
        });
      },
    };
  }, [
    applyEdit,
    createMenuAction,
    getSession,
    navigation,
    openGroupSheet,
    random,
    requestConfirmation,
    sessionId,
    showMenu,
  ]);
}
