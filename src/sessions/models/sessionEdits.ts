import { MAX_BLOCK_COUNT } from './limits';
import { moveItem } from './moveItem';
import { createCopyName, createSessionName, normalizeName } from './names';
import type { Block, Session } from './session';

/** An edit that does not apply returns its argument, and nothing is saved. */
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

export function canAddBlock(session: Pick<Session, 'blocks'>): boolean {
  return session.blocks.length < MAX_BLOCK_COUNT;
}

/** Replaces the block that has `block.id`, or appends `block`. */
export function upsertBlock(session: Session, block: Block): Session {
  const { blocks } = session;
  if (blocks.some(({ id }) => id === block.id)) {
    return {
      ...session,
      blocks: blocks.map(item => (item.id === block.id ? block : item)),
    };
  }
  return canAddBlock(session)
    ? { ...session, blocks: [...blocks, block] }
    : session;
}

/** Inserts the copy directly after its source. */
export function duplicateBlock(
  session: Session,
  blockId: string,
  copyId: string,
): Session {
  const source = session.blocks.find(({ id }) => id === blockId);
  if (!source || !canAddBlock(session)) return session;
  const existingNames = session.blocks.map(({ name }) => name);
  const name = createCopyName(source.name, existingNames);
  return {
    ...session,
    blocks: session.blocks.flatMap(block =>
      block === source ? [block, { ...block, id: copyId, name }] : [block],
    ),
  };
}

export function removeBlock(session: Session, blockId: string): Session {
  return {
    ...session,
    blocks: session.blocks.filter(({ id }) => id !== blockId),
  };
}

export function moveBlock(
  session: Session,
  fromIndex: number,
  toIndex: number,
): Session {
  const blocks = moveItem(session.blocks, fromIndex, toIndex);
  return blocks === session.blocks ? session : { ...session, blocks };
}
