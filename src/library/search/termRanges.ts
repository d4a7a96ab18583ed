/* Prefix lookup in sorted terms, where the terms of one prefix are adjacent. */

import { MAX_CHARACTER, WORD_END } from './sortKeys';

/** The terms from index `start` up to `end`, which are all those with `prefix`. */
export interface TermRange {
  prefix: string;
  start: number;
  end: number;
}

/** The index of the first term from `start` up to `end` that is not below `text`. */
function findLowerBound(
  terms: readonly string[],
  text: string,
  start: number,
  end: number,
): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((terms[middle] ?? '') < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** `parent`, if given, is the range of a beginning of `prefix` and narrows the search. */
export function findRange(
  terms: readonly string[],
  prefix: string,
  parent?: TermRange,
): TermRange {
  const parentEnd = parent?.end ?? terms.length;
  const start = findLowerBound(terms, prefix, parent?.start ?? 0, parentEnd);
  const end = terms[start]?.startsWith(prefix)
    ? findLowerBound(terms, prefix + MAX_CHARACTER, start, parentEnd)
    : start;
  return { prefix, start, end };
}

/** The non-empty ranges whose prefix is one character longer than that of `parent`. */
export function listChildRanges(
  terms: readonly string[],
  parent: TermRange,
): TermRange[] {
  const children: TermRange[] = [];
  if (parent.prefix.endsWith(WORD_END)) return children;
  for (let start = parent.start; start < parent.end;) {
    const prefix = (terms[start] ?? '').slice(0, parent.prefix.length + 1);
    const end = findLowerBound(
      terms,
      prefix + MAX_CHARACTER,
      start + 1,
      parent.end,
    );
    children.push({ prefix, start, end });
    start = end;
  }
  return children;
}
