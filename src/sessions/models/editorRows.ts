import { findGroupOfBlock, type SessionStructure } from './rounds';
import type { Block, RepeatGroup } from './session';

/**
 * A row of the Session Editor. A block belongs to the group whose start and
 * end rows enclose it, so moving a block across either changes its group.
 */
export type EditorRow =
  | { kind: 'block'; block: Block; group: RepeatGroup | undefined }
  | { kind: 'groupStart' | 'groupEnd'; group: RepeatGroup };

export function getGroupRowKey(
  kind: 'groupStart' | 'groupEnd',
  groupId: string,
): string {
  return `${kind}/${groupId}`;
}

export function getRowKey(row: EditorRow): string {
  return row.kind === 'block'
    ? row.block.id
    : getGroupRowKey(row.kind, row.group.id);
}

export function listEditorRows({
  blocks,
  repeatGroups,
}: SessionStructure): EditorRow[] {
  return blocks.flatMap(block => {
    const group = findGroupOfBlock(repeatGroups, block.id);
    const rows: EditorRow[] = [{ kind: 'block', block, group }];
    if (group?.blockIds[0] === block.id) {
      rows.unshift({ kind: 'groupStart', group });
    }
    if (group?.blockIds.at(-1) === block.id) {
      rows.push({ kind: 'groupEnd', group });
    }
    return rows;
  });
}

function listRowBlocks(rows: readonly EditorRow[]): Block[] {
  return rows.flatMap(row => (row.kind === 'block' ? [row.block] : []));
}

/** `skipsLastBlock` ends when the skipped block leaves the group or is alone in it. */
export function setGroupBlockIds(
  group: RepeatGroup,
  blockIds: string[],
): RepeatGroup {
  const keepsLastBlock = blockIds.some(id => id === group.blockIds.at(-1));
  return {
    ...group,
    blockIds,
    skipsLastBlock:
      group.skipsLastBlock && keepsLastBlock && blockIds.length > 1,
  };
}

/** The inverse of `listEditorRows`. A group that encloses no block is dropped. */
export function convertRowsToStructure(
  rows: readonly EditorRow[],
): SessionStructure {
  const repeatGroups = rows.flatMap((row, startIndex) => {
    if (row.kind !== 'groupStart') return [];
    const endIndex = rows.findIndex(
      ({ group, kind }) => kind === 'groupEnd' && group.id === row.group.id,
    );
    const blockIds = listRowBlocks(rows.slice(startIndex, endIndex)).map(
      ({ id }) => id,
    );
    return blockIds.length === 0 ? [] : [setGroupBlockIds(row.group, blockIds)];
  });
  return { blocks: listRowBlocks(rows), repeatGroups };
}
