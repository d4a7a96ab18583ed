import {
  createGroup,
  duplicateGroup,
  listGroupCandidates,
  moveGroup,
  removeGroup,
  toggleGroupBlock,
  ungroupBlocks,
  upsertGroup,
} from '../models/groupEdits';
import { expandBlocks } from '../models/rounds';
import {
  duplicateBlock,
  moveBlock,
  removeBlock,
  upsertBlock,
} from '../models/sessionEdits';
import {
  createGroupedSession,
  createIdSource,
  formatStructure,
} from './testGroups';

// 1 3×(2 3*) 4. Its rows: block 1, start, block 2, block 3, end, block 4.
const session = createGroupedSession(Array(4).fill({}), [
  { blockNumbers: [2, 3], skipsLastBlock: true },
]);
const [group] = session.repeatGroups;
// 3×(1 2) 3 3×(4 5)
const twoGroupSession = createGroupedSession(Array(5).fill({}), [
  { blockNumbers: [1, 2] },
  { blockNumbers: [4, 5] },
]);

test('the last round leaves out the last block', () => {
  expect(
    expandBlocks(session)
      .map(({ name }) => name.at(-1))
      .join(''),
  ).toBe('1232324');
});

test('an edit of a grouped block changes every round', () => {
  const block = { ...session.blocks[1], effort: 'max' as const };

  const rounds = expandBlocks(upsertBlock(session, block)).filter(
    ({ id }) => id === block.id,
  );

  expect(rounds.map(({ effort }) => effort)).toEqual(['max', 'max', 'max']);
});

test.each([
  ['into the start of a group', 0, 1, '3×(1 2 3*) 4'],
  ['into the end of a group', 5, 4, '1 3×(2 3 4*)'],
  ['inside its group', 2, 3, '1 3×(3 2*) 4'],
  ['out of its group', 2, 1, '1 2 3×(3) 4'],
  ['past a group', 0, 4, '3×(2 3*) 1 4'],
])('a block moves %s', (_, fromIndex, toIndex, expectedStructure) => {
  expect(formatStructure(moveBlock(session, fromIndex, toIndex))).toBe(
    expectedStructure,
  );
});

test('deleting the skipped block skips no other block', () => {
  const source = createGroupedSession(Array(3).fill({}), [
    { blockNumbers: [1, 2, 3], skipsLastBlock: true },
  ]);

  expect(formatStructure(removeBlock(source, 'session-block-3'))).toBe(
    '3×(1 2)',
  );
});

test('deleting the only block of a group deletes the group', () => {
  const source = createGroupedSession([{}, {}], [{ blockNumbers: [1] }]);

  expect(removeBlock(source, 'session-block-1').repeatGroups).toEqual([]);
});

test('the copy of a grouped block joins its group', () => {
  const edited = duplicateBlock(session, session.blocks[1], createIdSource());

  expect(formatStructure(edited)).toBe('1 3×(2 2 copy 3*) 4');
});

test('a new group takes the next block', () => {
  const ungrouped = ungroupBlocks(session, group.id);

  const newGroup = createGroup(ungrouped, 'session-block-1', 'new');

  expect(formatStructure(upsertGroup(ungrouped, newGroup))).toBe('4×(1 2) 3 4');
});

test('a new group does not take a block of another group', () => {
  expect(createGroup(session, 'session-block-1', 'new').blockIds).toEqual([
    'session-block-1',
  ]);
});

test('a group can grow up to the next group', () => {
  const [, secondGroup] = twoGroupSession.repeatGroups;

  expect(
    listGroupCandidates(twoGroupSession, secondGroup).map(({ name }) => name),
  ).toEqual(['Block 3', 'Block 4', 'Block 5']);
});

test.each([
  [1, '3×(1 2 3*) 4'],
  [2, '1 2 3×(3) 4'],
  [3, '1 3×(2) 3 4'],
  [4, '1 3×(2 3 4*)'],
])('toggling block %i resizes the group to %s', (number, expectedStructure) => {
  const blockId = `session-block-${number}`;

  const resizedGroup = toggleGroupBlock(group, session.blocks, blockId);

  expect(formatStructure(upsertGroup(session, resizedGroup))).toBe(
    expectedStructure,
  );
});

test('a group moves past a block', () => {
  expect(formatStructure(moveGroup(session, group, 1))).toBe('1 4 3×(2 3*)');
});

test('a group moves past a whole group', () => {
  const source = removeBlock(twoGroupSession, 'session-block-3');

  expect(formatStructure(moveGroup(source, source.repeatGroups[1], -1))).toBe(
    '3×(4 5) 3×(1 2)',
  );
});

test('the copy of a group follows it, with the same settings', () => {
  expect(
    formatStructure(duplicateGroup(session, group, createIdSource())),
  ).toBe('1 3×(2 3*) 3×(2 copy 3 copy*) 4');
});

test('deleting a group deletes its blocks', () => {
  expect(formatStructure(removeGroup(session, group))).toBe('1 4');
});
