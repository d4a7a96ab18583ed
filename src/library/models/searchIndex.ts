import type { SlicedTask } from '../../services/timeSlices';
import { forEachInBatches } from './batches';
import {
  collectDocuments,
  createBitset,
  hasDocument,
  type Bitset,
} from './bitset';
import { filterByConditions, matchQuery, type QueryMatch } from './matchQuery';
import { getIndexTerms, getWords } from './searchTerms';
import { findLowerBound, MAX_CHARACTER, sortIndexes } from './sorting';
import { toWholeWord } from './spelling';
import { buildTermTable, openTermIndex, type TermTable } from './termIndex';

const NORMALIZE_BATCH_SIZE = 200;
const COPY_BATCH_SIZE = 10_000;

export interface SearchableTrack {
  id: string;
  title: string;
  artist: string;
  album: string;
}

export interface SearchResult<Item> {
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

/** The part of an index that is slow to compute, and is therefore saved. */
export interface SearchIndexData {
  /** The indexes of the tracks, sorted by title. A position here is a document number. */
  trackOrder: Int32Array;
  titleTable: TermTable;
  /** The terms of title, artist and album. */
  textTable: TermTable;
}

/** Orders titles alphabetically, with empty ones last. */
function getTitleKey(title: string): string {
  return getWords(title).join(' ') || MAX_CHARACTER;
}

export function* buildIndexData(
  tracks: readonly SearchableTrack[],
): SlicedTask<SearchIndexData> {
  const termsByName = new Map<string, string[]>();
  /** Artists and albums repeat, so each is split once. */
  function getNameTerms(name: string): string[] {
    const terms = termsByName.get(name) ?? getIndexTerms(name);
    termsByName.set(name, terms);
    return terms;
  }

  const titleKeys: string[] = [];
  const titleTerms: string[][] = [];
  const textTerms: string[][] = [];
  yield* forEachInBatches(tracks, NORMALIZE_BATCH_SIZE, track => {
    const terms = getIndexTerms(track.title);
    titleKeys.push(getTitleKey(track.title));
    titleTerms.push(terms);
    textTerms.push(
      terms.concat(getNameTerms(track.artist), getNameTerms(track.album)),
    );
  });

  const trackOrder = yield* sortIndexes(titleKeys);
  const titleTable = yield* buildTermTable(trackOrder, titleTerms);
  const textTable = yield* buildTermTable(trackOrder, textTerms);
  return { trackOrder: new Int32Array(trackOrder), titleTable, textTable };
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
  const titleIndex = yield* openTermIndex(data.titleTable, allDocuments);
  const textIndex = yield* openTermIndex(data.textTable, allDocuments);

  const findTitle = (key: string): number =>
    findLowerBound(
      document => getTitleKey(sortedTracks[document]?.title ?? ''),
      0,
      sortedTracks.length,
      key,
    );

  /** The first `count` matches. Each tier is in title order, and is computed only if needed. */
  function rankDocuments(match: QueryMatch, count: number): number[] {
    const { conditions, documents, words } = match;
    const ranked = new Set<number>();

    function addTitles(startKey: string, endKey: string): void {
      if (ranked.size >= count) return;
      const end = findTitle(endKey);
      for (let document = findTitle(startKey); document < end; document += 1) {
        if (ranked.size >= count) return;
        if (hasDocument(documents, document)) ranked.add(document);
      }
    }
    function addTier(getTier: () => Bitset): void {
      if (ranked.size < count) collectDocuments(ranked, getTier(), count);
    }

    const phrase = words.join(' ');
    const wholeWords = conditions.map(prefixes => prefixes.map(toWholeWord));
    addTitles(phrase, phrase + MAX_CHARACTER);
    addTier(() => filterByConditions(titleIndex, documents, wholeWords));
    // The query is a whole title, before or after words of its artist or album.
    for (let length = words.length - 1; length > 0; length -= 1) {
      for (const titleWords of [words.slice(0, length), words.slice(-length)]) {
        const title = titleWords.join(' ');
        addTitles(title, `${title} `);
      }
    }
    addTier(() => filterByConditions(titleIndex, documents, conditions));
    addTier(() => filterByConditions(textIndex, documents, wholeWords));
    addTier(() => documents);
    return [...ranked];
  }

  return {
    searchTracks(query, offset, limit) {
      if (getWords(query).length === 0) {
        return {
          tracks: sortedTracks.slice(offset, offset + limit),
          totalCount: sortedTracks.length,
        };
      }
      const match = matchQuery(textIndex, allDocuments, query);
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
  const task = buildSearchIndex(tracks);
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}
