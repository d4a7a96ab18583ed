import {
  createTestBlock,
  createTestSession,
} from '../../../dev/testing/testData';
import {
  copySession,
  duplicateBlock,
  moveBlock,
  upsertBlock,
} from '../models/sessionEdits';
import { createGroupedSession, createIdSource } from './testGroups';

const fullSession = createTestSession(Array(50).fill({}));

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

test('a 51st block is not added', () => {
  expect(upsertBlock(fullSession, createTestBlock())).toBe(fullSession);
});

test('a block of a full session is not duplicated', () => {
  expect(duplicateBlock(fullSession, 'session-block-1', 'copy')).toBe(
    fullSession,
  );
});

test('a block of a full session can be replaced', () => {
  const block = { ...fullSession.blocks[3], name: 'Sprint' };

  expect(upsertBlock(fullSession, block).blocks[3].name).toBe('Sprint');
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
