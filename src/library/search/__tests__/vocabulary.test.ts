import fc from 'fast-check';

import { analyzeText } from '../searchTerms';
import { createSortKey, toWholeWord } from '../sortKeys';
import { createVocabulary } from '../vocabulary';

const phrase = fc.string({
  unit: fc.constantFrom(..."aBc01 \t\u00a0'’-(&$é伝"),
});

test('gives a phrase the terms of analyzeText', () => {
  fc.assert(
    fc.property(phrase, text => {
      const { analyzePhrase, terms } = createVocabulary();

      const { termIds } = analyzePhrase(text);

      expect(termIds.map(termId => terms[termId])).toEqual(
        analyzeText(text).terms.map(toWholeWord),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('gives a phrase the sort key of its words', () => {
  fc.assert(
    fc.property(phrase, text => {
      expect(createVocabulary().analyzePhrase(text).sortKey).toBe(
        createSortKey(analyzeText(text).words),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
