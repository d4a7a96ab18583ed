import { runToCompletion, type SlicedTask } from '../../utils/timeSlices';
import { forEachInBatches } from './batches';
import {
  collectDocuments,
  createBitset,
  hasDocument,
  type Bitset,
} from './bitset';
import {
  buildIndexData,
  getTitleKey,
  type SearchableTrack,
  type SearchIndexData,
} from './indexData';
import { filterByConditions, matchQuery, type QueryMatch } from './matchQuery';
import { analyzeText } from './searchTerms';
import { findLowerBound, MAX_CHARACTER } from './sorting';
import { toWholeWord } from './spelling';
import { openTermIndex, WORD_END } from './termIndex';
import { joinWords } from './vocabulary';

const COPY_BATCH_SIZE = 10_000;

interface SearchResult<Item> {
  tracks: Item[];
  totalCount: number;
}

export interface SearchIndex<Item> {
  /** An empty `query` lists every track by title. */
  searchTracks(
    query: string,
    offset: number,
    limit: number,
  ): SearchResult<Item>;
}

/** `data` must come from `buildIndexData` for the same `tracks` in the same order. */
export function* openSearchIndex<Item extends SearchableTrack>(
  tracks: readonly Item[],
  data: SearchIndexData,
): SlicedTask<SearchIndex<Item>> {
  const sortedTracks: Item[] = [];
  yield* forEachInBatches(data.trackOrder, COPY_BATCH_SIZE, trackIndex => {
    const track = tracks[trackIndex];
    if (!track) throw new Error(`trackOrder has no track for ${trackIndex}`);
    sortedTracks.push(track);
  });
  const allDocuments = createBitset(tracks.length).fill(-1);
  const titleIndex = yield* openTermIndex(
    data.terms,
    [data.titleTable],
    allDocuments,
  );
  const textIndex = yield* openTermIndex(
    data.terms,
    [data.titleTable, data.detailTable],
    allDocuments,
  );

  const getDocumentKey = (document: number): string =>
    getTitleKey(sortedTracks[document]?.title ?? '');

  /** The documents whose title key is from `firstKey` up to `endKey`. */
  function findTitles(
    firstKey: string,
    endKey: string,
  ): [start: number, end: number] {
    const start = findLowerBound(getDocumentKey, 0, tracks.length, firstKey);
    return getDocumentKey(start) < endKey
      ? [start, findLowerBound(getDocumentKey, start, tracks.length, endKey)]
      : [start, start];
  }

  /** The first `count` matches. Each tier is in title order, and is computed only if needed. */
  function rankDocuments(match: QueryMatch, count: number): number[] {
    const { conditions, documents, words } = match;
    const ranked = new Set<number>();

    function addTitles(firstKey: string, endKey: string): void {
      if (ranked.size >= count) return;
      const [start, end] = findTitles(firstKey, endKey);
      for (let document = start; document < end; document += 1) {
        if (ranked.size >= count) return;
        if (hasDocument(documents, document)) ranked.add(document);
      }
    }
    function addTier(getTier: () => Bitset): void {
      if (ranked.size < count) collectDocuments(ranked, getTier(), count);
    }

    // A long query costs the most to rank, and often has only one match.
    if (match.documentCount === 1) addTier(() => documents);

    const phrase = words.join(WORD_END);
    const wholeWords = conditions.map(prefixes => prefixes.map(toWholeWord));
    addTitles(phrase, phrase + MAX_CHARACTER);
    addTier(() => filterByConditions(titleIndex, documents, wholeWords));
    // The query is a whole title, before or after words of its artist or album.
    for (let length = words.length - 1; length > 0; length -= 1) {
      for (const titleWords of [words.slice(0, length), words.slice(-length)]) {
        const key = joinWords(titleWords);
        addTitles(key, key + WORD_END);
      }
    }
    addTier(() => filterByConditions(titleIndex, documents, conditions));
    addTier(() => filterByConditions(textIndex, documents, wholeWords));
    addTier(() => documents);
    return [...ranked];
  }

  return {
    searchTracks(query, offset, limit) {
      const analysis = analyzeText(query);
      if (analysis.terms.length === 0) {
        return {
          tracks: sortedTracks.slice(offset, offset + limit),
          totalCount: sortedTracks.length,
        };
      }
      const match = matchQuery(textIndex, allDocuments, analysis);
      const totalCount = match.documentCount;
      return {
        tracks: rankDocuments(match, Math.min(totalCount, offset + limit))
          .slice(offset)
          .flatMap(document => sortedTracks[document] ?? []),
        totalCount,
      };
    },
  };
}

export function* buildSearchIndex<Item extends SearchableTrack>(
  tracks: readonly Item[],
): SlicedTask<SearchIndex<Item>> {
  return yield* openSearchIndex(tracks, yield* buildIndexData(tracks));
}

/** Builds an index in one call. The app runs the same steps through `runInSlices`. */
export function createSearchIndex<Item extends SearchableTrack>(
  tracks: readonly Item[],
): SearchIndex<Item> {
  return runToCompletion(buildSearchIndex(tracks));
}
