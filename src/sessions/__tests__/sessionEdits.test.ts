import { createTestSession } from '../../../dev/testing/testData';
import { copySession, duplicateBlock, moveBlock } from '../models/sessionEdits';
import { createGroupedSession, createIdSource } from './testGroups';

describe('a copy of a session', () => {
  const context = { existingNames: [], nowMs: 0, createId: createIdSource() };

  test('groups its own blocks', () => {
    const source = createGroupedSession(
      [{}, {}],
      [{ blockNumbers: [2], roundCount: 8 }],
    );

    const { blocks, repeatGroups } = copySession(source, context);

    expect(repeatGroups).toMatchObject([
      { blockIds: [blocks[1].id], roundCount: 8 },
    ]);
  });

  test('keeps the options, and is not pinned', () => {
    const options = { cueMode: 'tone', continuesAfterEnd: true } as const;
    const source = createTestSession([{}], { ...options, isPinned: true });

    expect(copySession(source, context)).toMatchObject({
      ...options,
      isPinned: false,
    });
  });
});

test('repeated copies of a block are numbered upward in list order', () => {
  const createId = createIdSource();
  let session = createTestSession([{ name: 'Hard' }, { name: 'Easy' }]);

  for (const sourceIndex of [0, 0, 1]) {
    session = duplicateBlock(session, session.blocks[sourceIndex], createId);
  }

  expect(session.blocks.map(({ name }) => name)).toEqual([
    'Hard',
    'Hard copy',
    'Hard copy 2',
    'Hard copy 3',
    'Easy',
  ]);
});

test('a moved block shifts the blocks that it passes', () => {
  const { blocks } = moveBlock(createTestSession([{}, {}, {}]), 0, 2);

  expect(blocks.map(({ name }) => name)).toEqual([
    'Block 2',
    'Block 3',
    'Block 1',
  ]);
});

test.each([-1, 0, 2])(
  'moving the first of two blocks to index %i changes nothing',
  toIndex => {
    const session = createTestSession([{}, {}]);

    expect(moveBlock(session, 0, toIndex)).toBe(session);
  },
);
