import type { LibraryLookup } from '../../library/models/track';
import type { Block } from './session';
import { validateBlock, validateBlockSettings } from './validation';

export interface LibrarySnapshot {
  lookup: LibraryLookup;
  /** False while an id that `lookup` lacks may only be waiting to load. */
  isComplete: boolean;
}

type BlockStatus =
  | { kind: 'valid' }
  /** The block's tracks have not loaded yet. */
  | { kind: 'pending' }
  | { kind: 'invalid'; reason: string };

export function getBlockStatus(
  block: Block,
  { lookup, isComplete }: LibrarySnapshot,
): BlockStatus {
  const reason = validateBlock(block, lookup);
  if (reason === null) return { kind: 'valid' };
  return isComplete || validateBlockSettings(block) !== null
    ? { kind: 'invalid', reason }
    : { kind: 'pending' };
}
