import fc from 'fast-check';

import {
  addPostings,
  collectDocuments,
  countDocuments,
  createFullSet,
  finishSubset,
  intersectSets,
  isEmpty,
  startSubset,
  uniteSets,
  type DocumentSet,
} from '../documentSet';

const DOCUMENT_COUNT = 2_100;
const allDocuments = createFullSet(DOCUMENT_COUNT);
const documentList = fc.array(fc.nat(DOCUMENT_COUNT - 1), { size: 'medium' });

function createSet(documents: number[], superset = allDocuments): DocumentSet {
  const builder = startSubset(superset);
  addPostings(builder, Int32Array.from(documents), 0, documents.length);
  return finishSubset(builder);
}

function expectDocuments(set: DocumentSet, documents: number[]): void {
  const expected = [...new Set(documents)].sort(
    (first, second) => first - second,
  );
  const collected = new Set<number>();
  collectDocuments(collected, set, Infinity);

  expect([...collected]).toEqual(expected);
  expect(countDocuments(set)).toBe(expected.length);
  expect(isEmpty(set)).toBe(expected.length === 0);
}

function assertForAnyTwoLists(
  check: (first: number[], second: number[]) => void,
): void {
  fc.assert(fc.property(documentList, documentList, check), { seed: 1 });
}

test('a subset has only the postings that its superset has', () => {
  assertForAnyTwoLists((first, second) =>
    expectDocuments(
      createSet(first, createSet(second)),
      first.filter(document => second.includes(document)),
    ),
  );
});

test('an intersection has the documents that both sets have', () => {
  assertForAnyTwoLists((first, second) =>
    expectDocuments(
      intersectSets(createSet(first), createSet(second)),
      first.filter(document => second.includes(document)),
    ),
  );
});

test('a union has the documents that either set has', () => {
  assertForAnyTwoLists((first, second) =>
    expectDocuments(
      uniteSets(allDocuments, [createSet(first), createSet(second)]),
      [...first, ...second],
    ),
  );
});
