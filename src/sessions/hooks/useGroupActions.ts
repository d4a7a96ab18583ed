import { useMemo } from 'react';

import { useConfirmation } from '../../components/useConfirmation';
import { useMenu } from '../../components/useMenu';
import { useAppModules } from '../../contexts/AppModulesContext';
import { formatCount } from '../../formatting/formatCount';
import {
  duplicateGroup,
  moveGroup,
  removeGroup,
  ungroupBlocks,
  upsertGroup,
} from '../models/groupEdits';
import type { RepeatGroup } from '../models/session';
import { useSessionEdit } from './useSessionEdit';

export interface GroupActions {
  changeRoundCount(group: RepeatGroup, offset: -1 | 1): void;
  moveGroup(group: RepeatGroup, direction: -1 | 1): void;
  openGroupSheet(group: RepeatGroup): void;
  saveGroup(group: RepeatGroup): void;
  showGroupMenu(group: RepeatGroup): void;
}

/** The result keeps its identity across edits. */
export function useGroupActions(
  sessionId: string,
  openGroupSheet: (group: RepeatGroup) => void,
): GroupActions {
  const { random } = useAppModules().services;
  const { applyEdit, createMenuAction, getSession } = useSessionEdit(sessionId);
  const requestConfirmation = useConfirmation();
  const showMenu = useMenu();

  return useMemo(() => {
    function saveGroup(group: RepeatGroup): void {
      applyEdit(session => upsertGroup(session, group));
    }

    function applyMove(group: RepeatGroup, direction: -1 | 1): void {
      applyEdit(session => moveGroup(session, group, direction));
    }

    async function confirmRemoval(group: RepeatGroup): Promise<void> {
      const isConfirmed = await requestConfirmation({
        title: `Delete the group and its ${formatCount(group.blockIds.length, 'block')}?`,
        message: 'To play them once instead, choose Ungroup.',
        confirmLabel: 'Delete group',
        isDestructive: true,
      });
      if (isConfirmed) applyEdit(session => removeGroup(session, group));
    }

    function showGroupMenu(group: RepeatGroup): void {
      const blocks = getSession()?.blocks ?? [];
      const isFirst = blocks[0]?.id === group.blockIds[0];
      const isLast = blocks.at(-1)?.id === group.blockIds.at(-1);
      showMenu({
        title: formatCount(group.roundCount, 'round'),
        items: [
          {
            icon: 'pencil-outline',
            label: 'Edit rounds…',
            onPress: () => openGroupSheet(group),
          },
          {
            icon: 'content-copy',
            label: 'Duplicate',
            ...createMenuAction(session =>
              duplicateGroup(session, group, () => random.createId()),
            ),
          },
          {
            icon: 'arrow-up',
            label: 'Move up',
            disabledReason: isFirst ? 'Already first' : undefined,
            onPress: () => applyMove(group, -1),
          },
          {
            icon: 'arrow-down',
            label: 'Move down',
            disabledReason: isLast ? 'Already last' : undefined,
            onPress: () => applyMove(group, 1),
          },
          {
            icon: 'repeat-off',
            label: 'Ungroup',
            ...createMenuAction(session => ungroupBlocks(session, group.id)),
          },
          {
            icon: 'trash-can-outline',
            label: 'Delete',
            isDestructive: true,
            onPress: () => confirmRemoval(group),
          },
        ],
      });
    }

    return {
      changeRoundCount: (group, offset) =>
        saveGroup({ ...group, roundCount: group.roundCount + offset }),
      moveGroup: applyMove,
      openGroupSheet,
      saveGroup,
      showGroupMenu,
    };
  }, [
    applyEdit,
    createMenuAction,
    getSession,
    openGroupSheet,
    random,
    requestConfirmation,
    showMenu,
  ]);
}
