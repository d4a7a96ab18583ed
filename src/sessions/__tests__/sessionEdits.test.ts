import {
  createTestBlock,
  createTestSession,
} from '../../../dev/testing/testData';
import { duplicateBlock, moveBlock, upsertBlock } from '../models/sessionEdits';

const fullSession = createTestSession(Array(50).fill({}));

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
