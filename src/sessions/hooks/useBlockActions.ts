import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useConfirmation } from '../../components/useConfirmation';
import { useMenu } from '../../components/useMenu';
import { useAppModules } from '../../contexts/AppModulesContext';
import { createMoveMenuItems } from '../components/moveActions';
import type { Block } from '../models/session';
import {
  canAddBlock,
  duplicateBlock,
  moveBlock,
  removeBlock,
} from '../models/sessionEdits';

export interface BlockActions {
  /** A null `blockId` adds a block. */
  openBlock(blockId: string | null): void;
  moveBlock(fromIndex: number, toIndex: number): void;
  showBlockMenu(block: Block): void;
}

/** The result keeps its identity across edits, so unchanged rows do not render again. */
export function useBlockActions(sessionId: string): BlockActions {
  const navigation = useNavigation();
  const { services, sessions } = useAppModules();
  const requestConfirmation = useConfirmation();
  const showMenu = useMenu();

  return useMemo(() => {
    function applyMove(fromIndex: number, toIndex: number): void {
      sessions.editSession(sessionId, session =>
        moveBlock(session, fromIndex, toIndex),
      );
    }

    function applyDuplication(block: Block): void {
      sessions.editSession(sessionId, session =>
        duplicateBlock(session, block.id, services.random.createId()),
      );
    }

    async function confirmRemoval(block: Block): Promise<void> {
      const isConfirmed = await requestConfirmation({
        title: `Delete “${block.name}”?`,
        message: 'This removes the block from the session.',
        confirmLabel: 'Delete block',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      sessions.editSession(sessionId, session =>
        removeBlock(session, block.id),
      );
    }

    return {
      moveBlock: applyMove,

      openBlock(blockId) {
        navigation.navigate('BlockEditor', { sessionId, blockId });
      },

      showBlockMenu(block) {
        const session = sessions.store.getState().sessionsById[sessionId];
        if (!session) return;
        const { blocks } = session;
        const index = blocks.findIndex(({ id }) => id === block.id);
        showMenu({
          title: block.name,
          items: [
            {
              icon: 'content-copy',
              label: 'Duplicate',
              disabledReason: canAddBlock(session)
                ? undefined
                : 'This session is full',
              onPress: () => applyDuplication(block),
            },
            ...createMoveMenuItems(index, blocks.length, applyMove),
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
    navigation,
    requestConfirmation,
    services,
    sessionId,
    sessions,
    showMenu,
  ]);
}
