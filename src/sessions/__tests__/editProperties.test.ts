import fc from 'fast-check';

import { createTestBlock } from '../../../dev/testing/testData';
import { listEditorRows } from '../models/editorRows';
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
import {
  countPlayedBlocks,
  expandBlocks,
  findGroupOfBlock,
} from '../models/rounds';
import type { Session } from '../models/session';
import {
  duplicateBlock,
  moveBlock,
  removeBlock,
  upsertBlock,
} from '../models/sessionEdits';
import {
  validateSessionLimits,
  validateSessionStructure,
} from '../models/validation';
import { createGroupedSession, createIdSource } from './testGroups';

const createId = createIdSource();
const selectItem = <Item>(items: Item[], selector: number): Item =>
  items[selector % items.length];

const editKinds = [
  'add',
  'duplicate',
  'remove',
  'move',
  'repeat',
  'resize',
  'setRounds',
  'moveGroup',
  'duplicateGroup',
  'ungroup',
  'removeGroup',
] as const;

const steps = fc.array(
  fc.record({
    kind: fc.constantFrom(...editKinds),
    target: fc.nat(1000),
    value: fc.nat(1000),
  }),
  { maxLength: 60, size: 'max' },
);

type Step = { kind: (typeof editKinds)[number]; target: number; value: number };

function applyGroupStep(session: Session, { kind, target, value }: Step) {
  const group = selectItem(session.repeatGroups, target);
  if (!group) return session;
  const candidates = listGroupCandidates(session, group);
  switch (kind) {
    case 'resize':
      return upsertGroup(
        session,
        toggleGroupBlock(group, candidates, selectItem(candidates, value).id),
      );
    case 'setRounds':
      return upsertGroup(session, {
        ...group,
        roundCount: value % 33,
        skipsLastBlock: group.blockIds.length > 1,
      });
    case 'moveGroup':
      return moveGroup(session, group, value % 2 === 0 ? -1 : 1);
    case 'duplicateGroup':
      return duplicateGroup(session, group, createId);
    case 'ungroup':
      return ungroupBlocks(session, group.id);
    default:
      return removeGroup(session, group);
  }
}

function applyStep(session: Session, step: Step): Session {
  const block = selectItem(session.blocks, step.target);
  if (!block || step.kind === 'add') {
    const id = createId();
    return upsertBlock(session, createTestBlock({ id, name: id }));
  }
  const rowCount = listEditorRows(session).length;
  switch (step.kind) {
    case 'duplicate':
      return duplicateBlock(session, block, createId);
    case 'remove':
      return removeBlock(session, block.id);
    case 'move':
      return moveBlock(session, step.target % rowCount, step.value % rowCount);
    case 'repeat':
      return findGroupOfBlock(session.repeatGroups, block.id)
        ? session
        : upsertGroup(session, createGroup(session, block.id, createId()));
    default:
      return applyGroupStep(session, step);
  }
}

/** Calls `checkEdit` with the result of each step. A refused result is not kept. */
function assertForEachEdit(
  checkEdit: (session: Session, refusalReason: string | null) => void,
): void {
  const property = fc.property(steps, generatedSteps => {
    // Near both limits: 45 blocks as edited, and 165 as played.
    let session = createGroupedSession(Array(45).fill({}), [
      { blockNumbers: [2, 3, 4, 5], roundCount: 25 },
      { blockNumbers: [6, 7], roundCount: 13 },
    ]);
    for (const step of generatedSteps) {
      const editedSession = applyStep(session, step);
      const refusalReason = validateSessionLimits(editedSession);
      checkEdit(editedSession, refusalReason);
      if (refusalReason === null) session = editedSession;
    }
  });
  fc.assert(property, { seed: 13, numRuns: 40 });
}

test('any sequence of edits leaves valid groups', () => {
  assertForEachEdit((session, refusalReason) => {
    if (refusalReason !== null) return;
    expect(validateSessionStructure(session)).toBeNull();
  });
});

test('an edit is refused exactly when it passes a limit', () => {
  const reasons = new Set<string | null>();

  assertForEachEdit((session, refusalReason) => {
    const passesLimit =
      session.blocks.length > 50 ||
      expandBlocks(session).length > 200 ||
      session.repeatGroups.some(
        ({ roundCount }) => roundCount < 2 || roundCount > 30,
      );
    expect(refusalReason !== null).toBe(passesLimit);
    reasons.add(refusalReason);
  });

  expect(reasons).toEqual(
    new Set([
      null,
      'A session holds up to 50 blocks',
      'A session plays up to 200 blocks, counting every round',
      'A group has 2 to 30 rounds',
    ]),
  );
});

test('countPlayedBlocks agrees with expandBlocks', () => {
  assertForEachEdit((session, refusalReason) => {
    if (refusalReason !== null) return;
    expect(countPlayedBlocks(session)).toBe(expandBlocks(session).length);
  });
});

test('no edit gives two blocks the same name', () => {
  assertForEachEdit(({ blocks }) => {
    expect(new Set(blocks.map(({ name }) => name)).size).toBe(blocks.length);
  });
});
