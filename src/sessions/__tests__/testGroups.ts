import {
  createTestSession,
  type TestBlockFields,
} from '../../../dev/testing/testData';
import { listEditorRows } from '../models/editorRows';
import type { Session } from '../models/session';

export interface TestGroup {
  /** From 1, as in the default block names. */
  blockNumbers: number[];
  roundCount?: number;
  skipsLastBlock?: boolean;
}

/** The groups get the ids `group-1`, `group-2` and so on, and 3 rounds by default. */
export function createGroupedSession(
  blocks: TestBlockFields[],
  groups: TestGroup[],
): Session {
  return createTestSession(blocks, {
    repeatGroups: groups.map(({ blockNumbers, ...settings }, index) => ({
      id: `group-${index + 1}`,
      blockIds: blockNumbers.map(number => `session-block-${number}`),
      roundCount: 3,
      skipsLastBlock: false,
      ...settings,
    })),
  });
}

export function createIdSource(): () => string {
  let idCount = 0;
  return () => `id-${(idCount += 1)}`;
}

/** For example `1 3×(2 3) 4`, with `*` after a block that the last round leaves out. */
export function formatStructure(session: Session): string {
  return listEditorRows(session)
    .map(row => {
      if (row.kind === 'block') return row.block.name.replace('Block ', '');
      if (row.kind === 'groupStart') return `${row.group.roundCount}×(`;
      return row.group.skipsLastBlock ? '*)' : ')';
    })
    .join(' ')
    .replace(/(\() | (\*?\))/g, '$1$2');
}
