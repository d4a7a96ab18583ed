import { setGroupBlockIds } from './editorRows';
import { moveItem } from './moveItem';
import { findGroupOfBlock, type SessionStructure } from './rounds';
import type { Block, RepeatGroup, Session } from './session';
import { copyBlocks, sortBlockCopyNames } from './sessionEdits';

const DEFAULT_ROUND_COUNT = 4;

export function listGroupBlocks(
  blocks: readonly Block[],
  { blockIds }: RepeatGroup,
): Block[] {
  return blocks.filter(({ id }) => blockIds.includes(id));
}

/** The adjacent blocks that `group` can hold: those up to the next other group on each side. */
export function listGroupCandidates(
  { blocks, repeatGroups }: SessionStructure,
  group: RepeatGroup,
): Block[] {
  const otherGroups = repeatGroups.filter(({ id }) => id !== group.id);
  const isInOtherGroup = ({ id }: Block): boolean =>
    findGroupOfBlock(otherGroups, id) !== undefined;
  const firstIndex = blocks.findIndex(({ id }) => id === group.blockIds[0]);
  const precedingIndex = blocks
    .slice(0, firstIndex)
    .findLastIndex(isInOtherGroup);
  const remainingBlocks = blocks.slice(precedingIndex + 1);
  const endIndex = remainingBlocks.findIndex(isInOtherGroup);
  return endIndex < 0 ? remainingBlocks : remainingBlocks.slice(0, endIndex);
}

/** A group of the ungrouped block `blockId` and, if that is ungrouped too, the next one. */
export function createGroup(
  { blocks, repeatGroups }: SessionStructure,
  blockId: string,
  groupId: string,
): RepeatGroup {
  const index = blocks.findIndex(({ id }) => id === blockId);
  return {
    id: groupId,
    blockIds: blocks
      .slice(index, index + 2)
      .map(({ id }) => id)
      .filter(id => !findGroupOfBlock(repeatGroups, id)),
    roundCount: DEFAULT_ROUND_COUNT,
    skipsLastBlock: false,
  };
}

/**
 * Extends `group` up to the candidate `blockId`, or removes that block and,
 * unless it is the first, those after it. The only block stays.
 */
export function toggleGroupBlock(
  group: RepeatGroup,
  candidates: readonly Block[],
  blockId: string,
): RepeatGroup {
  const { blockIds } = group;
  if (blockIds.includes(blockId)) {
    const offset = blockIds.indexOf(blockId);
    const keptIds =
      offset === 0 ? blockIds.slice(1) : blockIds.slice(0, offset);
    return keptIds.length === 0 ? group : setGroupBlockIds(group, keptIds);
  }
  const candidateIds = candidates.map(({ id }) => id);
  const indexes = [...blockIds, blockId].map(id => candidateIds.indexOf(id));
  return setGroupBlockIds(
    group,
    candidateIds.slice(Math.min(...indexes), Math.max(...indexes) + 1),
  );
}

export function ungroupBlocks(session: Session, groupId: string): Session {
  return {
    ...session,
    repeatGroups: session.repeatGroups.filter(({ id }) => id !== groupId),
  };
}

/** Replaces the group that has `group.id`, or adds `group`. */
export function upsertGroup(session: Session, group: RepeatGroup): Session {
  const { repeatGroups } = ungroupBlocks(session, group.id);
  return { ...session, repeatGroups: [...repeatGroups, group] };
}

/** Removes the group's blocks too. */
export function removeGroup(session: Session, group: RepeatGroup): Session {
  return {
    ...ungroupBlocks(session, group.id),
    blocks: session.blocks.filter(({ id }) => !group.blockIds.includes(id)),
  };
}

/** Inserts the copy directly after `group`. */
export function duplicateGroup(
  session: Session,
  group: RepeatGroup,
  createId: () => string,
): Session {
  const sources = listGroupBlocks(session.blocks, group);
  const copies = copyBlocks(sources, session.blocks, createId);
  const blocks = session.blocks.flatMap(block =>
    block === sources.at(-1) ? [block, ...copies] : [block],
  );
  return upsertGroup(
    { ...session, blocks: sortBlockCopyNames(blocks, sources) },
    { ...group, id: createId(), blockIds: copies.map(({ id }) => id) },
  );
}

/** Swaps `group` with the adjacent block or group. At either end, returns `session`. */
export function moveGroup(
  session: Session,
  group: RepeatGroup,
  direction: -1 | 1,
): Session {
  const { blocks, repeatGroups } = session;
  const sections = blocks.flatMap(block => {
    const blockGroup = findGroupOfBlock(repeatGroups, block.id);
    if (!blockGroup) return [[block]];
    return blockGroup.blockIds[0] === block.id
      ? [listGroupBlocks(blocks, blockGroup)]
      : [];
  });
  const index = sections.findIndex(
    ([first]) => first?.id === group.blockIds[0],
  );
  const movedSections = moveItem(sections, index, index + direction);
  return movedSections === sections
    ? session
    : { ...session, blocks: movedSections.flat() };
}
