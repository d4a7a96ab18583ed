import {
  convertRowsToStructure,
  listEditorRows,
  type EditorRow,
} from './editorRows';
import { moveItem } from './moveItem';
import {
  createCopyName,
  createSessionName,
  normalizeName,
  sortCopyNames,
} from './names';
import type { Block, Session } from './session';

/**
 * An edit that does not apply returns its argument, and nothing is saved. An
 * edit keeps the groups valid. Its caller checks `validateSessionLimits`.
 */
export type SessionEdit = (session: Session) => Session;

export interface CreationContext {
  existingNames: readonly string[];
  nowMs: number;
  createId(): string;
}

export function createEmptySession(context: CreationContext): Session {
  return {
    id: context.createId(),
    name: createSessionName(context.existingNames),
    createdAt: context.nowMs,
    updatedAt: context.nowMs,
    lastRunAt: null,
    blocks: [],
    repeatGroups: [],
    cueMode: 'voice',
    continuesAfterEnd: false,
    isPinned: false,
  };
}

export function copySession(
  source: Session,
  context: CreationContext,
): Session {
  const { id, createdAt, updatedAt, lastRunAt, isPinned } =
    createEmptySession(context);
  const copyIdsByBlockId = new Map(
    source.blocks.map(block => [block.id, context.createId()]),
  );
  const getCopyId = (blockId: string): string =>
    copyIdsByBlockId.get(blockId) ?? blockId;
  return {
    ...source,
    id,
    name: createCopyName(source.name, context.existingNames),
    createdAt,
    updatedAt,
    lastRunAt,
    isPinned,
    blocks: source.blocks.map(block => ({ ...block, id: getCopyId(block.id) })),
    repeatGroups: source.repeatGroups.map(group => ({
      ...group,
      id: context.createId(),
      blockIds: group.blockIds.map(getCopyId),
    })),
  };
}

export function renameSession(session: Session, text: string): Session {
  const name = normalizeName(text);
  return name === session.name ? session : { ...session, name };
}

/** Replaces the block that has `block.id`, or appends `block`. */
export function upsertBlock(session: Session, block: Block): Session {
  const blocks = session.blocks.some(({ id }) => id === block.id)
    ? session.blocks.map(item => (item.id === block.id ? block : item))
    : [...session.blocks, block];
  return { ...session, blocks };
}

/** Copies with new ids, and with names that `sessionBlocks` does not use. */
export function copyBlocks(
  sources: readonly Block[],
  sessionBlocks: readonly Block[],
  createId: () => string,
): Block[] {
  const usedNames = sessionBlocks.map(({ name }) => name);
  return sources.map(source => {
    const name = createCopyName(source.name, usedNames);
    usedNames.push(name);
    return { ...source, id: createId(), name };
  });
}

/** Numbers the copies of each of `sources` upward in the order of `blocks`. */
export function sortBlockCopyNames(
  blocks: readonly Block[],
  sources: readonly Block[],
): Block[] {
  const names = sources.reduce(
    (current, source) => sortCopyNames(current, source.name),
    blocks.map(({ name }) => name),
  );
  return blocks.map((block, index) => {
    const name = names[index] ?? block.name;
    return name === block.name ? block : { ...block, name };
  });
}

function isRowOfBlock(row: EditorRow, blockId: string): boolean {
  return row.kind === 'block' && row.block.id === blockId;
}

/** Inserts the copy directly after `source`, in the same group. */
export function duplicateBlock(
  session: Session,
  source: Block,
  createId: () => string,
): Session {
  const copies = copyBlocks([source], session.blocks, createId);
  const rows = listEditorRows(session).flatMap(row =>
    isRowOfBlock(row, source.id)
      ? [row, ...copies.map(block => ({ ...row, block }))]
      : [row],
  );
  const { blocks, repeatGroups } = convertRowsToStructure(rows);
  return {
    ...session,
    blocks: sortBlockCopyNames(blocks, [source]),
    repeatGroups,
  };
}

export function removeBlock(session: Session, blockId: string): Session {
  const rows = listEditorRows(session).filter(
    row => !isRowOfBlock(row, blockId),
  );
  return { ...session, ...convertRowsToStructure(rows) };
}

/** Takes indexes of `listEditorRows`, so a move can enter or leave a group. */
export function moveBlock(
  session: Session,
  fromIndex: number,
  toIndex: number,
): Session {
  const rows = listEditorRows(session);
  if (rows[fromIndex]?.kind !== 'block') return session;
  const movedRows = moveItem(rows, fromIndex, toIndex);
  return movedRows === rows
    ? session
    : { ...session, ...convertRowsToStructure(movedRows) };
}
